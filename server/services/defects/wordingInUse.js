// The rooms and categories that a development's defects name, whatever its catalogue says now.

const db = require("../../database");

/** Steps along the column's index from one value to the next, so it reads a row for each. */
const valuesOf = (column) => `ARRAY(
  WITH RECURSIVE found AS (
    SELECT min(${column}) AS value FROM defects WHERE development_id = $developmentId
    UNION ALL
    SELECT (SELECT min(${column}) FROM defects
      WHERE development_id = $developmentId AND ${column} > found.value)
    FROM found WHERE value IS NOT NULL)
  SELECT value FROM found WHERE value IS NOT NULL)`;

module.exports = function wordingInUse(caller, developmentId) {
  caller.siteOf(developmentId);
  return db.row(`SELECT ${valuesOf("room")} AS rooms, ${valuesOf("category")} AS categories`, {
    developmentId,
  });
};
