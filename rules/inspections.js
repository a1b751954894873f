// What a joint inspection's marks add up to, and when a mark no longer describes its defect.
// A mark is `{ defectId, status, round, accepted, note }`, with the status and round that were shown.

const { msg, plural, t, term } = require("./language");

const UNREPAIRED = ["lodged", "assigned", "inProgress"];

const OUTCOME_LABELS = { allAccepted: msg("All accepted"), outstanding: msg("Work outstanding") };

/** Why a signing that arrived late left a defect as it was. */
const UNAPPLIED_LABELS = {
  changed: msg("It had changed, so its mark was not applied"),
  unmarked: msg("It was not on the list that was signed"),
  missing: msg("It was signed for, but had not been lodged"),
  superseded: msg("A later inspection had been signed"),
};

const markLabel = ({ accepted }) => (accepted ? t("Accepted") : t("Still outstanding"));

const markStands = (mark, defect) => mark?.status === defect.status && mark.round === defect.round;

/** Whether a signed mark can still be carried out. Work stays outstanding until it is marked done. */
const markFits = (mark, defect) =>
  markStands(mark, defect) ||
  (!mark.accepted &&
    mark.round === defect.round &&
    [mark, defect].every(({ status }) => UNREPAIRED.includes(status)));

/** The defects that have no mark, or whose status or round has changed since they were marked. */
function defectsToAsk(defects, marks) {
  const byDefect = new Map(marks.map((mark) => [mark.defectId, mark]));
  return defects.filter((defect) => !markStands(byDefect.get(defect.id), defect));
}

const outcomeOfMarks = (marks) =>
  marks.every((mark) => mark.accepted) ? "allAccepted" : "outstanding";

function tallyOfMarks(marks) {
  const accepted = marks.filter((mark) => mark.accepted).length;
  return plural(
    accepted,
    "{count} defect accepted, {left} still outstanding",
    "{count} defects accepted, {left} still outstanding",
    { left: marks.length - accepted },
  );
}

/** A defect that has not reached the server has no number yet. */
const caseLabel = ({ caseNumber }) =>
  caseNumber ? t("Case {number}", { number: caseNumber }) : t("New defect");

const itemLabel = (item) => `${caseLabel(item)}, ${term(item.room)}, ${term(item.item)}`;

module.exports = {
  UNREPAIRED,
  OUTCOME_LABELS,
  UNAPPLIED_LABELS,
  markLabel,
  markStands,
  markFits,
  defectsToAsk,
  outcomeOfMarks,
  tallyOfMarks,
  caseLabel,
  itemLabel,
};
