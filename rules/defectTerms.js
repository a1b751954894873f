// The fixed choices on a defect, each with the words that users read.

const { msg } = require("./language");

const STATUS_LABELS = {
  lodged: msg("Lodged"),
  assigned: msg("Assigned"),
  inProgress: msg("In progress"),
  done: msg("Done"),
  closed: msg("Closed"),
  rejected: msg("Rejected"),
};

const SEVERITY_LABELS = { low: msg("Low"), medium: msg("Medium"), high: msg("High") };

const CANT_DO_LABELS = {
  noAccess: msg("No access"),
  wrongTrade: msg("Wrong trade"),
  waitingForParts: msg("Waiting for parts"),
  withinTolerance: msg("Within tolerance"),
  cannotFind: msg("Cannot find it"),
};

/** Why staff close a case. */
const CLOSE_REASON_LABELS = {
  fixed: msg("Fixed"),
  duplicate: msg("Duplicate"),
  notADefect: msg("Not a defect"),
};

/** A closed defect's `closedHow`. */
const CLOSED_HOW_LABELS = {
  confirmed: msg("Confirmed by the owner"),
  confirmedByStaff: msg("Confirmed by staff"),
  inspection: msg("Accepted at inspection"),
  withdrawn: msg("Withdrawn by the owner"),
  staff: msg("Closed by staff"),
  fixed: msg("Closed by staff: fixed"),
  duplicate: msg("Closed by staff: duplicate"),
  notADefect: msg("Closed by staff: not a defect"),
};

/** The ways of closing a case that leave it as it was, unrepaired. */
const UNREPAIRED_LABELS = {
  notADefect: msg("Not a defect"),
  duplicate: msg("Duplicate"),
  withdrawn: msg("Withdrawn"),
};

/** The category and item of a defect that the catalogue does not list. */
const SOMETHING_ELSE = "Something else";

/** Of a defect, a job or a choice. Only a job says so itself, since it has no catalogue id. */
const isUnlisted = (row) => row.unlisted ?? row.catalogueItemId === null;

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
  isUnlisted,
  COMMON_PROPERTY,
  AGE_BANDS,
  AGE_LABELS,
};
