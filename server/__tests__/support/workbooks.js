// Workbooks as a spreadsheet library saves them.

const ExcelJS = require("exceljs");

/**
 * The bytes of a workbook. Each sheet is `{ rows, name?, state?, merges?, formats?, pictures? }`, where
 * `formats` is by cell and a picture is `{ line, bytes, down? }`, `down` being a share of its row.
 */
async function workbookOf(...sheets) {
  const book = new ExcelJS.Workbook();
  for (const { rows, name, state, merges = [], formats = {}, pictures = [] } of sheets) {
    const sheet = book.addWorksheet(name, { state });
    sheet.addRows(rows);
    merges.forEach((range) => sheet.mergeCells(range));
    for (const [cell, format] of Object.entries(formats)) sheet.getCell(cell).numFmt = format;
    for (const { line, bytes, down = 0 } of pictures) {
      sheet.getRow(line).height = 80;
      sheet.addImage(book.addImage({ buffer: bytes, extension: "jpeg" }), {
        tl: { nativeCol: 5, nativeRow: line - 1, nativeRowOff: Math.round(down * 80 * 12_700) },
        ext: { width: 120, height: 90 },
      });
    }
  }
  return Buffer.from(await book.xlsx.writeBuffer());
}

const ROOMS = ["Kitchen", "MBR", "Living / Dining", "BR2", "Master toilet", "Balcony"];
const FAULTS = [
  "Hairline crack on wall, left of the switch",
  "Paint peeling at ceiling corner",
  "Scratch on floor",
  "Skirting gap near the door",
  "Sticker residue to be cleaned",
];

/** A checker's report with one row for each of `photos`, under a title. */
const checkerWorkbook = (photos) =>
  workbookOf({
    name: "Defects",
    rows: [
      ["Defect inspection report"],
      [],
      ["Sticker No.", "Location", "Description of defect", "Photo"],
      ...photos.map((photo, at) => [
        at + 1,
        ROOMS[Math.floor((at * ROOMS.length) / photos.length)],
        FAULTS[at % FAULTS.length],
      ]),
    ],
    pictures: photos.map((bytes, at) => ({ line: at + 4, bytes })),
  });

module.exports = { workbookOf, checkerWorkbook };
