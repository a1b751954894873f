// Each mend to the embedded database's defaults, on a real folder. Its syncs are in faults.test.js.

const fs = require("node:fs");
const { loadSettings } = require("../../config/settings");
const db = require("../../database");
const Conditions = require("../../database/Conditions");
const { openEmbedded } = require("../../database/embedded");
const embeddedNightlyUpkeep = require("../../services/cron/embeddedNightlyUpkeep");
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

const tally = async () => (await db.row("SELECT count FROM tally WHERE id = 0")).count;

test("a half-made database is made again", () => {
  expect(fs.readdirSync(dataDir).sort()).toEqual(["database", "database.lock"]);
});

test("the folder cannot be opened twice", async () => {
  await expect(openEmbedded({ dataDir })).rejects.toThrow("Another handover process");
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

test("nobody sees inside a transaction, and one that loses its connection is undone", async () => {
  const connection = await db.sequelize.connectionManager.getConnection();
  await connection.query("BEGIN; UPDATE tally SET count = 99");
  const reads = Promise.all([tally(), tally(), tally()]);
  await connection.query("SELECT pg_sleep(0.05)");
  await db.sequelize.connectionManager.destroyConnection(connection);
  expect(await reads).toEqual([3, 3, 3]);
});

test("other work goes on while a query runs", async () => {
  let turns = 0;
  const timer = setInterval(() => turns++, 1);
  await db.rows("SELECT count(md5(n::text)) FROM generate_series(1, 300000) n");
  clearInterval(timer);
  expect(turns).toBeGreaterThan(10);
});

test("a commit that is refused costs its connection, and the next one works", async () => {
  await db.rows("CREATE TABLE marks (id int REFERENCES tally DEFERRABLE INITIALLY DEFERRED)");
  const warn = jest.spyOn(console, "warn").mockImplementation(() => {});
  const mark = (id) => db.transaction(() => db.rows("INSERT INTO marks VALUES ($id)", { id }));
  await expect(mark(404)).rejects.toThrow("foreign key");
  warn.mockRestore();
  await mark(0);
  expect(await db.rows("SELECT id FROM marks")).toEqual([{ id: 0 }]);
});

test("a recurring statement is planned once a connection, and still runs after it has failed", async () => {
  const insert = (id) => db.rows("INSERT INTO tally VALUES ($id, 0)", { id });
  await expect(insert(0)).rejects.toThrow();
  for (let id = -20; id > -30; id--) await insert(id);
  const kept = await db.rows(
    "SELECT FROM pg_prepared_statements WHERE statement LIKE 'INSERT INTO tally%'",
  );
  expect(kept.length).toBeGreaterThan(0);
  expect(kept.length).toBeLessThanOrEqual(4);
});

test("a filter is planned afresh each time, unless it only names a few rows by their ids", async () => {
  const id = "00000000-0000-4000-8000-000000000000";
  const byId = () => new Conditions().equals("id", id);
  for (const where of [byId(), byId().equals("role", "owner"), new Conditions().add("true")]) {
    await db.rows(`SELECT email FROM users WHERE ${where}`, where.bind);
  }
  expect(
    await db.rows("SELECT statement FROM pg_prepared_statements WHERE statement ^@ 'SELECT email'"),
  ).toEqual([{ statement: "SELECT email FROM users WHERE (id = $1)" }]);
});

test("upkeep leaves large indexes for the night, and keeps up the planner's figures", async () => {
  await db.rows("CREATE TABLE wide (id int, words text, UNIQUE (id, words))");
  await db.rows(`INSERT INTO wide SELECT n, (SELECT string_agg(md5(m::text), '')
    FROM generate_series(1, 45) m) FROM generate_series(1, 10000) n`);
  await db.rows("DELETE FROM wide WHERE id > 1000");
  const state = () =>
    db.row(`SELECT pg_relation_size('wide') > 10e6 AS is_swollen,
      EXISTS (SELECT FROM pg_stats WHERE tablename = 'wide') AS is_analysed`);
  await embeddedUpkeep.run();
  expect(await state()).toEqual({ isSwollen: true, isAnalysed: true });
  await embeddedNightlyUpkeep.run();
  expect(await state()).toEqual({ isSwollen: false, isAnalysed: true });
});

test("upkeep gives back the space of dead rows", async () => {
  const size = async () => (await db.row("SELECT pg_relation_size('tally')::int AS size")).size;
  await db.rows("INSERT INTO tally SELECT n, 0, repeat('x', 200) FROM generate_series(1, 5000) n");
  await db.rows("DELETE FROM tally WHERE id > 0");
  const swollen = await size();
  await embeddedUpkeep.run();
  expect(await size()).toBeLessThan(swollen / 10);
});

test("after a fatal error it restarts from its log, with every earlier commit", async () => {
  const startedAt = async () => (await db.row("SELECT pg_postmaster_start_time() AS at")).at;
  const before = await startedAt();
  await db.rows("SET exit_on_error = on");
  await expect(db.rows("SELECT 1 / 0")).rejects.toThrow("halted");
  expect(await tally()).toBe(3);
  expect(await startedAt()).not.toEqual(before);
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
