// A development's unit types: each one's rooms, its plan, and the units that have it.

const { sameLabel } = require("../../../rules/catalogue");
const { LIMITS } = require("../../../rules/limits");
const db = require("../../database");
const { insertRecords, updateRecords } = require("../../database/records");
const withNamedLock = require("../../database/withNamedLock");
const { conflict, invalid, notFound } = require("../../errors");
const planPictures = require("./planPictures");
const PlanService = require("./PlanService");

/** Types name the catalogue's rooms, so the two change under one lock. */
const withTypes = (developmentId, work) => withNamedLock(`catalogue:${developmentId}`, work);

const unitsOfType = (condition) => `ARRAY(SELECT id::text FROM units
  WHERE unit_type_id = t.id AND ($all OR id = ANY($own::uuid[])) AND ${condition} ORDER BY ref)`;

const read = (caller, condition, bind) =>
  db.rows(
    `SELECT t.id, t.development_id, t.name, t.rooms, ${PlanService.planAt("t.plan_key")} AS plan,
       ${PlanService.planAt("t.mirrored_plan_key")} AS mirrored_plan,
       ${unitsOfType("true")} AS unit_ids, ${unitsOfType("mirrored")} AS mirrored_unit_ids
     FROM unit_types t WHERE ${condition} ORDER BY lower(t.name)`,
    { ...bind, all: caller.role === "staff", own: caller.unitIds },
  );

const find = async (caller, id) =>
  caller.inScope((await read(caller, "t.id = $id", { id }))[0], "unit type");

const namesIn = (developmentId) =>
  db.rows("SELECT id, name FROM unit_types WHERE development_id = $developmentId", {
    developmentId,
  });

async function insert(developmentId, name, known) {
  if (known.length >= LIMITS.unitTypes) {
    throw invalid(`A development can have up to ${LIMITS.unitTypes} unit types.`);
  }
  return (await insertRecords("unit_types", [{ developmentId, name }], "RETURNING id, name"))[0];
}

function requireFreeName(known, name, ownId) {
  const twin = known.find((type) => type.id !== ownId && sameLabel(type.name, name));
  if (twin) throw conflict("unitTypeExists", `There is already a unit type called ${twin.name}.`);
}

/** The rooms as the catalogue spells them. */
async function roomsIn(developmentId, wanted) {
  const listed = await db.rows(
    `SELECT room FROM catalogue_items WHERE development_id = $developmentId
     GROUP BY room ORDER BY bool_and(archived_at IS NOT NULL), min(position)`,
    { developmentId },
  );
  const spell = (name) => {
    const found = listed.find(({ room }) => sameLabel(room, name));
    if (!found) throw invalid(`The catalogue has no room called ${name}.`, { code: "noSuchRoom" });
    return found.room;
  };
  return [...new Set(wanted.map(spell))];
}

/** Makes these the type's units. A unit leaves any type that it had. */
async function giveUnits(type, { unitIds = type.unitIds, mirroredUnitIds }) {
  const mirrored = mirroredUnitIds ?? type.mirroredUnitIds.filter((id) => unitIds.includes(id));
  const ids = [...new Set([...unitIds, ...mirrored])];
  const { id, developmentId } = type;
  const { count } = await db.row(
    "SELECT count(*)::int FROM units WHERE development_id = $developmentId AND id = ANY($ids::uuid[])",
    { developmentId, ids },
  );
  if (count < ids.length) throw notFound("unit");
  await db.rows(
    `UPDATE units SET unit_type_id = CASE WHEN id = ANY($ids::uuid[]) THEN $id::uuid END,
       mirrored = id = ANY($mirrored::uuid[])
     WHERE (unit_type_id = $id::uuid OR id = ANY($ids::uuid[])) AND NOT (id = ANY($ids::uuid[])
       AND unit_type_id IS NOT DISTINCT FROM $id::uuid AND mirrored = (id = ANY($mirrored::uuid[])))`,
    { id, ids, mirrored },
  );
}

