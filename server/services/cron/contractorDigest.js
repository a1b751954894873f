// Each morning, one message to each contractor of what is overdue or nearly due at each site: their
// own jobs, their firm's that name nobody, and all those of the firms that work under it.

const { addDays, todayIn } = require("../../../rules/dates");
const { UNDER_REPAIR } = require("../../../rules/statusFlow");
const { DUE_SOON_DAYS } = require("../../../rules/targets");
const db = require("../../database");
const PushChannel = require("../messages/PushChannel");

async function run() {
  for (const { id: developmentId, timezone } of await db.models.Development.findAll()) {
    const today = todayIn(timezone);
    const digests = await db.rows(
      `SELECT m.user_id, sum(j.overdue)::int AS overdue, sum(j.due_soon)::int AS due_soon
       FROM (
         SELECT firm_id, contractor_id, count(*) FILTER (WHERE target_date < $today) AS overdue,
           count(*) FILTER (WHERE target_date >= $today) AS due_soon
         FROM contractor_jobs
         WHERE development_id = $developmentId AND status = ANY($statuses) AND target_date <= $soon
         GROUP BY firm_id, contractor_id) j
       JOIN firms f ON f.id = j.firm_id
       JOIN memberships m ON m.ended_at IS NULL AND (m.firm_id = f.parent_id
         OR m.firm_id = f.id AND m.user_id = coalesce(j.contractor_id, m.user_id))
       GROUP BY m.user_id`,
      { developmentId, statuses: UNDER_REPAIR, today, soon: addDays(today, DUE_SOON_DAYS) },
    );
    for (const { userId, ...detail } of digests) {
      await PushChannel.send(userId, { kind: "digest", developmentId, detail });
    }
  }
}

module.exports = { name: "contractorDigest", schedule: "0 7 * * *", run };
