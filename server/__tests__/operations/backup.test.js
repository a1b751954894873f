// Backups: row for row between the two kinds of database, while serving, and when things go wrong.

const { AsyncResource } = require("node:async_hooks");
const { createHash } = require("node:crypto");
const fs = require("node:fs");
const path = require("node:path");
const { gunzipSync } = require("node:zlib");
const { settings, loadSettings } = require("../../config/settings");
const db = require("../../database");
const { tableNames } = require("../../database/wholeTables");
const { migrate, knownMigrations } = require("../../database/migrate");
const seedDemo = require("../../seeders/seedDemo");
const { readArchive, writeArchive } = require("../../services/backup/archive");
const BackupService = require("../../services/backup/BackupService");
const RestoreService = require("../../services/backup/RestoreService");
const { withSnapshot } = require("../../services/backup/snapshot");
const MediaStore = require("../../services/media/MediaStore");
const { HAS_BUCKET, emptyStore } = require("../support/buckets");
const { POSTGRES_URL, scratchFolder, createPostgresDatabase } = require("../support/databases");
const { placeEmptyDatabase } = require("../support/emptyDatabase");
const everyRow = require("../support/everyRow");

// Making a database and drawing the demo's pictures take minutes on a busy machine.
jest.setTimeout(400_000);

const scratchFile = () => path.join(scratchFolder(), "backup.tar");
const backupFile = scratchFile();
let original, postgres;

async function disconnect() {
  await db.close();
  await postgres?.drop();
  postgres = null;
}

/** An empty PostgreSQL and bucket, of those that the run has. `plain` is neither, whatever it has. */
async function connectToEmpty({ plain } = {}) {
  await disconnect();
  postgres = POSTGRES_URL && !plain ? await createPostgresDatabase() : null;
  loadSettings({
    DATA_DIR: scratchFolder(),
    DATABASE_URL: postgres?.url,
    ...(!plain && emptyStore()),
  });
  if (!postgres) placeEmptyDatabase(settings.dataDir);
  await db.connect();
}

async function everything() {
  const files = [];
  for (const { storageKey } of await db.rows("SELECT storage_key FROM media ORDER BY 1")) {
    for (const size of MediaStore.SIZES) {
      const hash = createHash("sha256").update(await MediaStore.read(storageKey, size));
      files.push(`${storageKey} ${size} ${hash.digest("hex")}`);
    }
  }
  const rows = await everyRow();
  return { rows: { ...rows, secrets: rows.secrets.length }, files };
}

/** A well-sealed copy of the backup, with `change` made to each entry. */
async function rewritten(change) {
  const file = scratchFile();
  await writeArchive(file, async (add) => {
    for await (const entry of readArchive(backupFile)) {
      const { isLeftOut, ...changed } = { ...entry, ...change(entry) };
      if (!isLeftOut) await add(changed);
    }
  });
  return file;
}

beforeAll(async () => {
  await connectToEmpty({ plain: true });
  await db.upgrade();
  await seedDemo({ units: 16, defects: HAS_BUCKET ? 100 : 700 });
  await db.rows("UPDATE users SET display_name = $name WHERE role = 'staff'", {
    name: '陈伟明 "$1" \\n\n\u2028 😀',
  });
  original = await everything();
  await BackupService.write(backupFile);
});
afterAll(disconnect);

test("only its owner can read a backup", () => {
  expect(fs.statSync(backupFile).mode & 0o077).toBe(0);
});

test("the signing key is not in it", async () => {
  const { value } = await db.row("SELECT value FROM secrets WHERE name = 'signing'");
  let text = "";
  for await (const { name, bytes } of readArchive(backupFile)) {
    if (name.endsWith(".gz")) text += gunzipSync(bytes);
  }
  expect([text.includes("陈伟明"), text.includes(value)]).toEqual([true, false]);
});

// With TEST_DATABASE_URL this is embedded to PostgreSQL, and with TEST_MEDIA_URL a folder to a
// bucket, and then back again.
describe("restored into an empty database", () => {
  beforeAll(async () => {
    await connectToEmpty();
    await RestoreService.fillFrom(backupFile);
  });

  test("it is the same, row for row and photo for photo", async () => {
    expect(original.rows.inspections).not.toHaveLength(0);
    expect(await everything()).toEqual(original);
  });

  test("its counters, foreign keys and permanent records work as before", async () => {
    const next = await db.row(
      `SELECT nextval(pg_get_serial_sequence('audit_entries', 'seq')) > max(seq) AS is_new
       FROM audit_entries`,
    );
    expect(next.isNew).toBe(true);
    await expect(db.rows("DELETE FROM audit_entries")).rejects.toThrow("permanent record");
    await expect(db.rows("DELETE FROM users")).rejects.toThrow("foreign key");
  });

  test("a backup of it restores into the embedded database, row for row", async () => {
    const file = scratchFile();
    await BackupService.write(file);
    await connectToEmpty({ plain: true });
    await db.upgrade();
    await RestoreService.fillFrom(file);
    expect(await everything()).toEqual(original);
  });
});

