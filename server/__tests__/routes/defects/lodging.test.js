const { randomUUID } = require("node:crypto");
const { cases } = require("../../../../rules/__tests__/fixtures/targets.json");
const { addDays, todayIn } = require("../../../../rules/dates");
const { daysRemainingLabel } = require("../../../../rules/targets");
const db = require("../../../database");
const { setClock } = require("../../support/clock");
const {
  common,
  defectIn,
  lodge,
  lodgement,
  move,
  reread,
  upload,
} = require("../../support/defects");
const { useServer } = require("../../support/server");
const { addPerson, makeSite } = require("../../support/site");

useServer();
let site;
beforeEach(async () => {
  site = await makeSite();
});
afterEach(() => jest.useRealTimers());

const today = () => todayIn("Asia/Singapore");
const countOf = async (person) => (await person.get("/defects/count")).body.count;

test("acceptance check 4: days remaining", async () => {
  expect(await lodge(site)).toMatchObject({
    caseNumber: 1,
    status: "lodged",
    round: 1,
    unitRef: "Blk 12 #05-34",
    targetDate: addDays(today(), 14),
    daysRemaining: 14,
    overdue: false,
    waitingOn: "staff",
    timeline: [{ action: "lodge", fromStatus: null, toStatus: "lodged", actorRole: "owner" }],
  });
});

test.each(cases)("lodged at $lodgedAt it reads $label at $now", async (each) => {
  const { developmentId, unit } = site;
  const ownerAt = (instant) => {
    setClock(instant);
    return addPerson("owner", { developmentId, unitId: unit.id });
  };
  await db.models.CatalogueItem.update(
    { repairDays: each.repairDays },
    { where: { developmentId } },
  );
  const { id } = await lodge(site, { by: await ownerAt(each.lodgedAt) });

  const reader = await ownerAt(each.now);
  const { defect } = (await reader.get(`/defects/${id}`)).body;
  expect([defect.targetDate, daysRemainingLabel(defect.daysRemaining)]).toEqual([
    each.targetDate,
    each.label,
  ]);
  const overdue = (await reader.get("/defects", { overdue: true })).body.defects;
  expect(overdue).toHaveLength(each.label.endsWith("overdue") ? 1 : 0);
});

test("a lost reply or a double tap makes one defect and one audit entry", async () => {
  const body = await lodgement(site, site.owner);
  const send = () => site.owner.post("/defects", body).expect(201);
  await Promise.all([send(), send(), send()]);
  expect((await send()).body.defect.timeline).toHaveLength(1);
  expect(await countOf(site.staff)).toBe(1);
  expect((await lodge(site)).caseNumber).toBe(2);
});

test("another sender cannot read a defect by repeating its id", async () => {
  const { id } = await lodge(site);
  const body = await lodgement(site, site.otherOwner, { id, unitId: site.otherUnit.id });
  const reply = await site.otherOwner.post("/defects", body).expect(409);
  expect(reply.body.defect).toBeUndefined();
});

test("case numbers are unique when many lodge at once", async () => {
  const defects = await Promise.all(Array.from({ length: 12 }, () => lodge(site)));
  expect(new Set(defects.map(({ caseNumber }) => caseNumber)).size).toBe(12);
});

test("something else needs a note and takes the default repair days", async () => {
  site = await makeSite({ defaultRepairDays: 21 });
  const other = { catalogueItemId: undefined, room: "Yard" };
  const blank = await lodgement(site, site.owner, { ...other, locationNote: " " });
  await site.owner.post("/defects", blank).expect(422);
  expect(await lodge(site, other)).toMatchObject({ item: "Something else", daysRemaining: 21 });
});

test("a defect keeps its wording and target when the catalogue changes", async () => {
  const defect = await lodge(site);
  const edit = { item: "Drummy tile", repairDays: 3, archivedAt: new Date() };
  await db.models.CatalogueItem.update(edit, { where: { id: site.item.id } });
  await move(site.owner, defect, "correct", { catalogueItemId: site.item.id }).expect(200);
  expect(await reread(site, defect)).toMatchObject({ item: "Hollow tile", daysRemaining: 14 });
  expect(await lodge(site)).toMatchObject({ item: "Drummy tile", daysRemaining: 3 });
});

