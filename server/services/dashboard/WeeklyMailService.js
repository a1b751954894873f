// Mails a summary of last week's report to the staff who ask for it.

const { todayIn } = require("../../../rules/dates");
const { sundayBefore } = require("../../../rules/weeks");
const db = require("../../database");
const weeklyLetter = require("../../serializers/weeklyLetter");
const MailQueue = require("../mail/MailQueue");
const WeeklyReportService = require("./WeeklyReportService");

const OWN = "user_id = $userId AND development_id = $developmentId AND ended_at IS NULL";

const READERS = `
  SELECT m.id, m.development_id, u.email, site.name AS development_name, site.timezone
  FROM memberships m JOIN users u ON u.id = m.user_id
    JOIN developments site ON site.id = m.development_id
  WHERE m.wants_weekly_report AND m.ended_at IS NULL`;

class WeeklyMailService {
  /** Whether the caller has asked for it, and whether this server can send mail. */
  static async choiceOf(caller, developmentId) {
    caller.siteOf(developmentId);
    const { wanted } = await db.row(
      `SELECT bool_or(wants_weekly_report) AS wanted FROM memberships WHERE ${OWN}`,
      { userId: caller.id, developmentId },
    );
    return { wanted, available: MailQueue.enabled };
  }

  static async choose(caller, { developmentId, wanted }) {
    caller.siteOf(developmentId);
    await db.rows(`UPDATE memberships SET wants_weekly_report = $wanted WHERE ${OWN}`, {
      userId: caller.id,
      developmentId,
      wanted,
    });
    return { wanted, available: MailQueue.enabled };
  }

  /** Queues the week that ended last Sunday for each reader. */
  static queueAll() {
    return db.transaction(async () => {
      for (const { id, developmentId, timezone } of await db.rows(READERS)) {
        const weekEnding = sundayBefore(todayIn(timezone));
        await MailQueue.add("weeklyReport", [`${id} ${weekEnding}`], { developmentId });
      }
    });
  }

  /** About a membership and a week. Someone who has since left or said no gets nothing. */
  static async write({ about }) {
    const [id, weekEnding] = about.split(" ");
    const reader = await db.row(`${READERS} AND m.id = $id`, { id });
    return reader
      ? weeklyLetter(reader, await WeeklyReportService.report(reader, weekEnding))
      : null;
  }
}

module.exports = WeeklyMailService;
