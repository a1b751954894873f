// Dated slots: made from templates, listed for booking, and filled one place at a time.

const { t } = require("../../../rules/language");
const { expandTemplates } = require("../../../rules/slots");
const db = require("../../database");
const { conflict, notFound } = require("../../errors");
const flagVisits = require("../holidays/flagVisits");
const HolidayService = require("../holidays/HolidayService");
const BookingNotices = require("./BookingNotices");

const HOLIDAY_NAME = HolidayService.nameSql("s.development_id", "s.date");

async function writeSlots(developmentId, timezone, now) {
  const templates = await db.models.SlotTemplate.findAll({ where: { developmentId }, raw: true });
  const holidays = new Set((await HolidayService.list(developmentId)).map(({ date }) => date));
  const slots = expandTemplates(templates, { timezone, holidays, now });

  // Locked in id order, as a reschedule locks its two, so that neither can deadlock the other.
  await db.rows(
    `UPDATE slots SET is_open = false WHERE id IN (
       SELECT id FROM slots WHERE development_id = $developmentId AND starts_at > $now
       ORDER BY id FOR NO KEY UPDATE)`,
    { developmentId, now },
  );
  // A slot that is already booked keeps the end time that its owners were given.
  await db.rows(
    `INSERT INTO slots (development_id, kind, date, starts_at, ends_at, capacity)
     SELECT $developmentId, * FROM json_to_recordset($slots)
       AS s(kind text, date date, "startsAt" timestamptz, "endsAt" timestamptz, capacity int)
     ON CONFLICT (development_id, starts_at, kind) DO UPDATE
     SET is_open = true, capacity = excluded.capacity,
       ends_at = CASE WHEN slots.booked_count > 0 THEN slots.ends_at ELSE excluded.ends_at END`,
    { developmentId, slots: JSON.stringify(slots) },
  );
}

class SlotService {
  /**
   * Runs `change` on a development's templates or holidays, one such change at a time, then opens
   * the slots that they call for and closes the rest. Resolves to what `change` returned.
   */
  static refreshAfter(developmentId, change, now = new Date()) {
    return db.transaction(async () => {
      const { timezone } = await db.row(
        "SELECT timezone FROM developments WHERE id = $developmentId FOR NO KEY UPDATE",
        { developmentId },
      );
      const result = await change();
      await flagVisits(developmentId, timezone, now);
      await writeSlots(developmentId, timezone, now);
      await BookingNotices.tellOfHolidays(developmentId, now);
      return result;
    });
  }

  /** Keeps 60 days of slots ahead in every development. */
  static async refreshAll(now = new Date()) {
    for (const { id } of await db.rows("SELECT id FROM developments")) {
      await SlotService.refreshAfter(id, () => {}, now);
    }
  }

  /** The slots still to come, full ones too. A closed slot is listed while it has bookings. */
  static list(caller, { developmentId, kind = null }) {
    caller.siteOf(developmentId);
    return db.rows(
      `SELECT s.* FROM slots s
       WHERE s.development_id = $developmentId AND s.kind = coalesce($kind, s.kind)
         AND s.starts_at > $now AND (s.is_open OR s.booked_count > 0) AND ${HOLIDAY_NAME} IS NULL
       ORDER BY s.starts_at, s.kind`,
      { developmentId, kind, now: new Date() },
    );
  }

  /** Locks and returns a slot. `alsoId` is one that the same transaction will release. */
  static async lock(developmentId, slotId, alsoId = slotId) {
    const slots = await db.rows(
      `SELECT s.*, ${HOLIDAY_NAME} AS holiday_name FROM slots s
       WHERE s.development_id = $developmentId AND s.id IN ($slotId, $alsoId)
       ORDER BY s.id FOR NO KEY UPDATE OF s`,
      { developmentId, slotId, alsoId },
    );
    const slot = slots.find(({ id }) => id === slotId);
    if (!slot) throw notFound("slot");
    return slot;
  }

  /** Locks the slots of these bookings, in the order in which every other change locks them. */
  static lockAll(bookings) {
    return db.rows("SELECT FROM slots WHERE id = ANY($ids::uuid[]) ORDER BY id FOR NO KEY UPDATE", {
      ids: bookings.map(({ slotId }) => slotId),
    });
  }

  /** Takes one place in a slot that this transaction has locked. */
  static async takePlace(slot) {
    if (slot.holidayName) {
      throw conflict(
        "holiday",
        t("That day is a public holiday: {name}.", { name: slot.holidayName }),
      );
    }
    if (!slot.isOpen || slot.startsAt <= new Date()) {
      throw conflict("slotClosed", t("That time is no longer offered. Choose another."));
    }
    if (slot.bookedCount >= slot.capacity) throw conflict("slotFull", t("Slot just filled"));
    await db.rows("UPDATE slots SET booked_count = booked_count + 1 WHERE id = $id", {
      id: slot.id,
    });
  }

  /** Takes a place again for a booking that should not have lost it, and says whether one was free. */
  static async retakePlace(id) {
    const sql = `UPDATE slots SET booked_count = booked_count + 1
      WHERE id = $id AND booked_count < capacity RETURNING id`;
    return Boolean(await db.row(sql, { id }));
  }

  /** Gives back the place that a cancelled or moved booking held. */
  static releasePlace(id) {
    return db.rows("UPDATE slots SET booked_count = booked_count - 1 WHERE id = $id", { id });
  }
}

module.exports = SlotService;
