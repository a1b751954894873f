// How a signed inspection came out.

import { OUTCOME_LABELS } from "handover-rules/inspections";
import { Chip } from "../shared";

export default function OutcomeChip({ outcome }) {
  return (
    <Chip
      label={OUTCOME_LABELS[outcome]}
      tone={outcome === "allAccepted" ? "success" : "warning"}
    />
  );
}
