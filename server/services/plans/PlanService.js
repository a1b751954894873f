// Floor plans: keeping them, finding the one that a pin is on, and who may see each.

const { randomUUID } = require("node:crypto");
const { t } = require("../../../rules/language");
const db = require("../../database");
const { insertRecords } = require("../../database/records");
const { invalid } = require("../../errors");
const MediaStore = require("../media/MediaStore");

/** SQL for the plan with this key, as a defect keeps it and the API sends it. */
const planAt = (key) => `(SELECT json_build_object(
  'storageKey', storage_key, 'width', width, 'height', height) FROM plans WHERE storage_key = ${key})`;

/** SQL for the keys of the plans that the units in `$unitIds` have now. */
const OF_UNITS = `SELECT CASE WHEN u.mirrored THEN t.mirrored_plan_key ELSE t.plan_key END
  FROM units u JOIN unit_types t ON t.id = u.unit_type_id WHERE u.id = ANY($unitIds::uuid[])`;

class PlanService {
  static planAt = planAt;

  /** Stores `{ full, thumbnail, width, height }` as a new plan, and gives its key. */
  static async keep(caller, developmentId, { width, height, ...images }) {
    const storageKey = randomUUID();
    await MediaStore.put(storageKey, images);
    // A plan comes from staff and names nobody, so it is its own contractor's copy.
    const copy = { copyKey: storageKey, reading: "done" };
    await db.transaction(async () => {
      await insertRecords("media", [
        { storageKey, uploadedBy: caller.id, attached: true, ...copy },
      ]);
      await insertRecords("plans", [{ storageKey, developmentId, width, height }]);
    });
    return storageKey;
  }

  /**
   * The plan that a request's `pin` is on: the unit's, unless `planKey` names the one that its
   * sender saw, which may since have been replaced. Null without a pin.
   */
  static async underPin({ developmentId, unitId }, { pin, planKey = null }) {
    if (!pin) return null;
    const found = await db.row(
      `SELECT ${planAt("p.storage_key")} AS plan FROM plans p
       WHERE p.development_id = $developmentId AND p.storage_key = coalesce($planKey::uuid, (${OF_UNITS}))`,
      { developmentId, planKey, unitIds: unitId ? [unitId] : [] },
    );
    if (found && unitId) return found.plan;
    throw invalid(t("There is no floor plan here to put a pin on."), { code: "noPlan" });
  }

  /** Staff see their development's plans, an owner their units', and a contractor their jobs'. */
  static async maySee(caller, key, developmentId) {
    if (caller.role === "staff") return caller.reaches({ developmentId });
    const isPinned = "plan IS NOT NULL AND plan ->> 'storageKey' = $key::text";
    const { unitIds, firmIds } = caller;
    const found =
      caller.role === "owner"
        ? db.row(
            `SELECT WHERE $key::text::uuid IN (${OF_UNITS})
               OR EXISTS (SELECT FROM defects WHERE unit_id = ANY($unitIds::uuid[]) AND ${isPinned})`,
            { key, unitIds },
          )
        : db.row(
            `SELECT FROM contractor_jobs WHERE firm_id = ANY($firmIds::uuid[]) AND ${isPinned} LIMIT 1`,
            { key, firmIds },
          );
    return Boolean(await found);
  }
}

module.exports = PlanService;
