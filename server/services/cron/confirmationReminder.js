// Reminds whoever must judge a repair once it has waited three days. It never closes anything.

const { judgeOf } = require("../../../rules/actions/terms");
const db = require("../../database");
const announce = require("../messages/announce");

const run = () =>
  db.transaction(async () => {
    // A case that someone is moving right now is left for the next run.
    const waiting = await db.rows(
      `UPDATE defects SET reminded_at = now() WHERE id IN (
         SELECT id FROM defects
         WHERE status = 'done' AND reminded_at IS NULL AND waiting_since <= now() - interval '3 days'
         FOR NO KEY UPDATE SKIP LOCKED)
       RETURNING id, development_id, unit_id, status, is_common`,
    );
    await announce(waiting.map((defect) => ({ to: judgeOf(defect), kind: "reminder", defect })));
  });

module.exports = { name: "confirmationReminder", schedule: "5 * * * *", run };
