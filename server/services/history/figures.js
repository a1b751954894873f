// The dashboard's figures, as SQL on a row `s` of case_days. The running totals and the lists of a
// past day are both made from these, so they cannot disagree.

const { NEAR_MONTH_DAYS } = require("../../../rules/clocks");
const { AGE_BANDS } = require("../../../rules/defectTerms");
const { WEEK_DAYS } = require("../../../rules/weeks");

const OPEN = "s.closed_on IS NULL";
const CLOSED = "s.closed_on IS NOT NULL";
const REPAIRED = "s.done_on IS NOT NULL";

/** A case is so while `when` is true, from the day `from` and before the day `until`. */
const STATES = {
  open: { when: OPEN },
  closed: { when: CLOSED },
  overdue: { when: OPEN, from: "s.target_date + 1" },
  nearMonth: { when: OPEN, from: `s.rectify_by - ${NEAR_MONTH_DAYS}`, until: "s.rectify_by + 1" },
  pastMonth: { when: OPEN, from: "s.rectify_by + 1" },
  underNotice: { when: `${OPEN} AND s.notice_on IS NOT NULL` },
  repaired: { when: REPAIRED },
  doneByTarget: { when: "s.done_by_target" },
  fixedFirstTime: { when: `${REPAIRED} AND ${CLOSED} AND s.is_first_round` },
};

function aged(band) {
  const [youngest, oldest] = AGE_BANDS[band];
  return { from: `s.lodged_on + ${youngest}`, until: oldest && `s.lodged_on + ${oldest + 1}` };
}

const ofFirm = ({ when, ...days }, part = "s.contractor_id") => ({
  ...days,
  when: `s.firm_id IS NOT NULL AND ${when}`,
  subject: "s.firm_id",
  part,
});

/** What is totalled, and by which `subject` and `part`. A change here needs the totals made again. */
const FIGURES = {
  lodged: { until: `s.lodged_on + ${WEEK_DAYS}` },
  closed: { ...STATES.closed, until: `s.closed_on + ${WEEK_DAYS}` },
  open: STATES.open,
  overdue: { ...STATES.overdue, subject: "s.waiting_on" },
  nearMonth: STATES.nearMonth,
  pastMonth: STATES.pastMonth,
  underNotice: STATES.underNotice,
  ...Object.fromEntries(
    Object.keys(AGE_BANDS).map((band) => [band, { ...STATES.open, ...aged(band) }]),
  ),
  place: { ...STATES.open, subject: "s.block", part: "s.level" },
  item: { subject: "s.category", part: "s.item" },
  firmOpen: ofFirm(STATES.open),
  firmOverdue: ofFirm(STATES.overdue),
  firmDoneByTarget: ofFirm(STATES.doneByTarget),
  firmRepairsClosed: ofFirm({ when: `${REPAIRED} AND ${CLOSED}` }),
  firmFixedFirstTime: ofFirm(STATES.fixedFirstTime),
  firmRepairDays: ofFirm(STATES.repaired, "greatest(s.done_on - s.assigned_on, 0)"),
};

/** SQL that is true if the row is in a state at the end of `day`. */
const holdsOn = (day, { when, from, until }) =>
  [when, from && `${from} <= ${day}`, until && `${until} > ${day}`].filter(Boolean).join(" AND ");

module.exports = { STATES, FIGURES, aged, holdsOn };
