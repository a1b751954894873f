// The times that a contractor and an owner propose to each other. They write no words to do it.

const { msg } = require("./language");

const MOST_TIMES = 3;

/** When an owner who asks for other times can be home. */
const WANTED_TIME_LABELS = {
  morning: msg("Weekday mornings"),
  afternoon: msg("Weekday afternoons"),
  evening: msg("Weekday evenings"),
  saturday: msg("Saturdays"),
};

const NOTHING_PROPOSED = { offeredTimes: null, wantedTimes: null };

const asInstant = (time) => new Date(time).toISOString();

/** Soonest first, each once. */
const inTimeOrder = (times) => [...new Set(times.map(asInstant))].sort();

const isAhead = (time, now) => new Date(time) > new Date(now);

/** The times offered for a defect or job that can still be taken. */
const openTimesOf = ({ offeredTimes }, now) =>
  (offeredTimes ?? []).filter((time) => isAhead(time, now));

module.exports = {
  MOST_TIMES,
  WANTED_TIME_LABELS,
  NOTHING_PROPOSED,
  asInstant,
  inTimeOrder,
  isAhead,
  openTimesOf,
};
