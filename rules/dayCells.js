// The ways that people and spreadsheets write a day.

const { addDays, parseDay } = require("./dates");

const TIME = /[ T,]+\d{1,2}:\d\d(:\d\d(\.\d+)?)? ?([ap]m)?$/i;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]* /i;
/** A sheet counts days from here, and shows the count in a cell that has lost its format. */
const SHEET_EPOCH = "1899-12-30";

const withYears = (...starts) => starts.flatMap((start) => [`${start} YYYY`, `${start} YY`]);
const UNDOUBTED = [
  "YYYY MM DD",
  "YYYY M D",
  "YYYYMMDD",
  ...withYears("D MMM", "DD MMM", "D MMMM", "DD MMMM", "MMM D", "MMM DD", "MMMM D", "MMMM DD"),
];
const PATTERNS = {
  dayFirst: [...UNDOUBTED, ...withYears("D M", "DD MM", "D MM", "DD M")],
  monthFirst: [...UNDOUBTED, ...withYears("M D", "MM DD", "M DD", "MM D")],
};

/** A cell as YYYY-MM-DD, or null. `order` says how to read 01/02/2028. */
function dayIn(cell, order) {
  const text = cell.normalize("NFKC").replace(TIME, "");
  const day = /^\d{5}(\.0+)?$/.test(text)
    ? addDays(SHEET_EPOCH, Number(text))
    : parseDay(
        text
          .replace(/(\d)(st|nd|rd|th)\b/i, "$1")
          .replace(/\bsept\b/i, "Sep")
          .replace(/[-\u2010-\u2015/., 年月日]+/g, " ")
          .replace(WEEKDAY, "")
          .trim(),
        PATTERNS[order],
      );
  return day >= "2000" && day < "2100" ? day : null;
}

module.exports = { DAY_ORDERS: Object.keys(PATTERNS), dayIn };
