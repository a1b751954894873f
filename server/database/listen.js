// Hears PostgreSQL's notifications, which are sent when the transaction that raised them commits.

const { Client } = require("pg");
const logger = require("../config/logger");
const { settings } = require("../config/settings");
const db = require(".");

const RECONNECT_MS = 1000;

/** The embedded database has one session, whose notices come over whichever connection is using it. */
function onSharedConnection(channel, onNotice) {
  const listening = new WeakSet();
  db.sequelize.addHook("afterPoolAcquire", channel, async (connection) => {
    if (listening.has(connection)) return;
    listening.add(connection.on("notification", onNotice));
    // If the engine has halted, the query that wanted the connection reports it.
    await connection.query(`LISTEN ${channel}`).then(
      () => onNotice(),
      () => {},
    );
  });
  return () => db.sequelize.removeHook("afterPoolAcquire", channel);
}

function onOwnConnection(channel, onNotice) {
  let client, retry;
  const reconnect = () => (retry = setTimeout(connect, RECONNECT_MS));
  const warn = (err) => logger.warn({ err }, "not listening to the database");

  async function connect() {
    const mine = new Client({
      connectionString: settings.databaseUrl,
      connectionTimeoutMillis: 5000,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
    });
    client = mine.on("notification", onNotice).on("error", warn).once("end", reconnect);
    try {
      await mine.connect();
      await mine.query(`LISTEN ${channel}`);
      onNotice();
    } catch (error) {
      warn(error);
      await mine.end();
    }
  }

  connect();
  return () => {
    clearTimeout(retry);
    return client.off("end", reconnect).end();
  };
}

/**
 * Calls `onNotice` with each notification on `channel`, and with none when some may have been missed.
 * @returns a function that stops listening
 */
module.exports = (channel, onNotice) =>
  (db.embedded ? onSharedConnection : onOwnConnection)(channel, onNotice);
