const db = require("../../database");
const PasswordResetService = require("../../services/access/PasswordResetService");
const {
  PASSWORD,
  codeOf,
  expireAll,
  join,
  newEmail,
  signIn,
  statusesOf,
} = require("../support/access");
const { api, useServer } = require("../support/server");
const { makeSite } = require("../support/site");

useServer({ TRUST_PROXY: "1", PUBLIC_URL: "https://handover.example" });

const NEW_PASSWORD = "a different phrase";
const refresh = (refreshToken) => api().post("/auth/refresh", { refreshToken });
const times = (count, call) => Array.from({ length: count }, call);

let site;
let owner;
beforeEach(async () => {
  await expireAll("try_counts");
  site = await makeSite();
  owner = await join(site);
});

describe("signing in", () => {
  test("a wrong password and an unknown email read the same", async () => {
    const { body } = await signIn(owner.email, "not the password").expect(401);
    await signIn(newEmail()).expect(401, body);
    await signIn(site.staff.email).expect(401, body);
  });

  test("text past bcrypt's 72 bytes is not ignored", async () => {
    const password = "x".repeat(72);
    await owner.post("/me/password", { currentPassword: PASSWORD, password }).expect(200);
    await signIn(owner.email, `${password}y`).expect(401);
    await signIn(owner.email, password).expect(200);
  });

  test("ten failures pause one account, even when sent at once, and not its neighbours", async () => {
    const statuses = await statusesOf(times(14, () => signIn(owner.email, "a wrong guess")));
    expect(statuses).toEqual([...times(10, () => 401), ...times(4, () => 429)]);
    const { body } = await signIn(owner.email).set("X-Forwarded-For", "192.0.2.9").expect(429);
    expect(body.error).toBe("Too many tries. Wait 15 minutes, then try again.");
    await signIn((await join(site)).email).expect(200);

    await expireAll("try_counts");
    await signIn(owner.email).expect(200);
  });

  test("successes are not counted", async () => {
    expect(await statusesOf(times(14, () => signIn(owner.email)))).toEqual(times(14, () => 200));
  });

  test("an address has 100 failures and three a person, whatever accounts they name", async () => {
    await signIn(newEmail()).expect(401);
    await db.rows("UPDATE try_counts SET tries = 99 + 3 * (SELECT count(*) FROM users)");
    await signIn(newEmail()).expect(401);
    await signIn(owner.email).expect(429);
    await signIn(owner.email).set("X-Forwarded-For", "192.0.2.9").expect(200);
  });
});

describe("a session", () => {
  test("rotates its token, and repeats a refresh until the new token is used", async () => {
    const [first, repeat] = await Promise.all(
      times(2, () => refresh(owner.refreshToken).expect(200)),
    );
    expect(first.body.refreshToken).not.toBe(owner.refreshToken);
    expect(repeat.body.refreshToken).toBe(first.body.refreshToken);

    const { body } = await refresh(first.body.refreshToken).expect(200);
    await refresh(owner.refreshToken).expect(401);
    await api(body.accessToken).get("/me").expect(200);
  });

  test("lasts 90 days from its last use", async () => {
    await db.rows("UPDATE sessions SET expires_at = now() + interval '1 minute'");
    const { body } = await refresh(owner.refreshToken).expect(200);
    expect(
      await db.rows("SELECT FROM sessions WHERE expires_at > now() + interval '89 days'"),
    ).toHaveLength(1);
    await expireAll("sessions");
    await refresh(body.refreshToken).expect(401);
  });

  test("loses both tokens at sign-out, even after a lost refresh, and other devices stay", async () => {
    const otherDevice = (await signIn(owner.email)).body;
    const lost = (await refresh(owner.refreshToken)).body;
    await api().post("/auth/sign-out", { refreshToken: owner.refreshToken }).expect(200);
    await owner.get("/me").expect(401);
    await refresh(lost.refreshToken).expect(401);
    await api(otherDevice.accessToken).get("/me").expect(200);
  });

  test("in a browser keeps its refresh token in an HttpOnly cookie alone", async () => {
    const useCookie = true;
    const { body, headers } = await api().post("/auth/sign-in", {
      email: owner.email,
      password: PASSWORD,
      useCookie,
    });
    expect(Object.keys(body)).toEqual(["accessToken", "user", "cursor"]);
    const [cookie, ...attributes] = headers["set-cookie"][0].split("; ");
    expect(attributes).toEqual(
      expect.arrayContaining(["HttpOnly", "Secure", "SameSite=Strict", "Path=/api/v1/auth"]),
    );

    await api().post("/auth/refresh", {}).set("Cookie", cookie).expect(422);
    await api().post("/auth/refresh", { useCookie }).expect(401);
    const renewed = await api()
      .post("/auth/refresh", { useCookie })
      .set("Cookie", cookie)
      .expect(200);
    expect(renewed.body.refreshToken).toBeUndefined();

    const out = await api().post("/auth/sign-out", { useCookie }).set("Cookie", cookie);
    expect(out.headers["set-cookie"][0]).toMatch(/^handover_session=;/);
    await api(renewed.body.accessToken).get("/me").expect(401);
  });
});

describe("passwords", () => {
  test("a change needs the current one, and signs out other devices", async () => {
    const otherDevice = api((await signIn(owner.email)).body.accessToken);
    await owner.post("/me/password", { password: NEW_PASSWORD }).expect(422);
    await owner
      .post("/me/password", { currentPassword: PASSWORD, password: NEW_PASSWORD })
      .expect(200);
    await otherDevice.get("/me").expect(401);
    await owner.get("/me").expect(200);
    await signIn(owner.email).expect(401);
  });

  test("a reset link works once, ends every session and lifts a pause", async () => {
    await Promise.all(times(10, () => signIn(owner.email, "a wrong guess")));
    const code = codeOf(await PasswordResetService.linkFor(owner.email));
    const reset = () => api().post("/auth/reset-password", { code, password: NEW_PASSWORD });
    expect(await statusesOf([reset(), reset()])).toEqual([200, 410]);
    await owner.get("/me").expect(401);
    await signIn(owner.email, NEW_PASSWORD).expect(200);
  });

  test("a reset link expires", async () => {
    const code = codeOf(await PasswordResetService.linkFor(owner.email));
    await expireAll("password_resets");
    await api().post("/auth/reset-password", { code, password: NEW_PASSWORD }).expect(410);
  });

  test("without mail, asking for a reset says so", async () => {
    await api()
      .post("/auth/forgot-password", { email: owner.email })
      .expect(200, { mailEnabled: false });
  });
});
