// How firms come to be, and what staff do with them.

const { accept, invite, join } = require("../support/access");
const { follow, kindsOf } = require("../support/changes");
const { defectIn, lodge, move, reread } = require("../support/defects");
const { jobIdsOf, makeSiteWithFirms } = require("../support/firms");
const { useServer } = require("../support/server");

useServer();

let site, staff, developmentId, contractor, workmate, main, sibling, otherContractor;

beforeEach(async () => {
  site = await makeSiteWithFirms();
  ({ staff, developmentId, contractor, workmate, main, sibling, otherContractor } = site);
});

const firmsOf = async (person) => (await person.get("/firms", { developmentId })).body.firms;
const firmOf = ({ user }) => user.memberships[0].firmId;
const joinAs = (companyName) => join(site, { role: "contractor", companyName });
const change = ({ firmId }, fields) => staff.patch(`/firms/${firmId}`, fields);
const merge = ({ firmId }, into) => staff.post(`/firms/${firmId}/merge`, { intoId: into.firmId });
const choose = (fields) =>
  staff.put("/usual-contractors", { developmentId, category: "Floor", ...fields }).expect(200);

test("a company name joins its firm whatever its case or spacing, and no name is a firm of one", async () => {
  for (const name of ["ace tiling", "AceTiling", "Ace\u00a0Tiling", "Ａｃｅ Tiling"]) {
    expect(firmOf(await joinAs(name))).toBe(contractor.firmId);
  }
  const [one, namesake] = [await joinAs(), await joinAs()];
  expect(firmOf(one)).not.toBe(firmOf(namesake));

  // A name that a contractor chooses for themselves draws nobody into their firm.
  await one.patch("/me", { displayName: "Zenith Glass" }).expect(200);
  expect((await firmsOf(one))[0].name).toBe("Zenith Glass");
  expect(firmOf(await joinAs("Zenith Glass"))).not.toBe(firmOf(one));
});

test("a contractor lists only their own firms, and is told only workmates' names", async () => {
  const named = async (person) =>
    (await firmsOf(person)).map(({ name, workers }) => [name, workers.length]);
  expect(await named(workmate)).toEqual([["Ace Tiling", 2]]);
  expect(await named(main)).toEqual([
    ["Ace Tiling", 0],
    ["Keystone Builders", 1],
    ["Meranti Joinery", 0],
  ]);
  expect(await named(staff)).toHaveLength(4);
});

test("a new name shows on its cases, and an invite under the old one still joins", async () => {
  const defect = await defectIn(site, "assigned");
  const { code } = await invite(site, { role: "contractor", companyName: "ace tiling" });
  const feed = await follow(staff);
  await change(contractor, { name: "Ace Stoneworks" }).expect(200);

  expect(kindsOf(await feed.news())).toContain("all");
  expect((await reread(site, defect)).firmName).toBe("Ace Stoneworks");
  expect(firmOf((await accept(code).expect(201)).body)).toBe(contractor.firmId);
  expect((await change(sibling, { name: "ACESTONEWORKS" })).body.code).toBe("firmExists");
});

test("firms are at most two levels deep, within one development", async () => {
  await change(main, { parentId: otherContractor.firmId }).expect(409);
  await change(otherContractor, { parentId: contractor.firmId }).expect(409);
  await merge(main, otherContractor).expect(200);
  const elsewhere = await makeSiteWithFirms();
  await change(sibling, { parentId: sibling.firmId }).expect(422);
  await change(sibling, { parentId: elsewhere.main.firmId }).expect(422);
  await merge(sibling, elsewhere.main).expect(422);
  await change(elsewhere.main, { name: "Taken over" }).expect(404);
});

test("merging moves workers, jobs, usual work and invites, and leaves jobs as they were", async () => {
  const job = await defectIn(site, "inProgress");
  await choose({ firmId: contractor.firmId });
  const { code } = await invite(site, { role: "contractor", companyName: "Ace Tiling" });
  const { body } = await merge(contractor, otherContractor).expect(200);

  expect(body.firm).toMatchObject({ name: "Bright Paint", parentId: null, workers: { length: 3 } });
  expect(await reread(site, job)).toMatchObject({
    status: "inProgress",
    firmName: "Bright Paint",
    contractorId: contractor.id,
  });
  expect([await jobIdsOf(otherContractor), await jobIdsOf(main)]).toEqual([[job.id], []]);
  const next = await move(staff, await lodge(site), "assign", { usual: true });
  expect(next.body.defect.firmId).toBe(body.firm.id);
  expect(firmOf((await accept(code).expect(201)).body)).toBe(body.firm.id);
  await merge(contractor, otherContractor).expect(404);
});

test("a main contractor merged into one of its firms leaves that firm over the rest", async () => {
  await merge(main, contractor).expect(200);
  expect(await firmsOf(workmate)).toMatchObject([
    { id: contractor.firmId, parentId: null },
    { id: sibling.firmId, parentId: contractor.firmId },
  ]);
});

test("an item's usual firm comes before its category's, while it has workers", async () => {
  const usualFor = async () =>
    (await move(staff, await lodge(site), "assign", { usual: true })).body.defect;
  await choose({ contractorId: workmate.id });
  await choose({ item: "Cracked tile", firmId: main.firmId });
  expect(await usualFor()).toMatchObject({ firmName: "Ace Tiling", contractorId: workmate.id });

  await choose({ item: "Hollow tile", firmId: sibling.firmId });
  await staff.patch(`/catalogue/${site.item.id}`, { item: "Drummy tile" }).expect(200);
  expect(await usualFor()).toMatchObject({ firmName: "Meranti Joinery", contractorId: null });
  for (const { membershipId } of [sibling, workmate])
    await staff.delete(`/memberships/${membershipId}`);
  expect(await usualFor()).toMatchObject({ firmName: "Ace Tiling", contractorId: null });
});

test("assigning at lodgement is off until staff turn it on, and is recorded against them", async () => {
  const turn = (on) =>
    staff.put("/usual-contractors/at-lodgement", { developmentId, on }).expect(200);
  await choose({ firmId: contractor.firmId });
  expect((await lodge(site)).status).toBe("lodged");

  await turn(true);
  const defect = await lodge(site);
  expect(defect).toMatchObject({ status: "assigned", firmId: contractor.firmId });
  expect((await reread(site, defect)).timeline[1]).toMatchObject({
    action: "assign",
    actorId: staff.id,
    detail: { automatic: true },
  });
  expect(await jobIdsOf(workmate)).toEqual([defect.id]);
  expect((await lodge(site, { catalogueItemId: undefined, room: "Kitchen" })).status).toBe(
    "lodged",
  );

  await turn(false);
  expect((await lodge(site)).status).toBe("lodged");
});

test.each([
  ["its last worker leaves", () => staff.delete(`/memberships/${sibling.membershipId}`)],
  ["it is merged", () => merge(sibling, otherContractor)],
])("jobs assigned to a firm just as %s are never left with nobody", async (_when, upheaval) => {
  const defects = [];
  for (let count = 0; count < 6; count += 1) defects.push(await lodge(site));
  const assign = (defect) => move(staff, defect, "assign", { firmId: sibling.firmId });
  const replies = await Promise.all([
    ...defects.slice(0, 3).map(assign),
    upheaval().expect(200),
    ...defects.slice(3).map(assign),
  ]);

  expect(replies.filter(({ status }) => ![200, 422].includes(status))).toEqual([]);
  expect((await staff.get("/defects/count", { firmId: sibling.firmId })).body.count).toBe(0);
});
