// Who may book, move or cancel an appointment. Each check gives a sentence, or null when allowed.

const { daysBetween, formatDay } = require("./dates");
const { msg, plural, t } = require("./language");

const MS_PER_HOUR = 3_600_000;

const KIND_LABELS = {
  keyCollection: msg("Key collection"),
  jointInspection: msg("Joint inspection"),
};

const BOOKING_STATUS_LABELS = {
  booked: msg("Booked"),
  rescheduled: msg("Rescheduled"),
  cancelled: msg("Cancelled"),
  attended: msg("Attended"),
  noShow: msg("No-show"),
};

const HANDOVER_LABELS = {
  pending: msg("Keys not collected"),
  keysCollected: msg("Keys collected"),
  inspected: msg("Inspected"),
  signedOff: msg("Signed off"),
};

/** What staff may give as the reason for moving or cancelling a booking. */
const MOVE_REASON_LABELS = {
  ownerAsked: msg("The owner asked"),
  unitNotReady: msg("The unit is not ready"),
  staffAway: msg("No staff can attend"),
};

/** Every reason that a unit's history can hold. */
const CHANGE_REASON_LABELS = {
  ...MOVE_REASON_LABELS,
  holiday: msg("Its day became a holiday"),
  keysCollected: msg("The keys were collected"),
  keysNotCollected: msg("The keys had not been collected"),
  undone: msg("Undoes a mistake"),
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
    return hasKeys ? t("The keys to this unit have already been collected.") : null;
  }
  return hasKeys ? null : t("A joint inspection can take place once the keys have been collected.");
}

/** The last instant at which an owner may reschedule or cancel. */
const cutoffOf = (startsAt, cutoffHours) =>
  new Date(new Date(startsAt).getTime() - cutoffHours * MS_PER_HOUR);

/** Why an owner can no longer reschedule or cancel. Staff have no cutoff. */
function cutoffProblem(startsAt, cutoffHours, now = new Date()) {
  if (now <= cutoffOf(startsAt, cutoffHours)) return null;
  return cutoffHours > 0
    ? plural(
        cutoffHours,
        "Appointments can be rescheduled or cancelled until {count} hour before they start. Ask your managing agent to change this one.",
        "Appointments can be rescheduled or cancelled until {count} hours before they start. Ask your managing agent to change this one.",
      )
    : t(
        "Appointments can be rescheduled or cancelled until they start. Ask your managing agent to change this one.",
      );
}

/** A warning to an owner that they could not change a booking of this slot, or null. */
const finalWarning = (startsAt, cutoffHours, now = new Date()) =>
  cutoffProblem(startsAt, cutoffHours, now) &&
  plural(
    cutoffHours,
    "This time is less than {count} hour away, so once it is booked only your managing agent can change it.",
    "This time is less than {count} hours away, so once it is booked only your managing agent can change it.",
  );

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
