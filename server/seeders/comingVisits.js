// Times for the demo's visits: a morning and an afternoon on each working day of the coming week.

const { SINGAPORE, addDays, instantAt, todayIn, weekdayOf } = require("../../rules/dates");
const { SINGAPORE_HOLIDAYS } = require("../config/singaporeHolidays");

const isWorkday = (day) =>
  weekdayOf(day) < 7 && !SINGAPORE_HOLIDAYS.some(({ date }) => date === day);

module.exports = function comingVisits(now) {
  return [1, 2, 3, 4, 5, 6]
    .map((ahead) => addDays(todayIn(SINGAPORE, now), ahead))
    .filter(isWorkday)
    .flatMap((day) => ["10:00", "14:30"].map((time) => instantAt(day, time, SINGAPORE)));
};
