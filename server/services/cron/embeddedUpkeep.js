// The embedded database has no background workers, so nothing else vacuums or checkpoints it.

const db = require("../../database");

// Counts read the indexes alone, which is quick only while few rows await a vacuum. A tiny
// table is left alone: kept statements would be planned to scan it, and it may be about to grow.
const CHANGED_TABLES = `
  SELECT s.relname FROM pg_stat_user_tables s JOIN pg_class c ON c.oid = s.relid
  WHERE s.n_dead_tup + s.n_ins_since_vacuum > 500 + c.reltuples / 100`;

async function run() {
  if (!db.embedded) return;
  await db.rows("SELECT pg_stat_force_next_flush()");
  // A table at a time, so that requests get their turns in between.
  for (const { relname } of await db.rows(CHANGED_TABLES)) {
    await db.rows(`VACUUM ANALYZE "${relname}"`);
  }
  await db.rows("CHECKPOINT");
}

module.exports = { name: "embeddedUpkeep", schedule: "*/5 * * * *", run };
