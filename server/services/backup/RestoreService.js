// Fills an empty database from a backup made by this release or an earlier one. It is one
// transaction: build the schema as it was, load the rows, then migrate as an upgrade would.

const { promisify } = require("node:util");
const zlib = require("node:zlib");
const db = require("../../database");
const upkeep = require("../../database/embedded/upkeep");
const bulk = require("../../database/wholeTables");
const { migrate, knownMigrations } = require("../../database/migrate");
const { FORMAT, readArchive } = require("./archive");
const { imageIn, storePhotos } = require("./photoEntries");
const { isBackedUp } = require("./snapshot");

const gunzip = promisify(zlib.gunzip);
const ROWS_ENTRY = /^rows\/(\w+)\/\d+\.jsonl\.gz$/;

/** Reads the whole file, so that a damaged one is refused before anything changes. */
async function checkedManifest(file) {
  let manifest;
  let stray;
  for await (const { name, linkname, bytes } of readArchive(file)) {
    if (name === "manifest.json") manifest = bytes;
    else if (!imageIn(name) && !ROWS_ENTRY.test(name)) stray = name;
    else if (linkname && !imageIn(linkname)) stray = linkname;
  }
  const { format, migration, sequences } = JSON.parse(manifest ?? "{}");
  if (stray || format !== FORMAT || !knownMigrations().includes(migration)) {
    throw new Error("This release cannot read that backup. Upgrade, then restore it.");
  }
  return { migration, sequences };
}

async function restoreRows(file) {
  const counts = { rows: 0, namedPhotos: 0 };
  for await (const { name, bytes } of readArchive(file)) {
    if (name === "manifest.json") continue;
    // The photos come after all the rows.
    const table = ROWS_ENTRY.exec(name)?.[1];
    if (!table) break;
    if (!isBackedUp(table)) continue;
    const lines = (await gunzip(bytes)).toString().trimEnd().split("\n");
    await bulk.insertJson(table, await bulk.storedColumns(table), `[${lines.join()}]`);
    counts.rows += lines.length;
    if (table === "media") counts.namedPhotos += lines.length;
  }
  return counts;
}

/** Triggers have had their effect on these rows once already. */
async function loadWithoutTriggers(file) {
  const tables = (await bulk.tableNames()).filter(isBackedUp);
  const onEach = (statement) => bulk.execute(tables.map(bulk.quoted).map(statement).join(";"));
  await onEach((table) => `ALTER TABLE ${table} DISABLE TRIGGER USER; DELETE FROM ${table}`);
  const counts = await restoreRows(file);
  await onEach((table) => `ALTER TABLE ${table} ENABLE TRIGGER USER`);
  return counts;
}

async function replaceDatabase(file, { migration, sequences }) {
  // A server that was started once has left a schema, which may be newer than the backup's.
  const tablesBefore = await bulk.tableNames();
  if (tablesBefore.length > 0)
    await bulk.execute("DROP SCHEMA public CASCADE; CREATE SCHEMA public");

  await migrate(db, { to: migration });
  const counts = await bulk.bulkLoad(() => loadWithoutTriggers(file));
  for (const { name, lastValue } of sequences) {
    await db.rows("SELECT setval($name, $lastValue)", { name: bulk.quoted(name), lastValue });
  }
  await migrate(db);

  const tablesAfter = await bulk.tableNames();
  const foreign = tablesBefore.find((table) => !tablesAfter.includes(table));
  if (foreign) throw new Error(`This database is not empty: it has a table "${foreign}".`);
  return counts;
}

class RestoreService {
  /**
   * Leaves the database as it was unless every row and photo is restored.
   * @returns {Promise<{ rows: number, photos: number, missingPhotos: number }>}
   */
  static async fillFrom(file) {
    const manifest = await checkedManifest(file);
    const counts = await db.transaction(async () => {
      if (await bulk.holdsRecords()) {
        throw new Error(
          "This database already holds records. Restore into a new DATA_DIR or an empty database.",
        );
      }
      const { rows, namedPhotos } = await replaceDatabase(file, manifest);
      const photos = await storePhotos(readArchive(file));
      return { rows, photos, missingPhotos: namedPhotos - photos };
    });
    await db.upgrade();
    await upkeep.thorough();
    return counts;
  }
}

module.exports = RestoreService;
