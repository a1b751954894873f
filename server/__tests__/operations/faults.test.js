// A full disk or a lost database is a 503, and service resumes in the same process.

const { once } = require("node:events");
const fs = require("node:fs");
const net = require("node:net");
const path = require("node:path");
const { Client } = require("pg");
const { POSTGRES_URL, scratchFolder, createPostgresDatabase } = require("../support/databases");
const { lodge, lodgement, picture, reread, sendPhoto } = require("../support/defects");
const { placeEmptyDatabase } = require("../support/emptyDatabase");
const { openSite, signIn } = require("../support/openSite");
const { eventually, runHandover, startHandover, killAll } = require("../support/processes");
const QUICK_START = require("../support/quickStart");

const UNAVAILABLE = { status: 503, body: { code: "unavailable" } };

afterEach(killAll);

/** Sends a lodgement again, as the outbox would, and checks that it took effect once. */
async function expectResumes(site, waiting, earlier) {
  await eventually(async () => (await site.owner.post("/defects", waiting)).status !== 503);
  for (const defect of [waiting, ...earlier]) {
    expect(await reread(site, defect)).toMatchObject({
      timeline: [{ action: "lodge" }],
      photos: [{}],
    });
  }
}

/** A server on the embedded database, with the faults of support/fullDisk.js. */
async function onFaultyDisk() {
  const flags = scratchFolder();
  const env = {
    DATA_DIR: placeEmptyDatabase(scratchFolder()),
    FULL_DISK: path.join(flags, "full"),
    FAILING_SYNC: path.join(flags, "failing"),
    NODE_OPTIONS: `${QUICK_START} --require ${JSON.stringify(require.resolve("../support/fullDisk"))}`,
  };
  const server = await startHandover(env);
  return { env, server, site: await openSite(server) };
}

test("a full disk under the embedded database", async () => {
  const { env, site } = await onFaultyDisk();
  const earlier = [];

  for (let time = 0; time < 2; time++) {
    earlier.push(await lodge(site));
    const waiting = await lodgement(site, site.owner);
    fs.writeFileSync(env.FULL_DISK, "");
    expect(await sendPhoto(site.owner, await picture().jpeg().toBuffer())).toMatchObject(
      UNAVAILABLE,
    );
    const tries = await Promise.all([1, 2, 3].map(() => site.owner.post("/defects", waiting)));
    expect(tries).toMatchObject([UNAVAILABLE, UNAVAILABLE, UNAVAILABLE]);
    fs.rmSync(env.FULL_DISK);
    await expectResumes(site, waiting, earlier);
  }
});

test("a commit that cannot be synced is not acknowledged, and restarts give their memory back", async () => {
  const { env, server, site } = await onFaultyDisk();
  const earlier = [await lodge(site)];
  const megabytes = [];
  for (let restart = 0; restart < 6; restart++) {
    const waiting = await lodgement(site, site.owner);
    fs.writeFileSync(env.FAILING_SYNC, "");
    expect(await site.owner.post("/defects", waiting)).toMatchObject(UNAVAILABLE);
    fs.rmSync(env.FAILING_SYNC);
    await eventually(async () => (await site.owner.get("/me")).ok);
    megabytes.push(server.residentMegabytes());
    if (restart === 5) await expectResumes(site, waiting, earlier);
  }
  // An engine is 165 MB, and there are at least three between these readings.
  expect(Math.min(...megabytes.slice(-2)) - Math.max(...megabytes.slice(0, 2))).toBeLessThan(165);
});

