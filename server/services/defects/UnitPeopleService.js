// "People at my unit": further names and numbers that owners and staff keep from contractors.

const { t } = require("../../../rules/language");
const { MOST_UNIT_PEOPLE } = require("../../../rules/unitPeople");
const db = require("../../database");
const { insertRecords } = require("../../database/records");
const { conflict, notFound } = require("../../errors");
const MaskedCopyService = require("./MaskedCopyService");

// A buyer is not shown the seller's household, though masking goes on hiding it.
const OF_THIS_HOUSEHOLD = `EXISTS (SELECT FROM memberships m
  WHERE m.unit_id = p.unit_id AND m.ended_at IS NULL AND (m.user_id = p.listed_by
    OR m.user_id = $callerId AND m.created_at <= p.listed_at
      AND (SELECT role FROM users WHERE id = p.listed_by) = 'staff'))`;

const listedAt = (caller, unitId) =>
  db.rows(
    `SELECT id, entry FROM unit_people p
     WHERE unit_id = $unitId AND ${caller.role === "staff" ? "true" : OF_THIS_HOUSEHOLD}
     ORDER BY listed_at, entry`,
    { unitId, callerId: caller.id },
  );

const findUnit = (unitId, lock = "") =>
  db.row(`SELECT id AS unit_id, development_id FROM units WHERE id = $unitId ${lock}`, { unitId });

/** Lodging holds a share of this lock, so no defect can slip in masked with the old list. */
const lockUnit = (unitId) => findUnit(unitId, "FOR NO KEY UPDATE");

class UnitPeopleService {
  /** The entries that the caller may see, as `{ id, entry }`. */
  static async list(caller, unitId) {
    caller.inScope(await findUnit(unitId), "unit");
    return listedAt(caller, unitId);
  }

  /** Adds those of `entries` that are not on the caller's list, and masks the unit's text again. */
  static add(caller, unitId, entries) {
    return db.transaction(async () => {
      caller.inScope(await lockUnit(unitId), "unit");
      const listed = new Set(
        (await listedAt(caller, unitId)).map(({ entry }) => entry.toLowerCase()),
      );
      const added = entries.filter(
        (entry) => !listed.has(entry.toLowerCase()) && listed.add(entry.toLowerCase()),
      );
      if (added.length === 0) return;
      if (listed.size > MOST_UNIT_PEOPLE) {
        throw conflict(
          "listFull",
          t("The list holds up to {most} names and numbers.", { most: MOST_UNIT_PEOPLE }),
        );
      }
      const rows = added.map((entry) => ({ unitId, entry, listedBy: caller.id }));
      await insertRecords("unit_people", rows);
      await MaskedCopyService.remakeUnits([unitId]);
    });
  }

  /** Takes an entry off, and masks the unit's text again. Gives the unit's id. */
  static remove(caller, id) {
    return db.transaction(async () => {
      const found = await db.row("SELECT unit_id FROM unit_people WHERE id = $id", { id });
      const { unitId } = caller.inScope(found && (await lockUnit(found.unitId)), "entry");
      if (!(await listedAt(caller, unitId)).some((each) => each.id === id)) throw notFound("entry");
      await db.rows("DELETE FROM unit_people WHERE id = $id", { id });
      await MaskedCopyService.remakeUnits([unitId]);
      return unitId;
    });
  }
}

module.exports = UnitPeopleService;
