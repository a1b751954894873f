// Bounds every table that grows with use. A table that is not named here must be listed, with its
// reason, in __tests__/operations/keptTables.js.

const db = require("../../database");

const ROWS_AT_ONCE = 2000;

const expired = "expires_at <= now()";
const olderThan = (days, column) => `${column} < now() - interval '${days} days'`;

/** One rule a line: the rows of `table` that match `where` are deleted, or only changed by `set`. */
const RULES = [
  { table: "sessions", where: expired },
  { table: "passkey_challenges", where: expired },
  { table: "try_counts", where: expired },
  { table: "clock_warnings", where: olderThan(2, "ends_on") },
  { table: "liability_reminders", where: olderThan(2, "ends_on") },
  // An ended link is kept for as long as its holder may open it again, so that it is no guess.
  { table: "password_resets", where: olderThan(90, "expires_at") },
  {
    table: "invite_codes",
    where: `invite_id IN (SELECT id FROM invites WHERE ${olderThan(400, "expires_at")})`,
  },
  { table: "invites", where: `used_at IS NULL AND ${olderThan(400, "expires_at")}` },
  { table: "mails", where: olderThan(30, "queued_at") },
  { table: "messages", where: `${olderThan(90, "at")} AND ${olderThan(30, "read_at")}` },
  { table: "messages", where: olderThan(400, "at") },
  {
    table: "slots",
    where: `${olderThan(400, "starts_at")} AND id NOT IN (SELECT slot_id FROM bookings)`,
  },
  // A phone may repeat a request at any time, so its id lasts as long as the record that it made.
  {
    table: "receipts",
    where: `outcome IS NOT NULL AND ${olderThan(90, "at")}`,
    set: "outcome = NULL, outcome_dropped = true",
  },
];

/** A few rows at a time, so that requests get their turns in between. */
async function apply({ table, where, set }) {
  const change = set ? `UPDATE ${table} SET ${set}` : `DELETE FROM ${table}`;
  const some = `SELECT ctid FROM ${table} WHERE ${where} LIMIT ${ROWS_AT_ONCE} FOR UPDATE SKIP LOCKED`;
  let pruned;
  do pruned = await db.rows(`${change} WHERE ctid = ANY(ARRAY(${some})) RETURNING 1`);
  while (pruned.length === ROWS_AT_ONCE);
}

async function run() {
  for (const rule of RULES) await apply(rule);
}

module.exports = { name: "pruning", schedule: "7 * * * *", run, RULES };
