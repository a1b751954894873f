// A whole estate behind one address gets in, while guessing stays limited.

const bcrypt = require("bcrypt");
const db = require("../../database");
const PasswordResetService = require("../../services/access/PasswordResetService");
const { COUNTERS } = require("../../services/access/TryLimitService");
const pruning = require("../../services/cron/pruning");
const {
  accept,
  codeOf,
  expireAll,
  invite,
  join,
  newEmail,
  preview,
  signIn,
  statusesOf,
} = require("../support/access");
const { eventually } = require("../support/processes");
const { api, useServer } = require("../support/server");
const { makeSite } = require("../support/site");

useServer();

const times = (count, call) => Array.from({ length: count }, call);

/** Stands in for that many tries from the tests' address. */
const setTries = (counter, tries) =>
  db.rows(
    `INSERT INTO try_counts VALUES ($key, $tries, now() + interval '15 minutes')
     ON CONFLICT (key_hash) DO UPDATE SET tries = $tries`,
    { key: counter("127.0.0.1").key, tries },
  );

let site, owner;
beforeAll(async () => {
  site = await makeSite();
  owner = await join(site);
  await db.rows(
    `INSERT INTO users (role, display_name, email)
     SELECT 'owner', 'Neighbour', n || '@example.com' FROM generate_series(1, 2000) n`,
  );
});
beforeEach(() => db.rows("DELETE FROM try_counts"));
afterEach(() => jest.restoreAllMocks());

test("a link that was used, reissued, revoked or has expired is no guess", async () => {
  const [used, reissued, revoked, expired] = await Promise.all(times(4, () => invite(site)));
  await accept(used.code).expect(201);
  await site.staff.post(`/invites/${reissued.id}/reissue`).expect(200);
  await site.staff.post(`/invites/${revoked.id}/revoke`).expect(200);
  const reset = codeOf(await PasswordResetService.linkFor(owner.email));
  await Promise.all(["invites", "password_resets"].map(expireAll));
  await pruning.run();

  await setTries(COUNTERS.unknownLinksFrom, 99);
  for (const { code } of [used, reissued, revoked, expired]) await preview(code).expect(410);
  await api().post("/auth/reset-preview", { code: reset }).expect(410);
  await preview("the hundredth guess").expect(410);
});

test("guessing at links is cut off, and real links and passwords go on working", async () => {
  const { code } = await invite(site);
  for (let tries = 0; tries < 100; tries++) await preview(`guess ${tries}`).expect(410);
  await preview("one more").expect(429);
  await api().post("/auth/reset-preview", { code: "one more" }).expect(429);
  await accept(code).expect(201);
  await preview(code).expect(410);
  await signIn(owner.email).expect(200);
});

test("2,000 owners can each mistype three times, and beyond that the address is paused", async () => {
  await setTries(COUNTERS.signInsFrom, 6000);
  await signIn(owner.email, "a slip of the thumb").expect(401);
  await signIn(owner.email).expect(200);

  await setTries(COUNTERS.signInsFrom, 6200);
  await signIn(newEmail()).expect(429);
  await signIn(owner.email).expect(429);
  // A proxy on loopback is believed with no setting.
  await signIn(owner.email).set("X-Forwarded-For", "192.0.2.9").expect(200);
});

test("2,000 owners can each ask to use a passkey", async () => {
  await setTries(COUNTERS.challengesFrom, 2000);
  await api().post("/auth/passkey-options").expect(200);
});

test("a crowd hashes two at a time, and those kept waiting are told so at no cost", async () => {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const { compare } = bcrypt;
  const hashing = jest
    .spyOn(bcrypt, "compare")
    .mockImplementation((...given) => released.then(() => compare(...given)));

  const told = [];
  const crowd = times(30, async () => {
    const reply = await signIn(owner.email);
    if (reply.status !== 200) told.push(reply);
    return reply;
  });
  await eventually(() => told.length === 24);
  await owner.get("/defects").expect(200);
  expect(hashing.mock.calls.length).toBeLessThanOrEqual(2);
  expect(told[0]).toMatchObject({ body: { code: "busy" }, headers: { "retry-after": "1" } });

  release();
  expect(await statusesOf(crowd)).toEqual([...times(6, () => 200), ...times(24, () => 503)]);
  expect(await db.rows("TABLE try_counts")).toEqual([]);
  await signIn(owner.email).expect(200);
});
