// The clocks that run beside a repair's target: the developer's one month, an owner's notice, and
// the liability period. Each counts calendar days, and its last day is still within it.

const { addDays, addMonths, daysBetween, formatDay } = require("./dates");

const NOTICE_DAYS = 14;
/** A case is "near" the end of its month, or of an owner's notice, from this many days before. */
const NEAR_MONTH_DAYS = 7;
const NEAR_NOTICE_DAYS = 3;
/** Owners are reminded this many days before their liability period ends. */
const LIABILITY_REMINDER_DAYS = [60, 30];
/** An earlier day of receipt than this is taken for a slip in the year. */
const RECEIVED_WITHIN_DAYS = 365;
const MOST_NOTICE_CENTS = 1_000_000_000;

/** The dates that are fixed at lodgement, and that nobody can move. */
function clocksAtLodging({ lodgedOn, targetDate, receivedOn: given }) {
  const receivedOn = given ?? lodgedOn;
  return { firstTargetDate: targetDate, receivedOn, rectifyBy: addMonths(receivedOn, 1) };
}

const noticeEndsOn = (noticeOn) => addDays(noticeOn, NOTICE_DAYS);

const targetHasMoved = ({ firstTargetDate, targetDate }) =>
  Boolean(firstTargetDate) && firstTargetDate !== targetDate;

function receivedOnProblem(receivedOn, today) {
  if (!receivedOn) return null;
  if (receivedOn > today) return "The day it was received cannot be after today.";
  return daysBetween(receivedOn, today) > RECEIVED_WITHIN_DAYS
    ? "The day it was received must be within the last year."
    : null;
}

function noticeOnProblem(noticeOn, { receivedOn }, today) {
  if (!noticeOn) return "Choose the date of the notice.";
  if (noticeOn > today) return "The notice cannot be dated after today.";
  return noticeOn < receivedOn
    ? `The notice cannot be dated before the defect was received, on ${formatDay(receivedOn)}.`
    : null;
}

/** "S$1,200.50", "$1200" or "1200" as cents, or null if it is no amount that a notice may have. */
function centsIn(typed) {
  const [, dollars, cents = ""] =
    /^(?:sgd|s?\$)? ?(\d+|\d{1,3}(?:,\d{3})+)(?:\.(\d{0,2}))?$/i.exec(typed.trim()) ?? [];
  const amount = Number(dollars?.replace(/,/g, "")) * 100 + Number(cents.padEnd(2, "0"));
  return amount > 0 && amount <= MOST_NOTICE_CENTS ? amount : null;
}

/** 120050 is "S$1,200.50", and 120000 is "S$1,200". */
const formatCents = (cents) =>
  `S$${(cents / 100).toLocaleString("en-SG", { minimumFractionDigits: cents % 100 ? 2 : 0 })}`;

module.exports = {
  NOTICE_DAYS,
  NEAR_MONTH_DAYS,
  NEAR_NOTICE_DAYS,
  LIABILITY_REMINDER_DAYS,
  RECEIVED_WITHIN_DAYS,
  MOST_NOTICE_CENTS,
  clocksAtLodging,
  noticeEndsOn,
  targetHasMoved,
  receivedOnProblem,
  noticeOnProblem,
  centsIn,
  formatCents,
};
