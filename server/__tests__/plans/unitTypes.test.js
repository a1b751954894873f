const { LIMITS } = require("../../../rules/limits");
const { parseUnitList } = require("../../../rules/unitList");
const { addUnitType, isBlueAt, planImage, planPdf, sendPlan } = require("../support/plans");
const { request, useServer } = require("../support/server");
const { makeSite } = require("../support/site");

useServer();

let site;
beforeEach(async () => {
  site = await makeSite();
});

const typesOf = async (person) =>
  (await person.get("/unit-types", { developmentId: site.developmentId }).expect(200)).body
    .unitTypes;
const pictureOf = async ({ url }) => (await request().get(url).expect(200)).body;
const [LEFT, RIGHT] = [0.25, 0.75].map((x) => ({ x, y: 0.25 }));

test("an owner gets only their own type, their own unit and their way round of the plan", async () => {
  const { unit, otherUnit, owner, otherOwner } = site;
  const type = await addUnitType(site, { mirroredUnitIds: [otherUnit.id], rooms: ["kitchen "] });
  await addUnitType(site, { name: "C1", unitIds: [] });

  expect(await typesOf(site.staff)).toHaveLength(2);
  const [[own], [mirrored]] = [await typesOf(owner), await typesOf(otherOwner)];
  expect(await typesOf(owner)).toHaveLength(1);
  expect(own).toMatchObject({ rooms: ["Kitchen"], unitIds: [unit.id], mirroredPlan: null });
  expect(mirrored).toMatchObject({ mirroredUnitIds: [otherUnit.id], plan: null });
  expect(await isBlueAt(await pictureOf(own.plan), LEFT)).toBe(true);
  expect(await isBlueAt(await pictureOf(mirrored.mirroredPlan), RIGHT)).toBe(true);
  await owner.get(`/media/${type.mirroredPlan.storageKey}`).expect(404);
});

test("a unit has one type at most, and leaves it when given another or when it is removed", async () => {
  const { staff, unit, developmentId } = site;
  const first = await addUnitType(site, { mirroredUnitIds: [unit.id] });
  const second = await addUnitType(site, { name: "C1" });
  const unitNow = async () => (await staff.get("/units", { developmentId })).body.units[0];
  expect((await typesOf(staff)).map(({ unitIds }) => unitIds)).toEqual([[], [unit.id]]);
  expect(await unitNow()).toMatchObject({ unitTypeId: second.id, mirrored: false });

  await staff.patch(`/units/${unit.id}`, { unitTypeId: first.id, mirrored: true }).expect(200);
  await staff.patch(`/unit-types/${first.id}`, { name: "B3" }).expect(200);
  expect(await unitNow()).toMatchObject({ unitTypeId: first.id, mirrored: true });
  await staff.delete(`/unit-types/${first.id}`).expect(200);
  expect(await unitNow()).toMatchObject({ unitTypeId: null, mirrored: false });
});

test("a twin name, an unknown room or another development's unit adds nothing", async () => {
  const { staff, developmentId } = site;
  await addUnitType(site);
  const add = (fields) => staff.post("/unit-types", { developmentId, name: "C1", ...fields });
  await add({ name: "b 2" }).expect(409);
  expect((await add({ rooms: ["Attic"] }).expect(422)).body.error).toContain("Attic");
  await add({ unitIds: [(await makeSite()).unit.id] }).expect(404);
  expect(await typesOf(staff)).toHaveLength(1);
});

test("renaming a catalogue room follows into types", async () => {
  await addUnitType(site);
  const renaming = { developmentId: site.developmentId, room: "Kitchen", name: "Dry kitchen" };
  await site.staff.post("/catalogue/rename-room", renaming).expect(200);
  expect((await typesOf(site.owner))[0].rooms).toEqual(["Dry kitchen"]);
});

test("a unit list gives types to new units and to those that are there", async () => {
  const { staff, developmentId, unit } = site;
  await addUnitType(site, { unitIds: [] });
  const list = "Block,Level,Unit,Unit type\n12,5,34,b2 (M)\n12,6,34,C1\n12,7,34,\n";
  const sent = staff.post("/units/import").query({ developmentId }).type("text/csv").send(list);
  const { units } = (await sent.expect(201)).body;

  expect(await typesOf(staff)).toMatchObject([
    { name: "B2", unitIds: [unit.id], mirroredUnitIds: [unit.id] },
    { name: "C1", rooms: [], unitIds: [units[1].id], mirroredUnitIds: [] },
  ]);
  expect(units[2].unitTypeId).toBeNull();
});

test.each([
  ["B2,", { type: "B2", mirrored: false }],
  ["B2,Yes", { type: "B2", mirrored: true }],
  ["B2 mirrored,", { type: "B2", mirrored: true }],
  ["B2m,no", { type: "B2m", mirrored: false }],
  ["B2,perhaps", undefined],
])("a list reads the type and mirror cells %s", (cells, expected) => {
  const [record] = parseUnitList(`Block,Level,Unit,Type,Mirrored\n12,5,34,${cells}`).records;
  expect(record && { type: record.type, mirrored: record.mirrored }).toEqual(expected);
});

test("a large image is kept at the limit, and a mirrored drawing replaces only the mirror", async () => {
  const type = await addUnitType(site, { plan: await planImage(4000, 1000) });
  expect(type.plan).toMatchObject({ width: LIMITS.planEdge, height: 750 });

  const sent = sendPlan(site.staff, type, await planImage(), { mirrored: true });
  const { plan, mirroredPlan } = (await sent.expect(200)).body.unitType;
  expect(plan.storageKey).toBe(type.plan.storageKey);
  expect(await isBlueAt(await pictureOf(mirroredPlan), LEFT)).toBe(true);
});

test("a page of a PDF becomes the plan, however large the sheet", async () => {
  const pdf = planPdf([600, 300], [7000, 14000]);
  const type = await addUnitType(site, { plan: pdf });
  expect(type.plan).toMatchObject({ width: 3000, height: 1500 });
  expect(await isBlueAt(await pictureOf(type.plan), LEFT)).toBe(true);
  expect(await isBlueAt(await pictureOf(type.plan), RIGHT)).toBe(false);

  const { body } = await sendPlan(site.staff, type, pdf, { page: 2 }).expect(200);
  expect(body.unitType.plan).toMatchObject({ width: 1500, height: 3000 });
  const beyond = await sendPlan(site.staff, type, pdf, { page: 3 }).expect(422);
  expect(beyond.body.error).toBe("That PDF has only 2 pages.");
}, 60_000);

test.each([
  [415, /damaged/, Buffer.from("%PDF-1.7 and no more")],
  [415, /not a usable plan/, Buffer.from("<svg></svg>")],
  [413, /15 MB/, Buffer.alloc(LIMITS.imageBytes + 1)],
])("an unusable plan gets a %s that says %s, and the old one stays", async (status, why, file) => {
  const type = await addUnitType(site);
  expect((await sendPlan(site.staff, type, file).expect(status)).body.error).toMatch(why);
  expect((await typesOf(site.staff))[0].plan.storageKey).toBe(type.plan.storageKey);
});
