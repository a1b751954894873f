// Finds a workbook's pictures: those that float over a sheet, and those placed in a cell by Excel
// or by WPS. A picture is given as the name of its part.

const EMU_PER_POINT = 12_700;
/** A picture whose top is this far down a row was meant for the next one. */
const STRAYED = 0.75;

/** `[{ line, part }]`. `heightOf` gives a line's height in points. */
async function floatingPictures(book, drawing, heightOf) {
  const links = await book.linksOf(drawing);
  const pictures = [];
  let corner, isPicture;
  let read = {};
  await book.walk(drawing, {
    open: {
      absoluteAnchor: () => (corner = null),
      from: () => (read = {}),
      pic: () => (isPicture = true),
      blip({ embed, link }) {
        if (!corner || !isPicture) return;
        const strayed = corner.down / EMU_PER_POINT > heightOf(corner.line) * STRAYED;
        pictures.push({ line: corner.line + (strayed ? 1 : 0), part: links.get(embed ?? link) });
      },
    },
    close: {
      row: (text) => (read.line = Number(text) + 1),
      rowOff: (text) => (read.down = Number(text)),
      from: () => (corner = { ...read }),
      pic: () => (isPicture = false),
    },
  });
  return pictures;
}

/** Excel's, by a cell's `vm`. Each list of this chain gives a place in the next. */
async function placedByExcel(book) {
  const [records, blocks, values] = [[], [], []];
  let isOfValues = false;
  await book.walk("xl/metadata.xml", {
    open: {
      valueMetadata: () => (isOfValues = true),
      rc: ({ v }) => isOfValues && records.push(v),
      rvb: ({ i }) => blocks.push(i),
    },
  });
  await book.walk("xl/richData/rdrichvalue.xml", {
    open: { rv: () => values.push([]) },
    close: { v: (text) => values.at(-1).push(text) },
  });
  const relations = await book.all("xl/richData/richValueRel.xml", "rel");
  const links = await book.linksOf("xl/richData/richValueRel.xml");
  return (vm) => links.get(relations[values[blocks[records[vm - 1]]]?.[0]]?.id);
}

/** WPS's, by the name in a cell's DISPIMG formula. */
async function placedByWps(book) {
  const links = await book.linksOf("xl/cellimages.xml");
  const parts = new Map();
  let current;
  await book.walk("xl/cellimages.xml", {
    open: {
      cNvPr: ({ name }) => (current = name),
      blip: ({ embed }) => parts.set(current, links.get(embed)),
    },
  });
  return parts;
}

/** A function from a cell's attributes and value to `{ part }`, if the cell is a picture. */
async function picturesInCells(book) {
  const [byExcel, byWps] = [await placedByExcel(book), await placedByWps(book)];
  return ({ vm, t: type }, value) => {
    if (vm && type === "e") return { part: byExcel(vm) };
    const name = /DISPIMG\("([^"]+)"/.exec(value)?.[1];
    return name && { part: byWps.get(name) };
  };
}

module.exports = { floatingPictures, picturesInCells };
