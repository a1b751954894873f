// Each morning, one message to each contractor of what is overdue or nearly due at each site.

const { addDays, todayIn } = require("../../../rules/dates");
const { UNDER_REPAIR } = require("../../../rules/statusFlow");
const { DUE_SOON_DAYS } = require("../../../rules/targets");
const db = require("../../database");
const PushChannel = require("../messages/PushChannel");

async function run() {
  for (const { id: developmentId, timezone } of await db.models.Development.findAll()) {
    const today = todayIn(timezone);
    const digests = await db.rows(
      `SELECT contractor_id,
         count(*) FILTER (WHERE target_date < $today)::int AS overdue,
         count(*) FILTER (WHERE target_date >= $today)::int AS due_soon
       FROM contractor_jobs
       WHERE development_id = $developmentId AND status = ANY($statuses) AND target_date <= $soon
       GROUP BY contractor_id`,
      { developmentId, statuses: UNDER_REPAIR, today, soon: addDays(today, DUE_SOON_DAYS) },
    );
    for (const { contractorId, ...detail } of digests) {
      await PushChannel.send(contractorId, { kind: "digest", developmentId, detail });
    }
  }
}

module.exports = { name: "contractorDigest", schedule: "0 7 * * *", run };
