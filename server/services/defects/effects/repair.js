// The check on a repair's proof, and who hears of the contractor's moves and of a chase.

const { CANT_DO_LABELS } = require("../../../../rules/defectTerms");
const { judgeOf } = require("../../../../rules/actions/terms");
const { msg } = require("../../../../rules/language");
const { invalid } = require("../../../errors");
const repeatedProof = require("../repeatedProof");

const REPEATED = msg(
  "A photo here was already sent for an earlier attempt. Take a new one of the repair.",
);

module.exports = {
  markDone: {
    prepare: async (caller, id, { photoKeys }) => ({
      repeatedKeys: await repeatedProof(caller, id, photoKeys),
    }),
    lookUp(defect, { repeatedKeys: photoKeys = [] }) {
      if (photoKeys.length > 0) throw invalid(REPEATED, { code: "photoRepeated", photoKeys });
    },
    follow: ({ after, facts }) => ({
      jobNote: facts.note,
      tell: [{ to: judgeOf(after), kind: "done" }],
    }),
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
