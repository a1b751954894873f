// The kinds of case that wait for staff, as the queue's filters. A case can be in two.

const STAFF_TASKS = {
  toAssign: { status: "lodged" },
  cantDo: { status: "open", cantDo: "true" },
  toConfirm: { status: "done", isCommon: "true" },
  toAnswer: { waitingOn: "staff", unanswered: "true" },
  disputed: { disputed: "true" },
};

module.exports = { STAFF_TASKS };
