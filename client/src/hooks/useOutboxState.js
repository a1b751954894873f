// Follows the outbox. `select` must give a primitive or a part of the snapshot, not a new object.

import { useSyncExternalStore } from "react";
import useOutbox from "./useOutbox";

export default function useOutboxState(select = (snapshot) => snapshot) {
  const outbox = useOutbox();
  return useSyncExternalStore(outbox.subscribe, () => select(outbox.getSnapshot()));
}