test("a refused lodgement changes nothing", async () => {
  const elsewhere = await makeSite();
  const mine = await upload(site.owner);
  for (const [fields, status] of [
    [{ photoKeys: [] }, 422],
    [{ photoKeys: Array.from({ length: 7 }, () => randomUUID()) }, 422],
    [{ photoKeys: [mine, mine] }, 422],
    [{ photoKeys: [mine, await upload(site.otherOwner)] }, 422],
    [{ locationNote: "x".repeat(1001) }, 422],
    [{ unitId: site.otherUnit.id }, 404],
    [{ catalogueItemId: elsewhere.item.id }, 404],
    [{ ...common(site), by: undefined }, 403],
  ]) {
    const body = await lodgement(site, site.owner, { photoKeys: [mine], ...fields });
    await site.owner.post("/defects", body).expect(status);
  }
  expect(await countOf(site.staff)).toBe(0);
  expect((await lodge(site, { photoKeys: [mine] })).caseNumber).toBe(1);
});

test("acceptance check 10: no severity on common property", async () => {
  const defect = await lodge(site, { ...common(site), level: -1, severity: "high" });
  await site.staff.patch(`/defects/${defect.id}`, { severity: "low" }).expect(200);
  expect(await reread(site, defect)).toMatchObject({ isCommon: true, level: -1, severity: null });
});

test("a defect lodged after the liability period is accepted and flagged", async () => {
  const where = { id: site.developmentId };
  await db.models.Development.update({ liabilityEndsOn: addDays(today(), -1) }, { where });
  await db.models.Unit.update({ liabilityEndsOn: today() }, { where: { id: site.otherUnit.id } });
  const late = await lodge(site);
  const inTime = await lodge(site, { by: site.otherOwner, unitId: site.otherUnit.id });
  expect([late.afterLiability, inTime.afterLiability]).toEqual([true, false]);

  const flaggedAfter = async (model, id, liabilityEndsOn) => {
    await db.models[model].update({ liabilityEndsOn }, { where: { id } });
    const { body } = await site.staff.get("/defects", { afterLiability: true });
    return body.defects.map((defect) => defect.id);
  };
  expect(await flaggedAfter("Unit", site.otherUnit.id, null)).toEqual([late.id, inTime.id]);
  expect(await flaggedAfter("Unit", site.unit.id, today())).toEqual([inTime.id]);
  expect(await flaggedAfter("Development", site.developmentId, null)).toEqual([]);
});

describe("correcting", () => {
  test("the owner changes wording and photos, and staff can see what was there", async () => {
    const [kept, dropped, added] = await Promise.all([1, 2, 3].map(() => upload(site.owner)));
    const defect = await lodge(site, { photoKeys: [dropped, kept] });
    const correction = { room: "Yard", locationNote: "Under the tap", photoKeys: [added, kept] };
    await move(site.owner, defect, "correct", correction).expect(200);

    const after = await reread(site, defect);
    expect(after).toMatchObject({ room: "Yard", item: "Something else", daysRemaining: 14 });
    expect(after.photos.map(({ storageKey }) => storageKey)).toEqual([added, kept]);
    expect(after.timeline[1].detail.before).toMatchObject({
      room: "Kitchen",
      locationNote: "By the sink",
      photoKeys: [dropped, kept],
    });
    await site.staff.get(`/media/${dropped}`).expect(200);
  });

  test("a correction that names the photos it saw leaves others' changes alone", async () => {
    const uploads = (count) => Promise.all(Array.from({ length: count }, () => upload(site.owner)));
    const [kept, goneFirst, goneSecond, addedFirst, addedSecond] = await uploads(5);
    const seenPhotoKeys = [kept, goneFirst, goneSecond];
    const defect = await lodge(site, { photoKeys: seenPhotoKeys });
    const correct = (photoKeys) =>
      move(site.owner, defect, "correct", { photoKeys, seenPhotoKeys });
    await correct([kept, goneSecond, addedFirst]).expect(200);
    await correct([kept, goneFirst, addedSecond]).expect(200);

    const tooMany = await correct([kept, ...(await uploads(4))]).expect(422);
    expect(tooMany.text).toMatch(/Someone else has changed/);
    const { photos } = await reread(site, defect);
    expect(photos.map(({ storageKey }) => storageKey)).toEqual([kept, addedSecond, addedFirst]);
  });

  test("once assigned only staff can, and the contractor reads the correction", async () => {
    const defect = await defectIn(site, "assigned");
    await move(site.owner, defect, "correct", { locationNote: "Late" }).expect(409);
    await move(site.staff, defect, "correct", { locationNote: "Left, call 91234567" }).expect(200);
    const { job } = (await site.contractor.get(`/jobs/${defect.id}`)).body;
    expect(job.locationNote).toBe("Left, call [hidden]");
  });
});
