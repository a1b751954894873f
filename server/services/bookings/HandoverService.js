// A unit's way through handover, and the permanent record of who moved it or its bookings.

const { stageProblem } = require("../../../rules/bookings");
const db = require("../../database");
const { conflict, notFound } = require("../../errors");

async function findUnit(caller, unitId, lock = "") {
  const unit = await db.row(
    `SELECT u.id, u.ref, u.development_id, u.handover_status, site.timezone,
       site.reschedule_cutoff_hours
     FROM units u JOIN developments site ON site.id = u.development_id
     WHERE u.id = $unitId ${lock}`,
    { unitId },
  );
  if (!unit || !caller.reaches({ ...unit, unitId })) throw notFound("unit");
  return unit;
}

class HandoverService {
  /** A unit in the caller's scope, with its development's timezone and cutoff. */
  static unit(caller, unitId) {
    return findUnit(caller, unitId);
  }

  /** As `unit`, and locked: every change to a unit's bookings or handover status starts here. */
  static lockUnit(caller, unitId) {
    return findUnit(caller, unitId, "FOR NO KEY UPDATE OF u");
  }

  /** Refuses unless the unit is at the stage for this kind of appointment. */
  static requireStage(unit, kind) {
    const problem = stageProblem(kind, unit.handoverStatus);
    if (problem) throw conflict("wrongStage", problem);
  }

  /** Records a booking's new status or, with no `bookingId`, the unit's. */
  static record(caller, { unitId, bookingId = null, from, to, reason = null }) {
    const actor = { actorId: caller.id, actorRole: caller.role };
    return db.rows(
      `INSERT INTO handover_changes
         (unit_id, booking_id, from_status, to_status, reason, actor_id, actor_role, at)
       VALUES ($unitId, $bookingId, $from, $to, $reason, $actorId, $actorRole, $at)`,
      { unitId, bookingId, from, to, reason, ...actor, at: new Date() },
    );
  }

  /** Moves a locked unit to a handover status. */
  static async setStatus(caller, unit, to, reason) {
    if (unit.handoverStatus === to) return;
    await db.models.Unit.update({ handoverStatus: to }, { where: { id: unit.id } });
    await HandoverService.record(caller, {
      unitId: unit.id,
      from: unit.handoverStatus,
      to,
      reason,
    });
  }

  /** Every change to a unit's bookings and handover status, oldest first. */
  static async history(caller, unitId) {
    await findUnit(caller, unitId);
    return db.rows(
      `SELECT c.id::text, c.booking_id, s.kind, s.starts_at, c.from_status, c.to_status, c.reason,
         c.actor_id, c.actor_role, name_at(c.actor_id, c.at) AS actor_name, c.at
       FROM handover_changes c
         LEFT JOIN bookings b ON b.id = c.booking_id LEFT JOIN slots s ON s.id = b.slot_id
       WHERE c.unit_id = $unitId ORDER BY c.id`,
      { unitId },
    );
  }
}

module.exports = HandoverService;
