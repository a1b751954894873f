// The texts that a case gathers for its contractor after it is lodged. A table that is listed here is
// masked again with the case, and can be changed in "What the contractor sees".

const db = require("../../database");
const READERS = require("../../database/commentReaders");

/**
 * Each table has `id`, `defect_id`, `text`, `reworded`, `reworded_by`, `masked_text` and `at`.
 * `kind` is SQL for the name that the app labels a row by, and `sent` for whether a contractor gets it.
 */
const SOURCES = {
  // One table a line.
  comments: {
    kind: `CASE WHEN ${READERS.owner("comments")} THEN 'comment' ELSE 'staffComment' END`,
    sent: READERS.contractor("comments"),
  },
  job_notes: { kind: "kind", sent: "NOT left_behind" },
};

const ALL = Object.entries(SOURCES)
  .map(
    ([table, { kind, sent }]) =>
      `SELECT '${table}' AS source, id, defect_id, ${kind} AS kind, text, reworded, masked_text, at,
         ${sent} AS sent
       FROM ${table} WHERE defect_id = ANY($ids::uuid[]) AND masked_text IS NOT NULL`,
  )
  .join(" UNION ALL ");

/** These cases' texts that have a masked copy, oldest first. `source` is the table that holds each. */
const textsOf = (ids) => db.rows(`${ALL} ORDER BY at, id`, { ids });

module.exports = { TEXT_TABLES: Object.keys(SOURCES), textsOf };
