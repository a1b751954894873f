// Marks a defect or job that has something in the outbox.

import { t } from "handover-rules/language";
import { Chip } from "../shared";

export default function PendingBadge({ row }) {
  if (row.refused) return <Chip label={t("Not sent")} tone="danger" icon="alert-circle" />;
  return row.pending ? (
    <Chip label={t("Pending upload")} tone="warning" icon="upload-cloud" />
  ) : null;
}
