// Writes a backup: the rows of one snapshot, the photos that they name, and the migration level.

const { promisify } = require("node:util");
const zlib = require("node:zlib");
const { countOf } = require("../../../rules/wording");
const db = require("../../database");
const { FORMAT, writeArchive } = require("./archive");
const { addPhotos } = require("./photoEntries");
const { withSnapshot } = require("./snapshot");

const gzip = promisify(zlib.gzip);

async function addRows(snapshot, add) {
  let rows = 0;
  for (const table of snapshot.tables) {
    let piece = 0;
    for await (const { count, lines } of snapshot.read(table)) {
      await add({ name: `rows/${table}/${piece++}.jsonl.gz`, bytes: await gzip(`${lines}\n`) });
      rows += count;
    }
  }
  return rows;
}

const addEverything = (add) =>
  withSnapshot(async (snapshot) => {
    const { migration, sequences } = snapshot;
    const manifest = { format: FORMAT, madeAt: new Date(), migration, sequences };
    await add({ name: "manifest.json", bytes: Buffer.from(JSON.stringify(manifest)) });
    return { rows: await addRows(snapshot, add), ...(await addPhotos(snapshot, add)) };
  });

/** An image that the server has deleted since the snapshot, row and all, is no loss. */
async function countStillNamed(keys) {
  const { count } = await db.row(
    "SELECT count(*)::int FROM media WHERE storage_key = ANY($keys::uuid[])",
    { keys },
  );
  return count;
}

class BackupService {
  /**
   * Writes the backup to `file`, replacing an earlier one only when the new one is whole.
   * @returns {Promise<{ rows: number, photos: number, missingPhotos: number }>}
   */
  static write(file, { allowMissingPhotos = false } = {}) {
    return writeArchive(file, async (add) => {
      const { incompleteKeys, ...counts } = await addEverything(add);
      const missingPhotos = await countStillNamed(incompleteKeys);
      if (missingPhotos > 0 && !allowMissingPhotos) {
        throw new Error(
          `No backup was written: the photo store lacks files of ${countOf(missingPhotos, "photo")}. ` +
            "Check DATA_DIR and MEDIA_URL. To back up what is left, add --allow-missing-photos.",
        );
      }
      return { ...counts, missingPhotos };
    });
  }
}

module.exports = BackupService;
