// "People at my unit". "Tiger" and "Lemon" are ordinary words, so only the list can hide them.

const { accept, invite, join, membershipPath } = require("../../support/access");
const { defectIn, messagesOf, move } = require("../../support/defects");
const { useServer } = require("../../support/server");
const { makeSite } = require("../../support/site");

const NOTE = "Tap drips, tiger has the key. 3100 2400";

useServer();
let site, path;
beforeEach(async () => {
  site = await makeSite();
  path = `/units/${site.unit.id}/people`;
});

const noteOf = async ({ id }) =>
  (await site.contractor.get(`/jobs/${id}`).expect(200)).body.job.locationNote;
const entriesOf = ({ body }) => body.people.map(({ entry }) => entry);

test("an entry hides what was written before and after it, until it is taken off", async () => {
  const { owner, staff, contractor } = site;
  const earlier = await defectIn(site, "assigned", { locationNote: NOTE });
  await move(staff, earlier, "chase", { note: "tiger is waiting" }).expect(200);
  expect(await noteOf(earlier)).toBe(NOTE);

  const added = await owner.post(path, { entries: ["Tiger 3100 2400"] }).expect(200);
  const later = await defectIn(site, "assigned", { locationNote: NOTE });
  const masked = "Tap drips, [hidden] has the key. [hidden]";
  expect([await noteOf(earlier), await noteOf(later)]).toEqual([masked, masked]);
  expect(JSON.stringify(await messagesOf(contractor))).not.toMatch(/tiger/i);

  expect(entriesOf(await owner.delete(`/unit-people/${added.body.people[0].id}`))).toEqual([]);
  expect(await noteOf(later)).toBe(NOTE);
});

test("one unit's list changes nothing in another", async () => {
  await site.staff.post(`/units/${site.otherUnit.id}/people`, { entries: ["Tiger"] }).expect(200);
  expect(await noteOf(await defectIn(site, "assigned", { locationNote: NOTE }))).toBe(NOTE);
});

test("a repeat adds nothing, and a list past its limit is refused whole", async () => {
  await site.owner.post(path, { entries: ["Tiger", "tiger"] }).expect(200);
  await site.staff.post(path, { entries: ["TIGER", "Lemon"] }).expect(200);
  const many = Array.from({ length: 49 }, (_, at) => `Guest ${at}`);
  expect((await site.owner.post(path, { entries: many }).expect(409)).body.code).toBe("listFull");
  expect(entriesOf(await site.owner.get(path))).toEqual(["Tiger", "Lemon"]);
});

test("an owner can list people when joining", async () => {
  const defect = await defectIn(site, "assigned", { locationNote: NOTE });
  await accept((await invite(site)).code, { people: ["Tiger"] }).expect(201);
  expect(await noteOf(defect)).not.toMatch(/tiger/);
  expect(entriesOf(await site.owner.get(path))).toEqual(["Tiger"]);
});

test("a buyer can neither see nor remove the seller's people, who stay hidden", async () => {
  const { owner, staff } = site;
  const defect = await defectIn(site, "assigned", { locationNote: NOTE });
  await owner.post(path, { entries: ["Tiger"] }).expect(200);
  const { body } = await staff.post(path, { entries: ["Lemon"] }).expect(200);
  await staff.delete(await membershipPath(site, owner)).expect(200);

  const buyer = await join(site);
  expect(entriesOf(await buyer.get(path))).toEqual([]);
  for (const { id } of body.people) await buyer.delete(`/unit-people/${id}`).expect(404);
  expect(entriesOf(await staff.get(path))).toEqual(["Tiger", "Lemon"]);
  expect(await noteOf(defect)).not.toMatch(/tiger/);
});
