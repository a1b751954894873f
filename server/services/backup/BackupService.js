// Writes a backup: the rows of one snapshot, the photos that they name, and the migration level.

const fs = require("node:fs/promises");
const { promisify } = require("node:util");
const zlib = require("node:zlib");
const MediaStore = require("../media/MediaStore");
const { FORMAT, writeArchive } = require("./archive");
const { withSnapshot } = require("./snapshot");

const gzip = promisify(zlib.gzip);
const MOST_SHARED_FILES = 20_000;

/** Adds media files, and stores once a file that has several names (as the demo's do). */
function mediaAdder(add) {
  const firstNames = new Map();
  return async function addFile(key, size) {
    const [file, name] = [MediaStore.pathOf(key, size), `media/${MediaStore.nameOf(key, size)}`];
    const { ino, nlink } = await fs.stat(file, { bigint: true });
    if (firstNames.has(ino)) return add({ name, linkname: firstNames.get(ino) });
    await add({ name, bytes: await fs.readFile(file) });
    if (nlink > 1 && firstNames.size < MOST_SHARED_FILES) firstNames.set(ino, name);
  };
}

async function addPhotos(snapshot, add) {
  const addFile = mediaAdder(add);
  const counts = { photos: 0, lostFiles: 0 };
  for await (const { lines } of snapshot.read("media")) {
    for (const line of lines.split("\n")) {
      const { storage_key: key, attached } = JSON.parse(line);
      counts.photos++;
      for (const size of MediaStore.SIZES) {
        await addFile(key, size).catch((error) => {
          if (error.code !== "ENOENT") throw error;
          // An upload that nothing uses may have been swept since the snapshot.
          if (attached) counts.lostFiles++;
        });
      }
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
