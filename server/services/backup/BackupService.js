// Writes a backup: the rows of one snapshot, the photos that they name, and the migration level.

const fs = require("node:fs/promises");
const { promisify } = require("node:util");
const zlib = require("node:zlib");
const MediaStore = require("../media/MediaStore");
const { FORMAT, writeArchive } = require("./archive");
const { withSnapshot } = require("./snapshot");

const gzip = promisify(zlib.gzip);
const PHOTOS_AT_ONCE = 100;
const MOST_SHARED_FILES = 20_000;

const unlessMissing = (error) => (error.code === "ENOENT" ? null : Promise.reject(error));

/** The files of some rows of the media table, looked up all at once. */
function filesOf(lines) {
  const files = lines.flatMap((line) => {
    const { storage_key: key, attached } = JSON.parse(line);
    return MediaStore.SIZES.map(async (size) => {
      const file = MediaStore.pathOf(key, size);
      const stats = await fs.stat(file, { bigint: true }).catch(unlessMissing);
      return { name: `media/${MediaStore.nameOf(key, size)}`, file, stats, attached };
    });
  });
  return Promise.all(files);
}

/** A file that has several names, as the demo's do, is stored once. */
async function addPhotos(snapshot, add) {
  const firstNames = new Map();
  const counts = { photos: 0, lostFiles: 0 };

  async function addFile({ name, file, stats, attached }) {
    if (firstNames.has(stats?.ino)) return add({ name, linkname: firstNames.get(stats.ino) });
    const bytes = stats && (await fs.readFile(file).catch(unlessMissing));
    if (bytes) {
      if (stats.nlink > 1 && firstNames.size < MOST_SHARED_FILES) firstNames.set(stats.ino, name);
      return add({ name, bytes });
    }
    // An upload that nothing uses may have been swept since the snapshot.
    if (attached) counts.lostFiles++;
  }

  for await (const piece of snapshot.read("media")) {
    const lines = piece.lines.split("\n");
    counts.photos += piece.count;
    while (lines.length > 0) {
      for (const file of await filesOf(lines.splice(0, PHOTOS_AT_ONCE))) await addFile(file);
    }
  }
  return counts;
}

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

class BackupService {
  /**
   * Writes the backup to `file`, replacing an earlier one only when the new one is whole.
   * @returns {Promise<{ rows: number, photos: number, lostFiles: number }>}
   */
  static write(file) {
    return writeArchive(file, (add) =>
      withSnapshot(async (snapshot) => {
        const { migration, sequences } = snapshot;
        const manifest = { format: FORMAT, madeAt: new Date(), migration, sequences };
        await add({ name: "manifest.json", bytes: Buffer.from(JSON.stringify(manifest)) });
        return { rows: await addRows(snapshot, add), ...(await addPhotos(snapshot, add)) };
      }),
    );
  }
}

module.exports = BackupService;
