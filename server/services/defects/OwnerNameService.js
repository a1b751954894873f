// What masking knows of each unit's owners: their names, and beside them their emails and phone
// numbers. None is ever forgotten.

const db = require("../../database");
const MaskedCopyService = require("./MaskedCopyService");
const maskersFor = require("./maskersFor");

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
      await MaskedCopyService.remakeUnits(unitIds);
    });
  }

  /** A function from each of these cases to its masker. */
  static maskers = maskersFor;
}

module.exports = OwnerNameService;
