// Agreeing a visit between contractor and owner. A visit that is set stands until another time is
// taken, unless one of them sends `callOff`.

const { NOTHING_PROPOSED, asInstant, inTimeOrder } = require("../visitOffers");
const { UNDER_REPAIR } = require("./terms");

const inUnit = (actor) => ({
  by: (role, { unitRef }) => role === actor && Boolean(unitRef),
  from: UNDER_REPAIR,
  wholeUnit: true,
  // Until the server has it, this case alone shows what will become of them all.
  related: () => ({ speaksForUnit: true }),
});

const calledOff = ({ callOff }) => (callOff ? { visitAt: null } : {});

module.exports = {
  offerVisit: {
    ...inUnit("contractor"),
    change: ({ blockedReason }, facts) => ({
      ...NOTHING_PROPOSED,
      ...calledOff(facts),
      offeredTimes: inTimeOrder(facts.times),
      blockedReason: blockedReason === "noAccess" ? null : undefined,
    }),
  },

  acceptVisit: {
    ...inUnit("owner"),
    change: (defect, { visitAt }) => ({
      ...NOTHING_PROPOSED,
      visitAt: asInstant(visitAt),
      blockedReason: null,
    }),
    soAlready: (defect, { visitAt }) =>
      !defect.offeredTimes && +new Date(defect.visitAt) === +new Date(visitAt),
  },

  askOtherTimes: {
    ...inUnit("owner"),
    change: (defect, facts) => ({
      ...NOTHING_PROPOSED,
      ...calledOff(facts),
      wantedTimes: [...new Set(facts.wanted)],
    }),
  },
};
