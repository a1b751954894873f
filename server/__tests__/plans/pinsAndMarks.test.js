const { LIMITS } = require("../../../rules/limits");
const { defectIn, lodge, lodgement, move, reread, upload } = require("../support/defects");
const { addUnitType, isBlueAt, planImage, sendPlan } = require("../support/plans");
const { request, useServer } = require("../support/server");
const { makeSite } = require("../support/site");

useServer();

let site;
beforeEach(async () => {
  site = await makeSite();
});

const pin = { x: 0.25, y: 0.25 };
const RING = { kind: "ring", x: 0.3, y: 0.6 };
const ARROW = { kind: "arrow", from: { x: 0.1, y: 0.1 }, x: 0.5, y: 0.4 };

const jobOf = ({ id }) => site.contractor.get(`/jobs/${id}`).expect(200);
const tryLodging = async (fields) =>
  site.owner.post("/defects", await lodgement(site, site.owner, fields));

describe("a pin", () => {
  test.each([
    ["as drawn", false, pin],
    ["mirrored", true, { x: 0.75, y: 0.25 }],
  ])("is on the same spot of the contractor's plan, %s", async (way, mirrored, spot) => {
    await addUnitType(site, { mirroredUnitIds: mirrored ? [site.unit.id] : [] });
    const defect = await defectIn(site, "assigned", { pin: spot });
    const { job } = (await jobOf(defect)).body;

    expect([defect.pin, job.pin]).toEqual([spot, spot]);
    expect(await isBlueAt((await request().get(job.planUrl).expect(200)).body, spot)).toBe(true);
    await site.otherContractor.get(`/media/${job.plan.storageKey}`).expect(404);
    await move(site.staff, defect, "assign", { contractorId: site.otherContractor.id }).expect(200);
    await request().get(job.planUrl).expect(404);
  });

  test("keeps its plan when that is replaced or the type goes, even if it was sent late", async () => {
    const type = await addUnitType(site);
    const early = await lodge(site, { pin });
    await sendPlan(site.staff, type, await planImage(300, 300)).expect(200);
    const late = await lodge(site, { pin, planKey: type.plan.storageKey });
    expect((await lodge(site, { pin })).plan.width).toBe(300);
    await site.staff.delete(`/unit-types/${type.id}`).expect(200);

    const plan = { storageKey: type.plan.storageKey, width: 400, height: 200 };
    expect([(await reread(site, early)).plan, late.plan]).toEqual([plan, plan]);
    await site.owner.get(`/media/${plan.storageKey}`).expect(200);
  });

  test("is optional, and can be added, kept and taken off by corrections", async () => {
    await addUnitType(site);
    const defect = await lodge(site);
    const corrected = async (fields) =>
      (await move(site.owner, defect, "correct", fields).expect(200)).body.defect;

    expect(defect).toMatchObject({ pin: null, plan: null });
    expect(await corrected({ pin })).toMatchObject({ pin, plan: { width: 400 } });
    expect(await corrected({ severity: "low" })).toMatchObject({ pin, plan: { width: 400 } });
    expect(await corrected({ pin: null })).toMatchObject({ pin: null, plan: null });
  });

  test("is refused off the plan, without a plan, or on another development's", async () => {
    expect((await tryLodging({ pin })).body.code).toBe("noPlan");
    await addUnitType(site);
    const planKey = (await addUnitType(await makeSite())).plan.storageKey;
    expect((await tryLodging({ pin, planKey })).body.code).toBe("noPlan");
    expect((await tryLodging({ pin: { x: 1.01, y: 0 } })).status).toBe(422);
  });
});

describe("marks", () => {
  async function marked(person, marks) {
    const key = await upload(person);
    return { photoKeys: [key], photoMarks: { [key]: marks } };
  }

  test("from lodging, rejecting and a comment reach the contractor's copies", async () => {
    const { owner } = site;
    const defect = await defectIn(site, "done", await marked(owner, [RING, ARROW]));
    const note = "Still there";
    await move(owner, defect, "reject", { note, ...(await marked(owner, [ARROW])) }).expect(200);
    const comment = { note, to: "contractor", ...(await marked(owner, [RING])) };
    const { body } = await move(owner, defect, "comment", comment).expect(200);

    const { job, notes } = (await jobOf(defect)).body;
    expect(job.photos.map(({ marks }) => marks)).toEqual([[RING, ARROW], undefined, [ARROW]]);
    expect(job.photos[0].storageKey).not.toBe(defect.photos[0].storageKey);
    expect(body.defect.comments[0].photos[0].marks).toEqual([RING]);
    expect(notes.at(-1).photos[0].marks).toEqual([RING]);
  });

  test("stay through a correction that does not name them, and go when it clears them", async () => {
    const { photoKeys, photoMarks } = await marked(site.owner, [RING]);
    const defect = await lodge(site, { photoKeys, photoMarks });
    const marksAfter = async (fields) =>
      (await move(site.staff, defect, "correct", { photoKeys, ...fields }).expect(200)).body.defect
        .photos[0].marks;

    expect(await marksAfter({})).toEqual([RING]);
    expect(await marksAfter({ photoMarks: { [photoKeys[0]]: [] } })).toBeUndefined();
  });

  test("are refused past the limit, and on a photo that the request does not add", async () => {
    const tooMany = await marked(site.owner, Array(LIMITS.marksPerPhoto + 1).fill(RING));
    expect((await tryLodging(tooMany)).status).toBe(422);

    const defect = await defectIn(site, "assigned");
    const { storageKey } = (await jobOf(defect)).body.job.photos[0];
    const photoMarks = { [storageKey]: [RING] };
    await move(site.contractor, defect, "start", { photoMarks }).expect(422);
    const sly = { photoKeys: [storageKey], photoMarks, note: "Here", to: "staff" };
    await move(site.contractor, defect, "comment", sly).expect(422);
    expect((await reread(site, defect)).photos[0].marks).toBeUndefined();
  });
});
