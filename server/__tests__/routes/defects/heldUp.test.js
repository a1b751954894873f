// "Can't do" and "chased": facts that are stored once, and read alike by staff and the contractor.

const { randomUUID } = require("node:crypto");
const { common, defectIn, messagesOf, move, reread, upload } = require("../../support/defects");
const { useServer } = require("../../support/server");
const { makeSite } = require("../../support/site");

useServer();
let site, staff, contractor;
beforeAll(async () => {
  site = await makeSite();
  ({ staff, contractor } = site);
});

const COMING = "2098-03-03T10:00:00+08:00";

async function heldUp(status = "assigned", reason = "noAccess") {
  const defect = await defectIn(site, status);
  await move(staff, defect, "setVisit", { visitAt: COMING }).expect(200);
  await move(contractor, defect, "cantDo", { reason, note: "Door locked" }).expect(200);
  return defect;
}

/** The job's facts, which must be the same alone, in the list and to staff. */
async function factsOf({ id }, reader = contractor) {
  const [facts] = (await reader.get(`/jobs/${id}`).expect(200)).body.facts;
  expect((await reader.get("/jobs?limit=200")).body.facts).toContainEqual(facts);
  const { blockedReason, chasedAt } = facts;
  expect(await reread(site, { id })).toMatchObject({ blockedReason, chasedAt });
  return { blockedReason, chasedAt };
}

test.each(["noAccess", "withinTolerance", "cannotFind"])(
  "%s marks a job, although a visit is coming",
  async (reason) => {
    const defect = await heldUp("assigned", reason);
    expect(await factsOf(defect)).toEqual({ blockedReason: reason, chasedAt: null });
  },
);

test.each([
  ["a chase", "chase", () => ({ note: "Any news?" })],
  ["a new target", "setTarget", () => ({ targetDate: "2098-04-01" })],
  ["a cancelled visit", "setVisit", () => ({ visitAt: null })],
  ["the same contractor", "assign", () => ({ contractorId: contractor.id })],
])("%s does not answer Can't do", async (_, action, fields) => {
  const defect = await heldUp();
  const { body } = await move(staff, defect, action, fields()).expect(200);
  expect(body.defect.waitingOn).toBe("staff");
  expect((await factsOf(defect)).blockedReason).toBe("noAccess");
});

test("a visit answers it, and so does the contractor's own next move", async () => {
  const [visited, started, finished] = [await heldUp(), await heldUp(), await heldUp("inProgress")];
  await move(staff, visited, "setVisit", { visitAt: COMING }).expect(200);
  await move(contractor, started, "start").expect(200);
  await move(contractor, finished, "markDone", { photoKeys: [await upload(contractor)] }).expect(
    200,
  );
  for (const defect of [visited, started, finished]) {
    expect((await factsOf(defect)).blockedReason).toBeNull();
  }
});

test("a new contractor gets neither the last one's marks nor their note", async () => {
  const { otherContractor } = site;
  const defect = await heldUp();
  await move(staff, defect, "chase").expect(200);
  await move(staff, defect, "assign", { contractorId: otherContractor.id }).expect(200);
  expect(await factsOf(defect, otherContractor)).toEqual({ blockedReason: null, chasedAt: null });
  expect((await otherContractor.get(`/jobs/${defect.id}`)).body.notes).toEqual([]);
});

test("a chase with no note marks the job until it is done, and the owner is not told", async () => {
  const defect = await defectIn(site, "inProgress");
  await move(staff, defect, "chase").expect(200);
  expect((await factsOf(defect)).chasedAt).toEqual(expect.any(String));
  expect((await site.owner.get(`/defects/${defect.id}`)).body.defect).not.toHaveProperty(
    "chasedAt",
  );
  await move(contractor, defect, "markDone", { photoKeys: [await upload(contractor)] }).expect(200);
  await move(staff, defect, "chase").expect(200);
  expect((await factsOf(defect)).chasedAt).toBeNull();
});

test("assigning a started job to its own contractor changes only the target that is given", async () => {
  const defect = await defectIn(site, "inProgress");
  const told = await messagesOf(contractor);
  await move(staff, defect, "assign", { contractorId: contractor.id }).expect(200);
  expect((await reread(site, defect)).timeline).toEqual(defect.timeline);
  expect(await messagesOf(contractor)).toEqual(told);

  const targetDate = "2098-05-01";
  await move(staff, defect, "assign", { contractorId: contractor.id, targetDate }).expect(200);
  expect(await reread(site, defect)).toMatchObject({ status: "inProgress", targetDate });
});

test("a bulk severity claims no change to common property", async () => {
  const [inUnit, shared] = [
    await defectIn(site, "lodged"),
    await defectIn(site, "lodged", common(site)),
  ];
  const request = { action: "correct", requestId: randomUUID(), severity: "high" };
  const { body } = await staff.post("/defects/bulk", { ...request, ids: [inUnit.id, shared.id] });
  expect(body).toMatchObject({ moved: 1, refused: [{ id: shared.id, code: "commonProperty" }] });
  expect((await reread(site, shared)).timeline).toEqual(shared.timeline);
});
