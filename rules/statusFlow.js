// Who may do what to a defect, and where it leads. The app asks which buttons to show and the
// server asks whether a move is allowed.

const STATUSES = ["lodged", "assigned", "inProgress", "done", "closed", "rejected"];
const OPEN = ["lodged", "assigned", "inProgress", "done"];
const UNDER_REPAIR = ["assigned", "inProgress"];

const only = (role) => (actor) => actor === role;
const staff = only("staff");
const contractor = only("contractor");
const judge = (actor, { isCommon }) => actor === (isCommon ? "staff" : "owner");

// `to` is absent where the status stays. `newRound` moves go back to the contractor.
const ACTIONS = {
  assign: { by: staff, from: ["lodged", ...UNDER_REPAIR], to: "assigned" },
  // Its contractor has left the development.
  release: { by: staff, from: UNDER_REPAIR, to: "lodged" },
  start: { by: contractor, from: ["assigned"], to: "inProgress" },
  markDone: { by: contractor, from: ["inProgress"], to: "done" },
  cantDo: { by: contractor, from: UNDER_REPAIR },
  confirm: { by: judge, from: ["done"], to: "closed" },
  reject: { by: judge, from: ["done"], to: "assigned", newRound: true },
  withdraw: { by: only("owner"), from: ["lodged"], to: "closed" },
  close: { by: staff, from: OPEN, to: "closed" },
  reopen: { by: staff, from: STATUSES, to: "assigned", newRound: true },
  chase: { by: staff, from: [...UNDER_REPAIR, "done"] },
  setTarget: { by: staff, from: OPEN },
  setVisit: { by: staff, from: UNDER_REPAIR },
  correct: {
    by: (actor) => actor !== "contractor",
    from: STATUSES,
    fromFor: { owner: ["lodged"] },
  },
  reword: { by: staff, from: STATUSES },
  withholdPhoto: { by: staff, from: STATUSES },
};

/** Why `role` cannot take `action` on `defect`: "role", "status", or null when it can. */
function refusalFor(action, role, defect) {
  const { by, from, fromFor } = ACTIONS[action];
  if (!by(role, defect)) return "role";
  return (fromFor?.[role] ?? from).includes(defect.status) ? null : "status";
}

const mayAct = (action, role, defect) => refusalFor(action, role, defect) === null;

/** The status and round after `action`. Work that has no contractor to return to is lodged again. */
function outcomeOf(action, { status, round }, { hasContractor = true } = {}) {
  const { to = status, newRound } = ACTIONS[action];
  if (!newRound) return { status: to, round };
  return { status: hasContractor ? to : "lodged", round: round + 1 };
}

/** Who has the next move: "staff", "contractor", "owner", or null once closed. */
function waitingOn({ status, isCommon, blockedReason }) {
  if (status === "closed") return null;
  if (status === "done") return isCommon ? "staff" : "owner";
  return status === "lodged" || blockedReason ? "staff" : "contractor";
}

const isRework = ({ round }) => round > 1;

module.exports = {
  STATUSES,
  OPEN,
  UNDER_REPAIR,
  refusalFor,
  mayAct,
  outcomeOf,
  waitingOn,
  isRework,
};
