// Each case of a triage as it stands now: the newer of its brief and its own last read, under the
// outbox. A case stays in the list once the user has had it open, whatever becomes of it.

import { useQueryClient } from "@tanstack/react-query";
import { isNew } from "handover-rules/triage";
import useOutboxState from "../../hooks/useOutboxState";
import { queryKeys } from "../../services/api/queryKeys";
import { overlayOne } from "../../services/offline/overlay";
import { inOrder } from "./triageOrder";

const byId = (briefs) => new Map(briefs.map((brief) => [brief.defect.id, brief]));

/**
 * @param {object} [listed] `{ briefs, readAt }` from the server
 * @param {object[]} visited briefs
 * @param {Set<string>} saving the ids of those whose decision is on its way into the outbox
 */
export default function useTriageItems(listed, visited, saving) {
  const queryClient = useQueryClient();
  // A reply reaches the cache before its entry leaves the outbox, so this follows both.
  const queues = useOutboxState((snapshot) => snapshot.queues);
  const briefs = byId([...visited, ...(listed?.briefs ?? [])]);

  return [...briefs.values()].sort(inOrder).map((brief) => {
    const { id } = brief.defect;
    const own = queryClient.getQueryState(queryKeys.defect(id));
    const isNewer = own?.data && own.dataUpdatedAt > brief.readAt;
    const queue = queues.get(id);
    const defect = overlayOne(isNewer ? own.data : brief.defect, queue, "staff");
    const heardAt = isNewer ? own.dataUpdatedAt : brief.readAt;
    const hasLeft = heardAt < listed?.readAt && !defect.pending;
    return {
      brief,
      defect,
      toDecide: isNew(defect) && !hasLeft && !saving.has(id),
      refused: queue?.find(({ refusal }) => refusal),
    };
  });
}
