// The changes feed through restarts, across processes, and under transactions that overlap.

const { Client } = require("pg");
const { follow } = require("../support/changes");
const { POSTGRES_URL, scratchFolder, createPostgresDatabase } = require("../support/databases");
const { lodge } = require("../support/defects");
const { openSite } = require("../support/openSite");
const { startHandover, killAll } = require("../support/processes");
const { api } = require("../support/server");

let postgres, env, server, site;

beforeAll(async () => {
  postgres = POSTGRES_URL && (await createPostgresDatabase());
  env = { DATA_DIR: scratchFolder(), ...(postgres && { DATABASE_URL: postgres.url }) };
  server = await startHandover(env);
  site = await openSite(server);
});

afterAll(async () => {
  await killAll();
  await postgres?.drop();
});

(POSTGRES_URL ? describe : describe.skip)("on PostgreSQL", () => {
  let staffElsewhere, early, late;

  beforeAll(async () => {
    staffElsewhere = api(site.staff.accessToken, (await startHandover(env)).origin);
    [early, late] = [new Client(postgres.url), new Client(postgres.url)];
    await Promise.all([early.connect(), late.connect()]);
  });
  afterAll(() => Promise.all([early.end(), late.end()]));

  test("a write in one process answers a poll in another", async () => {
    const waiting = (await follow(staffElsewhere)).next();
    const { id } = await lodge(site);
    expect(await waiting).toContainEqual({ kind: "defect", id });
  });

  test("a transaction that began first and commits last is still told", async () => {
    const feed = await follow(staffElsewhere);
    await early.query("BEGIN; UPDATE units SET handover_status = 'keysCollected'");
    await late.query("UPDATE catalogue_items SET repair_days = 9");
    expect(await feed.next()).toContainEqual({ kind: "catalogue" });
    await early.query("COMMIT");
    expect(await feed.news()).toContainEqual({ kind: "unit" });
    expect(await feed.news()).not.toContainEqual({ kind: "unit" });
  });

  test("a write made while the listening connection is down is told when it is back", async () => {
    const waiting = (await follow(staffElsewhere)).next();
    await late.query(
      `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
       WHERE datname = current_database() AND query LIKE 'LISTEN%'`,
    );
    await late.query("UPDATE catalogue_items SET repair_days = 8");
    expect(await waiting).toContainEqual({ kind: "catalogue" });
  });
});

test("a shutdown answers waiting polls, and their cursors work after the restart", async () => {
  const { cursor } = (await site.owner.get("/changes")).body;
  const { id } = await lodge(site);
  const latest = (await site.contractor.get("/changes")).body;
  const waiting = site.contractor.get("/changes", { cursor: latest.cursor }).then((reply) => reply);
  // Requests are accepted in order, so the poll has arrived once a later one is answered.
  await site.contractor.get("/me").expect(200);

  expect(await server.stop()).toBe(0);
  expect((await waiting).body.changes).toEqual([]);

  const owner = api(site.owner.accessToken, (await startHandover(env)).origin);
  expect((await owner.get("/changes", { cursor })).body.changes).toEqual([{ kind: "defect", id }]);
});
