// The embedded database has no background workers, so nothing else vacuums, analyses or checkpoints
// it. Each statement holds its one session, so the long ones are kept for the night.

const db = require("..");

/** Cleaning a table's indexes reads all of them, which for this much takes about 0.1 s. */
const SMALL_INDEX_BYTES = 12 * 1024 * 1024;

// Counts read the indexes alone, which is quick only while few rows await a vacuum. A tiny
// table is left alone: kept statements would be planned to scan it, and it may be about to grow.
const TABLES = `
  SELECT relid::regclass::text AS name,
    n_dead_tup + n_ins_since_vacuum > 500 + reltuples / 100 AS needs_vacuum,
    n_mod_since_analyze > 500 + reltuples / 10 AS needs_analysis,
    pg_indexes_size(relid) < ${SMALL_INDEX_BYTES} AS has_small_indexes
  FROM pg_stat_user_tables JOIN pg_class ON oid = relid
  WHERE greatest(reltuples, n_dead_tup + n_ins_since_vacuum) > 500`;

async function withEachTable(tend) {
  if (!db.embedded) return;
  await db.rows("SELECT pg_stat_force_next_flush()");
  // A statement at a time, so that requests get their turns in between.
  for (const table of await db.rows(TABLES)) await tend(table);
  await db.rows("CHECKPOINT");
}

/** What can be done between requests. */
const light = () =>
  withEachTable(async ({ name, needsVacuum, needsAnalysis, hasSmallIndexes }) => {
    if (needsVacuum) await db.rows(`VACUUM (INDEX_CLEANUP ${hasSmallIndexes}) ${name}`);
    if (!needsAnalysis) return;
    await db.transaction(async () => {
      // A tenth of the usual sample.
      await db.rows("SET LOCAL default_statistics_target = 10");
      await db.rows(`ANALYZE ${name}`);
    });
  });

const thorough = () =>
  withEachTable(async ({ name }) => {
    await db.rows(`VACUUM ${name}`);
    await db.rows(`ANALYZE ${name}`);
  });

module.exports = { light, thorough };
