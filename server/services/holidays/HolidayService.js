// Public holidays: those bundled with the release, and those that staff add for a development.

const { addDays, todayIn } = require("../../../rules/dates");
const { DAYS_AHEAD } = require("../../../rules/slots");
const { LAST_COMPLETE_YEAR, SINGAPORE_HOLIDAYS } = require("../../config/singaporeHolidays");
const db = require("../../database");

/** SQL for the name of the holiday on a date in a development, or null. */
const holidayNameSql = (developmentId, date) =>
  `(SELECT h.name FROM holidays h
    WHERE h.date = ${date} AND (h.development_id IS NULL OR h.development_id = ${developmentId})
    ORDER BY h.development_id NULLS FIRST LIMIT 1)`;

class HolidayService {
  static nameSql = holidayNameSql;

  /** Makes the table's bundled rows match this release's list. */
  static syncBundled(holidays = SINGAPORE_HOLIDAYS) {
    return db.rows(
      `WITH bundled AS (SELECT * FROM json_to_recordset($holidays) AS b(date date, name text)),
         withdrawn AS (DELETE FROM holidays
           WHERE development_id IS NULL AND date NOT IN (SELECT date FROM bundled))
       INSERT INTO holidays (date, name) SELECT date, name FROM bundled
       ON CONFLICT (date, development_id) DO UPDATE SET name = excluded.name`,
      { holidays: JSON.stringify(holidays) },
    );
  }

  /** Every holiday that applies to a development, one a date, in date order. */
  static list(developmentId) {
    return db.rows(
      `SELECT DISTINCT ON (date) id, date, name, country_code, development_id IS NULL AS bundled
       FROM holidays WHERE development_id IS NULL OR development_id = $developmentId
       ORDER BY date, development_id NULLS FIRST`,
      { developmentId },
    );
  }

  /** The name of the holiday on `day` in a development, or null. */
  static async nameOn(developmentId, day) {
    const sql = `SELECT ${holidayNameSql("$developmentId", "$day")} AS name`;
    return (await db.row(sql, { developmentId, day })).name;
  }

  /** The year that slots now reach into, if its bundled list is incomplete; otherwise null. */
  static incompleteYear(timezone, now = new Date()) {
    const year = Number(addDays(todayIn(timezone, now), DAYS_AHEAD).slice(0, 4));
    return year > LAST_COMPLETE_YEAR ? year : null;
  }
}

module.exports = HolidayService;
