// A repair's dates.

const { NOTHING_PROPOSED } = require("../visitOffers");
const { OPEN, UNDER_REPAIR, only } = require("./terms");

module.exports = {
  setTarget: {
    by: only("staff"),
    from: OPEN,
    change: (defect, { targetDate }) => ({ targetDate }),
  },

  // A visit answers "Can't do". Cancelling one does not.
  setVisit: {
    by: only("staff"),
    from: UNDER_REPAIR,
    change: (defect, { visitAt }) =>
      visitAt
        ? { ...NOTHING_PROPOSED, visitAt: new Date(visitAt).toISOString(), blockedReason: null }
        : { visitAt: null },
    soAlready: (defect, { visitAt }) => !visitAt && !defect.visitAt,
  },
};
