// The weekly report's figures in words, each with the queue's filters for the cases that it counts.
// The dashboard, the printed report and its mail all read these.

const { NEAR_MONTH_DAYS } = require("./clocks");
const { AGE_LABELS } = require("./defectTerms");
const { levelLabel } = require("./unitRefs");
const { weekLabel } = require("./weeks");
const { countOf, formatCount } = require("./wording");

const HOLDERS = {
  staff: "With staff",
  contractor: "With the contractor",
  owner: "With the owner",
};

const CLOCKS = {
  nearMonth: `${NEAR_MONTH_DAYS} days or fewer left`,
  pastMonth: "Past the one month",
  underNotice: "Under an owner's notice",
};

const FIRM_COLUMNS = {
  open: "Open",
  overdue: "Overdue",
  onTime: "On time",
  firstTime: "Fixed first time",
  medianDays: "Median days",
};

const FIRMS_EXPLAINED =
  "On time is of the repairs marked done, and fixed first time is of those then closed. Days run from assigned to done, with any rework.";

const OPEN = { status: "open" };
const ANY = { status: "all" };
const NONE_YET = "None yet";

/** Only all is 100%, and only none is 0%. */
function percentOf(count, whole) {
  const percent = Math.round((100 * count) / whole);
  return `${Math.min(Math.max(percent, count > 0 ? 1 : 0), count < whole ? 99 : 100)}%`;
}

const shareOf = (count, whole) =>
  whole === 0
    ? { text: NONE_YET }
    : { text: percentOf(count, whole), detail: `${formatCount(count)} of ${formatCount(whole)}` };

const onTimeShare = ({ doneByTarget, repaired }) => (repaired === 0 ? -1 : doneByTarget / repaired);

function firmRow(firm, figure) {
  const { firmId, name, repaired, doneByTarget, fixedFirstTime, medianDays } = firm;
  const cell = (key, count, filters, words) => [
    key,
    { ...figure(FIRM_COLUMNS[key], count, { firmId, ...filters }), ...words },
  ];
  const firstTime = shareOf(fixedFirstTime, firm.repairsClosed);
  const median =
    repaired === 0
      ? { text: NONE_YET }
      : { text: String(medianDays), detail: `of ${countOf(repaired, "repair")}` };
  const cells = [
    cell("open", firm.open, OPEN),
    cell("overdue", firm.overdue, { ...OPEN, overdue: "true" }),
    cell("onTime", doneByTarget, { ...ANY, doneByTarget: "true" }, shareOf(doneByTarget, repaired)),
    cell("firstTime", fixedFirstTime, { ...ANY, fixedFirstTime: "true" }, firstTime),
    cell("medianDays", repaired, { ...ANY, repaired: "true" }, median),
  ];
  return { key: firmId, name, cells: Object.fromEntries(cells) };
}

/**
 * Each figure is `{ label, count, text, detail?, filters }`, where `count` is the length of its
 * list. The figures of a day before `today` open their lists as they stood then.
 */
function figuresOf(report, today) {
  const figureOn = (day) => (label, count, filters) => ({
    label,
    count,
    text: formatCount(count),
    filters: day < today ? { ...filters, asOf: day } : filters,
  });
  const figure = figureOn(report.weekEnding);
  const open = (label, count, filters) => figure(label, count, { ...OPEN, ...filters });
  const each = (labels, counts, filtersOf) =>
    Object.entries(labels).map(([key, label]) => open(label, counts[key], filtersOf(key)));

  const weekRow = ({ weekEnding: day, ...counts }) => ({
    key: day,
    name: weekLabel(day),
    cells: {
      lodged: figureOn(today)("Lodged", counts.lodged, { ...ANY, lodgedIn: day }),
      closed: figureOn(today)("Closed", counts.closed, { ...ANY, closedIn: day }),
      open: figureOn(day)("Open", counts.open, OPEN),
      overdue: figureOn(day)("Overdue", counts.overdue, { ...OPEN, overdue: "true" }),
    },
  });

  return {
    weeks: report.weeks.map(weekRow),
    holders: each(HOLDERS, report.overdueWith, (waitingOn) => ({ overdue: "true", waitingOn })),
    ages: each(AGE_LABELS, report.ages, (age) => ({ age })),
    clocks: each(CLOCKS, report.clocks, (clock) => ({ [clock]: "true" })),
    blocks: report.blocks.map(({ block, levels, ...whole }) => ({
      ...open(`Blk ${block}`, whole.open, { block }),
      levels: levels.map(({ level, open: count }) => ({
        ...open(`Blk ${block}, ${levelLabel(level)}`, count, { block, level: String(level) }),
        level,
      })),
    })),
    outsideBlocks: open("Outside the blocks", report.outsideBlocks, { outsideBlocks: "true" }),
    items: report.items.map(({ category, item, count }) =>
      figure(category === item ? item : `${item} (${category})`, count, { ...ANY, category, item }),
    ),
    firms: [...report.firms]
      .sort((a, b) => onTimeShare(b) - onTimeShare(a))
      .map((firm) => firmRow(firm, figure)),
  };
}

module.exports = { FIRM_COLUMNS, FIRMS_EXPLAINED, figuresOf };
