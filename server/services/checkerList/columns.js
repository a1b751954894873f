// Which column of a checker's list holds what, going by its headings.

const { stickerProblem, tidySticker } = require("../../../rules/stickers");

const ID = "(no|nos|num|number|id|ref|code)?";
const FAULT = "(defect|issue|finding|observation|problem|fault|snag|comment|remark|note|detail)s?";

/** Matched against a heading's lower-case letters. The first that fits wins. */
const HEADINGS = [
  ["sticker", `(defect)?(sticker|tag|label|marker|tape)s?${ID}|stickertag${ID}|贴纸(编号)?`],
  ["number", `(s|sr|sl|serial|item|defect|ref|snag)?(no|num|number|id|ref)|sn|serial|序号|编号`],
  ["room", "(room|area|zone|space)s?(name|area|location|room)?|locationroom|房间|区域"],
  ["location", "(defect|exact|specific)?(location|place|position|spot)s?(area|ofdefects?|note|details?)?|where|loc|位置"],
  ["unit", "(unit|flat|apartment)(no|number|ref)?"],
  ["severity", "(defect)?(severity|priority|urgency)(level|rating)?"],
  ["item", "items?"],
  ["part", "(defect)?(category|trade|element|component|part|surface|type|fixture)s?(ofdefects?)?"],
  ["photo", "(defect|before)?(photo|picture|image|pic|photograph|img)s?(no|ref|file|name|evidence)?|照片"],
  ["words", `(item|defects?|checkers?|inspectors?|owners?|natureof|detailsof)?(${FAULT}|desc|description)+(of${FAULT}|found|noted|observed|identified|items?|list)?|whatiswrong|缺陷|问题(描述)?|描述|备注`],
].map(([field, pattern]) => [field, new RegExp(`^(${pattern})$`, "u")]); // prettier-ignore

const SAYS_WHAT = ["words", "item", "part"];
const CELLS_TRIED = 20;
const LONGEST_HEADING = 60;

function fieldOf(cell) {
  if (cell === "#") return "number";
  if (cell.length > LONGEST_HEADING) return undefined;
  const named = (text) => {
    const letters = text.replace(/\(.*?\)|\P{L}/gu, "");
    return HEADINGS.find(([, pattern]) => pattern.test(letters))?.[0];
  };
  // "Defect #" is a number, and "Location / Room" or "Description 描述" goes by any of its parts.
  const text = cell.toLowerCase().replace(/#/g, " no");
  return [text, ...text.split(/[/&,]| and | or |(?=\p{sc=Han})/u)].map(named).find(Boolean);
}

/** "12", "A-3" or "1.2", as against words. */
const isNumbering = (cell) =>
  /^#?[a-z]{0,3}[-. ]?\d[\w./-]*\)?$/i.test(cell) && !stickerProblem(tidySticker(cell));

/** How many of a row's cells are headings, if it is a header, and otherwise 0. */
function headerStrength(cells) {
  const filled = cells.filter(Boolean).slice(0, CELLS_TRIED);
  if (filled.some(isNumbering)) return 0;
  // "Room 2", "Issue 4" and "Defect 7" are a row's own words.
  const fields = filled
    .map((cell) => (/\d/.test(cell) ? undefined : fieldOf(cell)))
    .filter(Boolean);
  const has = (...wanted) => fields.some((field) => wanted.includes(field));
  const isTable = has(...SAYS_WHAT) || (has("room", "location") && has("sticker", "number"));
  if (!isTable) return 0;
  return fields.length > 1 || filled.length === 1 ? fields.length : 0;
}

/**
 * `{ sticker, room, unit, severity }` as columns, `said` and `parts` as lists of them, and the
 * `unread` headings. `below` is the cells of the rows under the header.
 */
function columnsOf(header, below) {
  const fields = header.map((cell) => cell && fieldOf(cell));
  const filledIn = (at) => below.map((cells) => cells[at]).filter(Boolean);
  const mostly = (at, test) => filledIn(at).filter(test).length * 2 > filledIn(at).length;
  const all = (...wanted) => [...fields.keys()].filter((at) => wanted.includes(fields[at]));

  for (const at of all("item", "words", "")) if (mostly(at, isNumbering)) fields[at] = "number";
  // With no heading that is known to say what is wrong, those that hold phrases do.
  if (all("words").length === 0) {
    for (const at of all(undefined))
      if (mostly(at, (cell) => /\p{L} \p{L}/u.test(cell))) fields[at] = "words";
  }
  const inUse = (field) => all(field).find((at) => filledIn(at).length > 0);
  const room = inUse("room") ?? inUse("location");
  const sticker = inUse("sticker") ?? inUse("number");
  return {
    room,
    sticker,
    isOnlyNumbered: fields[sticker] !== "sticker",
    unit: inUse("unit"),
    severity: inUse("severity"),
    said: all(...SAYS_WHAT, "room", "location", "").filter((at) => at !== room),
    parts: all("part", "item"),
    width: header.length,
    unread: all(undefined)
      .filter((at) => filledIn(at).length > 0)
      .map((at) => header[at]),
  };
}

module.exports = { columnsOf, headerStrength, isNumbering };
