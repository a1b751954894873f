// A PostgreSQL that has frozen, or a network that drops packets, closes no connection. So while
// serving, a query that goes unanswered has its connection cut, and fails as on any lost one.

const { AsyncLocalStorage } = require("node:async_hooks");

const USUAL_MS = 10_000;
/** There a query also waits for all those ahead of it. */
const EMBEDDED_MS = 60_000;
const PATIENT_MS = 10 * 60_000;

const allowance = new AsyncLocalStorage();

function enforceOn({ sequelize, embedded }) {
  const usualMs = embedded ? EMBEDDED_MS : USUAL_MS;
  const timers = new WeakMap();
  sequelize.addHook("beforeQuery", (options, query) => {
    const { stream } = query.connection.connection;
    const cut = () => stream.destroy(new Error("PostgreSQL did not answer in time."));
    timers.set(query, setTimeout(cut, allowance.getStore() ?? usualMs));
  });
  sequelize.addHook("afterQuery", (options, query) => clearTimeout(timers.get(query)));
}

/** For work that nobody waits for, and whose queries may rightly be long. */
const patiently = (work) => allowance.run(PATIENT_MS, work);

module.exports = { enforceOn, patiently };
