import { AxiosError } from "axios";
import http from "../../src/services/api/http";
import { getSession } from "../../src/services/session/sessionStore";
import { network, withServer } from "../support/app";
import { secureStore, setOnline } from "../support/device";

const world = withServer();
let site;
let calls;

beforeAll(async () => {
  site = await world.newSite();
});

beforeEach(async () => {
  await world.signIn(site.owner);
  calls = [];
});

function watchNetwork(answer = (config, send) => send(config)) {
  network.intercept = (config, send) => {
    calls.push(config.url);
    return answer(config, send);
  };
}

const timeOut = (config) => Promise.reject(new AxiosError("timeout", "ECONNABORTED", config));

test("calls that find the token stale share one renewal", async () => {
  getSession().accessToken = "stale";
  watchNetwork();
  const replies = await Promise.all([http.get("/me"), http.get("/me"), http.get("/messages")]);

  expect(replies.map(({ status }) => status)).toEqual([200, 200, 200]);
  expect(calls.filter((url) => url === "/auth/refresh")).toHaveLength(1);
});

test("a renewal whose reply is lost leaves the session able to renew", async () => {
  getSession().accessToken = "stale";
  watchNetwork(async (config, send) => {
    const reply = await send(config);
    if (config.url === "/auth/refresh") throw new AxiosError("lost", "ERR_NETWORK", config);
    return reply;
  });
  await expect(http.get("/me")).rejects.toMatchObject({ offline: true });

  watchNetwork();
  expect((await http.get("/me")).data.user.id).toBe(site.owner.id);
});

test("a session that cannot be renewed ends, and remembers whose it was", async () => {
  getSession().accessToken = "stale";
  secureStore.keychain.clear();

  await expect(http.get("/me")).rejects.toMatchObject({ status: 401 });
  expect(getSession()).toMatchObject({ user: null, expiredEmail: site.owner.email });
});

test("a call is never sent as an account that signed in after it was made", async () => {
  getSession().accessToken = "stale";
  const [key] = secureStore.keychain.keys();
  secureStore.keychain.set(key, site.staff.session.refreshToken);

  await expect(http.patch("/me", { displayName: "Wrong" })).rejects.toMatchObject({ status: 401 });
  expect(getSession().user).toMatchObject({
    id: site.staff.id,
    displayName: site.staff.displayName,
  });
  expect((await site.staff.get("/me")).user.displayName).toBe(site.staff.displayName);
});

test.each([
  ["a read", 2, () => http.get("/me")],
  ["a write with a request id", 2, () => http.post("/defects/bulk", { requestId: "1" })],
  ["any other write", 1, () => http.post("/bookings", {})],
])("%s that is slow is sent %i time(s) in all", async (name, times, call) => {
  watchNetwork(timeOut);
  await expect(call()).rejects.toMatchObject({ status: 0, code: "timeout", offline: true });
  expect(calls).toHaveLength(times);
});

test("failures carry a status and a sentence", async () => {
  const params = { developmentId: site.developmentId };
  await expect(http.get("/dashboard", { params })).rejects.toMatchObject({
    name: "ApiError",
    status: 403,
    offline: false,
    message: expect.stringMatching(/^[A-Z].*\.$/),
  });

  setOnline(false);
  await expect(http.get("/me")).rejects.toMatchObject({ status: 0, offline: true });
  expect(getSession().user.id).toBe(site.owner.id);
});
