// A development's repairs as they stood at the end of any week. With today as its last day, it is
// the dashboard's charts. It reads running totals, so its cost does not grow with the cases.

const { addDays, todayIn } = require("../../../rules/dates");
const { AGE_BANDS, COMMON_PROPERTY } = require("../../../rules/defectTerms");
const { WEEK_DAYS, weekStarting } = require("../../../rules/weeks");
const { invalid } = require("../../errors");
const { listBlocks } = require("../defects/commonPlaces");
const CaseHistory = require("../history/CaseHistory");
const { FIGURES } = require("../history/figures");
const { firmsIn, sumOf } = require("./firmFigures");

const WEEKS = 12;
const COMMONEST = 8;
const WEEKLY = ["lodged", "closed", "open", "overdue"];
const CLOCKS = ["nearMonth", "pastMonth", "underNotice"];
const HOLDERS = ["staff", "contractor", "owner"];

const countsOf = (names, totalsOf) =>
  Object.fromEntries(names.map((name) => [name, sumOf(totalsOf(name))]));

async function weeksUpTo(developmentId, weekEnding) {
  const ends = Array.from({ length: WEEKS }, (_, index) =>
    addDays(weekEnding, (index + 1 - WEEKS) * WEEK_DAYS),
  );
  const trend = await CaseHistory.trend(developmentId, ends, WEEKLY);
  return trend.map((counts, index) => ({ weekEnding: ends[index], ...counts }));
}

/** Each block with every storey, and any basement or roof that has open work. */
function mapOf(blocks, places) {
  const storeys = (topLevel) => Array.from({ length: topLevel }, (_, index) => [index + 1, 0]);
  const map = new Map(blocks.map(({ block, topLevel }) => [block, new Map(storeys(topLevel))]));
  for (const { subject: block, part: level, count } of places.filter(({ subject }) => subject)) {
    map.set(block, (map.get(block) ?? new Map()).set(Number(level), count));
  }
  return [...map].map(([block, counts]) => {
    const levels = [...counts].sort(([a], [b]) => a - b).map(([level, open]) => ({ level, open }));
    return { block, open: levels.reduce((sum, { open }) => sum + open, 0), levels };
  });
}

const commonestOf = (items) =>
  items
    .filter(({ subject }) => subject !== COMMON_PROPERTY)
    .sort(
      (a, b) =>
        b.count - a.count || a.part.localeCompare(b.part) || a.subject.localeCompare(b.subject),
    )
    .slice(0, COMMONEST)
    .map(({ subject, part, count }) => ({ category: subject, item: part, count }));

class WeeklyReportService {
  static async report({ developmentId, timezone }, weekEnding = todayIn(timezone)) {
    if (weekEnding > todayIn(timezone)) throw invalid("weekEnding cannot be after today.");
    await CaseHistory.catchUp();
    const totals = await CaseHistory.totalsOn(developmentId, weekEnding, Object.keys(FIGURES));
    const whole = (names) => countsOf(names, (name) => totals[name]);
    const about = (figure) => (wanted) =>
      totals[figure].filter(({ subject }) => subject === wanted);
    return {
      weekStarting: weekStarting(weekEnding),
      weekEnding,
      ...whole(WEEKLY),
      overdueWith: countsOf(HOLDERS, about("overdue")),
      ages: whole(Object.keys(AGE_BANDS)),
      clocks: whole(CLOCKS),
      weeks: await weeksUpTo(developmentId, weekEnding),
      blocks: mapOf(await listBlocks(developmentId), totals.place),
      outsideBlocks: sumOf(about("place")("")),
      items: commonestOf(totals.item),
      firms: await firmsIn(developmentId, totals),
    };
  }
}

module.exports = WeeklyReportService;
