// Lets Sequelize carry a transaction to every query made inside it. A query that missed its
// transaction would hang the embedded database and silently commit on PostgreSQL.

const { AsyncLocalStorage } = require("node:async_hooks");

const storage = new AsyncLocalStorage();

module.exports = {
  run: (work) => storage.run(new Map(), work),
  bind: AsyncLocalStorage.bind,
  get: (key) => storage.getStore()?.get(key),
  set: (key, value) => storage.getStore()?.set(key, value),
};
