// The hours in which a mail that can wait is sent.

const { addDays, dayOf, instantAt, timeOf } = require("../../../rules/dates");

const FROM = "08:00";
const UNTIL = "21:00";

/** Null during those hours, and otherwise when they next begin. */
function quietUntil(timezone, now = new Date()) {
  const time = timeOf(now, timezone);
  if (time >= FROM && time < UNTIL) return null;
  return instantAt(addDays(dayOf(now, timezone), time < FROM ? 0 : 1), FROM, timezone);
}

module.exports = { quietUntil };