test("a server that was killed on a full disk can be backed up to another", async () => {
  const { env, server, site } = await onFaultyDisk();
  const defect = await lodge(site);
  fs.writeFileSync(env.FULL_DISK, "");
  await server.stop("SIGKILL");
  expect((await runHandover(["start"], env)).output).toContain("Is its disk full?");

  const file = path.join(scratchFolder(), "backup.tar");
  expect(await runHandover(["backup", file], env)).toMatchObject({ exitCode: 0 });
  expect(fs.readdirSync(path.dirname(file))).toEqual(["backup.tar"]);
  const elsewhere = { DATA_DIR: placeEmptyDatabase(scratchFolder()) };
  expect(await runHandover(["restore", file], elsewhere)).toMatchObject({ exitCode: 0 });
  const staff = await signIn((await startHandover(elsewhere)).origin, "staff@example.com");
  expect(await reread({ staff }, defect)).toMatchObject({ status: "lodged", photos: [{}] });
});

/**
 * A loopback relay to PostgreSQL. It drops any connection over which `cutsAt` is sent, and passes
 * nothing on while it `isFrozen`.
 */
async function relayTo(url) {
  const target = new URL(url);
  const relay = { cutsAt: null, isFrozen: false };
  const server = net.createServer((near) => {
    const far = net.connect(target.port || 5432, target.hostname);
    const cut = () => [near, far].forEach((socket) => socket.destroy());
    [near, far].forEach((socket) => socket.on("error", cut).on("close", cut));
    near.on("data", (bytes) => {
      if (relay.cutsAt !== null && bytes.includes(relay.cutsAt)) cut();
      else if (!relay.isFrozen) far.write(bytes);
    });
    far.pipe(near);
  });
  await once(server.listen(0, "127.0.0.1").unref(), "listening");
  const relayed = Object.assign(new URL(url), { host: `127.0.0.1:${server.address().port}` });
  return Object.assign(relay, { url: relayed.href, close: () => server.close() });
}

function onPostgres(name, check) {
  (POSTGRES_URL ? test : test.skip)(name, async () => {
    const postgres = await createPostgresDatabase();
    const relay = await relayTo(postgres.url);
    try {
      const server = await startHandover({ DATA_DIR: scratchFolder(), DATABASE_URL: relay.url });
      await check(await openSite(server), relay);
    } finally {
      await killAll();
      relay.close();
      await postgres.drop();
    }
  });
}

onPostgres("a PostgreSQL that has frozen", async (site, relay) => {
  const earlier = [await lodge(site)];
  const waiting = await lodgement(site, site.owner);
  relay.isFrozen = true;
  // More requests than there are connections.
  const [plain, deep, ...others] = await Promise.all([
    site.owner.get("/health"),
    site.owner.get("/health", { deep: true }),
    site.owner.post("/defects", waiting),
    ...Array.from({ length: 25 }, () => site.owner.get("/me")),
  ]);
  expect([plain.status, deep.body.error]).toEqual([200, "The server cannot use the database."]);
  expect([deep, ...others]).toMatchObject(Array(27).fill(UNAVAILABLE));
  relay.isFrozen = false;
  await expectResumes(site, waiting, earlier);
  await site.owner.get("/health", { deep: true }).expect(200);
});

onPostgres("a lock that another program never lets go", async (site, relay) => {
  const waiting = await lodgement(site, site.owner);
  const other = new Client(relay.url);
  await other.connect();
  await other.query("BEGIN; LOCK TABLE audit_entries");
  expect(await site.owner.post("/defects", waiting)).toMatchObject(UNAVAILABLE);
  await other.end();
  await expectResumes(site, waiting, []);
});

onPostgres("a connection to PostgreSQL lost at any point", async (site, relay) => {
  const earlier = [await lodge(site)];
  for (const cutsAt of ["", "START TRANSACTION", "INSERT INTO audit_entries", "COMMIT"]) {
    const waiting = await lodgement(site, site.owner);
    relay.cutsAt = cutsAt;
    expect(await site.owner.post("/defects", waiting)).toMatchObject(UNAVAILABLE);
    expect(await site.owner.post("/defects", waiting)).toMatchObject(UNAVAILABLE);
    relay.cutsAt = null;
    await expectResumes(site, waiting, earlier);
  }
});
