// Past each stated limit the answer names the limit, from a server with little memory to spare.

const { randomUUID } = require("node:crypto");
const zlib = require("node:zlib");
const { LIMITS } = require("../../../rules/limits");
const { scratchFolder } = require("../support/databases");
const { lodgement, picture, sendPhoto } = require("../support/defects");
const { openSite } = require("../support/openSite");
const { startHandover, killAll } = require("../support/processes");

const MB = 1024 * 1024;
let site;

beforeAll(async () => {
  const env = { DATA_DIR: scratchFolder(), NODE_OPTIONS: "--max-old-space-size=160" };
  site = await openSite(await startHandover({ ...env, DATABASE_URL: "memory://" }));
});
afterAll(killAll);

const importList = (list) =>
  site.staff.post(`/units/import?developmentId=${site.developmentId}`, list).type("text/csv");
const lodgeWith = async (fields) =>
  site.owner.post("/defects", await lodgement(site, site.owner, fields));
const ids = (count) => Array.from({ length: count }, () => randomUUID());

const PAST_THE_LIMIT = {
  "a JSON body": [413, "1 MB", () => site.staff.post("/developments", { name: "x".repeat(MB) })],
  "a JSON body that inflates": [
    413,
    "1 MB",
    () =>
      site.staff
        .post("/developments")
        .set({ "Content-Type": "application/json", "Content-Encoding": "gzip" })
        .serialize((bytes) => bytes)
        .send(zlib.gzipSync(Buffer.alloc(300 * MB, " "), { level: 1 })),
  ],
  "a pasted list": [413, "1 MB", () => importList("12,5,34\n".repeat(MB / 8 + 1))],
  "units in a list": [
    422,
    "10,000",
    () =>
      importList(
        Array.from({ length: 10_001 }, (_, n) => `${20 + (n % 2)},5,${n >> 1}`).join("\n"),
      ),
  ],
  "an image's bytes": [
    413,
    "15 MB",
    () => sendPhoto(site.owner, Buffer.alloc(LIMITS.imageBytes + 1)),
  ],
  "an image's pixels": [
    413,
    "50 megapixels",
    async () => sendPhoto(site.owner, await picture(7100, 7100).png().toBuffer()),
  ],
  "an image's format": [
    415,
    "JPEG, PNG, WebP or HEIC",
    async () => sendPhoto(site.owner, await picture().gif().toBuffer()),
  ],
  "a note": [422, "1,000", () => lodgeWith({ locationNote: "x".repeat(1001) })],
  "photos on a defect": [422, "6 photos", () => lodgeWith({ photoKeys: ids(7) })],
  "a page": [422, "200", () => site.staff.get("/defects", { limit: 201 })],
  "a bulk action": [
    422,
    "1,000",
    () =>
      site.staff.post("/defects/bulk", {
        action: "chase",
        requestId: randomUUID(),
        ids: ids(1001),
      }),
  ],
  "any other list": [
    422,
    "5,000",
    () => {
      const [id, defectId, signatureKey] = ids(3);
      const marks = Array(5500).fill({ defectId, status: "done", round: 1, accepted: true });
      const signing = { id, unitId: site.unit.id, signerName: "Tan", signatureKey, marks };
      return site.staff.post("/inspections", signing);
    },
  ],
  "a short password": [422, "10", () => site.staff.post("/me/password", { password: "123456789" })],
  "a long password": [
    422,
    "72",
    () => site.staff.post("/me/password", { password: "é".repeat(37) }),
  ],
};

test.each(Object.entries(PAST_THE_LIMIT))("%s", async (_, [status, words, send]) => {
  const reply = await send();
  expect([reply.status, reply.text]).toEqual([status, expect.stringContaining(words)]);
});

test.each([
  ["nested arrays", `{"name":${"[".repeat(MB / 3)}${"]".repeat(MB / 3)}}`, "/developments"],
  ["wrong entries", `{"action":"chase","ids":[${"0,".repeat(MB / 2.1)}0]}`, "/defects/bulk"],
  ["empty marks", `{"marks":[${"{},".repeat(MB / 3.1)}{}]}`, "/inspections"],
])("a body just within the limit, full of %s", async (_, body, route) => {
  await site.staff.post(route, body).type("json").expect(422);
});

test.each([
  ["bad lines", "x\n"],
  ["commas", ","],
  ["quotes", '"'],
])("a list just within the limit, full of %s", async (_, text) => {
  await importList(text.repeat(MB / text.length)).expect(422);
});

test("after all of them the server is up, and nothing has changed", async () => {
  const { staff, developmentId } = site;
  expect((await staff.get("/developments")).body.developments).toHaveLength(1);
  expect((await staff.get("/units", { developmentId })).body.units).toEqual(site.units);
  expect((await staff.get("/defects/count")).body.count).toBe(0);
});
