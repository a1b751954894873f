// Who may book, move or cancel an appointment. Each check gives a sentence, or null when allowed.

const { daysBetween, formatDay } = require("./dates");
const { countOf } = require("./wording");

const MS_PER_HOUR = 3_600_000;

const KIND_LABELS = { keyCollection: "Key collection", jointInspection: "Joint inspection" };

const BOOKING_STATUS_LABELS = {
  booked: "Booked",
  rescheduled: "Rescheduled",
  cancelled: "Cancelled",
  attended: "Attended",
  noShow: "No-show",
};

const HANDOVER_LABELS = {
  pending: "Keys not collected",
  keysCollected: "Keys collected",
  inspected: "Inspected",
  signedOff: "Signed off",
};

/** What staff may give as the reason for moving or cancelling a booking. */
const MOVE_REASON_LABELS = {
  ownerAsked: "The owner asked",
  unitNotReady: "The unit is not ready",
  staffAway: "No staff can attend",
};

/** Every reason that a unit's history can hold. */
const CHANGE_REASON_LABELS = {
  ...MOVE_REASON_LABELS,
  holiday: "Its day became a holiday",
  keysCollected: "The keys were collected",
  keysNotCollected: "The keys had not been collected",
  undone: "Undoes a mistake",
};

/** Bookings that count against their slot's capacity and their day's load. */
const HOLDS_A_PLACE = ["booked", "attended", "noShow"];

// An owner who turns up after being marked a no-show can still be marked as attended.
const NEXT_STATUSES = {
  booked: ["rescheduled", "cancelled", "attended", "noShow"],
  noShow: ["attended"],
};

const mayBecome = (booking, status) => NEXT_STATUSES[booking.status]?.includes(status) ?? false;

const mayUndo = ({ status }) => status === "attended" || status === "noShow";

/** Whether this is the booking at which a unit got its keys. */
const collectedKeys = ({ kind, status }) => kind === "keyCollection" && status === "attended";

/** A warning that a booking is being settled before its day, or null. */
function earlyWarning({ date }, today) {
  const days = daysBetween(today, date);
  if (days <= 0) return null;
  const wait = days === 1 ? "tomorrow" : `${days} days from now`;
  return `This booking is not until ${formatDay(date, "ddd D MMM")}, ${wait}.`;
}

/** Why a unit at `handoverStatus` cannot have an appointment of this kind. */
function stageProblem(kind, handoverStatus) {
  const hasKeys = handoverStatus !== "pending";
  if (kind === "keyCollection") {
    return hasKeys ? "The keys to this unit have already been collected." : null;
  }
  return hasKeys ? null : "A joint inspection can take place once the keys have been collected.";
}

/** The last instant at which an owner may reschedule or cancel. */
const cutoffOf = (startsAt, cutoffHours) =>
  new Date(new Date(startsAt).getTime() - cutoffHours * MS_PER_HOUR);

/** Why an owner can no longer reschedule or cancel. Staff have no cutoff. */
function cutoffProblem(startsAt, cutoffHours, now = new Date()) {
  if (now <= cutoffOf(startsAt, cutoffHours)) return null;
  const until =
    cutoffHours > 0 ? `${countOf(cutoffHours, "hour")} before they start` : "they start";
  return `Appointments can be rescheduled or cancelled until ${until}. Ask your managing agent to change this one.`;
}

/** A warning to an owner that they could not change a booking of this slot, or null. */
const finalWarning = (startsAt, cutoffHours, now = new Date()) =>
  cutoffProblem(startsAt, cutoffHours, now) &&
  `This time is less than ${countOf(cutoffHours, "hour")} away, so once it is booked only your managing agent can change it.`;

module.exports = {
  KIND_LABELS,
  BOOKING_STATUS_LABELS,
  HANDOVER_LABELS,
  MOVE_REASON_LABELS,
  CHANGE_REASON_LABELS,
  HOLDS_A_PLACE,
  mayBecome,
  mayUndo,
  collectedKeys,
  earlyWarning,
  finalWarning,
  stageProblem,
  cutoffOf,
  cutoffProblem,
};
