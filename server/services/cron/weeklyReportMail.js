// Each Monday morning, last week's summary for the staff who ask for it.

const WeeklyMailService = require("../dashboard/WeeklyMailService");

module.exports = {
  name: "weeklyReportMail",
  schedule: "0 8 * * 1",
  run: WeeklyMailService.queueAll,
};
