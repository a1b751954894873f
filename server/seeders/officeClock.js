// The demo's past, counted in office hours so that nobody in it tiles a floor at three in the morning.

const { SINGAPORE, MS_PER_DAY, instantAt, todayIn } = require("../../rules/dates");

const HOURS_A_DAY = 10;
const MS_PER_HOUR = 3_600_000;

/** A function from a number of office days ago, fractions included, to that instant. */
module.exports = function officeClock(now) {
  const opening = instantAt(todayIn(SINGAPORE, now), "09:00", SINGAPORE).getTime();
  const hoursToday = Math.min(Math.max((now - opening) / MS_PER_HOUR, 0), HOURS_A_DAY);
  return (daysAgo) => {
    const hours = hoursToday - daysAgo * HOURS_A_DAY;
    const day = Math.ceil(hours / HOURS_A_DAY) - 1;
    return new Date(opening + day * MS_PER_DAY + (hours - day * HOURS_A_DAY) * MS_PER_HOUR);
  };
};
