// The names that masking hides for each unit. A name is never forgotten.

const db = require("../../database");
const { updateRecords } = require("../../database/records");
const Masker = require("../redaction/Masker");
const { MASKED_FIELDS, maskedCopy } = require("./maskedCopy");

async function remask(unitIds) {
  const defects = await db.rows(
    "SELECT * FROM defects WHERE unit_id = ANY($unitIds::uuid[]) ORDER BY id FOR NO KEY UPDATE",
    { unitIds },
  );
  if (defects.length === 0) return;
  const maskerOf = await OwnerNameService.maskers(unitIds);
  const stale = defects.flatMap((defect) => {
    const copy = maskedCopy(defect, maskerOf(defect.unitId));
    const isCurrent = MASKED_FIELDS.every((field) => copy[field] === defect[field]);
    return isCurrent ? [] : [{ id: defect.id, ...copy }];
  });
  await updateRecords("defects", MASKED_FIELDS, stale);

  const notes = await db.rows(
    `SELECT n.id, n.text, d.unit_id FROM job_notes n JOIN defects d ON d.id = n.defect_id
     WHERE d.unit_id = ANY($unitIds::uuid[])`,
    { unitIds },
  );
  const masked = notes.map(({ id, text, unitId }) => ({
    id,
    maskedText: maskerOf(unitId).mask(text),
  }));
  await updateRecords("job_notes", ["maskedText"], masked);
}

class OwnerNameService {
  /** Adds one name to each of these units. */
  static remember(unitIds, name) {
    return OwnerNameService.rememberAll(unitIds.map((unitId) => ({ unitId, name })));
  }

  /** Adds `[{ unitId, name }]`, and masks those units' existing text again. */
  static rememberAll(names) {
    const bind = { unitIds: names.map((n) => n.unitId), names: names.map((n) => n.name) };
    return db.transaction(async () => {
      // Lodging holds a share of this lock, so no defect can slip in masked with the old names.
      await db.rows(
        "SELECT FROM units WHERE id = ANY($unitIds::uuid[]) ORDER BY id FOR NO KEY UPDATE",
        bind,
      );
      const added = await db.rows(
        `INSERT INTO owner_names SELECT * FROM unnest($unitIds::uuid[], $names::text[])
         ON CONFLICT DO NOTHING RETURNING unit_id`,
        bind,
      );
      if (added.length > 0) await remask(added.map(({ unitId }) => unitId));
    });
  }

  /** A function from a unit's id to its masker. Common property (null) has no names. */
  static async maskers(unitIds) {
    const units = await db.rows(
      `SELECT unit_id, json_agg(name) AS names FROM owner_names
       WHERE unit_id = ANY($unitIds::uuid[]) GROUP BY unit_id`,
      { unitIds },
    );
    const byUnit = new Map(units.map(({ unitId, names }) => [unitId, new Masker(names)]));
    return (unitId) => byUnit.get(unitId) ?? new Masker([]);
  }
}

module.exports = OwnerNameService;
