// Finds the defects among a sheet's rows, as checkers write them: under titles, with or without a
// header, and with each room in a column, in a merged cell, on a heading row or as the sheet's name.

const { quoted } = require("../../../rules/pastedTable");
const { columnsOf, headerStrength, isNumbering } = require("./columns");

const SIGNING_OFF =
  /^((grand |sub-? ?)?totals?\b(?!ly)|(checked|inspected|prepared|signed|verified|acknowledged|reported) by\b|signature|page \d|end of (the )?(report|list)|disclaimer|(date|name|legend|printed)\b.{0,12}:)/i;
const NOTHING_WRONG = /^(nil|none|n\.?\/?a\.?|ok|pass(ed)?|no (defects?|issues?)( found)?\.?|\P{L}*)$/iu;
const DITTO = /^(["”〃-]|''|-?do-?|ditto|same|(same )?as above)$/i;
const LEADING_NUMBER = /^(#?\d{1,4})[.):] +(?=\S)/;
/** "B. Kitchen (5 items):" is the heading "Kitchen". */
const AROUND_A_HEADING = /^(?:[a-z]|\d+(?:\.0)?)[.)] +|^(?:room|area|location) ?: ?|\(\d+[^)]*\)$|:$/gi;
const MOST_HEADING_WORDS = 4;

/** A row under a header, as `{ sticker, room, said, … }`. */
function underHeader({ cells, repeated = [] }, columns) {
  const at = (column) => cells[column] ?? "";
  const own = columns.said.filter((column) => at(column) && !repeated.includes(column));
  const overflow = cells.slice(columns.width).filter(Boolean);
  return {
    sticker: at(columns.sticker),
    isOnlyNumbered: columns.isOnlyNumbered,
    room: at(columns.room),
    unit: at(columns.unit),
    severity: at(columns.severity),
    said: [...columns.said.map(at), ...overflow].filter(Boolean),
    parts: columns.parts.map(at),
    // The later rows of a defect whose cells are merged downwards.
    carriesOn: repeated.length > 0 && (!at(columns.sticker) || repeated.includes(columns.sticker)),
    more: [...own.map(at), ...overflow],
    saysAgain: columns.said.some((column) => repeated.includes(column) && !columns.parts.includes(column)),
  };
}

/** The same for a row with no header, whose cells are known by their looks. */
function byLooks({ cells }, findRoom) {
  const said = cells.filter(Boolean);
  const numbered = LEADING_NUMBER.exec(said[0]);
  if (numbered) said.splice(0, 1, numbered[1], said[0].slice(numbered[0].length));
  const take = (at) => (at < 0 ? "" : said.splice(at, 1)[0]);
  const isRoom = (cell) => findRoom(cell)?.isWhole;
  // "B2" is a bedroom only where no other cell is a room.
  const named = said.findIndex((cell) => !isNumbering(cell) && isRoom(cell));
  const room = take(named >= 0 ? named : said.findLastIndex(isRoom));
  return { sticker: take(said.findIndex(isNumbering)), isOnlyNumbered: true, room, said, parts: [] };
}

/** The room that a row announces, if that is all that it does. */
function headingOf(row, fields, findRoom) {
  const filled = [...new Set(row.cells.filter(Boolean))];
  const [text, ...others] = filled.length === 2 && /^([A-Z]|[\d.]+)[.)]?$/.test(filled[0]) ? filled.slice(1) : filled;
  if (others.length > 0) return null;
  const name = text.replace(AROUND_A_HEADING, "").trim();
  if (findRoom(name)?.isWhole) return name;
  const isShort = name.split(" ").length <= MOST_HEADING_WORDS && /^\p{L}[^:]+$/u.test(name);
  return isShort && fields.said.length === 0 && !isNumbering(name) && !SIGNING_OFF.test(name) ? name : null;
}

/** Where the header is: the first row of several headings, or failing that of one. */
function headerAt(rows) {
  const strengths = rows.map(({ cells }) => headerStrength(cells));
  const several = strengths.findIndex((strength) => strength > 1);
  if (several >= 0) return several;
  // Above a table, one such word is its title.
  const isNarrow = rows.every(({ cells }) => cells.filter(Boolean).length === 1);
  return isNarrow ? strengths.indexOf(1) : -1;
}

/**
 * @returns `found`, the defects as `{ line, sticker, room, said, images, … }`; `leftOut`, the rows
 *   that are no defect, as `{ line, text }`; and the `unread` headings
 */
module.exports = function readRows({ name = "", rows, pictures = [] }, findRoom) {
  const first = headerAt(rows);
  const [found, leftOut, unread] = [[], [], new Set()];
  const owners = [];
  let heading = findRoom(name)?.isWhole ? name : "";
  let [columns, above] = [null, ""];

  for (const [at, row] of rows.entries()) {
    const { line, cells, badQuotes } = row;
    const text = cells.filter(Boolean).join(" ");
    const owner = { line };
    if (at === first || (columns && headerStrength(cells) > 1)) {
      const next = rows.findIndex((each, index) => index > at && headerStrength(each.cells) > 1);
      const below = rows.slice(at + 1, next < 0 ? undefined : next).map((each) => each.cells);
      columns = columnsOf(cells, below.filter((each) => each.filter(Boolean).length > 1 || cells.length === 1));
      columns.unread.forEach((each) => unread.add(each));
      owners.push(owner);
      continue;
    }
    const fields = columns ? underHeader(row, columns) : byLooks(row, findRoom);
    const announced = headingOf(row, fields, findRoom);
    const last = found.at(-1);
    const hasPicture = pictures.some((picture) => picture.line === line);
    const isBlank = fields.said.every((cell) => NOTHING_WRONG.test(cell) && !DITTO.test(cell));
    const isTitle =
      at < first || (!columns && !last && !fields.room && !heading && !fields.sticker && !(cells.filter(Boolean).length === 1 && findRoom(text) && !/:|\b(list|report)\b/i.test(text)));

    if (announced && !(hasPicture && fields.sticker)) {
      [heading, above] = [announced, ""];
    } else if (last && fields.carriesOn && (fields.saysAgain || fields.sticker || fields.more.length === 0)) {
      last.said.push(...fields.more);
      owner.defect = last;
    } else if (badQuotes) {
      found.push({ line, said: [], images: [], error: "A quotation mark on this line is not closed." });
    } else if (isTitle) {
      if (first < 0) leftOut.push({ line, text });
    } else if (SIGNING_OFF.test(text) || (isBlank && !hasPicture && !(fields.room && fields.sticker && fields.said.length === 0))) {
      if (!isNumbering(text)) leftOut.push({ line, text });
    } else {
      const said = fields.said.flatMap((cell) => (DITTO.test(cell) ? (cell === "-" ? [] : (last?.said ?? [])) : [cell]));
      const room = DITTO.test(fields.room) ? "" : fields.room;
      owner.defect = { ...fields, line, said, room, heading, above, images: [] };
      above = room || above;
      found.push(owner.defect);
    }
    owners.push(owner);
  }

  // A picture belongs to the row that it is on, or to the nearest above if that row is empty.
  for (const { line, image } of pictures) {
    const owner = owners.findLast((each) => each.line <= line);
    if (owner?.defect) owner.defect.images.push(image);
    else if (line > (rows[first]?.line ?? found[0]?.line)) leftOut.push({ line, text: "A picture" });
  }
  return {
    hasHeader: first >= 0,
    found,
    leftOut: leftOut.map(({ line, text }) => ({ line, text: quoted(text) })),
    unread: [...unread],
  };
};
