// The process that readWorkbook starts for one workbook.

const { plural, t } = require("../../../../rules/language");
const { LIMITS } = require("../../../../rules/limits");
const { countOf } = require("../../../../rules/wording");
const { Refusal, invalid, tooLarge } = require("../../../errors");
const { cellTexts } = require("./cellTexts");
const Package = require("./Package");
const { picturesInCells } = require("./pictures");
const readSheet = require("./readSheet");

const BOOK = "xl/workbook.xml";
const MOST_CHARACTERS = 4 * LIMITS.bodyBytes;

async function readSheets({ source, mostRows, withPictures }) {
  const book = await Package.open(source);
  if (!book.has(BOOK)) {
    throw invalid(t("That file is not an Excel workbook. Save the list as XLSX or CSV."), {
      code: "notAList",
    });
  }
  let [rowCount, characters, pictureCount] = [0, 0, 0];
  const reading = {
    textOf: await cellTexts(book),
    pictureIn: await picturesInCells(book),
    onRow(cells) {
      rowCount += 1;
      characters += cells.reduce((sum, text) => sum + text.length, 0);
      // Titles, headings and totals take rows too.
      if (rowCount > mostRows * 2) {
        throw tooLarge(
          plural(
            mostRows,
            "That workbook is over the limit of {count} row. Split it.",
            "That workbook is over the limit of {count} rows. Split it.",
          ),
        );
      }
      if (characters > MOST_CHARACTERS) throw tooLarge(t("That workbook holds too much text."));
    },
  };

  const links = await book.linksOf(BOOK);
  const sheets = [];
  for (const { name, id, state = "visible" } of await book.all(BOOK, "sheet")) {
    if (state !== "visible") continue;
    if (!book.has(links.get(id))) throw new Error("A sheet is missing.");
    const { rows, pictures } = await readSheet(book, links.get(id), reading);
    const located = [];
    for (const { line, part } of withPictures ? pictures : []) {
      if ((pictureCount += 1) > LIMITS.unattachedPhotos) {
        const most = countOf(LIMITS.unattachedPhotos, "picture");
        throw tooLarge(`That workbook is over the limit of ${most}. Split it.`);
      }
      located.push({ line, place: await book.locate(part) });
    }
    if (rows.length > 0) sheets.push({ name, rows, pictures: located });
  }
  return sheets;
}

const failureOf = (error) =>
  error instanceof Refusal ? { refusal: [error.status, error.code, error.message] } : {};

// A process that has no listener may end before its answer is out.
process.on("message", async (request) =>
  process.send(await readSheets(request).then((sheets) => ({ sheets }), failureOf)),
);
