// A checker's list as rows that can be lodged: each with a room, a catalogue item where one fits, and
// its own words as the note.

const { setImmediate: nextTurn } = require("node:timers/promises");
const { sameLabel } = require("../../../rules/catalogue");
const { rowProblem } = require("../../../rules/checkerRows");
const { SOMETHING_ELSE } = require("../../../rules/defectTerms");
const { msg, t } = require("../../../rules/language");
const { LIMITS } = require("../../../rules/limits");
const { NOT_UTF8, quoted, splitRows } = require("../../../rules/pastedTable");
const { stickerProblem, tidySticker } = require("../../../rules/stickers");
const { formatCount } = require("../../../rules/wording");
const { invalid, tooLarge } = require("../../errors");
const { notAList, openList } = require("../lists/openList");
const itemFinder = require("./items");
const readRows = require("./readRows");
const roomFinder = require("./rooms");

const MOST = LIMITS.checkerRows;
const ROWS_A_TURN = 50;
const MOST_COLUMNS = 200;
const SEVERITIES = {
  low: /^(low|minor|cosmetic|l)$/i,
  medium: /^(medium|med|moderate|normal|m)$/i,
  high: /^(high|major|critical|urgent|severe|serious|h)$/i,
};
const NO_DEFECTS = msg(
  "No defects were found in that. A list needs a row for each, under headings such as Sticker, Room and Description.",
);

const tooMany = () =>
  tooLarge(
    t("That list is over the limit of {count} rows. Split it in two.", {
      count: formatCount(MOST),
    }),
  );

const badLine = ({ line }, error, code = "badLines") =>
  invalid(error, { code, problems: [{ line, error }] });

async function sheetsOf(list) {
  const { text, sheets } = await openList(list, { mostRows: MOST, withPictures: true });
  if (sheets) return sheets;
  if (text.includes("\0")) throw notAList(NOT_UTF8);
  const rows = splitRows(text, MOST * 2);
  if (rows.length > MOST * 2) throw tooMany();
  const broken = rows.find(({ badQuotes }) => badQuotes);
  if (broken)
    throw badLine(
      broken,
      t("A quotation mark on line {line} is not closed.", { line: broken.line }),
    );
  return [{ rows: rows.map(({ line, cells }) => ({ line, cells: cells.slice(0, MOST_COLUMNS) })) }];
}

/**
 * The row's room, the words that its room cell has beyond that, and the words to match an item by.
 * A room that the unit does not have keeps the checker's name for it.
 */
function placeOf({ room: cell, heading, above, said }, findRoom) {
  const words = said.join(" · ");
  const named = (text) => (text ? findRoom(text) : null);
  const own = named(cell);
  // Under a room's heading, a location such as "Floor" or "Bathroom door" is a spot in that room.
  if (own?.isWhole || (cell && !heading)) {
    const extra = own?.room && !own.isWhole ? [cell] : [];
    return {
      room: own?.room ?? cell,
      extra,
      words: extra.length ? `${words} · ${own.rest}` : words,
    };
  }
  if (cell)
    return { room: named(heading)?.room ?? heading, extra: [cell], words: `${cell} · ${words}` };
  const inherited = named(above)?.isWhole || !heading ? above : heading;
  if (inherited) return { room: named(inherited)?.room ?? inherited, extra: [], words };
  const within = named(words);
  return { room: within?.room ?? null, extra: [], words: within?.room ? within.rest : words };
}

