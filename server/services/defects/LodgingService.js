// Lodging a defect in a unit, or feedback on common property.

const { clocksAtLodging } = require("../../../rules/clocks");
const { dayOf } = require("../../../rules/dates");
const { COMMON_PROPERTY } = require("../../../rules/defectTerms");
const { targetDateFor } = require("../../../rules/targets");
const db = require("../../database");
const { insertRecords } = require("../../database/records");
const { conflict, forbidden } = require("../../errors");
const announce = require("../messages/announce");
const PlanService = require("../plans/PlanService");
const auditEntry = require("./auditEntry");
const { requirePlace } = require("./commonPlaces");
const DefectPhotos = require("./DefectPhotos");
const { describeDefect, requireDescription } = require("./describeDefect");
const { maskedCopy } = require("./maskedCopy");
const once = require("../../database/once");
const OwnerNameService = require("./OwnerNameService");
const UsualContractorService = require("./UsualContractorService");
const requireReceivedOn = require("./receivedOn");

async function inUnit(caller, request) {
  // The share lock makes a sign-off or a change of owner wait for this defect.
  const unit = await db.row(
    `SELECT id AS unit_id, development_id, ref AS unit_ref, block, level
     FROM units WHERE id = $unitId FOR SHARE`,
    { unitId: request.unitId },
  );
  caller.inScope(unit, "unit");
  const description = await describeDefect(unit.developmentId, request);
  const pinned = { pin: request.pin, plan: await PlanService.underPin(unit, request) };
  return { ...unit, ...description, ...pinned, isCommon: false, severity: request.severity };
}

async function onCommonProperty(caller, { developmentId, block, commonArea, level }) {
  if (caller.role !== "staff") throw forbidden("Only staff can lodge common property feedback.");
  caller.siteOf(developmentId);
  await requirePlace({ developmentId, block, level });
  const description = { category: COMMON_PROPERTY, item: COMMON_PROPERTY };
  return { developmentId, block, commonArea, level, ...description, isCommon: true, unitId: null };
}

async function lodge(caller, request) {
  const { repairDays, ...subject } = request.isCommon
    ? await onCommonProperty(caller, request)
    : await inUnit(caller, request);
  const wording = { ...subject, locationNote: request.locationNote };
  requireDescription(wording);
  const maskerOf = await OwnerNameService.maskers([subject]);

  const { caseNumber, timezone, defaultRepairDays, assignsAtLodgementBy } = await db.row(
    `UPDATE developments SET last_case_number = last_case_number + 1 WHERE id = $id
     RETURNING last_case_number AS case_number, timezone, default_repair_days,
       assigns_at_lodgement_by`,
    { id: subject.developmentId },
  );
  const now = new Date();
  const lodgedOn = dayOf(now, timezone);
  const targetDate = targetDateFor(now, repairDays ?? defaultRepairDays, timezone);
  requireReceivedOn(caller, request.receivedOn, lodgedOn);
  const defect = {
    id: request.id,
    caseNumber,
    ...wording,
    ...maskedCopy(wording, maskerOf(subject)),
    status: "lodged",
    round: 1,
    targetDate,
    ...clocksAtLodging({ lodgedOn, targetDate, receivedOn: request.receivedOn }),
    lodgedBy: caller.id,
    lodgedAt: now,
    lodgedOn,
    waitingSince: now,
  };
  const [saved] = await insertRecords(
    "defects",
    [defect],
    "ON CONFLICT (id) DO NOTHING RETURNING id",
  );
  if (!saved) throw conflict("idTaken", "That id is already in use. Send a new one.");

  await DefectPhotos.add(caller, defect, "before", request.photoKeys);
  await DefectPhotos.mark(caller, defect.id, request);
  const entry = { action: "lodge", detail: { targetDate: defect.targetDate } };
  await insertRecords("audit_entries", [auditEntry(caller, defect, now, entry)]);
  await announce([{ to: "staff", kind: "lodged", defect }], { actorId: caller.id });
  const site = { developmentId: defect.developmentId, timezone, assignsAtLodgementBy };
  await UsualContractorService.assignAtLodgement(site, [defect.id]);
}

class LodgingService {
  /** Lodges a defect. The sender's repeat of its `id` changes nothing more. */
  static lodge(caller, request) {
    return once(caller, request.id, "lodge", () => lodge(caller, request));
  }
}

module.exports = LodgingService;
