// Uploading images, attaching them, and deciding who may see one.

const { randomUUID } = require("node:crypto");
const { LIMITS } = require("../../../rules/limits");
const { countOf } = require("../../../rules/wording");
const db = require("../../database");
const { invalid, notFound } = require("../../errors");
const JobService = require("../defects/JobService");
const MediaStore = require("./MediaStore");
const reencode = require("./reencode");

async function maySee(caller, key) {
  const media = await db.row(
    `SELECT m.attached, m.uploaded_by, p.defect_id,
       coalesce(d.development_id, u.development_id) AS development_id,
       coalesce(d.unit_id, u.id) AS unit_id
     FROM media m
     LEFT JOIN photos p USING (storage_key)
     LEFT JOIN defects d ON d.id = p.defect_id
     LEFT JOIN units u ON p.id IS NULL
       AND u.id = (SELECT unit_id FROM inspections WHERE signature_key = m.storage_key)
     WHERE m.storage_key = $key`,
    { key },
  );
  if (!media) return false;
  if (!media.attached) return media.uploadedBy === caller.id;
  if (caller.role !== "contractor") return caller.reaches(media);
  const job = await JobService.find(caller, media.defectId);
  return Boolean(job?.photos.some(({ storageKey }) => storageKey === key));
}

class MediaService {
  /** Stores an image under a random key. The files are on disk before the row names them. */
  static async upload(caller, bytes) {
    const { waiting } = await db.row(
      "SELECT count(*)::int AS waiting FROM media WHERE uploaded_by = $id AND NOT attached",
      { id: caller.id },
    );
    if (waiting >= LIMITS.unattachedPhotos) {
      const most = countOf(LIMITS.unattachedPhotos, "photo");
      throw invalid(`You are at the limit of ${most} uploaded but not yet used.`, {
        code: "tooManyPhotos",
      });
    }
    const key = randomUUID();
    await MediaStore.save(key, await reencode(bytes));
    await db.rows("INSERT INTO media (storage_key, uploaded_by) VALUES ($key, $id)", {
      key,
      id: caller.id,
    });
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
      throw invalid("A photo was used before or is not one you uploaded. Add it again.", {
        code: "photoUnusable",
        photoKeys,
      });
    }
  }

  /** Throws a 404 unless the caller may see the image now. */
  static async requireAccess(caller, key) {
    if (!caller || !(await maySee(caller, key))) throw notFound("photo");
  }

  /** Deletes uploads that nothing came to use. */
  static async sweepUnattached() {
    const swept = await db.rows(
      `DELETE FROM media WHERE NOT attached AND uploaded_at < now() - make_interval(days => $days)
       RETURNING storage_key`,
      { days: LIMITS.unattachedPhotoDays },
    );
    for (const { storageKey } of swept) await MediaStore.remove(storageKey);
  }
}

module.exports = MediaService;
