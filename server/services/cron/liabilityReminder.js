// Reminds each owner as the end of their liability period nears. One who joins late, or whose date
// is entered late, gets only the nearest reminder.

const { LIABILITY_REMINDER_DAYS } = require("../../../rules/clocks");
const { todayIn } = require("../../../rules/dates");
const db = require("../../database");
const PushChannel = require("../messages/PushChannel");

async function remind(developmentId, today) {
  const due = await db.rows(
    `INSERT INTO liability_reminders (unit_id, user_id, ends_on, days_ahead)
     SELECT u.id, m.user_id, period.ends_on, min(days)
     FROM units u JOIN developments site ON site.id = u.development_id
       JOIN memberships m ON m.unit_id = u.id AND m.ended_at IS NULL,
       LATERAL (SELECT coalesce(u.liability_ends_on, site.liability_ends_on) AS ends_on) period,
       unnest($days::int[]) days
     WHERE site.id = $developmentId AND period.ends_on - $today::date BETWEEN 0 AND days
     GROUP BY 1, 2, 3
     ON CONFLICT DO NOTHING RETURNING unit_id, user_id, ends_on`,
    { developmentId, today, days: LIABILITY_REMINDER_DAYS },
  );
  await PushChannel.sendAll(
    due.map(({ userId, unitId, endsOn }) => [
      userId,
      { kind: "liability", developmentId, unitId, detail: { endsOn } },
    ]),
  );
}

async function run(now = new Date()) {
  for (const { id, timezone } of await db.models.Development.findAll()) {
    await db.transaction(() => remind(id, todayIn(timezone, now)));
  }
}

module.exports = { name: "liabilityReminder", schedule: "0 9 * * *", run };
