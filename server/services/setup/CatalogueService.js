// A development's defect catalogue. Items are archived, never deleted, so that a defect queued
// offline still lodges.

const { sameItem, sameLabel, twinProblem } = require("../../../rules/catalogue");
const db = require("../../database");
const withNamedLock = require("../../database/withNamedLock");
const { conflict, notFound } = require("../../errors");
const UnitTypeService = require("../plans/UnitTypeService");
const { noteRename } = require("./formerRooms");

const inRoom = (developmentId, room) => ({ where: { developmentId, room, archivedAt: null } });

async function requireRoom(developmentId, room) {
  if (!(await db.models.CatalogueItem.count(inRoom(developmentId, room)))) throw notFound("room");
}

const currentItems = (developmentId) =>
  db.rows(
    `SELECT id, room, category, item FROM catalogue_items
     WHERE development_id = $developmentId AND archived_at IS NULL ORDER BY position`,
    { developmentId },
  );

/** `ownName` is that of a room being renamed, which may be respelt. */
async function requireFreeName(developmentId, name, ownName) {
  const items = await currentItems(developmentId);
  const taken = items.find(({ room }) => room !== ownName && sameLabel(room, name));
  if (taken) throw conflict("roomExists", `There is already a room called ${taken.room}.`);
}

/** The room and category as the catalogue spells them already, so "kitchen" joins "Kitchen". */
function placeAmong(items, wording) {
  const spelling = (field) => {
    const known = items
      .map((each) => each[field])
      .filter((name) => sameLabel(name, wording[field]));
    return known.includes(wording[field]) ? wording[field] : (known[0] ?? wording[field]);
  };
  return { room: spelling("room"), category: spelling("category") };
}

/** An item's usual firm is kept by its wording, and cases already lodged still have the old one. */
const keepUsualFirm = (earlier, { developmentId, category, item }) =>
  db.rows(
    `INSERT INTO usual_contractors (development_id, category, item, firm_id, contractor_id)
     SELECT development_id, $category, $item, firm_id, contractor_id FROM usual_contractors
     WHERE development_id = $developmentId AND category = $oldCategory AND item = $oldItem
     ON CONFLICT DO NOTHING`,
    { ...earlier, developmentId, category, item },
  );

function changeCatalogue(caller, developmentId, work) {
  caller.siteOf(developmentId);
  return withNamedLock(`catalogue:${developmentId}`, work);
}

class CatalogueService {
  /** Current items, or archived ones. Rooms and categories come in the order they were added. */
  static list(caller, { developmentId, archived = false }) {
    caller.siteOf(developmentId);
    return db.rows(
      `SELECT * FROM (
         SELECT *, min(position) OVER (PARTITION BY room) AS room_at,
           min(position) OVER (PARTITION BY room, category) AS category_at
         FROM catalogue_items WHERE development_id = $developmentId) items
       WHERE (archived_at IS NOT NULL) = $archived ORDER BY room_at, category_at, position`,
      { developmentId, archived },
    );
  }

  /** Adds an item. If it is there already, that one is returned, with any repair days now given. */
  static add(caller, { repairDays, ...wording }) {
    const { CatalogueItem } = db.models;
    return changeCatalogue(caller, wording.developmentId, async () => {
      const items = await currentItems(wording.developmentId);
      const twin = items.find((each) => sameItem(each, wording));
      if (twin) return (await CatalogueItem.findByPk(twin.id)).update({ repairDays });
      return CatalogueItem.create({ ...wording, ...placeAmong(items, wording), repairDays });
    });
  }

  /** Edits, archives or restores an item. Lodged defects keep their wording and targets. */
  static async update(caller, id, { archived, ...changes }) {
    const item = caller.inScope(await db.models.CatalogueItem.findByPk(id), "catalogue item");
    if (archived !== undefined) changes.archivedAt = archived ? new Date() : null;
    return changeCatalogue(caller, item.developmentId, async () => {
      const wanted = { ...(await item.reload()).get(), ...changes };
      if (wanted.archivedAt) return item.update(changes);
      const others = (await currentItems(item.developmentId)).filter((each) => each.id !== id);
      // Twins that the first release let in can still have their repair days changed.
      const problem = (item.archivedAt || !sameItem(item, wanted)) && twinProblem(wanted, others);
      if (problem) throw conflict("itemExists", problem);
      const earlier = { oldCategory: item.category, oldItem: item.item };
      await item.update({ ...changes, ...placeAmong(others, wanted) });
      await keepUsualFirm(earlier, item);
      return item;
    });
  }

  /** Makes a room called `name` with the same items as `room`. */
  static copyRoom(caller, { developmentId, room, name }) {
    return changeCatalogue(caller, developmentId, async () => {
      await requireRoom(developmentId, room);
      await requireFreeName(developmentId, name);
      await db.rows(
        `INSERT INTO catalogue_items (development_id, room, category, item, repair_days)
         SELECT development_id, $name, category, item, repair_days FROM catalogue_items
         WHERE development_id = $developmentId AND room = $room AND archived_at IS NULL
         ORDER BY position`,
        { developmentId, room, name },
      );
    });
  }

  static renameRoom(caller, { developmentId, room, name }) {
    return changeCatalogue(caller, developmentId, async () => {
      await requireRoom(developmentId, room);
      await requireFreeName(developmentId, name, room);
      await db.models.CatalogueItem.update({ room: name }, { where: { developmentId, room } });
      await noteRename(developmentId, room, name);
      await UnitTypeService.renameRoom(developmentId, room, name);
    });
  }

  static archiveRoom(caller, { developmentId, room }) {
    return changeCatalogue(caller, developmentId, async () => {
      await requireRoom(developmentId, room);
      await db.models.CatalogueItem.update({ archivedAt: new Date() }, inRoom(developmentId, room));
    });
  }
}

module.exports = CatalogueService;
