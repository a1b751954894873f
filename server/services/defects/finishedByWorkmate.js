// Two workers can finish one job, neither knowing of the other. The first result stands, and the
// second worker's start and photos are accepted as part of it.

const db = require("../../database");

/** Whether `action` repeats work that another worker has marked done in this round. */
module.exports = async function finishedByWorkmate(caller, { id, round, doneOn }, action) {
  if (!doneOn || !["start", "markDone"].includes(action)) return false;
  const first = await db.row(
    `SELECT actor_id FROM audit_entries
     WHERE defect_id = $id AND round = $round AND action = 'markDone' ORDER BY seq DESC LIMIT 1`,
    { id, round },
  );
  return Boolean(first) && first.actorId !== caller.id;
};
