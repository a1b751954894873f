// What a joint inspection's marks add up to, and when a mark no longer describes its defect.
// A mark is `{ defectId, status, round, accepted, note }`, with the status and round that were shown.

const OUTCOME_LABELS = { allAccepted: "All accepted", outstanding: "Work outstanding" };

const markLabel = ({ accepted }) => (accepted ? "Accepted" : "Still outstanding");

const markStands = (mark, defect) => mark?.status === defect.status && mark.round === defect.round;

/** The defects that have no mark, or whose status or round has changed since they were marked. */
function defectsToAsk(defects, marks) {
  const byDefect = new Map(marks.map((mark) => [mark.defectId, mark]));
  return defects.filter((defect) => !markStands(byDefect.get(defect.id), defect));
}

const outcomeOfMarks = (marks) =>
  marks.every((mark) => mark.accepted) ? "allAccepted" : "outstanding";

module.exports = { OUTCOME_LABELS, markLabel, markStands, defectsToAsk, outcomeOfMarks };
