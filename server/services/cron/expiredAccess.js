// Deletes sessions, links, challenges and try counts that can no longer be used.

const db = require("../../database");
const { dropDeadCodes } = require("../access/inviteRows");

const TABLES = ["sessions", "password_resets", "passkey_challenges", "try_counts"];

async function run() {
  for (const table of TABLES) await db.rows(`DELETE FROM ${table} WHERE expires_at <= now()`);
  await dropDeadCodes();
}

module.exports = { name: "expiredAccess", schedule: "7 * * * *", run };
