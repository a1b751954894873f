// How a contractor gets into a job's unit, and whose answer a visit waits for.

import { t } from "handover-rules/language";
import { ACCESS_LABELS, hasKeyAtOffice } from "handover-rules/unitAccess";
import { openTimesOf } from "handover-rules/visitOffers";
import { useNow } from "../../hooks/useToday";
import { Chip } from "../shared";

export default function AccessChips({ job }) {
  const now = useNow();
  if (!job.access) return null;
  const hasKey = hasKeyAtOffice(job);
  return (
    <>
      <Chip
        label={t(ACCESS_LABELS[job.access])}
        tone={hasKey ? "success" : "neutral"}
        icon={hasKey ? "key" : "home"}
      />
      {openTimesOf(job, now).length > 0 && <Chip label={t("Times offered")} icon="clock" />}
      {job.wantedTimes ? (
        <Chip label={t("Other times asked for")} tone="accent" icon="calendar" />
      ) : null}
    </>
  );
}
