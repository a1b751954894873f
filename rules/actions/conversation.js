// Writing on a case, and disputing its closure.

const { questionsAfter } = require("../conversation");
const { STATUSES, only } = require("./terms");

/** The reasons for "Can't do" that an owner can answer. The rest need staff. */
const OWNER_ANSWERS = ["noAccess", "cannotFind"];

const answersCantDo = ({ blockedReason }, { role, to }) =>
  to === "contractor" && (role === "staff" || OWNER_ANSWERS.includes(blockedReason));

module.exports = {
  comment: {
    by: only("owner", "staff", "contractor"),
    byMainContractor: true,
    from: STATUSES,
    anyRound: true,
    change: (defect, facts) => ({
      questions: questionsAfter(defect, facts),
      blockedReason: answersCantDo(defect, facts) ? null : undefined,
    }),
  },

  // A second dispute, as from a co-owner, adds its words to the first.
  dispute: {
    by: only("owner"),
    from: ["closed"],
    when: ({ closedHow }) => closedHow !== "withdrawn",
    change: (defect, { role, now }) => ({
      disputedAt: defect.disputedAt ?? now,
      questions: questionsAfter(defect, { role, to: "staff" }),
    }),
  },

  uphold: {
    by: only("staff"),
    from: ["closed"],
    when: ({ disputedAt }) => Boolean(disputedAt),
    change: () => ({ disputedAt: null, questions: null }),
  },
};
