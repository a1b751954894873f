// What triage is made of: the cases that are new, their grouping, and the reasons for closing one.

const { waitingOn } = require("./statusFlow");

/** A case whose owner has been asked something comes back with the answer. */
const isNew = (defect) => defect.status === "lodged" && waitingOn(defect) === "staff";

/** The queue's filters for the same cases. */
const NEW_CASES = { status: "lodged", waitingOn: "staff" };

const COMMON = "common";

/** Cases are triaged a unit at a time, and all of common property together. */
const groupOf = ({ unitId }) => unitId ?? COMMON;

/** The most groups that one person holds at once. */
const MOST_HELD = 30;

/** One for each digit key. */
const MOST_REASONS = 9;

/** Each `reason` is that of the close action, and its `note` is what the owner reads. */
const STARTER_REASONS = [
  { reason: "notADefect", note: "This is within the tolerance allowed for this finish." },
  { reason: "notADefect", note: "This is natural variation in the material." },
  { reason: "notADefect", note: "This is as designed, and matches the approved plans." },
  { reason: "notADefect", note: "This was caused by use or renovation after handover." },
  { reason: "fixed", note: "We checked this on site, and it has already been put right." },
];

module.exports = { isNew, NEW_CASES, COMMON, groupOf, MOST_HELD, MOST_REASONS, STARTER_REASONS };
