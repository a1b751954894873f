// Putting right a slip in triage. Unlike reopening, it starts no round, so nothing counts as rework.

const { only } = require("./terms");

const CLOSED_BY_STAFF = ["staff", "fixed", "duplicate", "notADefect"];

/** No firm has started on it, or it was closed before any firm had it. */
const isUntouched = ({ status, closedHow, firmId, disputedAt }) =>
  status === "assigned" || (CLOSED_BY_STAFF.includes(closedHow) && !firmId && !disputedAt);

module.exports = {
  takeBack: {
    by: only("staff"),
    from: ["assigned", "closed"],
    when: isUntouched,
    to: "lodged",
    related: () => ({
      contractorName: null,
      firmName: null,
      workerName: null,
      duplicateOfNumber: null,
    }),
  },
};
