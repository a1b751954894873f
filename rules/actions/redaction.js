// Changing what the contractor is shown.

const { STATUSES, only } = require("./terms");

module.exports = {
  reword: {
    by: only("staff"),
    from: STATUSES,
    change: (defect, { note }) => ({ contractorNote: note || null }),
  },
};
