// A workbook's cells as the text that its user sees: 7 in the format "000" is "007".

const SSF = require("ssf");

const SCIENTIFIC = /E\+/;

const unescaped = (text) =>
  text
    .replace(/_x([\da-f]{4})_/gi, (escape, code) => String.fromCharCode(parseInt(code, 16)))
    .replaceAll("\0", "")
    .toWellFormed();

/** Handlers that gather a string's runs, without its phonetic guide, until `take` is called. */
function stringRuns() {
  let [text, isGuide] = ["", false];
  return {
    open: { rPh: () => (isGuide = true) },
    close: { rPh: () => (isGuide = false), t: (run) => (text += isGuide ? "" : run) },
    take() {
      const whole = unescaped(text);
      text = "";
      return whole;
    },
  };
}

async function sharedStrings(book) {
  const strings = [];
  const { open, close, take } = stringRuns();
  await book.walk("xl/sharedStrings.xml", {
    open,
    close: { ...close, si: () => strings.push(take()) },
  });
  return strings;
}

/** The number format of each cell style, as a code or a built-in format's number. */
async function numberFormats(book) {
  const codes = new Map();
  const formats = [];
  let isOfCells = false;
  await book.walk("xl/styles.xml", {
    open: {
      numFmt: ({ numFmtId, formatCode }) => codes.set(numFmtId, formatCode),
      cellXfs: () => (isOfCells = true),
      xf: ({ numFmtId = "0" }) => isOfCells && formats.push(codes.get(numFmtId) ?? +numFmtId),
    },
    close: { cellXfs: () => (isOfCells = false) },
  });
  return formats;
}

function numberText(value, format = 0) {
  const number = Number(value);
  try {
    // A sheet turns "05-12" into a date. Its month in letters keeps it from passing as a unit.
    const isDate = SSF.is_date(SSF.get_table()[format] ?? String(format));
    const text = SSF.format(isDate ? "d mmm yyyy" : format, number);
    return SCIENTIFIC.test(text) ? String(number) : text;
  } catch {
    return value;
  }
}

/** A function from a cell's attributes and stored value to its text. */
async function cellTexts(book) {
  const strings = await sharedStrings(book);
  const formats = await numberFormats(book);
  return ({ t: type = "n", s: style = 0 }, value) => {
    if (value === "") return "";
    if (type === "s") return strings[value] ?? "";
    if (type === "b") return value === "1" ? "TRUE" : "FALSE";
    return type === "n" ? numberText(value, formats[style]) : unescaped(value);
  };
}

module.exports = { cellTexts, stringRuns };
