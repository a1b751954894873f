// Writes many rows in one statement.

const db = require(".");
const amongIds = require("./amongIds");

const columnOf = (field) => field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

/** `rows` as a SQL relation with the column types of `table`, in their given order. */
function asRelation(table, fields, rows) {
  const columns = fields.map(columnOf);
  const records = rows.map((row) =>
    Object.fromEntries(fields.map((field, index) => [columns[index], row[field]])),
  );
  return {
    columns,
    relation: `json_populate_recordset(NULL::${table}, $records) AS given`,
    bind: { records: JSON.stringify(records) },
  };
}

/** Inserts the fields that the first row has. `tail` may hold ON CONFLICT or RETURNING. */
async function insertRecords(table, rows, tail = "") {
  if (rows.length === 0) return [];
  const { columns, relation, bind } = asRelation(table, Object.keys(rows[0]), rows);
  return db.rows(
    `INSERT INTO ${table} (${columns}) SELECT ${columns} FROM ${relation} ${tail}`,
    bind,
  );
}

/** Sets `fields` on the rows of `table` that have these rows' ids. */
async function updateRecords(table, fields, rows) {
  if (rows.length === 0 || fields.length === 0) return;
  const { columns, relation, bind } = asRelation(table, ["id", ...fields], rows);
  const assignments = columns.slice(1).map((column) => `${column} = given.${column}`);
  // The list of ids gives the planner the row count, which it cannot see in the JSON.
  await db.rows(
    `UPDATE ${table} SET ${assignments} FROM ${relation}
     WHERE ${table}.id = given.id AND ${table}.id ${amongIds(rows)}`,
    { ...bind, ids: rows.map(({ id }) => id) },
  );
}

module.exports = { insertRecords, updateRecords };
