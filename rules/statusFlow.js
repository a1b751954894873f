// Who may do what to a defect. The app asks which buttons to show and the server asks whether a
// move is allowed. The actions themselves are declared in actions/.

const ACTIONS = require("./actions");
const { STATUSES, OPEN, UNDER_REPAIR, judgeOf } = require("./actions/terms");

/** Why `role` cannot take `action` on `defect`: "role", "round", "status", or null when it can. */
function refusalFor(action, role, defect, madeInRound = defect.round) {
  const { by, from, fromFor, anyRound, when } = ACTIONS[action];
  if (!by(role, defect)) return "role";
  if (madeInRound !== defect.round && !anyRound) return "round";
  const fits = (fromFor?.[role] ?? from).includes(defect.status) && (when?.(defect) ?? true);
  return fits ? null : "status";
}

const mayAct = (action, role, defect) => refusalFor(action, role, defect) === null;

/** Whether the action would succeed with nothing to do, as when starting a started job. */
const isSoAlready = (defect, action, facts) => Boolean(ACTIONS[action].soAlready?.(defect, facts));

/** Who has the next move: "staff", "contractor", "owner", or null once all is settled. */
function waitingOn({ status, isCommon, blockedReason, questions, disputedAt }) {
  if (questions) return questions.at(-1).to;
  if (status === "closed") return disputedAt ? "staff" : null;
  if (status === "done") return judgeOf({ isCommon });
  return status === "lodged" || blockedReason ? "staff" : "contractor";
}

const isRework = ({ round }) => round > 1;

module.exports = {
  STATUSES,
  OPEN,
  UNDER_REPAIR,
  refusalFor,
  mayAct,
  isSoAlready,
  waitingOn,
  isRework,
};
