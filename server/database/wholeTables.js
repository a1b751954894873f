// Reads the schema from the database itself, and loads many rows at once. Backups and the demo use
// it, so neither keeps a list of tables that could fall behind the migrations.

const db = require(".");
const { PAUSE_CHANGE_LOG } = require("./changeLog/schema");

const quoted = (name) => `"${name.replaceAll('"', '""')}"`;

/** Runs statements that take no binds, whatever dollar signs they hold. */
const execute = (sql) => db.sequelize.query(sql, { raw: true });

async function tableNames() {
  const tables = await db.rows(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY tablename",
  );
  return tables.map(({ tablename }) => tablename);
}

/** The columns that an INSERT can name. */
async function storedColumns(table) {
  const columns = await db.rows(
    `SELECT attname FROM pg_attribute
     WHERE attrelid = $table::regclass AND attnum > 0 AND NOT attisdropped AND attgenerated = ''`,
    { table: quoted(table) },
  );
  return columns.map(({ attname }) => attname);
}

/** Inserts `columns` of the rows in `json`, the text of an array of objects keyed by column. */
function insertJson(table, columns, json) {
  const names = columns.map(quoted).join(", ");
  return db.rows(
    `INSERT INTO ${quoted(table)} (${names}) OVERRIDING SYSTEM VALUE
     SELECT ${names} FROM json_populate_recordset(NULL::${quoted(table)}, $json::json)`,
    { json },
  );
}

/**
 * Runs `load` in a transaction with the foreign keys and plain indexes taken off, then puts them
 * back, which checks every row. Rows can come in any order, and load several times faster.
 */
function bulkLoad(load) {
  return db.transaction(async () => {
    const parts = await db.rows(
      `SELECT format('DROP INDEX %s', indexrelid::regclass) AS take_off,
         pg_get_indexdef(indexrelid) AS put_back
       FROM pg_index JOIN pg_class ON oid = indexrelid
       WHERE relnamespace = 'public'::regnamespace AND NOT indisunique AND NOT indisexclusion
       UNION ALL
       SELECT format('ALTER TABLE %s DROP CONSTRAINT %I', conrelid::regclass, conname),
         format('ALTER TABLE %s ADD CONSTRAINT %I %s',
           conrelid::regclass, conname, pg_get_constraintdef(oid))
       FROM pg_constraint WHERE connamespace = 'public'::regnamespace AND contype = 'f'`,
    );
    await execute(PAUSE_CHANGE_LOG);
    for (const { takeOff } of parts) await execute(takeOff);
    const loaded = await load();
    await execute((await tableNames()).map((table) => `ANALYZE ${quoted(table)};`).join(""));
    for (const { putBack } of parts) await execute(putBack);
    return loaded;
  });
}

/** Whether anyone has an account or a development here. Start-up alone makes neither. */
async function holdsRecords() {
  if (!(await tableNames()).includes("users")) return false;
  await execute("LOCK TABLE users IN EXCLUSIVE MODE");
  return Boolean(await db.row("SELECT FROM users UNION ALL SELECT FROM developments LIMIT 1"));
}

module.exports = { quoted, execute, tableNames, storedColumns, insertJson, bulkLoad, holdsRecords };
