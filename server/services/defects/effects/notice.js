// An owner's notice: its date is checked, and the owner hears what staff have recorded.

const { noticeOnProblem } = require("../../../../rules/clocks");
const { todayIn } = require("../../../../rules/dates");
const { invalid } = require("../../../errors");

module.exports = {
  recordNotice: {
    lookUp(defect, { noticeOn, timezone, now }) {
      const problem = noticeOnProblem(noticeOn, defect, todayIn(timezone, now));
      if (problem) throw invalid(problem);
    },
    follow({ after: { noticeOn, noticeCents } }) {
      const detail = { noticeOn, noticeCents };
      return { detail, tell: [{ to: "owner", kind: "notice", detail }] };
    },
  },

  removeNotice: {
    follow: () => ({ tell: [{ to: "owner", kind: "notice", detail: { noticeOn: null } }] }),
  },
};
