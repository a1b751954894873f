// The process's one database: embedded, or the PostgreSQL at DATABASE_URL.

const { createSecretKey, randomBytes } = require("node:crypto");
const { Sequelize } = require("sequelize");
const { settings } = require("../config/settings");
const defineModels = require("../models");
const { migrate } = require("./migrate");
const plannerSettings = require("./plannerSettings");
const transactionScope = require("./transactionScope");

Sequelize.useCLS(transactionScope);

const SHARED_OPTIONS = { logging: false, define: { underscored: true, timestamps: false } };
const POSTGRES_OPTIONS = {
  pool: { max: 10, acquire: 10_000 },
  dialectOptions: {
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    // Under the query deadline, so that a cut connection leaves no session waiting for a lock.
    options: [...plannerSettings, "-c lock_timeout=8s"].join(" "),
  },
};

function withCamelCaseKeys(rows) {
  const columns = Object.keys(rows[0] ?? {});
  const keys = columns.map((column) => column.replace(/_(.)/g, (_, c) => c.toUpperCase()));
  return rows.map((row) => {
    const renamed = {};
    for (let i = 0; i < keys.length; i++) renamed[keys[i]] = row[columns[i]];
    return renamed;
  });
}

const closers = [];

const db = {
  sequelize: null,
  models: null,
  /** Set while the database runs inside this process. */
  embedded: null,
  /** Signs tokens and photo URLs. It lives in the database, so every process shares it. */
  signingKey: null,

  /** Connects without touching the schema. `embeddedOptions` go to `openEmbedded`. */
  async connect(embeddedOptions) {
    if (settings.databaseUrl) {
      db.sequelize = new Sequelize(settings.databaseUrl, {
        ...SHARED_OPTIONS,
        ...POSTGRES_OPTIONS,
      });
    } else {
      db.embedded = await require("./embedded").openEmbedded({ ...settings, ...embeddedOptions });
      db.sequelize = new Sequelize({ ...SHARED_OPTIONS, ...db.embedded.options });
    }
    db.models = defineModels(db.sequelize);
  },

  /** Connects, migrates and loads the signing key. */
  async open(options) {
    await db.connect(options);
    await db.upgrade();
  },

  async upgrade() {
    await migrate(db);
    await db.rows("INSERT INTO secrets VALUES ('signing', $value) ON CONFLICT DO NOTHING", {
      value: randomBytes(32).toString("hex"),
    });
    const { value } = await db.row("SELECT value FROM secrets WHERE name = 'signing'");
    db.signingKey = createSecretKey(value, "hex");
  },

  /** `stop` ends work that uses the database on its own, outside any request. */
  beforeClose(stop) {
    closers.push(stop);
  },

  async close() {
    await Promise.all(closers.splice(0).map((stop) => stop()));
    await db.sequelize?.close();
    await db.embedded?.close();
    Object.assign(db, { sequelize: null, models: null, embedded: null, signingKey: null });
  },

  /** Runs SQL with `$name` binds. The rows come back with camelCase keys. */
  async rows(sql, bind) {
    return withCamelCaseKeys(await db.sequelize.query(sql, { bind, type: "SELECT", raw: true }));
  },

  async row(sql, bind) {
    return (await db.rows(sql, bind))[0];
  },

  /** Runs `work` in a transaction, or in the one already under way. */
  transaction(work) {
    return transactionScope.get("transaction") ? work() : db.sequelize.transaction(work);
  },
};

module.exports = db;
