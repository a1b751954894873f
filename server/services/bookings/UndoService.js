// Takes back an Attended, a No-show or a walk-in that staff recorded by mistake. The mistake and its
// undoing both stay in the unit's history.

const { collectedKeys, mayUndo } = require("../../../rules/bookings");
const db = require("../../database");
const once = require("../../database/once");
const { conflict } = require("../../errors");
const BookingListService = require("./BookingListService");
const BookingNotices = require("./BookingNotices");
const { lockBooking, requireBookable, writeStatus } = require("./bookingStatus");
const HandoverService = require("./HandoverService");
const SlotService = require("./SlotService");

const UNDONE = "undone";

const alreadySigned = () =>
  conflict("alreadySigned", "A joint inspection has been signed since, so this cannot be undone.");

async function statusBefore({ id, unitId }) {
  const change = await db.row(
    `SELECT from_status FROM handover_changes
     WHERE unit_id = $unitId AND booking_id = $id AND to_status = 'attended'
     ORDER BY id DESC LIMIT 1`,
    { id, unitId },
  );
  return change?.fromStatus ?? "booked";
}

/** Gives back the booking that the keys' collection cancelled, if nobody has taken its place. */
async function restoreSpare(caller, unit) {
  const change = await db.row(
    `SELECT booking_id, reason FROM handover_changes
     WHERE unit_id = $id AND id < (
       SELECT max(id) FROM handover_changes WHERE unit_id = $id AND to_status = 'keysCollected')
     ORDER BY id DESC LIMIT 1`,
    { id: unit.id },
  );
  if (change?.reason !== "keysCollected") return;
  const spare = await BookingListService.find(caller, change.bookingId);
  if (await SlotService.retakePlace(spare.slotId))
    await writeStatus(caller, spare, "booked", UNDONE);
}

/** A unit without its keys can have no joint inspection, so one that was booked meanwhile goes. */
async function takeBackKeys(caller, unit) {
  if (unit.handoverStatus !== "keysCollected") throw alreadySigned();
  await SlotService.lockAll(await BookingListService.ofUnit(unit.id));
  await HandoverService.setStatus(caller, unit, "pending", UNDONE);
  await restoreSpare(caller, unit);
  const inspection = await BookingListService.active(unit.id, "jointInspection");
  if (inspection) await writeStatus(caller, inspection, "cancelled", "keysNotCollected");

  const standing = await BookingListService.active(unit.id, "keyCollection");
  await BookingNotices.tellOwners(
    standing ?? { developmentId: unit.developmentId, unitId: unit.id, kind: "keyCollection" },
    { status: "keysUndone", inspectionAt: inspection?.startsAt },
  );
}

async function unmark(caller, id) {
  const { unit, booking } = await lockBooking(caller, id, mayUndo);
  if (await db.models.Inspection.count({ where: { unitId: unit.id, bookingId: id } })) {
    throw alreadySigned();
  }
  const attended = booking.status === "attended";
  const status = attended ? await statusBefore(booking) : "booked";
  const handedOver = attended && booking.kind === "keyCollection";
  if (status === "booked" && !handedOver) {
    await requireBookable(unit, booking.kind);
    await BookingNotices.tellOwners(booking, { status: "unmarked" });
  }
  await writeStatus(caller, booking, status, UNDONE);
  if (handedOver) await takeBackKeys(caller, unit);
}

async function cancelWalkIn(caller, unitId) {
  const unit = await HandoverService.lockUnit(caller, unitId);
  if (unit.handoverStatus === "pending") {
    throw conflict("wrongStage", "The keys to this unit are not recorded as collected.");
  }
  const bookings = await BookingListService.ofUnit(unitId);
  if (bookings.some(collectedKeys)) {
    throw conflict("wrongStatus", "These keys were collected at a booking. Undo its Attended.");
  }
  await takeBackKeys(caller, unit);
}

class UndoService {
  /** Returns an attended or no-show booking to what it was, and resolves to it. */
  static async undoMark(caller, id, { requestId }) {
    await once(caller, requestId, `undo ${id}`, () => unmark(caller, id));
    return BookingListService.find(caller, id);
  }

  /** Returns a unit to keys not collected, and resolves to it. */
  static async undoWalkIn(caller, { unitId, requestId }) {
    await once(caller, requestId, `undo walk-in ${unitId}`, () => cancelWalkIn(caller, unitId));
    return HandoverService.unit(caller, unitId);
  }
}

module.exports = UndoService;
