// Catches the case history up while nobody reads it, so that the next dashboard has little to do.

const CaseHistory = require("../history/CaseHistory");

module.exports = {
  name: "historyUpkeep",
  schedule: "*/5 * * * *",
  atStart: true,
  run: CaseHistory.catchUp,
};
