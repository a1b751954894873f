// Who hears of the contractor's moves, and of a chase.

const { CANT_DO_LABELS } = require("../../../../rules/defectTerms");
const { judgeOf } = require("../../../../rules/actions/terms");

module.exports = {
  markDone: {
    follow: ({ after }) => ({ tell: [{ to: judgeOf(after), kind: "done" }] }),
  },

  cantDo: {
    follow: ({ facts: { reason, note } }) => ({
      detail: { reason },
      jobNote: [CANT_DO_LABELS[reason], note].filter(Boolean).join(": "),
      tell: [{ to: "staff", kind: "cantDo", detail: { reason } }],
    }),
  },

  // Once the work is done it is the owner who is late.
  chase: {
    follow: ({ after, facts }) =>
      after.status === "done"
        ? { tell: [{ to: judgeOf(after), kind: "reminder" }] }
        : { jobNote: facts.note, tell: [{ to: "contractor", kind: "chase" }] },
  },
};