async function change(caller, id, { name, rooms, ...units }) {
  const type = await find(caller, id);
  const { developmentId } = type;
  if (name) requireFreeName(await namesIn(developmentId), name, id);
  const changed = {
    id,
    name: name ?? type.name,
    rooms: rooms ? await roomsIn(developmentId, rooms) : type.rooms,
  };
  await updateRecords("unit_types", ["name", "rooms"], [changed]);
  if (units.unitIds || units.mirroredUnitIds) await giveUnits(type, units);
  return find(caller, id);
}

class UnitTypeService {
  /** Staff get every type. An owner gets their own units' types, which list no other unit. */
  static async list(caller, developmentId) {
    caller.siteOf(developmentId);
    const types = await read(caller, "t.development_id = $developmentId", { developmentId });
    return types.filter(({ unitIds }) => caller.role === "staff" || unitIds.length > 0);
  }

  /** The names of a unit's rooms. None stands for all of the catalogue's. */
  static async roomsOf(unitId) {
    const sql = `SELECT rooms FROM unit_types
      WHERE id = (SELECT unit_type_id FROM units WHERE id = $unitId)`;
    return (await db.row(sql, { unitId }))?.rooms ?? [];
  }

  static add(caller, { developmentId, ...fields }) {
    caller.siteOf(developmentId);
    return withTypes(developmentId, async () => {
      const known = await namesIn(developmentId);
      requireFreeName(known, fields.name);
      return change(caller, (await insert(developmentId, fields.name, known)).id, fields);
    });
  }

  static async update(caller, id, changes) {
    const { developmentId } = await find(caller, id);
    return withTypes(developmentId, () => change(caller, id, changes));
  }

  /** Gives one unit a type, or none. */
  static setOfUnit(unit, { unitTypeId = unit.unitTypeId, mirrored = unit.mirrored }) {
    return withTypes(unit.developmentId, async () => {
      const known = await namesIn(unit.developmentId);
      if (unitTypeId && !known.some(({ id }) => id === unitTypeId)) throw notFound("unit type");
      return unit.update({ unitTypeId, mirrored: Boolean(unitTypeId) && mirrored });
    });
  }

  /** Gives each `{ id, type, mirrored }` the type of that name, which is made if it is new. */
  static setByName(developmentId, units) {
    return withTypes(developmentId, async () => {
      const known = await namesIn(developmentId);
      const idOf = new Map();
      for (const name of new Set(units.map(({ type }) => type))) {
        const found = known.find((type) => sameLabel(type.name, name));
        if (!found) known.push(await insert(developmentId, name, known));
        idOf.set(name, (found ?? known.at(-1)).id);
      }
      const typed = units.map((unit) => ({ ...unit, unitTypeId: idOf.get(unit.type) }));
      await updateRecords("units", ["unitTypeId", "mirrored"], typed);
    });
  }

  /** Sets the plan and its mirror image or, for a drawing that is `mirrored` already, only that. */
  static async setPlan(caller, id, file, { page, mirrored }) {
    const { developmentId, plan } = await find(caller, id);
    if (mirrored && !plan) throw invalid("Add the plan before its mirrored drawing.");
    const pictures = await planPictures(file, page);
    const keep = (picture) => PlanService.keep(caller, developmentId, picture);
    const keys = mirrored
      ? { mirroredPlanKey: await keep(pictures.drawn) }
      : { planKey: await keep(pictures.drawn), mirroredPlanKey: await keep(pictures.mirrored) };
    await updateRecords("unit_types", Object.keys(keys), [{ id, ...keys }]);
    return find(caller, id);
  }

  /** Its units are left with no type. Defects keep their pins, and the plans that those are on. */
  static async remove(caller, id) {
    const type = await find(caller, id);
    await withTypes(type.developmentId, async () => {
      await giveUnits(type, { unitIds: [] });
      await db.rows("DELETE FROM unit_types WHERE id = $id", { id });
    });
  }

  /** The caller holds the catalogue's lock. */
  static renameRoom(developmentId, from, to) {
    return db.rows(
      `UPDATE unit_types SET rooms = array_replace(rooms, $from::text, $to::text)
       WHERE development_id = $developmentId AND $from::text = ANY(rooms)`,
      { developmentId, from, to },
    );
  }
}

module.exports = UnitTypeService;
