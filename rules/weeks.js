// The weeks of the dashboard and the weekly report. A week is any seven days, named by its last.

const { addDays, formatDay, weekdayOf } = require("./dates");
const { countOf, formatCount } = require("./wording");

const WEEK_DAYS = 7;

/** Whether text from an address is a day that the server takes. */
const isDay = (text) =>
  /^20\d\d-\d\d-\d\d$/.test(text) && new Date(text).toJSON()?.startsWith(text) === true;

const weekStarting = (weekEnding) => addDays(weekEnding, 1 - WEEK_DAYS);

/** The last Sunday that is over. */
const sundayBefore = (day) => addDays(day, -weekdayOf(day));

/** "4–10 Jan", or "28 Dec – 3 Jan". */
function weekLabel(weekEnding) {
  const first = weekStarting(weekEnding);
  const inOneMonth = first.slice(0, 7) === weekEnding.slice(0, 7);
  const opening = inOneMonth ? `${formatDay(first, "D")}–` : `${formatDay(first, "D MMM")} – `;
  return opening + formatDay(weekEnding, "D MMM");
}

/** Which way the open work went in a report's week: `{ change, headline, detail }`. */
function verdictOf({ lodged, closed, open, weeks }) {
  const change = open - weeks.at(-2).open;
  const by = formatCount(Math.abs(change));
  const moved = change > 0 ? `Open defects rose by ${by}` : `Open defects fell by ${by}`;
  // Only a reopening can make the three figures disagree.
  const reopened = change - lodged + closed;
  const flow = [
    `${formatCount(lodged)} lodged`,
    `${formatCount(closed)} closed`,
    reopened > 0 && `${formatCount(reopened)} reopened`,
  ];
  return {
    change,
    headline: change === 0 ? "Open defects held steady" : moved,
    detail: `${flow.filter(Boolean).join(", ")}, leaving ${countOf(open, "defect")} open.`,
  };
}

module.exports = { WEEK_DAYS, isDay, weekStarting, sundayBefore, weekLabel, verdictOf };
