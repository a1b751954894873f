// Books, moves and settles appointments. Each change locks the unit first and then its slots, and
// one that repeats an earlier `requestId` changes nothing more.

const { HOLDS_A_PLACE, KIND_LABELS, cutoffProblem, mayBecome } = require("../../../rules/bookings");
const { addDays, dayOf, todayIn } = require("../../../rules/dates");
const { t } = require("../../../rules/language");
const db = require("../../database");
const once = require("../../database/once");
const { conflict, forbidden, invalid } = require("../../errors");
const BookingListService = require("./BookingListService");
const BookingNotices = require("./BookingNotices");
const { lockBooking, requireBookable, writeStatus } = require("./bookingStatus");
const HandoverService = require("./HandoverService");
const SlotService = require("./SlotService");

/** Owners hear of what staff book, move or cancel for them. */
async function tellOwners(caller, booking, news) {
  if (caller.role === "staff") await BookingNotices.tellOwners(booking, news);
}

async function insertBooking(caller, { id: unitId }, slot, news) {
  const { id } = await db.row(
    `INSERT INTO bookings (slot_id, unit_id, kind, booked_by, status, created_at)
     VALUES ($slotId, $unitId, $kind, $bookedBy, 'booked', $now) RETURNING id`,
    { slotId: slot.id, unitId, kind: slot.kind, bookedBy: caller.id, now: new Date() },
  );
  await HandoverService.record(caller, { unitId, bookingId: id, from: null, to: "booked" });
  await tellOwners(caller, { ...slot, unitId }, news);
  return { id };
}

/** Locks the booking's unit, then checks that the caller may take the booking to `status`. */
async function lockForChange(caller, id, status) {
  const { unit, booking } = await lockBooking(caller, id, (found) => mayBecome(found, status));
  const late = cutoffProblem(booking.startsAt, unit.rescheduleCutoffHours);
  if (late && caller.role === "owner") throw conflict("pastCutoff", late);
  return { unit, booking };
}

/** Why a booking gives up its slot. A holiday explains itself, and only staff give reasons. */
function whyItLeaves(caller, { holidayName }, reason) {
  if (holidayName) return { reason: "holiday", holidayName };
  return caller.role === "staff" ? { reason } : {};
}

/** A unit that has its keys has no use for an appointment to collect them. */
async function handOverKeys(caller, unit) {
  const spare = await BookingListService.active(unit.id, "keyCollection");
  if (spare) {
    await writeStatus(caller, spare, "cancelled", "keysCollected");
    await tellOwners(caller, spare, { status: "cancelled", reason: "keysCollected" });
  }
  await HandoverService.setStatus(caller, unit, "keysCollected");
}

class BookingService {
  /** Books a place for a unit. The capacity check and the booking are one transaction. */
  static async book(caller, { slotId, unitId, requestId }) {
    const made = await once(caller, requestId, `book ${unitId} ${slotId}`, async () => {
      const unit = await HandoverService.lockUnit(caller, unitId);
      const slot = await SlotService.lock(unit.developmentId, slotId);
      await requireBookable(unit, slot.kind);
      await SlotService.takePlace(slot);
      return insertBooking(caller, unit, slot, { status: "booked" });
    });
    return BookingListService.find(caller, made.id);
  }

  /** Moves a booking and resolves to the new one. If the new slot is refused, the old one stands. */
  static async reschedule(caller, id, { slotId, reason, requestId }) {
    const made = await once(caller, requestId, `reschedule ${id} ${slotId}`, async () => {
      const { unit, booking } = await lockForChange(caller, id, "rescheduled");
      if (slotId === booking.slotId) return { id };
      const slot = await SlotService.lock(unit.developmentId, slotId, booking.slotId);
      if (slot.kind !== booking.kind) {
        throw invalid(
          t("Choose a {kind} slot.", { kind: t(KIND_LABELS[booking.kind]).toLowerCase() }),
        );
      }
      await SlotService.takePlace(slot);
      const why = whyItLeaves(caller, booking, reason);
      await writeStatus(caller, booking, "rescheduled", why.reason);
      return insertBooking(caller, unit, slot, { status: "moved", from: booking.startsAt, ...why });
    });
    return BookingListService.find(caller, made.id);
  }

  /** Cancels a booking or, for staff, marks it attended or a no-show. */
  static async setStatus(caller, id, { status, reason, requestId }) {
    if (caller.role === "owner" && status !== "cancelled") throw forbidden();
    await once(caller, requestId, `${status} ${id}`, async () => {
      const { unit, booking } = await lockForChange(caller, id, status);
      const why = status === "cancelled" ? whyItLeaves(caller, booking, reason) : {};
      await writeStatus(caller, booking, status, why.reason);
      if (status === "cancelled") await tellOwners(caller, booking, { status, ...why });
      if (status === "attended" && booking.kind === "keyCollection") {
        HandoverService.requireStage(unit, "keyCollection");
        await handOverKeys(caller, unit);
      }
    });
    return BookingListService.find(caller, id);
  }

  /** Records keys that were collected without an appointment. */
  static async recordWalkIn(caller, { unitId, requestId }) {
    await once(caller, requestId, `walk-in ${unitId}`, async () => {
      const unit = await HandoverService.lockUnit(caller, unitId);
      HandoverService.requireStage(unit, "keyCollection");
      await handOverKeys(caller, unit);
    });
    return HandoverService.unit(caller, unitId);
  }

  /**
   * Marks a locked unit's inspection booking attended and resolves to its id. A booking for a day
   * after the signing is left alone unless it is the one named, since it may be the follow-up visit.
   */
  static async attendInspection(caller, unit, { bookingId, signedAt }) {
    const day = dayOf(signedAt, unit.timezone);
    const bookings = await BookingListService.ofUnit(unit.id);
    const booking = bookings.findLast(
      ({ id, kind, status, date }) =>
        kind === "jointInspection" &&
        HOLDS_A_PLACE.includes(status) &&
        (id === bookingId || date === day || (date < day && status === "booked")),
    );
    if (booking && mayBecome(booking, "attended")) await writeStatus(caller, booking, "attended");
    return booking?.id ?? null;
  }

  /** `[{ date, count }]` for `days` days from today in `timezone`. */
  static async countsPerDay(developmentId, timezone, days) {
    const today = todayIn(timezone);
    const dates = Array.from({ length: days }, (_, offset) => addDays(today, offset));
    const counts = await BookingListService.countsByDate(developmentId, today, dates.at(-1));
    return dates.map((date) => counts.find((day) => day.date === date) ?? { date, count: 0 });
  }
}

module.exports = BookingService;
