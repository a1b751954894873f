// All that the open database holds, for comparing before with after.

const db = require("../../database");
const { quoted, tableNames } = require("../../database/wholeTables");

/** `{ table: [row as JSON text, …] }`, sorted. */
module.exports = async function everyRow() {
  const tables = await tableNames();
  const selects = tables.map(
    (table) =>
      `SELECT '${table}' AS name, array_agg(to_jsonb(t.*)::text) AS rows FROM ${quoted(table)} t`,
  );
  const found = await db.rows(selects.join(" UNION ALL "));
  return Object.fromEntries(found.map(({ name, rows }) => [name, (rows ?? []).sort()]));
};
