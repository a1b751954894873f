// A development's units: added from a list or by hand, and removed while nothing refers to them.

const { ForeignKeyConstraintError } = require("sequelize");
const { parseLiabilityList } = require("../../../rules/liabilityList");
const { parseUnitList } = require("../../../rules/unitList");
const { normaliseUnit, unitProblem } = require("../../../rules/unitRefs");
const db = require("../../database");
const { insertRecords, updateRecords } = require("../../database/records");
const withNamedLock = require("../../database/withNamedLock");
const { conflict, invalid } = require("../../errors");
const UnitTypeService = require("../plans/UnitTypeService");
const refuseBadLines = require("./refuseBadLines");

const insert = (developmentId, units) =>
  insertRecords(
    "units",
    units.map(({ block, level, unitNo, ref }) => ({ developmentId, block, level, unitNo, ref })),
    "ON CONFLICT DO NOTHING RETURNING *",
  );

const findUnit = async (caller, id) => caller.inScope(await db.models.Unit.findByPk(id), "unit");

/** Gives a list's units the types that it names, and returns those units. */
async function giveTypes(caller, developmentId, records) {
  const byRef = async () =>
    new Map((await UnitService.list(caller, developmentId)).map((unit) => [unit.ref, unit]));
  const before = await byRef();
  await UnitTypeService.setByName(
    developmentId,
    records
      .filter(({ type }) => type)
      .map((record) => ({ ...record, id: before.get(record.ref).id })),
  );
  const after = await byRef();
  return records.map(({ ref }) => after.get(ref));
}

class UnitService {
  /** Staff get every unit and an owner their own, with block 2 before block 10. */
  static list(caller, developmentId) {
    caller.siteOf(developmentId);
    return db.rows(
      `SELECT * FROM units WHERE development_id = $developmentId AND ($all OR id = ANY($own))
       ORDER BY substring(block FROM '^[0-9]+')::int, block, level, unit_no::int`,
      { developmentId, all: caller.role === "staff", own: caller.unitIds },
    );
  }

  /** Adds every unit on a pasted list, or none. One that is there already can be given a type. */
  static async importList(caller, developmentId, text) {
    const units = await withNamedLock(`units:${developmentId}`, async () => {
      const { records, problems } = parseUnitList(
        text,
        await UnitService.list(caller, developmentId),
      );
      refuseBadLines(problems);
      const added = await insert(
        developmentId,
        records.filter(({ exists }) => !exists),
      );
      if (!records.some(({ type }) => type)) return added;
      return giveTypes(caller, developmentId, records);
    });
    // The embedded database would otherwise plan for an empty table until its next upkeep.
    await db.rows("ANALYZE units");
    return units;
  }

  /** Gives every unit on a pasted list its own liability date, or none. */
  static setLiabilityDates(caller, { developmentId, order }, text) {
    return withNamedLock(`units:${developmentId}`, async () => {
      const units = await UnitService.list(caller, developmentId);
      const { records, problems } = parseLiabilityList(text, units, order);
      refuseBadLines(problems, "changed");
      const dates = new Map(records.map((each) => [each.unitId, each.liabilityEndsOn]));
      const listed = units
        .filter(({ id }) => dates.has(id))
        .map((unit) => ({ ...unit, liabilityEndsOn: dates.get(unit.id) }));
      await updateRecords("units", ["liabilityEndsOn"], listed);
      return listed;
    });
  }

  static async add(caller, { developmentId, ...parts }) {
    caller.siteOf(developmentId);
    const problem = unitProblem(parts);
    if (problem) throw invalid(problem);
    const wanted = normaliseUnit(parts);
    const [unit] = await withNamedLock(`units:${developmentId}`, () =>
      insert(developmentId, [wanted]),
    );
    if (!unit) throw conflict("unitExists", `${wanted.ref} is already in this development.`);
    return unit;
  }

  static update(caller, id, { unitTypeId, mirrored, ...changes }) {
    return db.transaction(async () => {
      const unit = await findUnit(caller, id);
      if (unitTypeId !== undefined || mirrored !== undefined) {
        await UnitTypeService.setOfUnit(unit, { unitTypeId, mirrored });
      }
      return unit.update(changes);
    });
  }

  /** Removes a unit that was added by mistake, with any invites to it that were revoked. */
  static async remove(caller, id) {
    const unit = await findUnit(caller, id);
    await withNamedLock(`people:${unit.developmentId}`, async () => {
      await db.rows("DELETE FROM invites WHERE unit_id = $id AND revoked_at IS NOT NULL", { id });
      await db.rows("DELETE FROM owner_names WHERE unit_id = $id", { id });
      await unit.destroy().catch((error) => {
        if (!(error instanceof ForeignKeyConstraintError)) throw error;
        throw conflict("unitInUse", `${unit.ref} has an invite or a history, so it must stay.`);
      });
    });
  }
}

module.exports = UnitService;
