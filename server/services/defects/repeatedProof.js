// Finds after photos that are only an earlier round's proof, uploaded again.

const db = require("../../database");
const MediaStore = require("../media/MediaStore");

// Uploads are encoded alike, so the same picture always gives the same thumbnail, byte for byte.
const thumbnailsOf = (rows) =>
  Promise.all(rows.map(({ storageKey }) => MediaStore.read(storageKey, "thumbnail")));

/** Those of the caller's uploads among `keys` that show a picture already given for this defect. */
module.exports = async function repeatedProof(caller, defectId, keys) {
  const earlier = await db.rows(
    "SELECT storage_key FROM photos WHERE defect_id = $defectId AND phase = 'after'",
    { defectId },
  );
  if (earlier.length === 0) return [];
  const offered = await db.rows(
    `SELECT storage_key FROM media
     WHERE storage_key = ANY($keys::uuid[]) AND uploaded_by = $id AND NOT attached`,
    { keys, id: caller.id },
  );
  const [seen, pictures] = await Promise.all([earlier, offered].map(thumbnailsOf));
  const wasSeen = (picture) => picture && seen.some((each) => each?.equals(picture));
  return offered.filter((_, index) => wasSeen(pictures[index])).map(({ storageKey }) => storageKey);
};
