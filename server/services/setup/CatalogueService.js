// A development's defect catalogue. Items are archived, never deleted, so that a defect queued
// offline still lodges.

const db = require("../../database");
const withNamedLock = require("../../database/withNamedLock");
const { conflict, notFound } = require("../../errors");

const inRoom = (developmentId, room) => ({ where: { developmentId, room, archivedAt: null } });

async function requireRoom(developmentId, room) {
  if (!(await db.models.CatalogueItem.count(inRoom(developmentId, room)))) throw notFound("room");
}

async function requireFreeName(developmentId, name) {
  if (await db.models.CatalogueItem.count(inRoom(developmentId, name))) {
    throw conflict("roomExists", `There is already a room called ${name}.`);
  }
}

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

  /** Adds an item. Sending the same one again returns it, so a retry makes no twin. */
  static add(caller, { repairDays = null, ...wording }) {
    const { CatalogueItem } = db.models;
    const fields = { ...wording, repairDays, archivedAt: null };
    return changeCatalogue(
      caller,
      wording.developmentId,
      async () => (await CatalogueItem.findOne({ where: fields })) ?? CatalogueItem.create(fields),
    );
  }

  /** Edits, archives or restores an item. Lodged defects keep their wording and targets. */
  static async update(caller, id, { archived, ...changes }) {
    const item = caller.inScope(await db.models.CatalogueItem.findByPk(id), "catalogue item");
    if (archived !== undefined) changes.archivedAt = archived ? new Date() : null;
    return item.update(changes);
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
      await requireFreeName(developmentId, name);
      await db.models.CatalogueItem.update({ room: name }, { where: { developmentId, room } });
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
