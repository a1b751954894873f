// Triage: what a new case comes with, two staff at once, taking a slip back, and saved reasons.

const { MOST_REASONS, STARTER_REASONS } = require("../../../../rules/triage");
const db = require("../../../database");
const defects = require("../../support/defects");
const { useServer } = require("../../support/server");
const { addPerson, makeSite } = require("../../support/site");

const { common, defectIn, lodge, messagesOf, move, reread, upload } = defects;

useServer();

let site, developmentId, colleague;

beforeEach(async () => {
  site = await makeSite();
  ({ developmentId } = site);
  colleague = await addPerson("staff", { developmentId, displayName: "Priya Nair" });
});

const page = async (query) =>
  (await site.staff.get("/triage", { developmentId, ...query }).expect(200)).body;
const listed = async (query) => (await page(query)).cases.map(({ defect }) => defect.id);

test("new cases come by unit, with every photo, the contractor's words and open twins", async () => {
  const lobby = await lodge(site, common(site));
  const elsewhere = await lodge(site, { by: site.otherOwner, unitId: site.otherUnit.id });
  await defectIn(site, "closed");
  const twin = await defectIn(site, "assigned");
  const photoKeys = [await upload(site.owner), await upload(site.owner)];
  const defect = await lodge(site, { photoKeys, locationNote: "By the sink, call 9123 4567" });

  const { cases, twins } = await page();
  expect(cases.map((each) => each.defect.id)).toEqual([defect.id, elsewhere.id, lobby.id]);
  expect(cases[0].defect.photos.map(({ storageKey }) => storageKey)).toEqual(photoKeys);
  expect(cases[0].job.locationNote).toBe("By the sink, call [hidden]");
  expect(cases.map(({ twinIds }) => twinIds)).toEqual([[twin.id], [], []]);
  expect(twins).toMatchObject([{ id: twin.id, firmName: "Ace Tiling" }]);
  expect(await listed({ block: "14" })).toEqual([elsewhere.id]);
});

test("a case whose owner was asked comes back with the answer", async () => {
  const defect = await lodge(site);
  const asking = { to: "owner", ready: "whichSpot", question: true, ifNew: true };
  await move(site.staff, defect, "comment", asking).expect(200);
  expect(await listed()).toEqual([]);
  await move(site.owner, defect, "comment", { to: "staff", note: "Left of the hob" }).expect(200);
  expect(await listed()).toEqual([defect.id]);
});

test("a decision on a new case never overrules one that was made meanwhile", async () => {
  const defect = await lodge(site);
  const [ace, bright] = [site.contractor, site.otherContractor].map(({ firmId }) => ({ firmId }));
  await move(colleague, defect, "assign", { ...ace, ifNew: true }).expect(200);

  await move(site.staff, defect, "assign", { ...ace, ifNew: true }).expect(200);
  for (const [action, fields] of [
    ["assign", bright],
    ["close", { note: "Not a defect" }],
  ]) {
    const { body } = await move(site.staff, defect, action, { ...fields, ifNew: true }).expect(409);
    expect(body).toMatchObject({
      code: "alreadyTriaged",
      error: "Priya Nair had already assigned this case, and Ace Tiling has it.",
    });
  }
  const { timeline, firmName } = await reread(site, defect);
  expect([firmName, timeline.length]).toEqual(["Ace Tiling", 2]);
});

test("the guard tells an owner nothing about staff", async () => {
  const defect = await lodge(site);
  await move(colleague, defect, "assign", { firmId: site.contractor.firmId }).expect(200);
  const { text } = await move(site.owner, defect, "withdraw", { ifNew: true }).expect(409);
  expect(text).not.toContain("Priya");
});

test("taking back makes a case new in the same round, and tells whoever had been told", async () => {
  const [assigned, closed] = [await defectIn(site, "assigned"), await lodge(site)];
  await move(site.staff, closed, "close", { note: "Twice", duplicateOf: assigned.id }).expect(200);

  for (const defect of [assigned, closed]) {
    const { body } = await move(site.staff, defect, "takeBack").expect(200);
    expect(body.defect).toMatchObject({ status: "lodged", round: 1, firmId: null, closedAt: null });
  }
  await site.contractor.get(`/jobs/${assigned.id}`).expect(404);
  expect((await messagesOf(site.contractor))[0]).toMatch(/went to another contractor/);
  expect((await messagesOf(site.owner))[0]).toMatch(/was reopened by staff/);
  expect(await listed()).toEqual([assigned.id, closed.id]);
});

test("work that has started, a confirmed repair and a withdrawal cannot be taken back", async () => {
  const withdrawn = await lodge(site);
  await move(site.owner, withdrawn, "withdraw").expect(200);
  const others = [await defectIn(site, "inProgress"), await defectIn(site, "closed")];
  for (const defect of [withdrawn, ...others]) {
    await move(site.staff, defect, "takeBack").expect(409);
  }
});

test("staff see which units the others are at, until they leave or fall silent", async () => {
  const desks = async (person) => (await person.get("/triage/desks", { developmentId })).body.desks;
  const hold = (places) => colleague.put("/triage/desk", { developmentId, places });
  const places = [site.unit.id, "common"];

  await hold(places);
  expect(await desks(site.staff)).toEqual([{ name: "Priya Nair", places }]);
  expect(await desks(colleague)).toEqual([]);
  await hold([]);
  expect(await desks(site.staff)).toEqual([]);
  await hold(places);
  await db.rows("UPDATE triage_desks SET at = at - interval '6 minutes'");
  expect(await desks(site.staff)).toEqual([]);
});

test("saved reasons are shared, saved once, removed, and no more than there are keys", async () => {
  const set = (fields) => site.staff.put("/triage/reasons", { developmentId, ...fields });
  const own = { reason: "notADefect", note: "Owner's own fitting." };
  await set(own).expect(200);
  await set(own).expect(200);
  await set({ ...STARTER_REASONS[0], saved: false }).expect(200);
  const { reasons } = (await colleague.get("/triage/reasons", { developmentId })).body;
  expect(reasons).toEqual([...STARTER_REASONS.slice(1), own]);

  for (let count = reasons.length; count < MOST_REASONS; count++) {
    await set({ note: `Reason ${count}` }).expect(200);
  }
  await set({ note: "One too many" }).expect(422);
});
