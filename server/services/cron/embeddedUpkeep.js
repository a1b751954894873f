// The embedded database has no background workers, so nothing else vacuums or checkpoints it.

const db = require("../../database");

async function run() {
  if (!db.embedded) return;
  // A table at a time, so that requests get their turns in between.
  const tables = await db.rows("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
  for (const { tablename } of tables) await db.rows(`VACUUM ANALYZE "${tablename}"`);
  await db.rows("CHECKPOINT");
}

module.exports = { name: "embeddedUpkeep", schedule: "17 * * * *", run };
