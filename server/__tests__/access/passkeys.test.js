const PasswordResetService = require("../../services/access/PasswordResetService");
const { PASSWORD, accept, codeOf, expireAll, invite, join } = require("../support/access");
const authenticator = require("../support/authenticator");
const { api, request, useServer } = require("../support/server");
const { makeSite } = require("../support/site");

const FINGERPRINT = Array(32).fill("AB").join(":");
useServer({
  APPLE_APP_ID: "TEAM123456.sg.example.handover",
  ANDROID_PACKAGE: "sg.example.handover",
  ANDROID_CERT_SHA256: FINGERPRINT,
});

const optionsFrom = async (pending) => (await pending.expect(200)).body.options;
const inviteOptions = (code) => optionsFrom(api().post("/invites/passkey-options", { code }));
const signed = async (device, origin) =>
  device.get(await optionsFrom(api().post("/auth/passkey-options")), origin);
const signInWith = (passkey) => api().post("/auth/sign-in", { passkey });

let site;
let device;
let user;
let owner;
beforeEach(async () => {
  site = await makeSite();
  device = authenticator();
  const { code } = await invite(site);
  const passkey = device.create(await inviteOptions(code));
  const { body } = await accept(code, { credential: { passkey } }).expect(201);
  user = body.user;
  owner = api(body.accessToken);
});

test("a passkey made at acceptance signs in, once for each challenge", async () => {
  const passkey = await signed(device);
  expect((await signInWith(passkey).expect(200)).body.user).toMatchObject({
    id: user.id,
    hasPassword: false,
  });
  await signInWith(passkey).expect(401);
  expect((await owner.get("/me/passkeys")).body.passkeys).toEqual([
    { id: expect.any(String), createdAt: expect.any(String), lastUsedAt: expect.any(String) },
  ]);
});

test("another key, another site, a stale challenge and noise are all refused", async () => {
  const { id } = await signed(device);
  await signInWith(await signed(authenticator())).expect(401);
  await signInWith({ ...(await signed(authenticator())), id, rawId: id }).expect(401);
  await signInWith(await signed(device, "https://elsewhere.example")).expect(401);
  const stale = await signed(device);
  await expireAll("passkey_challenges");
  await signInWith(stale).expect(401);
  await signInWith({ ...stale, response: { clientDataJSON: "noise" } }).expect(401);
});

test("a challenge answers only the invite that it was made for", async () => {
  const [first, second] = [await invite(site), await invite(site)];
  const passkey = authenticator().create(await inviteOptions(first.code));
  await accept(second.code, { credential: { passkey } }).expect(422);
  await accept(first.code, { credential: { passkey } }).expect(201);
});

test("an existing account accepts an invite with its own passkey only", async () => {
  const unitId = site.otherUnit.id;
  const theirs = await invite(site, { email: (await join(site)).email, unitId });
  await accept(theirs.code, { credential: { passkey: await signed(device) } }).expect(401);

  const { code } = await invite(site, { email: user.email, unitId });
  const { body } = await accept(code, {
    credential: { passkey: device.get(await inviteOptions(code)) },
  });
  expect(body.user.memberships).toHaveLength(2);
});

test("passkeys can be added and removed, but never the last way in", async () => {
  const options = await optionsFrom(owner.post("/me/passkey-options"));
  expect(options.excludeCredentials).toHaveLength(1);
  await owner.post("/me/passkeys", { passkey: authenticator().create(options) }).expect(201);
  const [first, second] = (await owner.get("/me/passkeys")).body.passkeys;

  await site.staff.delete(`/me/passkeys/${first.id}`).expect(404);
  await owner.delete(`/me/passkeys/${first.id}`).expect(200);
  await signInWith(await signed(device)).expect(401);
  await owner.delete(`/me/passkeys/${second.id}`).expect(409);
  await owner.post("/me/password", { password: PASSWORD }).expect(200);
  await owner.delete(`/me/passkeys/${second.id}`).expect(200);
});

test("a password reset removes every passkey", async () => {
  const code = codeOf(await PasswordResetService.linkFor(user.email));
  await api().post("/auth/reset-password", { code, password: PASSWORD }).expect(200);
  await signInWith(await signed(device)).expect(401);
});

test("the phone apps are vouched for, and the Android app may sign in", async () => {
  const apple = await request()
    .get("/.well-known/apple-app-site-association")
    .expect("Content-Type", /json/);
  expect(apple.body.webcredentials.apps).toEqual(["TEAM123456.sg.example.handover"]);
  const android = await request().get("/.well-known/assetlinks.json");
  expect(android.body[0].target.sha256_cert_fingerprints).toEqual([FINGERPRINT]);

  const origin = `android:apk-key-hash:${Buffer.alloc(32, 0xab).toString("base64url")}`;
  await signInWith(await signed(device, origin)).expect(200);
});

test("a phone's answers are taken, with null for each part that it has not", async () => {
  const fromPhone = (passkey, absent) => ({
    ...passkey,
    authenticatorAttachment: null,
    clientExtensionResults: null,
    response: { ...absent, ...passkey.response },
  });
  const phone = authenticator();
  const made = phone.create(await optionsFrom(owner.post("/me/passkey-options")));
  const passkey = fromPhone(made, { authenticatorData: null, transports: null, publicKey: null });
  await owner.post("/me/passkeys", { passkey }).expect(201);

  const answer = fromPhone(await signed(phone), { attestationObject: null, userHandle: null });
  expect((await signInWith(answer).expect(200)).body.user.id).toBe(user.id);
});
