// Kills a server again and again while people lodge and repair defects, then checks that all it
// acknowledged is there, whole and only once. It uses TEST_DATABASE_URL's PostgreSQL if that is set.
//
//   node scripts/checkKills.js [--kills 50]

const assert = require("node:assert/strict");
const { randomInt, randomUUID } = require("node:crypto");
const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");
const { setTimeout: sleep } = require("node:timers/promises");
const { parseArgs } = require("node:util");
const sharp = require("sharp");
const supertest = require("supertest");

const { POSTGRES_URL, createPostgresDatabase } = require("../server/__tests__/support/databases");
const { lodgement, move, picture, sendPhoto } = require("../server/__tests__/support/defects");
const { freePort } = require("../server/__tests__/support/freePort");
const { openSite, signIn } = require("../server/__tests__/support/openSite");
const processes = require("../server/__tests__/support/processes");

const WRITERS = 4;
const MOST_JOURNEYS = 20_000;
const JOURNEY = ["lodge", "assign", "start", "markDone", "confirm"];

/** Repeats a request, as the phone's outbox does, until the server answers. */
async function untilAnswered(send) {
  const reply = await processes.eventually(() => send().catch(() => null));
  assert.ok(reply.ok, `A write was refused with ${reply.status}: ${reply.text}`);
  return reply.body;
}

/** Each step needs the one before, so a lost step makes the next one fail. */
async function journey(site, photo) {
  const upload = async (role) =>
    (await untilAnswered(() => sendPhoto(site[role], photo))).storageKey;
  const photoKeys = [await upload("owner")];
  const defect = await lodgement(site, site.owner, { photoKeys });
  await untilAnswered(() => site.owner.post("/defects", defect));
  const step = (role, action, fields, requestId = randomUUID()) =>
    untilAnswered(() => move(site[role], defect, action, { requestId, ...fields }));

  await step("staff", "assign", { contractorId: site.contractor.id });
  await step("contractor", "start");
  const afterKey = await upload("contractor");
  await step("contractor", "markDone", { photoKeys: [afterKey] });
  await step("owner", "confirm");
  return { id: defect.id, photoKeys: [...photoKeys, afterKey] };
}

async function verify({ staff, developmentId }, origin, acknowledged) {
  const { body } = await staff.get("/defects/count", { developmentId }).expect(200);
  assert.equal(body.count, acknowledged.length);
  for (const { id, photoKeys } of acknowledged) {
    const { defect } = (await staff.get(`/defects/${id}`).expect(200)).body;
    assert.equal(defect.status, "closed");
    assert.deepEqual(
      defect.timeline.map(({ action }) => action),
      JOURNEY,
    );
    assert.deepEqual(
      defect.photos.map(({ storageKey }) => storageKey),
      photoKeys,
    );
    for (const url of defect.photos.flatMap((photo) => [photo.url, photo.thumbnailUrl])) {
      await sharp((await supertest(origin).get(url).expect(200)).body)
        .raw()
        .toBuffer();
    }
  }
}

async function killWhileStarting(env) {
  const starting = processes.launch(["start"], env);
  await sleep(randomInt(500, 4000));
  await starting.stop("SIGKILL");
}

async function check(env, kills) {
  await killWhileStarting(env);
  let server = await processes.startHandover(env);
  const site = await openSite(server);
  const photo = await picture(800, 600).jpeg().toBuffer();
  const acknowledged = [];
  let killed = 0;

  async function write() {
    while (killed < kills && acknowledged.length < MOST_JOURNEYS) {
      acknowledged.push(await journey(site, photo));
    }
  }
  async function kill() {
    for (; killed < kills; killed++) {
      await sleep(randomInt(300, 2000));
      await server.stop("SIGKILL");
      if (killed % 10 === 9) await killWhileStarting(env);
      server = await processes.startHandover(env);
      // Access tokens last minutes, and a long run on a slow machine would outlive them.
      for (const role of ["staff", "owner", "contractor"]) {
        site[role] = await signIn(server.origin, `${role}@example.com`);
      }
    }
  }
  await Promise.all([kill(), ...Array.from({ length: WRITERS }, write)]);
  await verify(site, server.origin, acknowledged);
  return acknowledged.length;
}

async function main() {
  const { values } = parseArgs({ options: { kills: { type: "string", default: "50" } } });
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), "handover-kills-"));
  const postgres = POSTGRES_URL && (await createPostgresDatabase());
  try {
    const env = { DATA_DIR: folder, DATABASE_URL: postgres?.url, PORT: await freePort() };
    const defects = await check(env, Number(values.kills));
    console.log(
      `${values.kills} kills on ${postgres ? "PostgreSQL" : "the embedded database"}: ` +
        `${defects} defects, ${defects * 4} moves and ${defects * 2} photos, none lost or repeated.`,
    );
  } finally {
    await processes.killAll();
    await postgres?.drop();
    fs.rmSync(folder, { recursive: true });
  }
}

main().catch((error) => {
  console.error(error);
  process.exit(1);
});
