// Each mend to the embedded database's defaults, on a real folder.

const fs = require("node:fs");
const { loadSettings } = require("../../config/settings");
const db = require("../../database");
const { openEmbedded } = require("../../database/embedded");
const embeddedUpkeep = require("../../services/cron/embeddedUpkeep");
const { scratchFolder } = require("../support/databases");

let dataDir;
beforeAll(async () => {
  dataDir = scratchFolder();
  // What a first start leaves when it is killed while it copies its files in.
  fs.mkdirSync(`${dataDir}/database.unfinished`);
  fs.writeFileSync(`${dataDir}/database.unfinished/PG_VERSION`, "19\n");
  loadSettings({ DATA_DIR: dataDir });
  await db.open();
  await db.rows("CREATE TABLE tally (id int PRIMARY KEY, count int, filler text)");
  await db.rows("INSERT INTO tally VALUES (0, 0)");
});
afterAll(() => db.close());
afterEach(() => jest.restoreAllMocks());

const tally = async () => (await db.row("SELECT count FROM tally WHERE id = 0")).count;

test("a half-made database is made again", () => {
  expect(fs.readdirSync(dataDir).sort()).toEqual(["database", "database.lock"]);
});

test("the folder cannot be opened twice", async () => {
  await expect(openEmbedded({ dataDir })).rejects.toThrow("Another handover process");
});

test("a commit is synced to disk before it is acknowledged", async () => {
  const fsync = jest.spyOn(fs, "fsyncSync");
  await db.rows("INSERT INTO tally VALUES (-1, 0)");
  expect(fsync).toHaveBeenCalled();
});

test("transactions take turns, and a failed one undoes only its own work", async () => {
  const addOne = (fails) =>
    db.transaction(async () => {
      await db.rows("UPDATE tally SET count = $count WHERE id = 0", { count: (await tally()) + 1 });
      if (fails) throw new Error("undone");
    });
  await Promise.allSettled([false, true, false, true, false].map(addOne));
  expect(await tally()).toBe(3);
});

test("other work gets a turn between queries", async () => {
  let hadTurn = false;
  await db.transaction(async () => {
    setImmediate(() => (hadTurn = true));
    await tally();
    expect(hadTurn).toBe(true);
  });
});

test("a recurring statement is planned once, and still runs after it has failed", async () => {
  const insert = (id) => db.rows("INSERT INTO tally VALUES ($id, 0)", { id });
  await expect(insert(0)).rejects.toThrow();
  await insert(-20);
  await insert(-21);
  const kept = await db.rows(
    "SELECT FROM pg_prepared_statements WHERE statement LIKE 'INSERT INTO tally%'",
  );
  expect(kept).toHaveLength(1);
});

test("upkeep gives back the space of dead rows", async () => {
  const size = async () => (await db.row("SELECT pg_relation_size('tally')::int AS size")).size;
  await db.rows("INSERT INTO tally SELECT n, 0, repeat('x', 200) FROM generate_series(1, 5000) n");
  await db.rows("DELETE FROM tally WHERE id > 0");
  const swollen = await size();
  await embeddedUpkeep.run();
  expect(await size()).toBeLessThan(swollen / 10);
});

test("after a failed sync it restarts from its log, with every earlier commit", async () => {
  const { engine } = db.embedded;
  jest.spyOn(fs, "fsyncSync").mockImplementationOnce(() => {
    throw Object.assign(new Error("I/O error"), { code: "EIO" });
  });
  await expect(db.rows("INSERT INTO tally VALUES (-2, 0)")).rejects.toThrow("halted");
  expect(await tally()).toBe(3);
  expect(db.embedded.engine === engine).toBe(false);
});

test("rows and the signing key outlast a restart, and a newer database is refused", async () => {
  const { signingKey } = db;
  await db.close();
  await db.open();
  expect([await tally(), db.signingKey.equals(signingKey)]).toEqual([3, true]);

  await db.rows("INSERT INTO migrations VALUES ('29990101000000-future')");
  await db.close();
  await expect(db.open()).rejects.toThrow("newer than this release");
});
