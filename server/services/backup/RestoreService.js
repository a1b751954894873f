// Fills an empty database from a backup made by this release or an earlier one. It is one
// transaction: build the schema as it was, load the rows, then migrate as an upgrade would.

const fs = require("node:fs/promises");
const path = require("node:path");
const { promisify } = require("node:util");
const zlib = require("node:zlib");
const { settings } = require("../../config/settings");
const db = require("../../database");
const bulk = require("../../database/wholeTables");
const { migrate, knownMigrations } = require("../../database/migrate");
const syncToDisk = require("../../database/syncToDisk");
const embeddedUpkeep = require("../cron/embeddedUpkeep");
const { FORMAT, readArchive } = require("./archive");

const gunzip = promisify(zlib.gunzip);
const FILES_AT_ONCE = 32;
const ROWS_ENTRY = /^rows\/(\w+)\/\d+\.jsonl\.gz$/;
const MEDIA_ENTRY = /^media\/\w+\/[\w-]+(\.\w+)+$/;

/** Reads the whole file, so that a damaged one is refused before anything changes. */
async function checkedManifest(file) {
  let manifest;
  let stray;
  for await (const { name, linkname, bytes } of readArchive(file)) {
    if (name === "manifest.json") manifest = bytes;
    else if (!MEDIA_ENTRY.test(name) && !ROWS_ENTRY.test(name)) stray = name;
    else if (linkname && !MEDIA_ENTRY.test(linkname)) stray = linkname;
  }
  const { format, migration, sequences } = JSON.parse(manifest ?? "{}");
  if (stray || format !== FORMAT || !knownMigrations().includes(migration)) {
    throw new Error("This release cannot read that backup. Upgrade, then restore it.");
  }
  return { migration, sequences };
}

const mediaFileOf = (name) => path.join(settings.mediaDir, ...name.split("/").slice(1));

/** A file takes its name only when whole, since the folder may hold the same photo already. */
async function restoreFile(target, { linkname, bytes }) {
  if (linkname) {
    return fs.link(mediaFileOf(linkname), target).catch((error) => {
      if (error.code !== "EEXIST") throw error;
    });
  }
  await fs.writeFile(`${target}.partial`, bytes, { flush: true });
  await fs.rename(`${target}.partial`, target);
}

async function restorePhotos(file) {
  const folders = new Set();
  const waiting = new Map();
  async function writeWaiting() {
    await Promise.all([...waiting.values()].map(([target, entry]) => restoreFile(target, entry)));
    waiting.clear();
  }

  for await (const entry of readArchive(file)) {
    if (!MEDIA_ENTRY.test(entry.name)) continue;
    const target = mediaFileOf(entry.name);
    const folder = path.dirname(target);
    if (!folders.has(folder)) await fs.mkdir(folder, { recursive: true });
    folders.add(folder);
    if (waiting.size === FILES_AT_ONCE || waiting.has(entry.linkname)) await writeWaiting();
    waiting.set(entry.name, [target, entry]);
  }
  await writeWaiting();
  for (const folder of folders) await syncToDisk(folder);
  if (folders.size > 0) await syncToDisk(settings.mediaDir);
}

async function restoreRows(file) {
  const counts = { rows: 0, photos: 0 };
  for await (const { name, bytes } of readArchive(file)) {
    if (name === "manifest.json") continue;
    // The photos come after all the rows.
    const table = ROWS_ENTRY.exec(name)?.[1];
    if (!table) break;
    const lines = (await gunzip(bytes)).toString().trimEnd().split("\n");
    await bulk.insertJson(table, await bulk.storedColumns(table), `[${lines.join()}]`);
    counts.rows += lines.length;
    if (table === "media") counts.photos += lines.length;
  }
  return counts;
}

/** Triggers have had their effect on these rows once already. */
async function loadWithoutTriggers(file) {
  const tables = (await bulk.tableNames()).filter((table) => table !== "migrations");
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
   * @returns {Promise<{ rows: number, photos: number }>}
   */
  static async fillFrom(file) {
    const manifest = await checkedManifest(file);
    const counts = await db.transaction(async () => {
      if (await bulk.holdsRecords()) {
        throw new Error(
          "This database already holds records. Restore into a new DATA_DIR or an empty database.",
        );
      }
      const restored = await replaceDatabase(file, manifest);
      await restorePhotos(file);
      return restored;
    });
    await db.upgrade();
    await embeddedUpkeep.run();
    return counts;
  }
}

module.exports = RestoreService;
