// Locks a booking and changes its status, with its slot's count and the permanent record in step.

const { BOOKING_STATUS_LABELS, HOLDS_A_PLACE, KIND_LABELS } = require("../../../rules/bookings");
const { formatInstant } = require("../../../rules/dates");
const { t } = require("../../../rules/language");
const db = require("../../database");
const { conflict } = require("../../errors");
const BookingListService = require("./BookingListService");
const HandoverService = require("./HandoverService");
const SlotService = require("./SlotService");

/** Locks the booking's unit, and refuses unless `mayChange` accepts the booking as it then is. */
async function lockBooking(caller, id, mayChange) {
  const { unitId } = await BookingListService.find(caller, id);
  const unit = await HandoverService.lockUnit(caller, unitId);
  const booking = await BookingListService.find(caller, id);
  if (!mayChange(booking)) {
    const label = t(BOOKING_STATUS_LABELS[booking.status]).toLowerCase();
    throw conflict(
      "wrongStatus",
      t("This booking is already marked as {status}.", { status: label }),
    );
  }
  return { unit, booking };
}

/** Refuses unless a locked unit could have a new live booking of this kind. */
async function requireBookable(unit, kind) {
  HandoverService.requireStage(unit, kind);
  const existing = await BookingListService.active(unit.id, kind);
  if (!existing) return;
  const what = t(KIND_LABELS[kind]).toLowerCase();
  const when = formatInstant(existing.startsAt, unit.timezone);
  throw conflict(
    "alreadyBooked",
    t("This unit already has a {kind} booked for {when}.", { kind: what, when }),
  );
}

async function writeStatus(caller, { id, unitId, slotId, status }, to, reason) {
  await db.rows("UPDATE bookings SET status = $to WHERE id = $id", { id, to });
  if (!HOLDS_A_PLACE.includes(to)) await SlotService.releasePlace(slotId);
  await HandoverService.record(caller, { unitId, bookingId: id, from: status, to, reason });
}

module.exports = { lockBooking, requireBookable, writeStatus };
