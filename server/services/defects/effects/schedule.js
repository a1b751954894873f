// New dates, which both sides must hear of.

const refuseHoliday = require("../refuseHoliday");

const toBothSides = (kind, detail) => ({
  detail,
  tell: ["owner", "contractor"].map((to) => ({ to, kind, detail })),
});

module.exports = {
  setTarget: { follow: ({ after: { targetDate } }) => toBothSides("target", { targetDate }) },

  setVisit: {
    async lookUp(defect, { visitAt, timezone }, { lookups }) {
      if (visitAt) await refuseHoliday(defect, visitAt, timezone, lookups);
    },
    follow: ({ after: { visitAt } }) => toBothSides("visit", { visitAt }),
  },
};
