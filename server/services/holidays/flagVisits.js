// Visits whose day became a holiday after they were agreed. Each stands until someone moves it.

const { UNDER_REPAIR } = require("../../../rules/statusFlow");
const db = require("../../database");
const announce = require("../messages/announce");
const HolidayService = require("./HolidayService");

const KIND = "visitOnHoliday";
const HOLIDAY = HolidayService.nameSql(
  "d.development_id",
  "(d.visit_at AT TIME ZONE $timezone)::date",
);
const WAITING = `m.id = c.message_id AND m.kind = '${KIND}' AND NOT c.settled`;
const IS_FLAGGED = `EXISTS (SELECT FROM message_cases c, messages m
  WHERE c.defect_id = d.id AND ${WAITING})`;

/** Tells all three sides once of each such visit, and withdraws that if the holiday is removed. */
module.exports = async function flagVisits(developmentId, timezone, now) {
  const news = await db.rows(
    `SELECT d.*, ${HOLIDAY} AS holiday_name FROM defects d
     WHERE d.development_id = $developmentId AND d.due_on < 'infinity' AND d.visit_at > $now
       AND d.status = ANY($statuses) AND ${IS_FLAGGED} = (${HOLIDAY} IS NULL)
     ORDER BY d.id FOR NO KEY UPDATE OF d`,
    { developmentId, timezone, now, statuses: UNDER_REPAIR },
  );
  if (news.length === 0) return;
  await db.rows(
    `UPDATE message_cases c SET settled = true FROM messages m
     WHERE c.defect_id = ANY($ids::uuid[]) AND ${WAITING}`,
    { ids: news.map(({ id }) => id) },
  );
  const noticesOf = (defect) => {
    const detail = { visitAt: defect.visitAt, holidayName: defect.holidayName };
    return ["owner", "contractor", "staff"].map((to) => ({ to, kind: KIND, defect, detail }));
  };
  await announce(news.filter(({ holidayName }) => holidayName).flatMap(noticesOf));
};
