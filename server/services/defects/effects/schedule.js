// New dates, which both sides must hear of.

const { dayOf, formatDay } = require("../../../../rules/dates");
const { invalid } = require("../../../errors");

const toBothSides = (kind, detail) => ({
  detail,
  tell: ["owner", "contractor"].map((to) => ({ to, kind, detail })),
});

module.exports = {
  setTarget: { follow: ({ after: { targetDate } }) => toBothSides("target", { targetDate }) },

  setVisit: {
    async lookUp({ developmentId }, { visitAt, timezone }, { lookups }) {
      const day = visitAt && dayOf(visitAt, timezone);
      const holiday = day && (await lookups.holidayName(developmentId, day));
      if (holiday) {
        throw invalid(`${formatDay(day)} is ${holiday}. Choose another day.`, { code: "holiday" });
      }
    },
    follow: ({ after: { visitAt } }) => toBothSides("visit", { visitAt }),
  },
};
