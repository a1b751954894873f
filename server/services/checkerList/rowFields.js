// The cells of one row of a checker's list, as `{ sticker, room, said, … }`. `said` is its own words.

const { isNumbering } = require("./columns");

const LEADING_NUMBER = /^(#?\d{1,4})[.):] +(?=\S)/;

function underHeader({ cells, repeated = [] }, columns) {
  const at = (column) => cells[column] ?? "";
  const own = columns.said.filter((column) => at(column) && !repeated.includes(column));
  const overflow = cells.slice(columns.width).filter(Boolean);
  const saysAgain = columns.said.some(
    (column) => repeated.includes(column) && !columns.parts.includes(column),
  );
  const carriesOn = at(columns.sticker)
    ? repeated.includes(columns.sticker)
    : saysAgain && own.length === 0;
  return {
    sticker: at(columns.sticker),
    isOnlyNumbered: columns.isOnlyNumbered,
    room: at(columns.room),
    unit: at(columns.unit),
    severity: at(columns.severity),
    said: [...columns.said.map(at), ...overflow].filter(Boolean),
    parts: columns.parts.map(at),
    // On the later rows of a defect whose cells are merged downwards, the words that they add.
    more: carriesOn ? [...own.map(at), ...overflow] : null,
  };
}

/** For a row with no header, whose cells are known by their looks. */
function byLooks({ cells }, findRoom) {
  const said = cells.filter(Boolean);
  const numbered = LEADING_NUMBER.exec(said[0]);
  if (numbered) said.splice(0, 1, numbered[1], said[0].slice(numbered[0].length));
  const take = (at) => (at < 0 ? "" : said.splice(at, 1)[0]);
  const isRoom = (cell) => findRoom(cell)?.isWhole;
  // "B2" is a bedroom only where no other cell is a room.
  const named = said.findIndex((cell) => !isNumbering(cell) && isRoom(cell));
  const room = take(named >= 0 ? named : said.findLastIndex(isRoom));
  return {
    sticker: take(said.findIndex(isNumbering)),
    isOnlyNumbered: true,
    room,
    said,
    parts: [],
  };
}

module.exports = { underHeader, byLooks };
