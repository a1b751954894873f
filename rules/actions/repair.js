// The contractor's moves, and chasing them.

const { dayOf } = require("../dates");
const { UNDER_REPAIR, only } = require("./terms");

const by = only("contractor");

module.exports = {
  start: {
    by,
    from: ["assigned"],
    to: "inProgress",
    change: () => ({ blockedReason: null }),
    soAlready: ({ status }) => status === "inProgress",
  },

  markDone: {
    by,
    from: ["inProgress"],
    to: "done",
    addsPhotos: "after",
    change: (defect, { now, timezone }) => ({ doneOn: dayOf(now, timezone) }),
  },

  cantDo: {
    by,
    from: UNDER_REPAIR,
    change: (defect, { reason }) => ({ blockedReason: reason, chasedAt: null }),
  },

  chase: {
    by: only("staff"),
    from: [...UNDER_REPAIR, "done"],
    change: (defect, { now }) => ({ chasedAt: now }),
  },
};
