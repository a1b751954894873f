// The times that wait for an answer, as a contractor and staff read them.

import { t } from "handover-rules/language";
import { Notice } from "../shared";
import { timeOf, wantedOf } from "./arrangements";

export default function ProposalNotice({ arrangement: { lead, times, lapsed, wanted } }) {
  if (wanted) {
    return (
      <Notice tone="accent" icon="calendar" title={t("The owner asks for other times")}>
        {wantedOf(wanted)}
      </Notice>
    );
  }
  if (lapsed)
    return <Notice tone="warning">{t("The offered times passed with no answer.")}</Notice>;
  if (times.length === 0) return null;
  return (
    <Notice tone="neutral" icon="clock" title={t("Times offered to the owner")}>
      {times.map((time) => timeOf(time, lead)).join("\n")}
    </Notice>
  );
}