describe("while serving", () => {
  beforeAll(async () => {
    await connectToEmpty();
    await RestoreService.fillFrom(backupFile);
  });

  test("others write during a snapshot, and it holds none of their writes", async () => {
    const taken = {};
    const isTaken = new Promise((resolve) => (taken.resolve = resolve));
    const written = isTaken.then(() => db.rows("DELETE FROM messages RETURNING id"));
    const rowsRead = await withSnapshot(async ({ read }) => {
      taken.resolve();
      await written;
      let rows = 0;
      for await (const { count } of read("messages")) rows += count;
      return rows;
    });
    expect(rowsRead).toBeGreaterThan(0);
    expect(await written).toHaveLength(rowsRead);
  });

  test("an upload that is swept during the backup is no loss", async () => {
    const { storageKey } = await db.row(
      "INSERT INTO media SELECT gen_random_uuid(), id FROM users LIMIT 1 RETURNING storage_key",
    );
    const sweep = AsyncResource.bind(() =>
      db.rows("DELETE FROM media WHERE storage_key = $storageKey", { storageKey }),
    );
    const { open } = MediaStore;
    const spy = jest.spyOn(MediaStore, "open").mockImplementationOnce(async (...image) => {
      await sweep();
      return open(...image);
    });
    expect(await BackupService.write(scratchFile())).toMatchObject({ missingPhotos: 0 });
    spy.mockRestore();
  });

  describe("with photos missing from the store", () => {
    const file = scratchFile();
    beforeAll(async () => {
      const lost = await db.rows("SELECT storage_key FROM media LIMIT 3");
      for (const { storageKey } of lost) await MediaStore.remove(storageKey);
      fs.writeFileSync(file, "earlier");
    });

    test("the backup fails, and leaves the earlier one in place", async () => {
      await expect(BackupService.write(file)).rejects.toThrow("lacks files of 3 photos");
      expect(fs.readdirSync(path.dirname(file))).toEqual(["backup.tar"]);
      expect(fs.readFileSync(file, "utf8")).toBe("earlier");
    });

    test("what is left is taken when asked for, and both ways count real files", async () => {
      const counts = { photos: original.files.length / 2 - 3, missingPhotos: 3 };
      expect(await BackupService.write(file, { allowMissingPhotos: true })).toMatchObject(counts);
      await connectToEmpty();
      expect(await RestoreService.fillFrom(file)).toMatchObject(counts);
    });
  });
});

describe("a restore that cannot finish changes nothing", () => {
  let before;
  beforeAll(async () => {
    await connectToEmpty();
    await db.upgrade();
    before = await everyRow();
  });

  async function expectRefusal(file, words) {
    await expect(RestoreService.fillFrom(file)).rejects.toThrow(words);
    expect(await everyRow()).toEqual(before);
    expect(fs.existsSync(settings.mediaDir)).toBe(false);
  }

  test.each([
    ["cut short", (bytes) => bytes.subarray(0, bytes.length / 2)],
    ["cut just before its checksum", (bytes) => bytes.subarray(0, -2048)],
    [
      "changed inside a photo",
      (bytes) =>
        bytes.fill(7, ...[20, 24].map((n) => bytes.indexOf("\xff\xd8\xff\xdb", 0, "latin1") + n)),
    ],
    ["empty", () => ""],
    ["some other file", () => "block,level,unit\n".repeat(100)],
  ])("a file that is %s", async (_, damage) => {
    const file = scratchFile();
    fs.writeFileSync(file, damage(fs.readFileSync(backupFile)));
    await expectRefusal(file, "is damaged, or is not a backup");
  });

  test("a backup from a later release", async () => {
    const bytes = Buffer.from(JSON.stringify({ format: 1, migration: "29990101000000-later" }));
    await expectRefusal(
      await rewritten(({ name }) => name === "manifest.json" && { bytes }),
      "Upgrade",
    );
  });

  test("a backup with a file outside the media folder", async () => {
    const file = await rewritten(({ name }) => ({ name: name.replace("media/0", "media/../0") }));
    await expectRefusal(file, "cannot read that backup");
  });

  test("a backup whose rows do not fit together", async () => {
    const file = await rewritten(
      ({ name }) => name.startsWith("rows/users/") && { isLeftOut: true },
    );
    await expectRefusal(file, "foreign key");
  });

  test("a database that holds another program's table", async () => {
    await db.rows("CREATE TABLE invoices AS SELECT 1 AS number");
    before = await everyRow();
    await expectRefusal(backupFile, 'it has a table "invoices"');
  });
});

test("a backup of an earlier schema is migrated as it is restored", async () => {
  const file = scratchFile();
  await connectToEmpty();
  await expect(BackupService.write(file)).rejects.toThrow("nothing to back up");
  await migrate(db, { to: knownMigrations().find((name) => name.endsWith("-defects")) });
  await db.rows("INSERT INTO developments (name) VALUES ('Older')");
  await BackupService.write(file);
  await db.rows("DELETE FROM developments");
  await db.upgrade();

  await RestoreService.fillFrom(file);
  expect(await db.rows("SELECT name FROM developments")).toEqual([{ name: "Older" }]);
  expect((await tableNames()).sort()).toEqual(Object.keys(original.rows).sort());
});
