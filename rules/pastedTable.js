// Reads a list that was pasted or saved from a spreadsheet: any common separator, an optional
// header under optional titles, columns in any order. Every bad line is named, counted as pasted.

const Papa = require("papaparse");
const { msg } = require("./language");
const { headerOf } = require("./tableHeader");
const { countOf } = require("./wording");

const SEPARATORS = ["\t", ";", "|", ","];
const TOTAL_ROW = /^(grand |sub-?)?totals?( units)?:?( \d+)?$/i;
/** A NUL, or half of a surrogate pair. */
const UNSTORABLE = /[\0\ud800-\udfff]/u;
const NOT_UTF8 = msg(
  "This is not UTF-8 text. Save the sheet as CSV UTF-8, or copy its cells and paste.",
);

/** The separator on the most lines. Papa's own guess reads ten lines, which titles can fill. */
function separatorOf(text) {
  const lines = text.split("\n");
  const counts = SEPARATORS.map((mark) => lines.filter((line) => line.includes(mark)).length);
  return SEPARATORS[counts.indexOf(Math.max(...counts))];
}

/** Drops invisible characters, spare spaces and the marks that make a sheet keep `05` as text. */
const tidy = (cell) =>
  cell
    .normalize("NFC")
    .replace(/[\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g, "")
    .replace(/\s+/g, " ")
    .trim()
    .replace(/^=?"([^"]*)"$/, "$1")
    .replace(/^'(?=[#\d])/, "");

/** The rows that hold anything, stopping once there are more than `maxRows`. */
function splitRows(pasted, maxRows) {
  const text = pasted.replace(/\r\n?/g, "\n").replace(/^\ufeff?"?sep=."?(?=\n)/i, "");
  const rows = [];
  let line = 1;
  Papa.parse(text, {
    delimiter: separatorOf(text),
    newline: "\n",
    step({ data, errors }, parser) {
      const raw = data.join("");
      const cells = raw.trim() ? data.map(tidy) : [];
      if (cells.some(Boolean)) rows.push({ line, cells, badQuotes: errors.length > 0 });
      line += raw.split("\n").length;
      if (rows.length > maxRows) parser.abort();
    },
  });
  return rows;
}

function readRow({ cells, badQuotes }, header, format) {
  if (badQuotes) return { error: "A quotation mark on this line is not closed." };
  if (!header) {
    const filled = cells.map(Boolean);
    return format.readBare(cells.slice(filled.indexOf(true), filled.lastIndexOf(true) + 1));
  }
  const cellsAt = (at) => (Array.isArray(at) ? Array.from(at, cellsAt) : (cells[at] ?? ""));
  const fields = Object.entries(header.columns).map(([field, at]) => [field, cellsAt(at)]);
  return format.read(Object.fromEntries(fields));
}

/** Rows above the first header are titles, unless one of them reads as a record. */
function withoutTitles(rows, format) {
  const headerAt = rows.findIndex(
    ({ cells }) => headerOf(cells, format)?.columns[format.keyField] !== undefined,
  );
  const above = rows.slice(0, Math.max(headerAt, 0));
  const holdsData = above.some((row) => readRow(row, null, format).value);
  return holdsData ? rows : rows.slice(above.length);
}

const refused = (line, error) => ({ records: [], problems: [{ line, error }] });

/**
 * @param {string} text
 * @param {object} format
 * @param {string} format.noun What one row is, for messages.
 * @param {number} format.limit The most rows allowed.
 * @param {Object<string, RegExp[]>} format.headings Matched against a heading's lower-case letters.
 * @param {string} format.keyField The field that every header must have.
 * @param {string[]} [format.numbered] Fields that each of a line's people has, as in "Email 2".
 * @param {string[]} [format.gathered] Fields that any number of columns may hold.
 * @param {Function} format.read Named fields to `{ value }` or `{ error }`. A numbered or gathered
 *   field is a list of cells, and `value` may be a list of records.
 * @param {Function} format.readBare The same for the cells of a list with no header.
 * @param {Function} format.describe A value in words. Two rows described alike are duplicates.
 * @returns {{ records: object[], problems: { line: number, error: string }[] }}
 */
function readTable(text, format) {
  const brokenAt = text.search(UNSTORABLE);
  if (brokenAt >= 0) return refused(text.slice(0, brokenAt).split(/\r\n?|\n/).length, NOT_UTF8);
  const tooMany = `The limit is ${countOf(format.limit, format.noun)} at a time. Split the list here.`;
  const maxRows = format.limit * 2;
  const rows = splitRows(text, maxRows);
  const firstLines = new Map();
  const records = [];
  const problems = [];
  let header = null;

  for (const row of withoutTitles(rows, format)) {
    const { line, cells } = row;
    const { value, error } = readRow(row, header, format);
    const newHeader = error && headerOf(cells, format);
    if (newHeader && !(format.keyField in newHeader.columns)) {
      return refused(line, `This header has no ${format.keyField} column.`);
    }
    if (newHeader?.repeated) {
      const advice = `Keep one ${format.noun} on each line.`;
      return refused(line, `The columns ${newHeader.repeated} hold the same thing. ${advice}`);
    }
    if (newHeader) header = newHeader;
    if (newHeader || (error && TOTAL_ROW.test(cells.find(Boolean)))) continue;

    const values = error ? [] : [value].flat();
    const twin = values.map(format.describe).find((name) => firstLines.has(name));
    if (error || twin) {
      problems.push({
        line,
        error: error ?? `${twin} is already on line ${firstLines.get(twin)}.`,
      });
    } else {
      for (const each of values) firstLines.set(format.describe(each), line);
      records.push(...values.map((each) => ({ line, ...each })));
    }
    if (records.length + problems.length > format.limit) return refused(line, tooMany);
  }
  if (rows.length > maxRows) return refused(rows.at(-1).line, tooMany);
  if (records.length + problems.length > 0) return { records, problems };
  return refused(1, `The list is empty. Put one ${format.noun} on each line.`);
}

/** A cell as a message quotes it. */
const quoted = (cell) => `"${cell.length > 40 ? `${cell.match(/^.{0,40}/su)[0]}…` : cell}"`;

module.exports = { readTable, splitRows, tidy, quoted, NOT_UTF8 };
