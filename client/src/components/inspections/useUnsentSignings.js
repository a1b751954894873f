// The signed inspections that are still in the outbox, each as its record will read.

import { outcomeOfMarks } from "handover-rules/inspections";
import useOutboxState from "../../hooks/useOutboxState";
import { isSigning } from "../../services/offline/signings";
import { itemOf } from "./signedMarks";

const recordOf = ({ id, fields: { marks, ...fields }, shown, photos, refusal }) => ({
  id,
  ...fields,
  ...shown,
  signature: photos[0],
  outcome: outcomeOfMarks(marks),
  items: marks.map(itemOf),
  pending: true,
  refused: refusal?.message,
});

export default function useUnsentSignings() {
  const queues = useOutboxState((snapshot) => snapshot.queues);
  return [...queues.values()].flat().filter(isSigning).map(recordOf);
}
