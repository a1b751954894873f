// What a unit's owners are told about their appointments. serializers/bookingMessage.js words it.

const db = require("../../database");
const HolidayService = require("../holidays/HolidayService");
const PushChannel = require("../messages/PushChannel");

const HOLIDAY_NAME = HolidayService.nameSql("s.development_id", "s.date");

class BookingNotices {
  /** `news` is `{ status }` and whatever its wording needs besides the booking's kind and time. */
  static async tellOwners({ developmentId, unitId, kind, startsAt }, news) {
    const owners = await db.models.Membership.findAll({ where: { unitId, endedAt: null } });
    const message = { kind: "booking", developmentId, unitId, detail: { kind, startsAt, ...news } };
    await PushChannel.sendAll(owners.map(({ userId }) => [userId, message]));
  }

  /** Tells owners, once, that a coming booking's day has become a holiday or has ceased to be one. */
  static async tellOfHolidays(developmentId, now) {
    const bookings = await db.rows(
      `WITH news AS (
         SELECT b.id, b.unit_id, b.kind, s.development_id, s.starts_at,
           ${HOLIDAY_NAME} AS holiday_name
         FROM slots s JOIN bookings b ON b.slot_id = s.id AND b.status = 'booked'
           LEFT JOIN holiday_notices told ON told.booking_id = b.id
         WHERE s.development_id = $developmentId AND s.starts_at > $now
           AND (told.booking_id IS NULL) <> (${HOLIDAY_NAME} IS NULL)),
       noted AS (INSERT INTO holiday_notices SELECT id FROM news WHERE holiday_name IS NOT NULL),
       lifted AS (DELETE FROM holiday_notices
         WHERE booking_id IN (SELECT id FROM news WHERE holiday_name IS NULL))
       SELECT * FROM news ORDER BY unit_id`,
      { developmentId, now },
    );
    for (const { holidayName, ...booking } of bookings) {
      const status = holidayName ? "onHoliday" : "offHoliday";
      await BookingNotices.tellOwners(booking, { status, holidayName });
    }
  }
}

module.exports = BookingNotices;
