// What masking knows of each unit's owners: their names, and beside them their emails and phone
// numbers. None is ever forgotten.

const db = require("../../database");
const { updateRecords } = require("../../database/records");
const Masker = require("../redaction/Masker");
const { MASKED_FIELDS, maskedCopy } = require("./maskedCopy");
const neighboursOf = require("./neighboursOf");

async function remask(unitIds) {
  const defects = await db.rows(
    "SELECT * FROM defects WHERE unit_id = ANY($unitIds::uuid[]) ORDER BY id FOR NO KEY UPDATE",
    { unitIds },
  );
  if (defects.length === 0) return;
  const maskerOf = await OwnerNameService.maskers(defects);
  const stale = defects.flatMap((defect) => {
    const copy = maskedCopy(defect, maskerOf(defect));
    const isCurrent = MASKED_FIELDS.every((field) => copy[field] === defect[field]);
    return isCurrent ? [] : [{ id: defect.id, ...copy }];
  });
  await updateRecords("defects", MASKED_FIELDS, stale);

  const notes = await db.rows(
    `SELECT n.id, n.text, d.unit_id, d.development_id FROM job_notes n JOIN defects d ON d.id = n.defect_id
     WHERE d.unit_id = ANY($unitIds::uuid[])`,
    { unitIds },
  );
  const masked = notes.map((note) => ({
    id: note.id,
    maskedText: maskerOf(note).mask(note.text),
  }));
  await updateRecords("job_notes", ["maskedText"], masked);
}

class OwnerNameService {
  /** Adds a person's names, email and phone number to each of these units. */
  static remember(unitIds, ...known) {
    return OwnerNameService.rememberAll(unitIds.map((unitId) => ({ unitId, known })));
  }

  /** Adds `[{ unitId, known }]`, and masks those units' existing text again. */
  static rememberAll(people) {
    const names = people.flatMap(({ unitId, known }) =>
      known.filter(Boolean).map((name) => ({ unitId, name })),
    );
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
      if (added.length === 0) return;
      const unitIds = added.map(({ unitId }) => unitId);
      await db.rows(
        `UPDATE developments SET owner_names_version = gen_random_uuid()
         WHERE id IN (SELECT development_id FROM units WHERE id = ANY($unitIds::uuid[]))`,
        { unitIds },
      );
      await remask(unitIds);
    });
  }

  /** A function from each of these `{ developmentId, unitId }` to its masker. */
  static async maskers(places) {
    const unitIds = [...new Set(places.map(({ unitId }) => unitId))];
    const units = await db.rows(
      `SELECT unit_id, json_agg(name) AS names FROM owner_names
       WHERE unit_id = ANY($unitIds::uuid[]) GROUP BY unit_id`,
      { unitIds },
    );
    const namesOf = new Map(units.map(({ unitId, names }) => [unitId, names]));
    const sites = new Map();
    for (const { developmentId } of places) {
      if (!sites.has(developmentId)) sites.set(developmentId, await neighboursOf(developmentId));
    }
    const made = new Map();
    return ({ developmentId, unitId }) => {
      const key = unitId ?? developmentId;
      if (!made.has(key)) made.set(key, new Masker(namesOf.get(unitId), sites.get(developmentId)));
      return made.get(key);
    };
  }
}

module.exports = OwnerNameService;
