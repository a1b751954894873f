// Every change to what is hidden in a photo, whether the reader or a person makes it.

const { randomUUID } = require("node:crypto");
const { fitShapes } = require("../../../rules/covers");
const { t } = require("../../../rules/language");
const { LIMITS } = require("../../../rules/limits");
const db = require("../../database");
const { invalid, notFound } = require("../../errors");
const announce = require("../messages/announce");
const flagHidden = require("./flagHidden");
const ReadingQueue = require("./ReadingQueue");

/** Ends a photo's wait with `record`, unless another process has ended it. */
const settle = (key, record) =>
  db.transaction(async () => {
    // The defect is locked first, as it is when a person changes the photo.
    const defect = await db.row(
      `SELECT * FROM defects WHERE id = (SELECT defect_id FROM photos WHERE storage_key = $key)
       FOR NO KEY UPDATE`,
      { key },
    );
    const photo = await db.row(
      "SELECT covers, reading FROM media WHERE storage_key = $key FOR NO KEY UPDATE",
      { key },
    );
    await ReadingQueue.remove(key);
    if (photo?.reading !== "waiting") return;
    await record(photo, defect);
    if (defect) await flagHidden(defect.id);
  });

class CoverService {
  /** Adds the reader's covers. The copy keeps its key, since nothing was ever served under it. */
  static recordReading(key, shapes) {
    return settle(key, ({ covers }) => {
      const coverOf = (corners) => ({ id: randomUUID(), by: "reader", corners });
      const found = JSON.stringify(fitShapes(shapes, covers.length).map(coverOf));
      return db.rows(
        "UPDATE media SET reading = 'done', covers = $found::jsonb || covers WHERE storage_key = $key",
        { key, found },
      );
    });
  }

  /** Withholds a photo that cannot be read, and tells staff. */
  static recordUnreadable(key) {
    return settle(key, async (photo, defect) => {
      await db.rows(
        "UPDATE media SET reading = 'failed', withheld = true WHERE storage_key = $key",
        { key },
      );
      if (defect) await announce([{ to: "staff", kind: "photoUnread", defect }]);
    });
  }

  /**
   * Locks one of a defect's photos, named by its own key or its copy's.
   * @returns `{ storageKey, covers, withheld }`
   */
  static async lockPhotoOf(defectId, key) {
    const photo = await db.row(
      `SELECT storage_key, m.covers, m.withheld FROM photos p JOIN media m USING (storage_key)
       WHERE p.defect_id = $defectId AND $key::uuid IN (storage_key, m.copy_key)
       FOR NO KEY UPDATE OF m`,
      { defectId, key },
    );
    if (!photo) throw notFound("photo");
    return photo;
  }

  /** Replaces a locked photo's covers, and with them its copy's key. */
  static async setCovers(key, covers) {
    if (covers.length > LIMITS.coversPerPhoto) {
      const message = t("A photo can have {most} covers at most. Withhold it instead.", {
        most: LIMITS.coversPerPhoto,
      });
      throw invalid(message, { code: "tooManyCovers" });
    }
    await db.rows(
      "UPDATE media SET covers = $covers::jsonb, copy_key = DEFAULT WHERE storage_key = $key",
      { key, covers: JSON.stringify(covers) },
    );
  }

  /** Releasing a photo that could not be read has it read again: none is served unread. */
  static async setWithheld(key, withheld) {
    await db.rows(
      `UPDATE media SET withheld = $withheld,
         reading = CASE WHEN reading = 'failed' AND NOT $withheld THEN 'waiting' ELSE reading END
       WHERE storage_key = $key`,
      { key, withheld },
    );
    if (!withheld) await ReadingQueue.moveToFront(key);
  }
}

module.exports = CoverService;
