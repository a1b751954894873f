// Who may write to whom on a case, and which questions are open. A defect's `questions` are
// `{ from, to }` sides, oldest first, or null when there is none. Staff read every comment.

const { noteProblem } = require("./inputs");

const ADDRESSEES = {
  owner: ["contractor", "staff"],
  contractor: ["owner", "staff"],
  staff: ["owner", "contractor", "staff"],
};

// A job does not say `isCommon`.
const hasOwner = ({ isCommon, unitRef }) => !(isCommon ?? !unitRef);

const hasContractor = ({ firmId }) => Boolean(firmId);

const addresseesOf = (role, defect) =>
  ADDRESSEES[role].filter((to) => to !== "owner" || hasOwner(defect));

/** A comment needs words of its own, ready ones or a photo. */
const commentProblem = ({ note, ready, photoCount }) =>
  noteProblem(note, { required: !ready && !photoCount });

function without(questions, isOver) {
  if (!questions?.some(isOver)) return questions ?? null;
  const open = questions.filter((each) => !isOver(each));
  return open.length > 0 ? open : null;
}

/** The open questions once `role` has written to `to`, which answers whatever `to` had asked them. */
function questionsAfter(defect, { role, to, question }) {
  const open = without(defect.questions, (each) => each.from === to && each.to === role);
  // A case cannot wait on a contractor whom it does not have.
  if (!question || (to === "contractor" && !hasContractor(defect))) return open;
  const others = without(open, (each) => each.from === role && each.to === to);
  return [...(others ?? []), { from: role, to }];
}

/** A question to the contractor goes with the job. One that the last contractor asked does not. */
const questionsHandedOn = ({ questions }) =>
  without(questions, ({ from }) => from === "contractor");

/** The sides that wait for an answer from `role`. */
const askersOf = ({ questions }, role) =>
  (questions ?? []).filter(({ to }) => to === role).map(({ from }) => from);

/** The sides from which `role` waits for an answer. */
const askedBy = ({ questions }, role) =>
  (questions ?? []).filter(({ from }) => from === role).map(({ to }) => to);

module.exports = {
  hasContractor,
  addresseesOf,
  commentProblem,
  questionsAfter,
  questionsHandedOn,
  askersOf,
  askedBy,
};
