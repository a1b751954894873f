// Signs a joint inspection, and reads the permanent records of those signed.

const { stageProblem } = require("../../../rules/bookings");
const { defectsToAsk, outcomeOfMarks } = require("../../../rules/inspections");
const db = require("../../database");
const { conflict, invalid } = require("../../errors");
const DefectChangeService = require("../defects/DefectChangeService");
const MediaService = require("../media/MediaService");
const BookingService = require("./BookingService");
const HandoverService = require("./HandoverService");

const select = (where, bind) =>
  db.rows(
    `SELECT i.*, u.ref AS unit_ref, u.development_id, site.timezone,
       staff.display_name AS conducted_by_name
     FROM inspections i JOIN units u ON u.id = i.unit_id
       JOIN developments site ON site.id = u.development_id
       JOIN users staff ON staff.id = i.conducted_by
     WHERE ${where} ORDER BY i.signed_at DESC`,
    bind,
  );

/** Locks a unit's defects and pairs each with its mark, if the marks describe them as they are. */
async function lockItems(unitId, marks) {
  const defects = await db.rows(
    `SELECT id, case_number, room, category, item, location_note, status, round
     FROM defects WHERE unit_id = $unitId ORDER BY id FOR NO KEY UPDATE`,
    { unitId },
  );
  const defectIds = defectsToAsk(defects, marks).map(({ id }) => id);
  if (defectIds.length > 0) {
    const message =
      "Some defects are new or have changed since the list was shown. Mark those again.";
    throw conflict("listChanged", message, { defectIds });
  }
  if (marks.length !== defects.length) throw invalid("Mark each of this unit's defects once.");

  const byDefect = new Map(marks.map((mark) => [mark.defectId, mark]));
  return defects
    .map(({ id, ...wording }) => {
      const { accepted, note } = byDefect.get(id);
      return { defectId: id, ...wording, accepted, note: (!accepted && note) || null };
    })
    .sort((a, b) => a.caseNumber - b.caseNumber);
}

class InspectionService {
  /**
   * Records the signing and carries out its marks, in one transaction. The unit's lock makes a
   * lodging wait, so no defect can slip in unmarked. A repeat of `id` changes nothing.
   */
  static sign(caller, { id, unitId, bookingId, signerName, signatureKey, marks }) {
    return db.transaction(async () => {
      const unit = await HandoverService.lockUnit(caller, unitId);
      const [earlier] = await select("i.id = $id", { id });
      if (earlier?.unitId === unitId) return earlier;
      if (earlier) throw conflict("idTaken", "That id belongs to another inspection.");
      const problem = stageProblem("jointInspection", unit.handoverStatus);
      if (problem) throw conflict("wrongStage", problem);

      const items = await lockItems(unitId, marks);
      const outcome = outcomeOfMarks(items);
      await MediaService.attach(caller, [signatureKey]);
      await DefectChangeService.applyInspection(caller, items);
      await db.models.Inspection.create({
        id,
        unitId,
        bookingId: await BookingService.attendInspection(caller, unit, bookingId),
        conductedBy: caller.id,
        signedAt: new Date(),
        signerName,
        signatureKey,
        outcome,
        items,
      });
      await HandoverService.setStatus(
        caller,
        unit,
        outcome === "allAccepted" ? "signedOff" : "inspected",
      );
      return InspectionService.find(caller, id);
    });
  }

  /** One record, for the site's staff and the unit's owners. */
  static async find(caller, id) {
    const [inspection] = await select("i.id = $id", { id });
    return caller.inScope(inspection, "inspection");
  }

  /** A unit's records, newest first. */
  static async ofUnit(caller, unitId) {
    await HandoverService.unit(caller, unitId);
    return select("i.unit_id = $unitId", { unitId });
  }
}

module.exports = InspectionService;
