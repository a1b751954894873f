// Brings the schema up to date in one transaction, under a lock that other processes wait for.

const fs = require("node:fs");
const path = require("node:path");
const { Umzug } = require("umzug");
const { dropChangeLog, ensureChangeLog } = require("./changeLog/schema");

const FOLDER = path.join(__dirname, "../migrations");
const MIGRATION_LOCK = 1;

const knownMigrations = () =>
  fs
    .readdirSync(FOLDER)
    .map((file) => path.basename(file, ".js"))
    .sort();

/** Applies every pending migration, or those up to and including `to`. */
function migrate(db, { to } = {}) {
  const run = (sql) => db.sequelize.query(sql, { raw: true });
  const known = knownMigrations();
  const executed = async () =>
    (await db.rows("SELECT name FROM migrations ORDER BY name")).map(({ name }) => name);

  return db.transaction(async () => {
    await run("SET LOCAL lock_timeout = 0");
    await run(`SELECT pg_advisory_xact_lock(${MIGRATION_LOCK})`);
    await run("CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)");
    const unknown = (await executed()).find((name) => !known.includes(name));
    if (unknown) {
      throw new Error(
        `The database is newer than this release (it has ${unknown}). Upgrade first.`,
      );
    }
    await new Umzug({
      migrations: known.map((name) => ({
        name,
        up: () => dropChangeLog(run).then(() => require(path.join(FOLDER, name)).up(run)),
      })),
      storage: {
        executed,
        logMigration: ({ name }) => db.rows("INSERT INTO migrations VALUES ($name)", { name }),
        unlogMigration: ({ name }) =>
          db.rows("DELETE FROM migrations WHERE name = $name", { name }),
      },
      logger: undefined,
    }).up({ to });
    if (!to) await ensureChangeLog(db, run);
  });
}

module.exports = { migrate, knownMigrations };
