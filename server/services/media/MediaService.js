// Uploading images and attaching them.

const { randomUUID } = require("node:crypto");
const { t } = require("../../../rules/language");
const { LIMITS } = require("../../../rules/limits");
const { formatCount } = require("../../../rules/wording");
const db = require("../../database");
const { insertRecords } = require("../../database/records");
const { invalid } = require("../../errors");
const firstCopy = require("./firstCopy");
const MediaStore = require("./MediaStore");
const reencode = require("./reencode");

async function removeFiles(rows) {
  for (const { storageKey } of rows) await MediaStore.remove(storageKey);
}

class MediaService {
  /** Stores an image under a random key. The files are stored before the row names them. */
  static async upload(caller, image) {
    const { waiting } = await db.row(
      "SELECT count(*)::int AS waiting FROM media WHERE uploaded_by = $id AND NOT attached",
      { id: caller.id },
    );
    if (waiting >= LIMITS.unattachedPhotos) {
      throw invalid(
        t("You are at the limit of {count} photos uploaded but not yet used.", {
          count: formatCount(LIMITS.unattachedPhotos),
        }),
        {
          code: "tooManyPhotos",
        },
      );
    }
    const key = randomUUID();
    await MediaStore.put(key, await reencode(image));
    const row = { storageKey: key, uploadedBy: caller.id, ...firstCopy(key, caller.role) };
    await insertRecords("media", [row]);
    return key;
  }

  /** Uses up the caller's own uploads, inside the transaction that refers to them. */
  static async attach(caller, keys) {
    if (keys.length === 0) return;
    const taken = await db.rows(
      `UPDATE media SET attached = true
       WHERE storage_key = ANY($keys::uuid[]) AND uploaded_by = $id AND NOT attached
       RETURNING storage_key`,
      { keys, id: caller.id },
    );
    const photoKeys = keys.filter((key) => !taken.some(({ storageKey }) => storageKey === key));
    if (photoKeys.length > 0) {
      throw invalid(t("A photo was used before or is not one you uploaded. Add it again."), {
        code: "photoUnusable",
        photoKeys,
      });
    }
  }

  /** Deletes uploads that nothing came to use. */
  static async sweepUnattached() {
    const swept = await db.rows(
      `DELETE FROM media WHERE NOT attached AND uploaded_at < now() - make_interval(days => $days)
       RETURNING storage_key`,
      { days: LIMITS.unattachedPhotoDays },
    );
    await removeFiles(swept);
  }

  /** Deletes those of these uploads that are the caller's own and unused. */
  static async discard(caller, keys) {
    await removeFiles(
      await db.rows(
        `DELETE FROM media WHERE storage_key = ANY($keys::uuid[]) AND uploaded_by = $id
           AND NOT attached RETURNING storage_key`,
        { keys, id: caller.id },
      ),
    );
  }
}

module.exports = MediaService;
