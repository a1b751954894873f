// One sheet's rows and pictures, read as a stream.

const { tidy } = require("../../../../rules/pastedTable");
const { stringRuns } = require("./cellTexts");
const { floatingPictures } = require("./pictures");

const MOST_COLUMNS = 200;

/** "C7" is `{ column: 2, line: 7 }`. */
function placeOf(ref) {
  const [, letters, line] = /^([A-Z]+)(\d+)$/.exec(ref);
  const column = [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0) - 1;
  return { column, line: Number(line) };
}

/** Repeats the text of cells that are merged downwards on each later row that they span. */
function fillMerged(rows, merges) {
  const placeOfLine = new Map(rows.map(({ line }, at) => [line, at]));
  for (const [from, to = from] of merges.map((ref) => ref.split(":").map(placeOf))) {
    const first = placeOfLine.get(from.line);
    const text = rows[first]?.cells[from.column];
    for (let at = first + 1; text && rows[at]?.line <= to.line; at += 1) {
      if (rows[at].cells[from.column]) break;
      rows[at].cells[from.column] = text;
      rows[at].repeated.push(from.column);
    }
  }
}

/**
 * `{ rows: [{ line, cells, repeated }], pictures: [{ line, part }] }`, without empty rows.
 * `repeated` has the columns that hold a merged cell from above. `onRow` may throw to stop reading.
 */
module.exports = async function readSheet(book, part, { textOf, pictureIn, onRow }) {
  const [rows, pictures, merges, drawings] = [[], [], [], []];
  const heights = new Map();
  const runs = stringRuns();
  let [line, column, usualHeight] = [0, -1, 15];
  let cells, cell, value;

  function endCell() {
    const picture = pictureIn(cell, value);
    const inline = runs.take();
    if (picture) return pictures.push({ line, ...picture });
    const text = tidy(inline || textOf(cell, value));
    return text && column < MOST_COLUMNS && (cells[column] = text);
  }

  await book.walk(part, {
    open: {
      ...runs.open,
      sheetFormatPr: ({ defaultRowHeight }) => (usualHeight = +defaultRowHeight || usualHeight),
      row({ r, ht }) {
        [line, column, cells] = [r ? Number(r) : line + 1, -1, []];
        if (ht) heights.set(line, Number(ht));
      },
      c: (attributes) => {
        [cell, value] = [attributes, ""];
        column = cell.r ? placeOf(cell.r).column : column + 1;
      },
      mergeCell: ({ ref }) => merges.push(ref),
      drawing: ({ id }) => drawings.push(id),
    },
    close: {
      ...runs.close,
      v: (text) => (value = text),
      c: endCell,
      row() {
        if (cells.length === 0) return;
        rows.push({ line, cells, repeated: [] });
        onRow(cells);
      },
    },
  });

  fillMerged(rows, merges);
  for (const row of rows) row.cells = Array.from(row.cells, (text = "") => text);
  const drawing = (await book.linksOf(part)).get(drawings[0]);
  const heightOf = (each) => heights.get(each) ?? usualHeight;
  const floating = drawing ? await floatingPictures(book, drawing, heightOf) : [];
  return { rows, pictures: pictures.concat(floating) };
};
