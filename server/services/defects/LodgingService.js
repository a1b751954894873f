// Lodging defects in a unit, or feedback on common property. One and a thousand take the same path.

const { randomUUID } = require("node:crypto");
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
const CaseLookups = require("./CaseLookups");
const { requirePlace } = require("./commonPlaces");
const DefectPhotos = require("./DefectPhotos");
const { requireDescription } = require("./describeDefect");
const { maskedCopy } = require("./maskedCopy");
const once = require("../../database/once");
const OwnerNameService = require("./OwnerNameService");
const UsualContractorService = require("./UsualContractorService");
const requireReceivedOn = require("./receivedOn");

/** Each of these gives a function from a request to its defect's place and description. */
async function inUnit(caller, { unitId }) {
  // The share lock makes a sign-off or a change of owner wait for this defect.
  const unit = await db.row(
    `SELECT id AS unit_id, development_id, ref AS unit_ref, block, level
     FROM units WHERE id = $unitId FOR SHARE`,
    { unitId },
  );
  caller.inScope(unit, "unit");
  const lookups = new CaseLookups([]);
  return async (request) => {
    const description = await lookups.description(unit.developmentId, request);
    const pinned = { pin: request.pin, plan: await PlanService.underPin(unit, request) };
    return { ...unit, ...description, ...pinned, isCommon: false, severity: request.severity };
  };
}

async function onCommonProperty(caller, { developmentId, block, commonArea, level }) {
  if (caller.role !== "staff") throw forbidden("Only staff can lodge common property feedback.");
  caller.siteOf(developmentId);
  await requirePlace({ developmentId, block, level });
  const description = { category: COMMON_PROPERTY, item: COMMON_PROPERTY };
  const place = { developmentId, block, commonArea, level, isCommon: true, unitId: null };
  return () => ({ ...place, ...description });
}

async function described(caller, list, requests) {
  const describe = await (list.isCommon ? onCommonProperty : inUnit)(caller, list);
  const wordings = [];
  for (const request of requests) {
    const { locationNote, sticker = null } = request;
    wordings.push({ ...(await describe(request)), locationNote, sticker });
    requireDescription(wordings.at(-1));
  }
  return wordings;
}

/** `list` has what the requests share: their place, and any `receivedOn`. */
async function lodge(caller, list, requests) {
  const wordings = await described(caller, list, requests);
  const [{ developmentId }] = wordings;
  const masker = (await OwnerNameService.maskers([wordings[0]]))(wordings[0]);

  const { firstNumber, timezone, defaultRepairDays, assignsAtLodgementBy } = await db.row(
    `UPDATE developments SET last_case_number = last_case_number + $count WHERE id = $developmentId
     RETURNING last_case_number - $count + 1 AS first_number, timezone, default_repair_days,
       assigns_at_lodgement_by`,
    { developmentId, count: requests.length },
  );
  const now = new Date();
  const lodgedOn = dayOf(now, timezone);
  requireReceivedOn(caller, list.receivedOn, lodgedOn);
  const defects = wordings.map(({ repairDays, ...wording }, at) => {
    const targetDate = targetDateFor(now, repairDays ?? defaultRepairDays, timezone);
    return {
      id: requests[at].id,
      caseNumber: firstNumber + at,
      ...wording,
      ...maskedCopy(wording, masker),
      status: "lodged",
      round: 1,
      targetDate,
      ...clocksAtLodging({ lodgedOn, targetDate, receivedOn: list.receivedOn }),
      lodgedBy: caller.id,
      lodgedAt: now,
      lodgedOn,
      waitingSince: now,
    };
  });
  const saved = await insertRecords("defects", defects, "ON CONFLICT (id) DO NOTHING RETURNING id");
  if (saved.length < defects.length) {
    throw conflict("idTaken", "That id is already in use. Send a new one.");
  }

  const withKeys = requests.map(({ id, photoKeys }) => ({ id, round: 1, keys: photoKeys }));
  await DefectPhotos.addToAll(caller, "before", withKeys);
  for (const request of requests) await DefectPhotos.mark(caller, request.id, request);
  const entryOf = (defect) =>
    auditEntry(caller, defect, now, { action: "lodge", detail: { targetDate: defect.targetDate } });
  await insertRecords("audit_entries", defects.map(entryOf));
  const notices = defects.map((defect) => ({ to: "staff", kind: "lodged", defect }));
  await announce(notices, { actorId: caller.id });
  const site = { developmentId, timezone, assignsAtLodgementBy };
  await UsualContractorService.assignAtLodgement(
    site,
    defects.map(({ id }) => id),
  );
}

class LodgingService {
  /** Lodges a defect. The sender's repeat of its `id` changes nothing more. */
  static lodge(caller, request) {
    return once(caller, request.id, "lodge", () => lodge(caller, request, [request]));
  }

  /** Lodges `rows` in `list.unitId`, and gives their new ids. Call inside a transaction. */
  static async lodgeAll(caller, list, rows) {
    const requests = rows.map((row) => ({ ...row, id: randomUUID() }));
    await lodge(caller, list, requests);
    return requests.map(({ id }) => id);
  }
}

module.exports = LodgingService;
