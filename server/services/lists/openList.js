// The one way in for a list, whether it was pasted or is a CSV or XLSX file. Its first bytes say
// which, whatever it is called.

const { isUtf8 } = require("node:buffer");
const Papa = require("papaparse");
const { msg, t } = require("../../../rules/language");
const { LIMITS } = require("../../../rules/limits");
const { NOT_UTF8 } = require("../../../rules/pastedTable");
const { parseUnitList } = require("../../../rules/unitList");
const { invalid, tooLarge } = require("../../errors");
const formatOf = require("../media/formatOf");
const readWorkbook = require("./readWorkbook");

const WORKBOOK = /^PK/;
const NOT_READ = [
  [
    /^\xd0\xcf.\xe0\xa1\xb1/,
    msg("That is an old XLS workbook, or one with a password. Save it as XLSX with no password."),
  ],
  [
    /^%PDF/,
    msg("That is a PDF. Ask for the list as XLSX or CSV, or copy its rows and paste them."),
  ],
];

const notAList = (message) => invalid(message, { code: "notAList" });

/** @returns {Promise<{ text: string } | { sheets: object[] }>} */
async function openList(list, options) {
  if (typeof list === "string") return { text: list };
  const isSpooled = !Buffer.isBuffer(list);
  const start = isSpooled ? await list.readPart(0, 12) : list.subarray(0, 12);
  const opening = start.toString("latin1");
  if (WORKBOOK.test(opening) && start[2] < 9) return { sheets: await readWorkbook(list, options) };
  const refusal = NOT_READ.find(([pattern]) => pattern.test(opening));
  if (refusal) throw notAList(refusal[1]);
  if (formatOf(start))
    throw notAList(t("That is a picture. Choose the list itself, as XLSX or CSV."));
  if (list.size > LIMITS.bodyBytes) {
    throw tooLarge(t("That file is not a workbook, and is over the limit of 1 MB for CSV."));
  }
  const bytes = isSpooled ? await list.read() : list;
  if (!isUtf8(bytes)) throw notAList(NOT_UTF8);
  return { text: bytes.toString() };
}

/** A sheet as pasted cells. Empty rows are kept, so that a line's number is its row's. */
function asPasted({ rows }) {
  const lines = rows.map(({ line, cells }, at) => {
    const gap = line - (rows[at - 1]?.line ?? 0) - 1;
    const blanks = "\n".repeat(Math.min(Math.max(gap, 0), 100));
    // The closing tab makes it the separator, even where a single column holds commas.
    return `${blanks}${Papa.unparse([[...cells, ""]], { delimiter: "\t" })}`;
  });
  return lines.join("\n");
}

const namesAnyone = (text) => /\S@\S|# ?\d/.test(text) || parseUnitList(text).records.length > 0;

/** A list as text. A workbook's sheets follow one another, less any that name no unit or email. */
async function textOfList(list) {
  const { text, sheets } = await openList(list, { mostRows: LIMITS.unitsPerImport });
  if (!sheets) return text;
  const texts = sheets.map(asPasted);
  const lists = texts.length > 1 ? texts.filter(namesAnyone) : [];
  return (lists.length > 0 ? lists : texts).join("\n");
}

module.exports = { openList, textOfList, notAList };
