// What becomes of a firm's unfinished jobs when one of its workers leaves.

const { UNDER_REPAIR } = require("../../../rules/statusFlow");
const db = require("../../database");
const CaseBatch = require("../defects/CaseBatch");
const { lockFirm } = require("../firms/firmRows");

const lockJobs = (firmId) =>
  db.rows(
    `SELECT * FROM defects WHERE firm_id = $firmId AND status = ANY($statuses)
     ORDER BY id FOR NO KEY UPDATE`,
    { firmId, statuses: UNDER_REPAIR },
  );

/**
 * Ends a contractor's membership. The firm keeps its jobs, unless nobody is left to do them: then
 * they go back to staff. Call under the development's people lock.
 */
module.exports = async function leaveFirm(caller, { id, userId, developmentId }) {
  const current = await db.row(
    "SELECT firm_id FROM memberships WHERE id = $id AND ended_at IS NULL",
    { id },
  );
  if (!current) return;
  const { firmId } = current;
  // Defects first and the membership second, which is the order in which a move locks them.
  await lockJobs(firmId);
  await db.rows("UPDATE memberships SET ended_at = now() WHERE id = $id", { id });

  const batch = new CaseBatch(caller, await lockJobs(firmId));
  const carriesOn = await lockFirm(developmentId, { firmId });
  for (const job of batch.defects) {
    if (!carriesOn) await batch.plan(job, { action: "release" });
    else if (job.contractorId === userId) await batch.plan(job, { action: "workerLeft" });
  }
  await batch.save();
};
