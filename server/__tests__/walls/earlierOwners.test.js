// A unit that changes hands: the buyer gets the contractor's copy of all that came before them.

const { randomUUID } = require("node:crypto");
const { defectIn, lodge, move, reread, upload } = require("../support/defects");
const { api, request, useServer } = require("../support/server");
const { addPerson, makeSite } = require("../support/site");

useServer();

const SELLER = /Oliver|9123 ?4567/;
let site, staff, unitId;

beforeEach(async () => {
  site = await makeSite();
  ({ staff } = site);
  unitId = site.unit.id;
});

const transfer = async (...owners) =>
  (await staff.post(`/units/${unitId}/transfer`, { owners }).expect(200)).body.invites;

async function sell() {
  const [{ code }] = await transfer({ email: `${randomUUID()}@example.com`, name: "Siti" });
  const { body } = await api()
    .post("/invites/accept", {
      code,
      displayName: "Siti",
      credential: { password: "a new home of ours" },
    })
    .expect(({ ok }) => expect(ok).toBe(true));
  return api(body.accessToken);
}

async function sign(signerName, defect, note) {
  const { status, round } = await reread(site, defect);
  const marks = [{ defectId: defect.id, status, round, accepted: false, note }];
  const body = { id: randomUUID(), unitId, signerName, signatureKey: await upload(staff), marks };
  return (await staff.post("/inspections", body).expect(201)).body.inspection;
}

const read = async (person, path, query) => (await person.get(path, query).expect(200)).body;

test("the buyer gets no name, number, original photo or signature of the seller's", async () => {
  const defect = await defectIn(site, "done", { locationNote: "Loose, call Oliver 9123 4567" });
  await move(site.owner, defect, "reject", { note: "Still loose - Oliver" }).expect(200);
  await staff.post("/walk-ins", { unitId }).expect(201);
  const sellers = await sign("Oliver Tan", defect, "Ring Oliver first");
  const buyer = await sell();
  const buyers = await sign("Siti", defect, "Ring Siti first");

  await site.owner.get(`/defects/${defect.id}`).expect(404);
  const paths = ["", "/contractor-words", "/contractor-view"].map(
    (part) => `/defects/${defect.id}${part}`,
  );
  const replies = await Promise.all([
    ...paths.map((path) => read(buyer, path)),
    ...[sellers, buyers].map(({ id }) => read(buyer, `/inspections/${id}`)),
    ...["/defects", "/inspections", "/bookings"].map((path) => read(buyer, path, { unitId })),
  ]);
  expect(JSON.stringify(replies)).not.toMatch(SELLER);
  const [{ defect: seen }, , , earlier, own] = replies;
  expect(seen.fromEarlierOwner).toBe(true);
  expect(seen.locationNote).toMatch(/^Loose, call/);
  expect(earlier.inspection).toMatchObject({ signerName: "an earlier owner", signature: null });
  expect(own.inspection).toMatchObject({
    signerName: "Siti",
    items: [{ note: "Ring Siti first" }],
  });

  const original = defect.photos.find(({ phase }) => phase === "before").storageKey;
  await buyer.get(`/media/${original}`).expect(404);
  await buyer.get(`/media/${sellers.signatureKey}`).expect(404);
  await buyer.get(`/media/${buyers.signatureKey}`).expect(200);
  expect(seen.photos).toHaveLength(2);
  for (const { url } of seen.photos) await request().get(url).expect(200);

  const found = async (person, q) => (await read(person, "/defects", { unitId, q })).defects.length;
  expect([await found(buyer, "Oliver"), await found(buyer, "loose")]).toEqual([0, 1]);
  expect(await found(staff, "Oliver")).toBe(1);
  expect((await read(staff, `/inspections/${sellers.id}`)).inspection.signerName).toBe(
    "Oliver Tan",
  );
});

test("the buyer gets the contractor's copy of earlier comments, and their own as written", async () => {
  const defect = await defectIn(site, "assigned");
  const say = (person, to, note, photoKeys) =>
    move(person, defect, "comment", { to, note, photoKeys }).expect(200);
  const [original, ofStaff] = [await upload(site.owner), await upload(staff)];
  await say(site.owner, "staff", "Loose, call Oliver 9123 4567", [original]);
  await say(site.contractor, "owner", "Which tile, Oliver?");
  await say(staff, "staff", "Oliver is selling", [ofStaff]);
  const buyer = await sell();
  const { comments } = (await say(buyer, "staff", "Ask Siti")).body.defect;

  expect(JSON.stringify(comments)).not.toMatch(SELLER);
  expect(comments.map(({ text }) => text)).toEqual([
    expect.stringMatching(/^Loose, call/),
    "Which tile, [hidden]?",
    "Ask Siti",
  ]);
  await request().get(comments[0].photos[0].url).expect(200);
  for (const key of [original, ofStaff]) await buyer.get(`/media/${key}`).expect(404);
});

test("what the buyer writes is theirs to read, and their correction keeps the seller's photo", async () => {
  const earlier = await lodge(site, { locationNote: "Ask Oliver" });
  const buyer = await sell();
  const own = await lodge(site, { by: buyer, locationNote: "Ask Siti" });
  expect(own.locationNote).toBe("Ask Siti");

  const { photos } = (await read(buyer, `/defects/${earlier.id}`)).defect;
  const photoKeys = [photos[0].storageKey, await upload(buyer)];
  const { body } = await move(buyer, earlier, "correct", { locationNote: "Ask Siti", photoKeys });
  expect(body.defect.locationNote).toBe("Ask Siti");
  expect(body.defect.photos.map(({ storageKey }) => storageKey)).toEqual(photoKeys);
  expect((await reread(site, earlier)).photos[0].storageKey).toBe(earlier.photos[0].storageKey);
});

