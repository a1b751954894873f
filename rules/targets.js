// Repair targets and the days that remain to meet them.

const { addDays, dayOf, daysBetween } = require("./dates");
const { plural, t } = require("./language");

/** A repair is "due soon" from this many days before its target. */
const DUE_SOON_DAYS = 3;

const targetDateFor = (lodgedAt, repairDays, timezone) =>
  addDays(dayOf(lodgedAt, timezone), repairDays);

/** `today` is the day in the development's timezone: see `todayIn`. */
const daysRemaining = (targetDate, today) => daysBetween(today, targetDate);

const isOverdue = ({ status, targetDate }, today) => status !== "closed" && targetDate < today;

function daysRemainingLabel(days) {
  if (days === 0) return t("Due today");
  return days > 0
    ? plural(days, "{count} day left", "{count} days left")
    : plural(-days, "{count} day overdue", "{count} days overdue");
}

module.exports = { DUE_SOON_DAYS, targetDateFor, daysRemaining, isOverdue, daysRemainingLabel };
