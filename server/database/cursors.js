// Keyset paging. A cursor is the sort key of the last row read, so every page costs the same.

const { invalid } = require("../errors");

/** The sort key in `cursor`, checked against a zod tuple. */
function readCursor(cursor, shape) {
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, "base64url")));
  } catch {
    throw invalid("That cursor is not valid. Start again from the first page.");
  }
}

/** Splits `limit + 1` fetched rows into the page and the cursor of the next. */
function pageOf(fetched, limit, keyOf) {
  const rows = fetched.slice(0, limit);
  const nextCursor =
    fetched.length > limit
      ? Buffer.from(JSON.stringify(keyOf(rows.at(-1)))).toString("base64url")
      : null;
  return { rows, nextCursor };
}

module.exports = { readCursor, pageOf };
