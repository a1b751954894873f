// The log says what happened, and holds no secret and nothing about an owner.

const supertest = require("supertest");
const logger = require("../../config/logger");
const { scratchFolder } = require("../support/databases");
const { defectIn, move, picture, sendPhoto } = require("../support/defects");
const { OWNER, PASSWORD, openSite } = require("../support/openSite");
const { startHandover, killAll } = require("../support/processes");
const { api } = require("../support/server");

afterAll(killAll);

test("a day's requests, good and bad, at the most talkative level", async () => {
  const env = { DATA_DIR: scratchFolder(), DATABASE_URL: "memory://", LOG_LEVEL: "debug" };
  const server = await startHandover(env);
  const site = await openSite(server);
  const { staff, owner, contractor } = site;
  const [anyone, web] = [api(null, server.origin), supertest(server.origin)];

  const note = `Call ${OWNER.displayName} on ${OWNER.phone}`;
  const defect = await defectIn(site, "done", { locationNote: note });
  await move(owner, defect, "reject", { note }).expect(200);
  await staff.get("/defects", { q: OWNER.displayName }).expect(200);
  await sendPhoto(owner, await picture().jpeg().toBuffer(), `${OWNER.displayName}.jpg`);
  await web.get(defect.photos[0].url).expect(200);
  await web.get(`/invite/${owner.code}`);
  await web.get(`/api/v1/${owner.code}/%E0${OWNER.email}`);
  await anyone.post("/invites/preview", { code: owner.code }).expect(410);
  await anyone.post("/auth/sign-in", { email: OWNER.email, password: `${PASSWORD}!` }).expect(401);
  await anyone.post("/auth/sign-in", `{"email":"${OWNER.email}",`).type("json").expect(422);
  await anyone.post("/auth/refresh", { refreshToken: owner.refreshToken }).expect(200);
  await server.stop();

  const request = { route: "/defects/:id/transition", status: 200, userId: owner.id };
  expect(server.logLines()).toContainEqual(expect.objectContaining(request));
  const log = server.output.replace(/^Create the first staff account at .*$/m, "");
  const secrets = [
    ...[staff, owner, contractor].flatMap((who) => [who.accessToken, who.refreshToken, who.code]),
    new URL(defect.photos[0].url, server.origin).searchParams.get("signature"),
    ...[PASSWORD, "example.com", "Wei", "9123 4567"],
  ];
  expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
});

test("an error is logged by its kind, without the row that it quotes", () => {
  const error = new Error(`Key (email)=(${OWNER.email}) already exists`);
  error.parent = { code: "23505", detail: error.message, parameters: [OWNER.email] };
  const logged = JSON.stringify(logger[Symbol.for("pino.serializers")].err(error));
  expect(logged).toContain("23505");
  expect(logged).not.toContain(OWNER.email);
});
