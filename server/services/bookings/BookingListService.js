// Reads bookings: one, a unit's, a day's, those that need staff, and the export.

const { HOLDS_A_PLACE } = require("../../../rules/bookings");
const { todayIn } = require("../../../rules/dates");
const db = require("../../database");
const HolidayService = require("../holidays/HolidayService");

const HOLIDAY_NAME = HolidayService.nameSql("s.development_id", "s.date");
const OF_SITE = "s.development_id = $developmentId";

const select = (where, bind) =>
  db.rows(
    `SELECT b.*, s.development_id, s.date, s.starts_at, s.ends_at, u.ref AS unit_ref,
       booker.display_name AS booked_by_name, booker.role AS booked_by_role,
       CASE WHEN b.status = 'booked' THEN ${HOLIDAY_NAME} END AS holiday_name
     FROM bookings b JOIN slots s ON s.id = b.slot_id JOIN units u ON u.id = b.unit_id
       JOIN users booker ON booker.id = b.booked_by
     WHERE ${where} ORDER BY s.starts_at, u.ref, b.created_at`,
    bind,
  );

class BookingListService {
  /** One booking in the caller's scope. */
  static async find(caller, id) {
    const [booking] = await select("b.id = $id", { id });
    return caller.inScope(booking, "booking");
  }

  /** A unit's live booking of one kind, if it has one. */
  static async active(unitId, kind) {
    const where = "b.unit_id = $unitId AND b.kind = $kind AND b.status = 'booked'";
    return (await select(where, { unitId, kind }))[0];
  }

  /** Every booking that a unit has had. The unit must be one that the caller can reach. */
  static ofUnit(unitId) {
    return select("b.unit_id = $unitId", { unitId });
  }

  /** The bookings that hold a place on one day. */
  static onDay(caller, { developmentId, date }) {
    caller.siteOf(developmentId);
    const where = `${OF_SITE} AND s.date = $date AND b.status = ANY($statuses)`;
    return select(where, { developmentId, date, statuses: HOLDS_A_PLACE });
  }

  /** Live bookings that staff must act on: those on a holiday, and those of earlier days. */
  static flagged(caller, developmentId) {
    const today = todayIn(caller.siteOf(developmentId).timezone);
    const flag = `(s.date < $today OR ${HOLIDAY_NAME} IS NOT NULL)`;
    return select(`${OF_SITE} AND b.status = 'booked' AND ${flag}`, { developmentId, today });
  }

  /** Every booking of a development, whatever became of it. */
  static all(caller, developmentId) {
    caller.siteOf(developmentId);
    return select(OF_SITE, { developmentId });
  }

  /** `[{ date, count }]` for the days that have bookings. Each count is `onDay`'s length. */
  static countsByDate(developmentId, from = "-infinity", to = "infinity") {
    return db.rows(
      `SELECT s.date, count(*)::int AS count FROM slots s JOIN bookings b ON b.slot_id = s.id
       WHERE ${OF_SITE} AND s.date BETWEEN $from AND $to AND b.status = ANY($statuses)
       GROUP BY s.date ORDER BY s.date`,
      { developmentId, from, to, statuses: HOLDS_A_PLACE },
    );
  }
}

module.exports = BookingListService;
