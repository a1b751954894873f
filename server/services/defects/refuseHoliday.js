// No visit falls on a holiday.

const { dayOf, formatDay } = require("../../../rules/dates");
const { invalid } = require("../../errors");

module.exports = async function refuseHoliday({ developmentId }, time, timezone, lookups) {
  const day = dayOf(time, timezone);
  const holiday = await lookups.holidayName(developmentId, day);
  if (holiday) {
    throw invalid(`${formatDay(day)} is ${holiday}. Choose another day.`, { code: "holiday" });
  }
};
