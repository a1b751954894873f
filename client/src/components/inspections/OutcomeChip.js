// How a signed inspection came out.

import { OUTCOME_LABELS } from "handover-rules/inspections";
import { t } from "handover-rules/language";
import { Chip } from "../shared";

export default function OutcomeChip({ outcome }) {
  return (
    <Chip
      label={t(OUTCOME_LABELS[outcome])}
      tone={outcome === "allAccepted" ? "success" : "warning"}
    />
  );
}
