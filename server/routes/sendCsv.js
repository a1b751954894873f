// Streams a CSV download that Excel opens as UTF-8 and in which no cell runs as a formula.

const { pipeline } = require("node:stream/promises");
const Papa = require("papaparse");

// Papa's own pattern misses a formula that goes on over several lines.
const FORMULA = /^\s*[=+\-@]|^[\t\r]/;
const lines = (rows) => `${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n`;

/** `batches` is an iterable, async or not, of arrays of rows; a row is an array of cells. */
module.exports = async function sendCsv(res, filename, columns, batches) {
  res.attachment(filename).type("text/csv; charset=utf-8");
  await pipeline(async function* () {
    yield Papa.BYTE_ORDER_MARK + lines([columns]);
    for await (const rows of batches) if (rows.length > 0) yield lines(rows);
  }, res);
};
