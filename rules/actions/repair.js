// The contractor's moves, and chasing them.

const { questionsAfter } = require("../conversation");
const { dayOf } = require("../dates");
const { UNDER_REPAIR, only } = require("./terms");

const by = only("contractor");

module.exports = {
  start: {
    by,
    from: ["assigned"],
    to: "inProgress",
    // Whoever starts a job that names nobody has taken it.
    change: ({ contractorId }, { actorId }) => ({
      blockedReason: null,
      contractorId: contractorId ?? actorId,
    }),
    soAlready: ({ status }) => status === "inProgress",
  },

  markDone: {
    by,
    from: ["inProgress"],
    to: "done",
    addsPhotos: "after",
    change({ targetDate }, { now, timezone }) {
      const doneOn = dayOf(now, timezone);
      return { doneOn, doneByTarget: doneOn <= targetDate };
    },
  },

  // A second worker marked it done, after a workmate had.
  addProof: { by, from: ["done", "closed"], addsPhotos: "after" },

  cantDo: {
    by,
    from: UNDER_REPAIR,
    change: (defect, { reason, role }) => ({
      blockedReason: reason,
      chasedAt: null,
      questions: questionsAfter(defect, { role, to: "staff" }),
    }),
  },

  chase: {
    by: only("staff"),
    from: [...UNDER_REPAIR, "done"],
    change: (defect, { now }) => ({ chasedAt: now }),
  },
};
