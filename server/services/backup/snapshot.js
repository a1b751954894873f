// Every table as it stood at one moment, read a piece at a time while the server goes on serving.

const { randomUUID } = require("node:crypto");
const db = require("../../database");
const { quoted, execute, tableNames } = require("../../database/wholeTables");

/** About half a megabyte of rows. */
const PAGES_AT_ONCE = 64;

/** With the signing key, whoever holds a backup could sign in as anyone. A restore makes a new one. */
const isBackedUp = (table) => table !== "migrations" && table !== "secrets";

/** Yields a relation's rows as lines of JSON, a run of pages at a time. */
async function* linesOf(relation) {
  const { pages } = await db.row(
    "SELECT (pg_relation_size($relation) / current_setting('block_size')::int)::int AS pages",
    { relation },
  );
  for (let page = 0; page < pages; page += PAGES_AT_ONCE) {
    const piece = await db.row(
      `SELECT count(*)::int AS count, string_agg(row_to_json(stored.*)::text, E'\\n') AS lines
       FROM ${relation} stored WHERE ctid >= $from::tid AND ctid < $to::tid`,
      { from: `(${page},0)`, to: `(${page + PAGES_AT_ONCE},0)` },
    );
    if (piece.count > 0) yield piece;
  }
}

async function describe(relationOf) {
  const tables = await tableNames();
  if (!tables.includes("migrations")) {
    throw new Error("There is nothing to back up here. Check DATA_DIR and DATABASE_URL.");
  }
  return {
    migration: (await db.row("SELECT max(name) FROM migrations")).max,
    sequences: await db.rows(
      `SELECT sequencename AS name, last_value::text FROM pg_sequences
       WHERE schemaname = 'public' AND last_value IS NOT NULL`,
    ),
    tables: tables.filter(isBackedUp),
    read: (table) => linesOf(relationOf(table)),
  };
}

// The embedded database has one session, which a long transaction would keep from everyone.
// A short one copies the tables instead, and requests take turns with the reading of the copies.
async function fromCopies(work) {
  const prefix = randomUUID().slice(0, 8);
  const copyOf = (table) => quoted(`${prefix}_${table}`);
  const snapshot = await db.transaction(async () => {
    const described = await describe(copyOf);
    for (const table of described.tables) {
      await execute(`CREATE TEMPORARY TABLE ${copyOf(table)} AS TABLE ${quoted(table)}`);
    }
    return described;
  });
  try {
    return await work(snapshot);
  } finally {
    await execute(`DROP TABLE IF EXISTS ${snapshot.tables.map(copyOf).join(", ")}`);
  }
}

const fromTransaction = (work) =>
  db.sequelize.transaction({ isolationLevel: "REPEATABLE READ" }, async () =>
    work(await describe(quoted)),
  );

/** Calls `work({ migration, sequences, tables, read(table) })` and returns what it gives. */
const withSnapshot = (work) => (db.embedded ? fromCopies(work) : fromTransaction(work));

module.exports = { isBackedUp, withSnapshot };
