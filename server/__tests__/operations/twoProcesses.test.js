// Two servers on one PostgreSQL and one photo store behave as one.

const { Client } = require("pg");
const supertest = require("supertest");
const scheduledJobs = require("../../services/cron");
const { HAS_BUCKET, emptyStore } = require("../support/buckets");
const { POSTGRES_URL, scratchFolder, createPostgresDatabase } = require("../support/databases");
const { defectIn, lodge, lodgement, move, reread } = require("../support/defects");
const { OWNER, PASSWORD, openSite, openSlot, signIn } = require("../support/openSite");
const { startHandover, killAll } = require("../support/processes");
const { api } = require("../support/server");

(POSTGRES_URL ? describe : describe.skip)("two processes", () => {
  let postgres, env, servers, site;

  // With a bucket they share no disk.
  const startOne = () => startHandover(HAS_BUCKET ? { ...env, DATA_DIR: scratchFolder() } : env);
  const startBoth = () => Promise.all([startOne(), startOne()]);
  /** A person's calls through the first server or the second, by the parity of `turn`. */
  const via = (turn, person) => api(person?.accessToken, servers[turn % 2].origin);
  const atOnce = (count, send) =>
    Promise.all(Array.from({ length: count }, (_, turn) => send(turn)));
  const statusesOf = (replies) => replies.map(({ status }) => status).sort();

  beforeAll(async () => {
    postgres = await createPostgresDatabase();
    env = { DATA_DIR: scratchFolder(), DATABASE_URL: postgres.url, ...emptyStore() };
    servers = await startBoth();
    site = await openSite(servers[0]);
  });

  afterAll(async () => {
    await killAll();
    await postgres.drop();
  });

  test("share sessions, photos and sign-outs", async () => {
    const owner = await signIn(servers[0].origin, OWNER.email);
    const { photos } = await lodge(site, { by: via(1, owner) });
    await supertest(servers[0].origin).get(photos[0].url).expect(200);
    await via(1).post("/auth/sign-out", { refreshToken: owner.refreshToken }).expect(200);
    await owner.get("/me").expect(401);
  });

  test("sell the last place once", async () => {
    const slot = await openSlot(site, 1);
    const replies = await atOnce(20, (turn) =>
      via(turn, site.staff).post("/bookings", { slotId: slot.id, unitId: site.units[turn % 4].id }),
    );
    expect(statusesOf(replies)).toEqual([201, ...Array(19).fill(409)]);
  });

  test("lodge a repeated defect once, and give distinct defects distinct numbers", async () => {
    const repeated = await lodgement(site, site.owner);
    const replies = await atOnce(8, (turn) => via(turn, site.owner).post("/defects", repeated));
    expect(statusesOf(replies)).toEqual(Array(8).fill(201));
    expect((await reread(site, repeated)).timeline).toHaveLength(1);

    const distinct = await atOnce(8, (turn) => lodge(site, { by: via(turn, site.owner) }));
    expect(new Set(distinct.map(({ caseNumber }) => caseNumber)).size).toBe(8);
  });

  test("let one of a confirmation and a rejection win", async () => {
    const defect = await defectIn(site, "done");
    const replies = await atOnce(8, (turn) =>
      move(via(turn, site.owner), defect, turn % 2 ? "confirm" : "reject", {
        round: 1,
        note: "So",
      }),
    );
    expect(statusesOf(replies)).toEqual([200, ...Array(7).fill(409)]);
  });

  test("count wrong passwords together", async () => {
    const attempt = (turn, password) =>
      via(turn).post("/auth/sign-in", { email: OWNER.email, password });
    for (let turn = 0; turn < 10; turn++) await attempt(turn, "not the password").expect(401);
    expect(statusesOf(await atOnce(2, (turn) => attempt(turn, PASSWORD)))).toEqual([429, 429]);
  });

  test("run each job that has fallen due once between them", async () => {
    await killAll();
    const client = new Client(postgres.url);
    await client.connect();
    await client.query("UPDATE scheduled_work SET due_at = now() - interval '1 day'");
    await client.end();

    servers = await startBoth();
    await Promise.all(servers.map((server) => server.stop()));
    const lines = servers.flatMap((server) => server.logLines());
    for (const { name } of scheduledJobs.filter(({ atStart }) => !atStart)) {
      expect(lines.filter(({ job }) => job === name)).toMatchObject([
        { msg: "scheduled work done" },
      ]);
    }
  });
});
