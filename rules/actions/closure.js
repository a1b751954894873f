// Closing a case, and sending it back.

const { OPEN, STATUSES, UNDER_REPAIR, judgeOf, only } = require("./terms");

const judge = (role, defect) => role === judgeOf(defect);

module.exports = {
  confirm: {
    by: judge,
    from: ["done"],
    to: "closed",
    change: ({ isCommon }) => ({ closedHow: isCommon ? "confirmedByStaff" : "confirmed" }),
  },

  reject: { by: judge, from: ["done"], to: "assigned", newRound: true, addsPhotos: "before" },

  // A joint inspection found it outstanding before anyone had said that it was done.
  stillToDo: { by: only("staff"), from: ["lodged", ...UNDER_REPAIR] },

  withdraw: {
    by: only("owner"),
    from: ["lodged"],
    to: "closed",
    change: () => ({ closedHow: "withdrawn" }),
  },

  close: {
    by: only("staff"),
    from: OPEN,
    to: "closed",
    change: (defect, { duplicateOf, reason = duplicateOf ? "duplicate" : "staff" }) => ({
      closedHow: reason,
      duplicateOf,
    }),
    related: (defect, { duplicateOfNumber }) => ({ duplicateOfNumber }),
  },

  reopen: {
    by: only("staff"),
    from: STATUSES,
    to: "assigned",
    newRound: true,
    change: (defect, { targetDate }) => ({ targetDate }),
    related: () => ({ duplicateOfNumber: null }),
  },
};
