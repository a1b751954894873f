// Keeps the change log short. An app that was away for longer than it reaches refetches everything.

const db = require("../../database");

const ENTRIES_KEPT = 20_000;

const run = ({ keep = ENTRIES_KEPT } = {}) =>
  db.rows(
    `WITH moved AS (
       UPDATE change_log.horizon SET xid = greatest(horizon.xid, last.xid)
       FROM (SELECT xid FROM change_log.entries ORDER BY xid DESC OFFSET $keep LIMIT 1) last
       RETURNING horizon.xid)
     DELETE FROM change_log.entries WHERE xid <= (SELECT xid FROM moved)`,
    { keep },
  );

module.exports = { name: "changeLogUpkeep", schedule: "*/10 * * * *", run };
