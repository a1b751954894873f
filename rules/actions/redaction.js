// Changing what the contractor is shown.

const { STATUSES, only } = require("./terms");

module.exports = {
  reword: {
    by: only("staff"),
    from: STATUSES,
    change: (defect, { note }) => ({ contractorNote: note || null }),
  },

  withholdPhoto: {
    by: only("staff"),
    from: STATUSES,
    related: ({ photos }, { storageKey, withheld }) => ({
      photos: photos.map((each) => (each.storageKey === storageKey ? { ...each, withheld } : each)),
    }),
  },
};
