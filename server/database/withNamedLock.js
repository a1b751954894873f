// Makes transactions that name the same thing run one after another, across processes.

const db = require(".");

/** Runs `work` in a transaction that holds the lock called `name`. */
module.exports = function withNamedLock(name, work) {
  return db.transaction(async () => {
    await db.rows("SELECT pg_advisory_xact_lock(hashtextextended($name, 0))", { name });
    return work();
  });
};
