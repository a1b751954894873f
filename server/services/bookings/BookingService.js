// Books, moves and settles appointments. Each change locks the unit first and then its slots.

const {
  BOOKING_STATUS_LABELS,
  HOLDS_A_PLACE,
  KIND_LABELS,
  cutoffProblem,
  mayBecome,
  stageProblem,
} = require("../../../rules/bookings");
const { addDays, formatInstant, todayIn } = require("../../../rules/dates");
const db = require("../../database");
const { conflict, forbidden, invalid } = require("../../errors");
const PushChannel = require("../messages/PushChannel");
const BookingListService = require("./BookingListService");
const HandoverService = require("./HandoverService");
const SlotService = require("./SlotService");

function checkStage(kind, unit) {
  const problem = stageProblem(kind, unit.handoverStatus);
  if (problem) throw conflict("wrongStage", problem);
}

/** Owners hear of what staff book, move or cancel for them. */
async function tellOwners(caller, { developmentId, unitId, kind, status, startsAt }) {
  if (caller.role !== "staff") return;
  const owners = await db.models.Membership.findAll({ where: { unitId, endedAt: null } });
  const message = { kind: "booking", developmentId, unitId, detail: { kind, status, startsAt } };
  await PushChannel.sendAll(owners.map(({ userId }) => [userId, message]));
}

async function insertBooking(caller, unit, slot) {
  const { id } = await db.row(
    `INSERT INTO bookings (slot_id, unit_id, kind, booked_by, status, created_at)
     VALUES ($slotId, $unitId, $kind, $bookedBy, 'booked', $now) RETURNING id`,
    { slotId: slot.id, unitId: unit.id, kind: slot.kind, bookedBy: caller.id, now: new Date() },
  );
  await HandoverService.record(caller, {
    unitId: unit.id,
    bookingId: id,
    from: null,
    to: "booked",
  });
  const booking = await BookingListService.find(caller, id);
  await tellOwners(caller, booking);
  return booking;
}

async function writeStatus(caller, { id, unitId, slotId, status }, to) {
  await db.rows("UPDATE bookings SET status = $to WHERE id = $id", { id, to });
  if (!HOLDS_A_PLACE.includes(to)) await SlotService.releasePlace(slotId);
  await HandoverService.record(caller, { unitId, bookingId: id, from: status, to });
}

/** Locks the booking's unit, then checks that the caller may take the booking to `status`. */
async function lockForChange(caller, id, status) {
  const { unitId } = await BookingListService.find(caller, id);
  const unit = await HandoverService.lockUnit(caller, unitId);
  const booking = await BookingListService.find(caller, id);
  if (!mayBecome(booking, status)) {
    const label = BOOKING_STATUS_LABELS[booking.status].toLowerCase();
    throw conflict("wrongStatus", `This booking is already marked as ${label}.`);
  }
  const late = cutoffProblem(booking.startsAt, unit.rescheduleCutoffHours);
  if (late && caller.role === "owner") throw conflict("pastCutoff", late);
  return { unit, booking };
}

/** A unit that has its keys has no use for an appointment to collect them. */
async function handOverKeys(caller, unit) {
  const spare = await BookingListService.active(unit.id, "keyCollection");
  if (spare) await writeStatus(caller, spare, "cancelled");
  await HandoverService.setStatus(caller, unit, "keysCollected");
}

class BookingService {
  /** Books a place for a unit. The capacity check and the booking are one transaction. */
  static book(caller, { slotId, unitId }) {
    return db.transaction(async () => {
      const unit = await HandoverService.lockUnit(caller, unitId);
      const slot = await SlotService.lock(unit.developmentId, slotId);
      checkStage(slot.kind, unit);
      const existing = await BookingListService.active(unitId, slot.kind);
      if (existing) {
        const kind = KIND_LABELS[slot.kind].toLowerCase();
        const when = formatInstant(existing.startsAt, unit.timezone);
        throw conflict("alreadyBooked", `This unit already has a ${kind} booked for ${when}.`);
      }
      await SlotService.takePlace(slot);
      return insertBooking(caller, unit, slot);
    });
  }

  /** Moves a booking and resolves to the new one. If the new slot is refused, the old one stands. */
  static reschedule(caller, id, slotId) {
    return db.transaction(async () => {
      const { unit, booking } = await lockForChange(caller, id, "rescheduled");
      if (slotId === booking.slotId) return booking;
      const slot = await SlotService.lock(unit.developmentId, slotId, booking.slotId);
      if (slot.kind !== booking.kind) {
        throw invalid(`Choose a ${KIND_LABELS[booking.kind].toLowerCase()} slot.`);
      }
      await SlotService.takePlace(slot);
      await writeStatus(caller, booking, "rescheduled");
      return insertBooking(caller, unit, slot);
    });
  }

  /** Cancels a booking or, for staff, marks it attended or a no-show. */
  static setStatus(caller, id, status) {
    if (caller.role === "owner" && status !== "cancelled") throw forbidden();
    return db.transaction(async () => {
      const { unit, booking } = await lockForChange(caller, id, status);
      await writeStatus(caller, booking, status);
      if (status === "cancelled") await tellOwners(caller, { ...booking, status });
      if (status === "attended" && unit.handoverStatus === "pending") {
        await handOverKeys(caller, unit);
      }
      return BookingListService.find(caller, id);
    });
  }

  /** Records keys that were collected without an appointment. */
  static recordWalkIn(caller, unitId) {
    return db.transaction(async () => {
      const unit = await HandoverService.lockUnit(caller, unitId);
      checkStage("keyCollection", unit);
      await handOverKeys(caller, unit);
      return HandoverService.unit(caller, unitId);
    });
  }

  /**
   * Marks a locked unit's inspection booking attended and resolves to its id. A booking for a
   * later day is left alone unless it is the one named, since it may be the follow-up visit.
   */
  static async attendInspection(caller, unit, bookingId) {
    const today = todayIn(unit.timezone);
    const bookings = await BookingListService.ofUnit(unit.id);
    const booking = bookings.findLast(
      ({ id, kind, status, date }) =>
        kind === "jointInspection" &&
        HOLDS_A_PLACE.includes(status) &&
        (id === bookingId || date === today || (date < today && status === "booked")),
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
