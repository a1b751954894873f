// Marks a defect or job that has something in the outbox.

import { Chip } from "../shared";

export default function PendingBadge({ row }) {
  if (row.refused) return <Chip label="Not sent" tone="danger" icon="alert-circle" />;
  return row.pending ? <Chip label="Pending upload" tone="warning" icon="upload-cloud" /> : null;
}