function matcherFor(catalogue, findRoom) {
  const rooms = [...new Set(catalogue.map(({ room }) => room))];
  const finders = new Map(
    rooms.map((room) => [room, itemFinder(catalogue.filter((entry) => entry.room === room))]),
  );

  return (found) => {
    const { line, sheet, images, parts = [], sticker: typed = "" } = found;
    const { room, extra, words } = placeOf(found, findRoom);
    const { entry, isSure = true } = finders.get(room)?.(words) ?? {};
    const rating = found.severity?.normalize("NFKC").replace(/\P{L}/gu, "") ?? "";
    const severity = Object.keys(SEVERITIES).find((each) => SEVERITIES[each].test(rating));
    const sticker =
      /[\p{L}\p{N}]/u.test(typed) && !/^(nil|n\/?a)$/i.test(typed) ? tidySticker(typed) : null;
    // A serial number that cannot be a sticker's is still the checker's name for the defect.
    const isLong = found.isOnlyNumbered && sticker && stickerProblem(sticker);
    const isCategory = (cell) => entry && parts.includes(cell) && sameLabel(cell, entry.category);
    const note = [
      isLong && typed,
      ...extra,
      ...found.said.filter((cell) => !isCategory(cell)),
      !severity && rating && found.severity,
    ];
    const row = {
      line,
      sheet,
      sticker: isLong ? null : sticker,
      catalogueItemId: entry?.id ?? null,
      room,
      category: entry?.category ?? SOMETHING_ELSE,
      item: entry?.item ?? SOMETHING_ELSE,
      locationNote: [...new Set(note.filter(Boolean))].join(" · "),
      severity: severity ?? null,
      isSure: isSure && finders.has(room),
      images,
    };
    return { ...row, error: rowProblem(row) };
  };
}

/** Other requests get a turn between one run of rows and the next. */
async function readSheet(sheet, name, findRoom, match) {
  const result = readRows(sheet, findRoom);
  if (result.found.length > MOST) throw tooMany();
  const rows = [];
  for (const found of result.found) {
    if (rows.length % ROWS_A_TURN === 0) await nextTurn();
    rows.push(match({ ...found, sheet: name }));
  }
  return { ...result, name, rows };
}

function requireOneUnit(found) {
  const units = found.filter(({ unit }) => unit);
  const digits = ({ unit }) => String(unit.match(/\d+/g)?.slice(-2).map(Number));
  const other = units.find((row) => digits(row) !== digits(units[0]));
  if (!other) return;
  const error = t(
    "That list is for more than one unit: line {line} has {unit}. Bring in each unit's rows by themselves.",
    { line: other.line, unit: quoted(other.unit) },
  );
  throw badLine(other, error);
}

/**
 * @param {string | Buffer | object} list pasted text, or a file
 * @param {object[]} catalogue the items that the unit is offered
 * @returns `rows`, each with any `error`; and what was `leftOut`, in sentences
 */
module.exports = async function readCheckerList(list, catalogue) {
  const findRoom = roomFinder([...new Set(catalogue.map(({ room }) => room))]);
  const sheets = await sheetsOf(list);
  const match = matcherFor(catalogue, findRoom);
  const read = [];
  for (const sheet of sheets)
    read.push(await readSheet(sheet, sheets.length > 1 ? sheet.name : null, findRoom, match));

  // A cover sheet, a summary or some other file has no header, and its rows name no rooms and faults.
  const isList = ({ hasHeader, rows }) => {
    const placed = rows.filter(({ room }) => room && findRoom(room));
    const isMatched = rows.some(({ catalogueItemId }) => catalogueItemId);
    if (hasHeader)
      return placed.length > 0 || isMatched || rows.some(({ room, sticker }) => room || sticker);
    return (
      placed.length * 2 >= rows.length && (isMatched || (sheets.length === 1 && rows.length > 0))
    );
  };
  const lists = read.filter(isList);
  const rows = lists.flatMap((each) => each.rows);
  if (rows.length === 0) throw badLine({ line: 1 }, NO_DEFECTS, "notAList");
  if (rows.length > MOST) throw tooMany();
  requireOneUnit(lists.flatMap(({ found }) => found));

  const leftOut = [
    ...read
      .filter((each) => !isList(each))
      .map(({ name }) => t("The sheet {name}", { name: quoted(name) })),
    ...new Set(
      lists.flatMap(({ unread }) =>
        unread.map((name) => t("The column {name}", { name: quoted(name) })),
      ),
    ),
    ...lists.flatMap(({ name, leftOut: lines }) =>
      lines.map(({ line, text }) =>
        name
          ? t("{name}, line {line}: {text}", { name, line, text })
          : t("Line {line}: {text}", { line, text }),
      ),
    ),
  ];
  return { rows, leftOut };
};
