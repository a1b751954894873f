// What an action makes of a defect. The server saves the result, and the app shows it until then.
//
// `facts` are the request's fields, whatever had to be looked up for it, and `role`, `now` and
// `timezone`. `actorId` is who acts. For work that is sent back, `firmLeft` says that it has nobody
// to return to, and `workerLeft` that it goes to the firm alone.

const ACTIONS = require("./actions");
const { questionsHandedOn } = require("./conversation");
const { todayIn } = require("./dates");
const { photosIn } = require("./photos");
const { UNDER_REPAIR, waitingOn } = require("./statusFlow");
const { daysRemaining, isOverdue } = require("./targets");
const { NOTHING_PROPOSED } = require("./visitOffers");

/** These hold only while one firm is at work on one round. */
const NOT_AT_WORK = { ...NOTHING_PROPOSED, blockedReason: null, chasedAt: null };
const NOT_CLOSED = { closedAt: null, closedHow: null, duplicateOf: null, disputedAt: null };
const FRESH_START = {
  ...NOT_AT_WORK,
  visitAt: null,
  doneOn: null,
  doneByTarget: null,
  remindedAt: null,
};

const HELD_BY_NOBODY = { firmId: null, contractorId: null };

const defined = (fields = {}) =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));

const changesHands = (before, after) => after.firmId !== before.firmId;

const startsAfresh = (before, after) => after.round !== before.round || changesHands(before, after);

function stepOf({ status, round, firmId, contractorId }, { to = status, newRound }, facts) {
  if (!newRound) return { status: to };
  // A read that the first release saved has only the contractor.
  const isHeld = (firmId ?? contractorId) && !facts.firmLeft;
  const worker = facts.workerLeft ? { contractorId: null } : {};
  return { status: isHeld ? to : "lodged", round: round + 1, ...worker };
}

/** Brings the fields that follow from status, round and contractor into line. */
function settle(before, changed, now) {
  const after = { ...changed };
  const set = (fields) => Object.assign(after, fields);
  if (after.status === "lodged" && before.status !== "lodged") set(HELD_BY_NOBODY);
  const isFresh = startsAfresh(before, after);
  if (isFresh) set(FRESH_START);
  if (!UNDER_REPAIR.includes(after.status)) set(NOT_AT_WORK);
  if (after.status === "closed") set({ closedAt: before.closedAt ?? now, visitAt: null });
  else set(NOT_CLOSED);
  if (after.status !== before.status || after.round !== before.round) set({ questions: null });
  else if (isFresh) set({ questions: questionsHandedOn(after) });
  if (isFresh || waitingOn(after) !== waitingOn(before)) set({ waitingSince: now });
  return after;
}

/** The defect's own fields after an action that `refusalFor` allows. */
function afterAction(defect, action, facts) {
  const rule = ACTIONS[action];
  const changed = { ...stepOf(defect, rule, facts), ...defined(rule.change?.(defect, facts)) };
  return settle(defect, { ...defect, ...changed }, facts.now);
}

/** What is worked out from a defect and today's date, and never stored. */
const derivedFrom = (defect, today) => ({
  daysRemaining: defect.targetDate && daysRemaining(defect.targetDate, today),
  overdue: isOverdue(defect, today),
  waitingOn: waitingOn(defect),
});

/** `afterAction` for a defect or job as it is read: with its photos, and all that is derived. */
function readAfterAction(defect, action, facts) {
  const { addsPhotos, related } = ACTIONS[action];
  const after = afterAction(defect, action, facts);
  const added = addsPhotos ? photosIn(addsPhotos, after.round, facts.photos) : [];
  return {
    ...after,
    photos: [...defect.photos, ...added],
    ...defined(related?.(defect, facts)),
    ...derivedFrom(after, todayIn(facts.timezone, facts.now)),
  };
}

module.exports = { afterAction, readAfterAction, derivedFrom, changesHands, startsAfresh };
