// Recalls a day's visits and bookings on the day before, in one mail to each person who must be
// there. A mail is about "USER DEVELOPMENT DAY", and is written from what then stands.

const { addDays, instantAt, todayIn } = require("../../../rules/dates");
const { UNDER_REPAIR } = require("../../../rules/statusFlow");
const db = require("../../database");
const { inLanguage } = require("../../language");
const NoticeSerializer = require("../../serializers/NoticeSerializer");
const MailQueue = require("../mail/MailQueue");
const { quietUntil } = require("./mailHours");
const readerOf = require("./readerOf");

const VISIT = `j.development_id = $developmentId AND j.status = ANY($statuses)
  AND j.visit_at >= $from AND j.visit_at < $until`;

// One row for each person and booking or job. A contractor's come from the contractor's view alone.
const ATTENDANCES = `(
  SELECT m.user_id, b.kind, s.starts_at AS at, u.ref AS unit_ref,
    NULL AS block, NULL AS common_area, NULL::int AS level, NULL::uuid AS defect_id
  FROM slots s JOIN bookings b ON b.slot_id = s.id AND b.status = 'booked'
    JOIN units u ON u.id = b.unit_id JOIN memberships m ON m.unit_id = u.id AND m.ended_at IS NULL
  WHERE s.development_id = $developmentId AND s.starts_at >= $from AND s.starts_at < $until
  UNION ALL
  SELECT m.user_id, 'visit', j.visit_at, j.unit_ref, NULL, NULL, NULL, j.id
  FROM defects j JOIN memberships m ON m.unit_id = j.unit_id AND m.ended_at IS NULL WHERE ${VISIT}
  UNION ALL
  SELECT m.user_id, 'visit', j.visit_at, j.unit_ref, j.block, j.common_area, j.level, j.id
  FROM contractor_jobs j JOIN memberships m ON m.firm_id = j.firm_id AND m.ended_at IS NULL
    AND m.user_id = coalesce(j.contractor_id, m.user_id)
  WHERE ${VISIT}) a`;

/** The values that ATTENDANCES needs, for what is left of `day`. */
const during = (day, { id: developmentId, timezone }) => ({
  developmentId,
  statuses: UNDER_REPAIR,
  from: new Date(Math.max(instantAt(day, "00:00", timezone), Date.now())),
  until: instantAt(addDays(day, 1), "00:00", timezone),
});

/** Queues tomorrow's mail for everyone at a development who has not had it. */
async function queueRecalls(site) {
  const day = addDays(todayIn(site.timezone), 1);
  const due = await db.rows(
    `SELECT DISTINCT a.user_id || $suffix::text AS about
     FROM ${ATTENDANCES} JOIN users u ON u.id = a.user_id AND u.mail_notices
     WHERE NOT EXISTS (SELECT FROM mails
       WHERE kind = 'recall' AND about = a.user_id || $suffix::text)`,
    { ...during(day, site), suffix: ` ${site.id} ${day}` },
  );
  const abouts = due.map(({ about }) => about);
  if (abouts.length > 0) await MailQueue.add("recall", abouts);
}

async function writeRecall({ about }) {
  const [userId, developmentId, day] = about.split(" ");
  const reader = await readerOf(userId);
  if (!reader) return null;
  const site = await db.models.Development.findByPk(developmentId, { raw: true });
  const stops = await db.rows(
    `SELECT kind, at, unit_ref, block, common_area, level, min(defect_id::text) AS defect_id
     FROM ${ATTENDANCES} WHERE user_id = $userId GROUP BY 1, 2, 3, 4, 5, 6 ORDER BY at, unit_ref`,
    { ...during(day, site), userId },
  );
  if (stops.length === 0) return null;
  return (
    quietUntil(site.timezone) ??
    inLanguage(reader.language, () => NoticeSerializer.recall(reader, { site, day, stops }))
  );
}

module.exports = { queueRecalls, writeRecall };
