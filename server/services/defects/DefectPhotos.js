// Writes the rows that tie uploaded images to a defect.

const db = require("../../database");
const { insertRecords } = require("../../database/records");
const { invalid } = require("../../errors");
const flagHidden = require("../covers/flagHidden");
const ReadingQueue = require("../covers/ReadingQueue");
const MediaService = require("../media/MediaService");

const LODGED = "defect_id = $defectId AND phase = 'before' AND round = 1 AND removed_at IS NULL";

class DefectPhotos {
  /** Only a fresh upload of the caller's own can be added, so no photo is proof twice. */
  static add(caller, defect, phase, keys) {
    return DefectPhotos.addToAll(caller, phase, [{ ...defect, keys }]);
  }

  /** The same for several defects, each with its `keys`. */
  static async addToAll(caller, phase, defects) {
    const takenAt = new Date();
    const photos = defects.flatMap(({ id: defectId, round, commentId, keys }) =>
      keys.map((storageKey, position) => ({
        defectId,
        commentId,
        phase,
        round,
        position,
        storageKey,
        takenAt,
      })),
    );
    await MediaService.attach(
      caller,
      photos.map(({ storageKey }) => storageKey),
    );
    await insertRecords("photos", photos);
    await ReadingQueue.addCases([...new Set(photos.map(({ defectId }) => defectId))]);
  }

  /** Sets the marks of a request's own `photoKeys`: the caller's photos, or the lodged ones. */
  static async mark(caller, defectId, { photoKeys = [], photoMarks = {} }) {
    const keys = Object.keys(photoMarks);
    if (keys.length === 0) return;
    if (!keys.every((key) => photoKeys.includes(key))) {
      throw invalid("Marks can be sent only for the photos in photoKeys.");
    }
    await db.rows(
      `UPDATE photos p SET marks = nullif(given.value, '[]')
       FROM jsonb_each($marks::jsonb) given, media m
       WHERE p.defect_id = $defectId AND m.storage_key = p.storage_key
         AND given.key::uuid IN (m.storage_key, m.copy_key) AND (m.uploaded_by = $id OR ${LODGED})`,
      { defectId, id: caller.id, marks: JSON.stringify(photoMarks) },
    );
  }

  /** The keys of the photos that the defect was lodged with, as corrected since. */
  static async lodgedKeys(defectId) {
    const photos = await db.rows(
      `SELECT storage_key FROM photos WHERE ${LODGED} ORDER BY position`,
      {
        defectId,
      },
    );
    return photos.map(({ storageKey }) => storageKey);
  }

  /** A function from the key of one of the defect's photos, or of its copy, to the photo's own. */
  static async ownKeys(defectId) {
    const photos = await db.rows(
      "SELECT copy_key, storage_key FROM photos JOIN media USING (storage_key) WHERE defect_id = $defectId",
      { defectId },
    );
    return (key) => photos.find(({ copyKey }) => copyKey === key)?.storageKey ?? key;
  }

  /** Makes `keys`, some kept from `earlierKeys` and some new, the defect's lodged photos. */
  static async replaceLodged(caller, defectId, earlierKeys, keys) {
    const added = keys.filter((key) => !earlierKeys.includes(key));
    await DefectPhotos.add(caller, { id: defectId, round: 1 }, "before", added);
    await db.rows(
      `UPDATE photos SET position = coalesce(array_position($keys::uuid[], storage_key), position),
         removed_at = CASE WHEN storage_key <> ALL($keys::uuid[]) THEN now() END
       WHERE ${LODGED}`,
      { defectId, keys },
    );
    await flagHidden(defectId);
  }
}

module.exports = DefectPhotos;
