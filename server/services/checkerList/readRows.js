// Finds the defects among a sheet's rows, as checkers write them: under titles, with or without a
// header, and with each room in a column, in a merged cell, on a heading row or as the sheet's name.

const { quoted } = require("../../../rules/pastedTable");
const { columnsOf, headerStrength, isNumbering } = require("./columns");
const { byLooks, underHeader } = require("./rowFields");

const SIGNING_OFF =
  /^((grand |sub-? ?)?totals?(\P{L}|\b(no|number|of|defects?|items?|issues?|found|rows?)\b)*$|(checked|inspected|prepared|signed|verified|acknowledged|reported) by\b|signature( of\b|\P{L}*$|:)|page \d|end of (the )?(report|list)|disclaimer|(date|name|legend|printed)\b.{0,12}:)/iu;
const NOTHING_WRONG =
  /^(nil|none|n\.?\/?a\.?|ok|pass(ed)?|no (defects?|issues?)( found)?\.?|\P{L}*)$/iu;
const DITTO = /^(["”〃]|''|-?do-?|ditto|same|(same )?as above)$/i;
/** "B. Kitchen (5 items):" is the heading "Kitchen". */
const AROUND_A_HEADING =
  /^(?:[a-z]|\d+(?:\.0)?)[.)] +|^(?:room|area|location) ?: ?|\(\d+[^)]*\)$|:$/gi;
const SECTION_NUMBER = /^([A-Z]|[\d.]+)[.)]?$/;
const MOST_HEADING_WORDS = 4;

const filledIn = ({ cells }) => cells.filter(Boolean);
const textOf = (row) => filledIn(row).join(" ");

/** The room that a row announces, if that is all that it does. `next` is the next row's fields. */
function headingOf(row, fields, next, findRoom) {
  const filled = [...new Set(filledIn(row))];
  const isNumbered = filled.length === 2 && SECTION_NUMBER.test(filled[0]);
  if (filled.length > 1 && !isNumbered) return null;
  // Among rows that each name their room, a number and a room are a defect that lacks its words.
  if (
    isNumbered &&
    fields.sticker &&
    fields.room &&
    /^\d+$/.test(filled[0]) &&
    !(next?.room === "" && next.said.length > 0)
  )
    return null;
  const name = filled.at(-1).replace(AROUND_A_HEADING, "").trim();
  if (findRoom(name)?.isWhole && !(isNumbering(name) && fields.sticker === name)) return name;
  const isShort = name.split(" ").length <= MOST_HEADING_WORDS && /^\p{L}[^:]+$/u.test(name);
  const isOutsideWords = fields.said.length === 0 && !isNumbering(name);
  return isShort && isOutsideWords && !SIGNING_OFF.test(name) ? name : null;
}

/** Which rows are headers: each of several headings, or failing those the first of one. */
function headersIn(rows) {
  const strengths = rows.map(({ cells }) => headerStrength(cells));
  const several = [...strengths.keys()].filter((at) => strengths[at] > 1);
  // Above a wider table, one such word is its title.
  const isNarrow = rows.every((row) => filledIn(row).length === 1);
  return several.length === 0 && isNarrow && strengths.includes(1)
    ? [strengths.indexOf(1)]
    : several;
}

/** Each row's fields, which a header has none of, and the headings whose columns are not read. */
function fieldsOf(rows, headers, findRoom) {
  const fields = rows.slice(0, headers[0]).map((row) => byLooks(row, findRoom));
  const unread = headers.flatMap((at, nth) => {
    const { cells } = rows[at];
    const below = rows.slice(at + 1, headers[nth + 1]);
    const full = below.filter((row) => filledIn(row).length > 1 || filledIn(rows[at]).length === 1);
    const columns = columnsOf(
      cells,
      full.map((row) => row.cells),
    );
    fields.push(null, ...below.map((row) => underHeader(row, columns)));
    return columns.unread;
  });
  return { fields, unread };
}

/** With no header, the list begins at its first row that has a number or a room. */
const beginsList = (row, { room, sticker, said }, findRoom) =>
  Boolean(room || (sticker && said.length > 0)) ||
  (Boolean(findRoom(said[0] ?? "")) && !/\b(list|report)\b/i.test(textOf(row)));

/** A template's spare row, or one that says "Nil". One with only a number and a room is a mistake. */
const isEmpty = ({ said, room, sticker }) =>
  said.length > 0
    ? said.every((cell) => NOTHING_WRONG.test(cell) && !DITTO.test(cell))
    : !(room && sticker);

/**
 * @returns `found`, the defects as `{ line, sticker, room, said, images, … }` with the `heading` and
 *   the room `above` them; `leftOut`, other rows as `{ line, text }`; and the `unread` headings
 */
module.exports = function readRows({ name = "", rows, pictures = [] }, findRoom) {
  const headers = headersIn(rows);
  const { fields: all, unread } = fieldsOf(rows, headers, findRoom);
  const pictured = new Set(pictures.map(({ line }) => line));
  const [found, leftOut, defectAt] = [[], [], []];
  let heading = findRoom(name)?.isWhole ? name : "";
  let above = "";

  for (const [at, row] of rows.entries()) {
    const [fields, last, { line }] = [all[at], found.at(-1), row];
    if (!fields) continue;
    const announced =
      !(pictured.has(line) && fields.sticker) && headingOf(row, fields, all[at + 1], findRoom);
    const isTitle =
      at < headers[0] ||
      (headers.length === 0 && !last && !heading && !beginsList(row, fields, findRoom));

    if (announced) {
      [heading, above] = [announced, ""];
    } else if (last && fields.more) {
      last.said.push(...fields.more);
      defectAt[at] = last;
    } else if (
      isTitle ||
      SIGNING_OFF.test(textOf(row)) ||
      (isEmpty(fields) && !pictured.has(line))
    ) {
      if (!(at < headers[0]) && !isNumbering(textOf(row)))
        leftOut.push({ line, text: textOf(row) });
    } else {
      const said = fields.said.flatMap((cell) => (DITTO.test(cell) ? (last?.said ?? []) : [cell]));
      const room = DITTO.test(fields.room) || fields.room === "-" ? "" : fields.room;
      const words = said.filter((cell) => /[\p{L}\p{N}]/u.test(cell));
      defectAt[at] = { ...fields, line, said: words, room, heading, above, images: [] };
      above = room || above;
      found.push(defectAt[at]);
    }
  }

  // A picture belongs to the row that it is on, or to the nearest above if that row is empty.
  for (const { line, image } of pictures) {
    const defect = defectAt[rows.findLastIndex((row) => row.line <= line)];
    if (defect) defect.images.push(image);
    else if (line > (rows[headers[0]] ?? found[0])?.line) leftOut.push({ line, text: "A picture" });
  }
  return {
    hasHeader: headers.length > 0,
    found,
    leftOut: leftOut.map(({ line, text }) => ({ line, text: quoted(text) })),
    unread,
  };
};
