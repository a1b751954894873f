// A defect's status.

import { STATUS_LABELS } from "handover-rules/defectTerms";
import Chip from "./Chip";

export const STATUS_TONES = {
  lodged: "neutral",
  assigned: "primary",
  inProgress: "warning",
  done: "accent",
  closed: "success",
  rejected: "danger",
};

export default function StatusChip({ status }) {
  return <Chip label={STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;
}
