// Signs a joint inspection, and reads the permanent records of those signed.

const { outcomeOfMarks } = require("../../../rules/inspections");
const db = require("../../database");
const once = require("../../database/once");
const { conflict, invalid } = require("../../errors");
const DefectChangeService = require("../defects/DefectChangeService");
const EarlierOwners = require("../defects/EarlierOwners");
const MediaService = require("../media/MediaService");
const announce = require("../messages/announce");
const BookingService = require("./BookingService");
const HandoverService = require("./HandoverService");
const { itemsOf, lockDefects, requireUnchanged, unappliedOf } = require("./signedItems");

const CLOCK_SKEW_MS = 30_000;

const select = (where, bind) =>
  db.rows(
    `SELECT i.*, u.ref AS unit_ref, u.development_id, site.timezone,
       name_at(i.conducted_by, i.signed_at) AS conducted_by_name
     FROM inspections i JOIN units u ON u.id = i.unit_id
       JOIN developments site ON site.id = u.development_id
     WHERE ${where} ORDER BY i.signed_at DESC`,
    bind,
  );

function timeOfSigning(given, now) {
  const signedAt = new Date(given ?? now);
  if (signedAt - now > CLOCK_SKEW_MS) {
    const message = "The time of signing is in the future. Check this device's clock.";
    throw invalid(message, { code: "signedInFuture", now });
  }
  return signedAt < now ? signedAt : now;
}

/** The sender is told too, since their device may have sent the signing from their pocket. */
const tellStaff = ({ id: unitId, developmentId }, unapplied) =>
  announce(
    unapplied.map(({ defectId, why }) => ({
      to: "staff",
      kind: "unsettled",
      defect: { id: why === "missing" ? null : defectId, unitId, developmentId },
    })),
  );

// The unit's lock makes a lodging wait, so no defect can slip in unnoticed.
async function record(caller, request) {
  const { id, unitId, bookingId, signerName, signatureKey, marks } = request;
  const unit = await HandoverService.lockUnit(caller, unitId);
  const receivedAt = new Date();
  const signedAt = timeOfSigning(request.signedAt, receivedAt);
  if (await db.models.Inspection.findByPk(id)) {
    throw conflict("idTaken", "That id belongs to another inspection.");
  }
  HandoverService.requireStage(unit, "jointInspection");

  const defects = await lockDefects(unitId);
  if (request.ifUnchanged ?? !request.signedAt) requireUnchanged(defects, marks);
  const items = itemsOf(defects, marks);
  const [later] = await select("i.unit_id = $unitId AND i.signed_at > $signedAt", {
    unitId,
    signedAt,
  });
  const unapplied = unappliedOf(defects, items, Boolean(later));
  const fitting = items.filter(
    (item) => !unapplied.some(({ defectId }) => defectId === item.defectId),
  );
  const outcome = outcomeOfMarks(items);

  await MediaService.attach(caller, [signatureKey]);
  await DefectChangeService.applyInspection(caller, fitting);
  await db.models.Inspection.create({
    id,
    unitId,
    signedAt,
    receivedAt,
    signerName,
    signatureKey,
    outcome,
    items,
    unapplied,
    bookingId: await BookingService.attendInspection(caller, unit, { bookingId, signedAt }),
    conductedBy: caller.id,
  });
  const isSettled = outcome === "allAccepted" && unapplied.length === 0;
  if (!later) await HandoverService.setStatus(caller, unit, isSettled ? "signedOff" : "inspected");
  await tellStaff(unit, unapplied);
}

class InspectionService {
  /**
   * Records a signing and carries out its marks, in one transaction. A repeat of `id` changes
   * nothing. If the defects have moved on, one with no `signedAt`, or with `ifUnchanged`, is
   * refused, since the owner is there to sign again. Any other is kept as it was signed.
   */
  static async sign(caller, request) {
    await once(caller, request.id, `inspection ${request.unitId}`, () => record(caller, request));
    return InspectionService.find(caller, request.id);
  }

  /** One record, for the site's staff and the unit's owners. */
  static async find(caller, id) {
    const [inspection] = await select("i.id = $id", { id });
    return EarlierOwners.inspectionFor(caller, caller.inScope(inspection, "inspection"));
  }

  /** A unit's records, newest first. */
  static async ofUnit(caller, unitId) {
    await HandoverService.unit(caller, unitId);
    const inspections = await select("i.unit_id = $unitId", { unitId });
    return Promise.all(inspections.map((each) => EarlierOwners.inspectionFor(caller, each)));
  }
}

module.exports = InspectionService;
