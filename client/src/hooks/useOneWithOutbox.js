// One defect or job as it will be once the outbox is sent. An unsent lodge needs no server row.

import { overlayOne } from "../services/offline/overlay";
import useOutbox from "./useOutbox";
import useOutboxState from "./useOutboxState";

export default function useOneWithOutbox(id, row) {
  const { role } = useOutbox();
  const queue = useOutboxState((snapshot) => snapshot.queues.get(id));
  return overlayOne(row, queue, role);
}