test("a joint owner who stays, and whoever joins them, still read everything", async () => {
  const { developmentId, owner } = site;
  const leaver = await addPerson("owner", { developmentId, unitId });
  const { id } = await lodge(site, { by: leaver, locationNote: "Ask Oliver" });
  const waiting = { developmentId, unitId, role: "owner", email: "tenant@example.com" };
  await staff.post("/invites", waiting).expect(201);

  expect(await transfer({ email: owner.email })).toEqual([]);
  await leaver.get(`/defects/${id}`).expect(404);
  expect((await read(staff, "/invites", { developmentId })).invites[0].state).toBe("revoked");
  const joiner = await addPerson("owner", { developmentId, unitId });
  expect((await read(joiner, `/defects/${id}`)).defect.locationNote).toBe("Ask Oliver");
});

test("ending an owner's access and inviting another hides as much as a transfer", async () => {
  const { developmentId, owner } = site;
  const { id } = await lodge(site, { locationNote: "Ask Oliver" });
  const { memberships } = await read(staff, "/memberships", { developmentId });
  await staff.delete(`/memberships/${memberships.find((m) => m.email === owner.email).id}`);
  const buyer = await addPerson("owner", { developmentId, unitId });
  expect((await read(buyer, `/defects/${id}`)).defect.locationNote).toBe("Ask [hidden]");
});

test("a transfer that cannot invite its owner changes nothing", async () => {
  const { id } = await lodge(site);
  await staff.post(`/units/${unitId}/transfer`, { owners: [{ email: staff.email }] }).expect(409);
  expect((await read(site.owner, `/defects/${id}`)).defect.fromEarlierOwner).toBeUndefined();
});

test("a note that the buyer corrects does not uncover the seller's in an inspection", async () => {
  const defect = await lodge(site, { locationNote: "Loose, call Oliver 9123 4567" });
  await staff.post("/walk-ins", { unitId }).expect(201);
  const sellers = await sign("Oliver Tan", defect, "Still loose");
  const buyer = await sell();
  const before = await sign("Siti", defect, "Still loose");
  await move(buyer, defect, "correct", { locationNote: "Loose, call Siti" }).expect(200);
  const after = await sign("Siti", defect, "Still loose");

  const noteIn = async ({ id }) =>
    (await read(buyer, `/inspections/${id}`)).inspection.items[0].locationNote;
  for (const inspection of [sellers, before]) {
    expect(await noteIn(inspection)).toMatch(/^Loose, call/);
    expect(await noteIn(inspection)).not.toMatch(SELLER);
  }
  expect(await noteIn(after)).toBe("Loose, call Siti");
});

test("the seller's name for a room reaches no calendar file, inspection or filter of the buyer's", async () => {
  const room = "Oliver's room";
  const defect = await defectIn(site, "assigned", { catalogueItemId: undefined, room });
  await move(staff, defect, "setVisit", { visitAt: "2098-03-03T02:00:00Z" }).expect(200);
  await staff.post("/walk-ins", { unitId }).expect(201);
  const shown = { room, category: "Floor", item: "Hollow tile", locationNote: "Ask Oliver" };
  const neverSent = { defectId: randomUUID(), status: "lodged", round: 1, accepted: false, shown };
  const signing = { id: randomUUID(), unitId, signerName: "Oliver Tan", marks: [neverSent] };
  const late = { signatureKey: await upload(staff), signedAt: new Date().toISOString() };
  await staff.post("/inspections", { ...signing, ...late }).expect(201);
  const buyer = await sell();

  const { text } = await buyer.get(`/defects/${defect.id}/visit.ics`).expect(200);
  expect(text).toMatch("[hidden]");
  const { inspection } = await read(buyer, `/inspections/${signing.id}`);
  expect(inspection.unapplied).toHaveLength(2);
  expect(text + JSON.stringify(inspection)).not.toMatch(SELLER);
  const countFor = async (person) => (await read(person, "/defects/count", { unitId, room })).count;
  expect([await countFor(buyer), await countFor(staff)]).toEqual([0, 1]);
});

test("a contractor reads their own notes as typed, and everyone else a masked copy", async () => {
  const { contractor, owner, developmentId } = site;
  const workmate = await addPerson("contractor", { developmentId, companyName: "Ace Tiling" });
  await owner.post(`/units/${unitId}/people`, { entries: ["Oliver"] }).expect(200);
  const defect = await defectIn(site, "inProgress");
  const note = "ask Oliver";
  await move(contractor, defect, "cantDo", { reason: "noAccess", note }).expect(200);
  const photoKeys = [await upload(contractor)];
  await move(contractor, defect, "markDone", { note, photoKeys }).expect(200);
  await move(owner, defect, "reject", { note }).expect(200);

  const notesAt = async (person, path) => (await read(person, path)).notes.map(({ text }) => text);
  const masked = ["No access: ask [hidden]", "ask [hidden]", "ask [hidden]"];
  const [job, preview] = [`/jobs/${defect.id}`, `/defects/${defect.id}/contractor-view`];
  expect(await notesAt(contractor, job)).toEqual([`No access: ${note}`, note, masked[2]]);
  expect(await notesAt(workmate, job)).toEqual(masked);
  expect(await notesAt(owner, preview)).toEqual(masked);
  expect(await notesAt(await sell(), preview)).toEqual(masked);
});
