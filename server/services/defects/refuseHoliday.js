// No visit falls on a holiday.

const { dayOf, formatDay } = require("../../../rules/dates");
const { t } = require("../../../rules/language");
const { invalid } = require("../../errors");

module.exports = async function refuseHoliday({ developmentId }, time, timezone, lookups) {
  const day = dayOf(time, timezone);
  const holiday = await lookups.holidayName(developmentId, day);
  if (holiday) {
    throw invalid(t("{day} is {holiday}. Choose another day.", { day: formatDay(day), holiday }), {
      code: "holiday",
    });
  }
};
