// The fixed choices on a defect, each with the words that users read.

const STATUS_LABELS = {
  lodged: "Lodged",
  assigned: "Assigned",
  inProgress: "In progress",
  done: "Done",
  closed: "Closed",
  rejected: "Rejected",
};

const SEVERITY_LABELS = { low: "Low", medium: "Medium", high: "High" };

const CANT_DO_LABELS = {
  noAccess: "No access",
  wrongTrade: "Wrong trade",
  waitingForParts: "Waiting for parts",
  withinTolerance: "Within tolerance",
  cannotFind: "Cannot find it",
};

/** Why staff close a case. */
const CLOSE_REASON_LABELS = { fixed: "Fixed", duplicate: "Duplicate", notADefect: "Not a defect" };

/** A closed defect's `closedHow`. */
const CLOSED_HOW_LABELS = {
  confirmed: "Confirmed by the owner",
  confirmedByStaff: "Confirmed by staff",
  inspection: "Accepted at inspection",
  withdrawn: "Withdrawn by the owner",
  staff: "Closed by staff",
  fixed: "Closed by staff: fixed",
  duplicate: "Closed by staff: duplicate",
  notADefect: "Closed by staff: not a defect",
};

/** The ways of closing a case that leave it as it was, unrepaired. */
const UNREPAIRED_LABELS = {
  notADefect: "Not a defect",
  duplicate: "Duplicate",
  withdrawn: "Withdrawn",
};

/** The category and item of a defect that the catalogue does not list. */
const SOMETHING_ELSE = "Something else";

/** The category and item of all common property feedback. */
const COMMON_PROPERTY = "Common property";

/** The dashboard's age bands, as the first and last day since lodging. */
const AGE_BANDS = { "0-7": [0, 7], "8-30": [8, 30], "31+": [31, null] };

const AGE_LABELS = Object.fromEntries(
  Object.entries(AGE_BANDS).map(([band, [first, last]]) => [
    band,
    last ? `${first}–${last} days` : `Over ${first - 1} days`,
  ]),
);

module.exports = {
  STATUS_LABELS,
  SEVERITY_LABELS,
  CANT_DO_LABELS,
  CLOSE_REASON_LABELS,
  CLOSED_HOW_LABELS,
  UNREPAIRED_LABELS,
  SOMETHING_ELSE,
  COMMON_PROPERTY,
  AGE_BANDS,
  AGE_LABELS,
};
