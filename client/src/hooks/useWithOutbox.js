// A list of defects or jobs as it will be once the outbox is sent.

import { useMemo } from "react";
import { overlayAll } from "../services/offline/overlay";
import useOutbox from "./useOutbox";
import useOutboxState from "./useOutboxState";

const NO_ROWS = [];

/**
 * Given a unit or a development, it also lists the unsent lodges there. While it `rests`, as under
 * another screen, it is not drawn again for each change.
 */
export default function useWithOutbox(rows, { unitId, developmentId, rests } = {}) {
  const { role, getSnapshot } = useOutbox();
  const atRest = useMemo(() => (rests ? getSnapshot().queues : null), [rests, getSnapshot]);
  const queues = useOutboxState((snapshot) => atRest ?? snapshot.queues);
  return useMemo(
    () => overlayAll(rows ?? NO_ROWS, queues, role, { unitId, developmentId }),
    [rows, queues, role, unitId, developmentId],
  );
}
