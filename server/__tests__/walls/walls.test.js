// Calls every route in the server's own table as each kind of outsider, and searches all that comes
// back for what one unit's owners typed and photographed.

const sharp = require("sharp");
const db = require("../../database");
const routes = require("../../routes/api/v1");
const { invite } = require("../support/access");
const { dayAhead } = require("../support/bookings");
const { follow, kindsOf } = require("../support/changes");
const { lodge, move } = require("../support/defects");
const { api, request, useServer } = require("../support/server");
const { makeSite } = require("../support/site");
const { countPixels } = require("../support/writing");
const { IDENTITY, OWNER, REPAIR_WORDS, makeMarkedSite, markedPhoto } = require("./markedSite");
const requestsFor = require("./requestsFor");

useServer();
jest.setTimeout(120_000);

let site;
let elsewhere;

beforeAll(async () => {
  site = await makeMarkedSite();
  elsewhere = await makeSite({ name: "Angsana Park" });
});

const found = (markers, text) =>
  markers.filter((marker) => text.toLowerCase().includes(marker.toLowerCase()));

const wholeReply = ({ headers, text, body }) =>
  JSON.stringify(headers) + (text ?? body.toString("latin1"));

/** Makes a request, and fetches every image that its reply points to. Red ink is the owner's name. */
async function everythingFrom(person, { method, path, query = {}, body }) {
  const reply = await person[method](path).query(query).send(body);
  const urls = reply.text?.match(/\/api\/v1\/media\/[^"]+/g) ?? [];
  const images = await Promise.all(urls.map((url) => request().get(url).expect(200)));
  const inks = await Promise.all(images.map(async ({ body }) => (await countPixels(body)).ink));
  const written = inks.some(Boolean) ? OWNER.name : "";
  return { status: reply.status, images, text: [reply, ...images].map(wholeReply) + written };
}

/** What `person` could learn of `markers`, and any server error, on every route. */
async function walk(person, markers, { overrides = [{}], only = () => true } = {}) {
  const findings = [];
  for (const route of routes.filter(only)) {
    for (const sent of overrides.flatMap((each) => requestsFor(route, site, each))) {
      const { status, text } = await everythingFrom(person, sent);
      const unsent = markers.filter((marker) => !JSON.stringify(sent).includes(marker));
      const leaks = found(unsent, text);
      if (leaks.length > 0 || status >= 500) {
        findings.push({ route: `${route.method} ${route.path}`, status, leaks });
      }
    }
  }
  return findings;
}

/** Every row, in any table, that mentions the marked development, its unit or one of its records. */
async function markedRows() {
  const ids = [
    site.developmentId,
    site.unit.id,
    site.job.id,
    site.unassigned.id,
    ...site.privateKeys,
  ];
  const tables = await db.rows("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
  const rows = [];
  for (const { tablename } of tables.filter((table) => table.tablename !== "receipts")) {
    const sql = `SELECT t::text AS line FROM "${tablename}" t WHERE t::text ~ $ids`;
    rows.push(...(await db.rows(sql, { ids: ids.join("|") })).map(({ line }) => line));
  }
  return rows.sort();
}

const privateIds = () => [
  site.owner.id,
  site.unassigned.id,
  site.booking.id,
  site.inspection.id,
  ...site.privateKeys,
];

test("the markers are there to be found, by the unit's owner and the development's staff", async () => {
  const only = ({ method }) => method === "get";
  const routesShowing = async (person) =>
    (await walk(person, IDENTITY, { only })).map(({ route }) => route);

  expect(await routesShowing(site.owner)).toEqual(
    expect.arrayContaining(["get /defects", "get /defects/:id", "get /inspections/:id"]),
  );
  expect(await routesShowing(site.staff)).toEqual(
    expect.arrayContaining(["get /memberships", "get /invites", "get /exports/defects.csv"]),
  );
  expect(found(IDENTITY, (await markedPhoto()).toString("latin1"))).toContain("Quillfeather");
});

test.each([
  ["a caller with no session", () => [api()]],
  [
    "another firm on the site",
    () => [site.otherContractor, { firmId: site.otherContractor.firmId }],
  ],
  [
    "another firm under the same main contractor",
    () => [site.sibling, { firmId: site.sibling.firmId }],
  ],
  ["a former worker of the job's firm", () => [site.formerWorker]],
  ["another unit's owner", () => [site.otherOwner]],
  ["another development's owner", () => [elsewhere.owner, { unitId: elsewhere.unit.id }]],
  [
    "another development's staff",
    () => [elsewhere.staff, { developmentId: elsewhere.developmentId }],
  ],
])("%s learns nothing of the unit and changes nothing, on any route", async (_who, outsider) => {
  const [person, ownRecords] = outsider();
  const markers = [...IDENTITY, REPAIR_WORDS, site.job.id, site.shownKey, ...privateIds()];
  markers.push(site.unitType.plan.storageKey);
  const before = await markedRows();

  expect(await walk(person, markers, { overrides: [{}, ownRecords ?? {}] })).toEqual([]);
  expect(await markedRows()).toEqual(before);
});

test("the job's own contractor reads the repair, and nothing of the owners, on any route", async () => {
  const { body } = await site.contractor.get(`/jobs/${site.job.id}`).expect(200);
  expect(body.job.locationNote).toContain(REPAIR_WORDS);
  expect(body.notes.map(({ kind }) => kind)).toEqual([
    "reject",
    "reopen",
    "chase",
    "comment",
    "comment",
    "stillToDo",
  ]);

  expect(await walk(site.contractor, [...IDENTITY, ...privateIds()])).toEqual([]);
});

test.each([
  ["a workmate", "workmate"],
  ["the main contractor", "main"],
])("%s reads the same, and nothing of the owners, on any route", async (_name, who) => {
  const { body } = await site[who].get(`/jobs/${site.job.id}`).expect(200);
  expect(body.job.locationNote).toContain(REPAIR_WORDS);

  expect(await walk(site[who], [...IDENTITY, ...privateIds()])).toEqual([]);
});

test("the changes feed tells outsiders nothing of the unit, and the contractor only of their job", async () => {
  const outsiders = [
    site.otherContractor,
    site.sibling,
    site.formerWorker,
    site.otherOwner,
    elsewhere.owner,
    elsewhere.staff,
  ];
  const [contractor, ...others] = await Promise.all(
    [site.contractor, ...outsiders].map((person) => follow(person, { slots: true })),
  );
  await move(site.owner, site.unassigned, "correct", { severity: "high" }).expect(200);
  await move(site.staff, site.job, "setTarget", { targetDate: dayAhead(25) }).expect(200);
  await site.owner.post("/messages/read").expect(200);
  await invite(site);

  const heard = await contractor.news();
  expect(kindsOf(heard)).toEqual(["defect", "message"]);
  expect(heard.filter(({ id }) => id)).toEqual([{ kind: "defect", id: site.job.id }]);
  for (const feed of others) expect(await feed.news()).toEqual([]);
});

test("a message's id opens its cases to nobody who could not see them", async () => {
  const { messages } = (await site.staff.get("/messages").expect(200)).body;
  const query = { messageId: messages.find(({ kind }) => kind === "lodged").id };
  expect((await site.staff.get("/defects", query)).body.defects).not.toEqual([]);
  expect((await site.otherOwner.get("/defects", query)).body.defects).toEqual([]);
  expect((await site.otherContractor.get("/jobs", query)).body.jobs).toEqual([]);
});

test("a contractor's search cannot be used to guess at what is hidden", async () => {
  const search = async (q) => (await site.contractor.get("/jobs", { q }).expect(200)).body.jobs;
  expect(await search(REPAIR_WORDS)).toHaveLength(2);
  for (const marker of IDENTITY) expect(await search(marker)).toEqual([]);
});

test("no copy of a photo has metadata, even for the person who took it", async () => {
  const sent = { method: "get", path: `/defects/${site.job.id}` };
  const { images } = await everythingFrom(site.owner, sent);
  expect(images).toHaveLength(16);
  for (const { body } of images) {
    const { exif, xmp, iptc, comments } = await sharp(body).metadata();
    expect([exif, xmp, iptc, comments].filter(Boolean)).toEqual([]);
  }
});

test("a photo's URL cannot be turned into another user's or another photo's", async () => {
  const { url } = (await site.contractor.get(`/media/${site.shownKey}`).expect(200)).body;
  await request().get(url).expect(200);
  await request().get(url.replace(site.contractor.id, site.staff.id)).expect(404);
  await request().get(url.replace(site.shownKey, site.privateKeys[0])).expect(404);
});

test("inviting the owner's email to another development does not reveal who has it", async () => {
  const { developmentId, staff } = elsewhere;
  const replies = [
    await invite(elsewhere, { email: OWNER.email }),
    (await staff.get("/invites", { developmentId }).expect(200)).body,
  ];
  const preview = await api().post("/invites/preview", { code: replies[0].code }).expect(200);
  const markers = [...OWNER.name.split(" "), OWNER.phone];
  expect(found(markers, JSON.stringify([...replies, preview.body]))).toEqual([]);
});

test("acceptance check 5: owner isolation", async () => {
  const theirs = await lodge(site, { by: site.otherOwner, unitId: site.otherUnit.id });
  const foreign = await site.owner.get(`/defects/${theirs.id}`).expect(404);
  const missing = await site.owner.get(`/defects/${site.unit.id}`).expect(404);

  expect(foreign.body).toEqual(missing.body);
  expect(Object.keys(foreign.body).sort()).toEqual(["code", "error"]);
  await site.otherOwner.get(`/defects/${theirs.id}`).expect(200);
});

test("a contractor who loses the job loses its text, messages and photos on every route", async () => {
  const { job } = (await site.contractor.get(`/jobs/${site.job.id}`).expect(200)).body;
  await move(site.staff, site.job, "assign", { contractorId: site.otherContractor.id }).expect(200);

  await request().get(job.photos[0].url).expect(404);
  const keys = job.photos.map(({ storageKey }) => storageKey);
  for (const person of [site.contractor, site.main]) {
    expect(await walk(person, [...IDENTITY, job.id, ...keys])).toEqual([]);
  }
});
