// Marking done, confirming and rejecting: proof, rounds, repeats and races.

const { randomUUID } = require("node:crypto");
const db = require("../../../database");
const { defectIn, move, newPhoto, repair, reread, upload } = require("../../support/defects");
const { useServer } = require("../../support/server");
const { addPerson, makeSite } = require("../../support/site");

useServer();
let site, owner, staff, contractor;
beforeEach(async () => {
  site = await makeSite();
  ({ owner, staff, contractor } = site);
});

const endMembership = ({ id }) =>
  db.models.Membership.update({ endedAt: new Date() }, { where: { userId: id } });

function expectUnbrokenTrail({ timeline, status }) {
  const reached = timeline.map(({ toStatus }) => toStatus);
  expect([...timeline.map(({ fromStatus }) => fromStatus), status]).toEqual([null, ...reached]);
}

test("acceptance check 7: mark done needs a photo", async () => {
  const defect = await defectIn(site, "inProgress");
  const blocked = await move(contractor, defect, "markDone").expect(422);
  expect(blocked.body.error).toBe("Add at least one after photo to mark this job done.");
  await move(contractor, defect, "markDone", { photoKeys: [await upload(contractor)] }).expect(200);
  const { status, timeline } = await reread(site, defect);
  expect(status).toBe("done");
  expect(timeline.at(-1)).toMatchObject({ toStatus: "done", actorId: contractor.id });
});

test("acceptance check 8: owner reject", async () => {
  const defect = await defectIn(site, "done");
  await move(owner, defect, "reject", { note: "  " }).expect(422);
  const photoKeys = [await upload(owner)];
  await move(owner, defect, "reject", { note: "Still hollow", photoKeys }).expect(200);

  const after = await reread(site, defect);
  expect(after).toMatchObject({ status: "assigned", round: 2, targetDate: defect.targetDate });
  expect(after.timeline.slice(defect.timeline.length)).toMatchObject([
    { fromStatus: "done", toStatus: "rejected", actorId: owner.id, note: "Still hollow" },
    { fromStatus: "rejected", toStatus: "assigned", actorId: owner.id },
  ]);
  expect(after.photos.map(({ phase, round }) => `${phase} ${round}`)).toEqual([
    "before 1",
    "after 1",
    "before 2",
  ]);
});

test("no earlier or borrowed photo counts as proof", async () => {
  const defect = await defectIn(site, "done");
  await move(owner, defect, "reject", { note: "No" }).expect(200);
  await move(contractor, defect, "start").expect(200);
  const borrowed = [await upload(owner), await upload(site.otherContractor), randomUUID()];
  for (const key of [...defect.photos.map(({ storageKey }) => storageKey), ...borrowed]) {
    const { body } = await move(contractor, defect, "markDone", { photoKeys: [key] }).expect(422);
    expect(body).toMatchObject({ code: "photoUnusable", photoKeys: [key] });
  }
  const six = await Promise.all(Array.from({ length: 6 }, () => upload(contractor)));
  await move(contractor, defect, "markDone", { photoKeys: six }).expect(200);
});

test("the picture that was rejected is refused when it is uploaded again", async () => {
  const defect = await defectIn(site, "inProgress");
  const bytes = await newPhoto();
  const first = { requestId: randomUUID(), photoKeys: [await upload(contractor, bytes)] };
  await move(contractor, defect, "markDone", first).expect(200);
  await move(owner, defect, "reject", { note: "No" }).expect(200);
  await move(contractor, defect, "start").expect(200);
  await move(contractor, defect, "markDone", first).expect(200);

  const [fresh, again] = [await upload(contractor), await upload(contractor, bytes)];
  const refused = await move(contractor, defect, "markDone", { photoKeys: [fresh, again] }).expect(
    422,
  );
  expect(refused.body).toMatchObject({ code: "photoRepeated", photoKeys: [again] });
  await move(contractor, defect, "markDone", { photoKeys: [fresh] }).expect(200);

  // One picture may well show the repair of two defects.
  const neighbour = await defectIn(site, "inProgress");
  await move(contractor, neighbour, "markDone", { photoKeys: [again] }).expect(200);
});

test("a move from an earlier round is refused, and a repeat changes nothing", async () => {
  const defect = await defectIn(site, "done");
  const rejection = { requestId: randomUUID(), round: 1, note: "No" };
  await move(owner, defect, "reject", rejection).expect(200);
  await repair(contractor, defect);
  const before = await reread(site, defect);

  await move(owner, defect, "reject", rejection).expect(200);
  const stale = await move(owner, defect, "confirm", { round: 1 }).expect(409);
  expect(stale.body.code).toBe("earlierRound");
  await move(owner, defect, "confirm", { requestId: rejection.requestId }).expect(409);
  expect((await reread(site, defect)).timeline).toEqual(before.timeline);

  const { body } = await move(owner, defect, "confirm", { round: 2 }).expect(200);
  expect(body.defect).toMatchObject({ status: "closed", closedHow: "confirmed", waitingOn: null });
});

test("a repeat returns no more than its sender may read now", async () => {
  const defect = await defectIn(site, "assigned");
  const start = { requestId: randomUUID() };
  await move(contractor, defect, "start", start).expect(200);
  await move(staff, defect, "assign", { contractorId: site.otherContractor.id }).expect(200);
  await move(contractor, defect, "start", start).expect(200, { job: null, notes: [] });
  await move(contractor, defect, "start").expect(404);
});

test("work with no current contractor goes back to lodged", async () => {
  const defect = await defectIn(site, "done");
  await endMembership(contractor);
  const { body } = await move(owner, defect, "reject", { note: "No" }).expect(200);
  expect(body.defect).toMatchObject({ status: "lodged", contractorId: null, round: 2 });
  await move(staff, defect, "assign", { contractorId: contractor.id }).expect(422);
  await move(staff, defect, "assign", { contractorId: owner.id }).expect(422);
});

test("a new round or contractor clears the visit, and a holiday cannot take one", async () => {
  const defect = await defectIn(site, "assigned");
  const visitAt = "2031-03-04T01:30:00.000Z";
  const setVisit = () => staff.patch(`/defects/${defect.id}`, { visitAt });
  const visitAfter = async (action, fields) => {
    await setVisit().expect(200);
    return (await move(staff, defect, action, fields).expect(200)).body.defect.visitAt;
  };
  expect(await visitAfter("assign", { contractorId: contractor.id })).toBe(visitAt);
  expect(await visitAfter("assign", { contractorId: site.otherContractor.id })).toBeNull();
  expect(await visitAfter("reopen", { note: "Again" })).toBeNull();

  const holiday = { developmentId: site.developmentId, date: "2031-03-04", name: "Polling Day" };
  await staff.post("/holidays", holiday).expect(201);
  expect((await setVisit().expect(422)).body.error).toMatch("Polling Day");
});

test("owners see roles and reasons, but no person's name and no chases", async () => {
  const defect = await defectIn(site, "assigned");
  await staff.post(`/defects/${defect.id}/chase`, { note: "Hurry" }).expect(200);
  await move(contractor, defect, "cantDo", { reason: "noAccess", note: "Locked" }).expect(200);
  await staff
    .patch(`/defects/${defect.id}`, { targetDate: "2031-01-09", note: "Parts" })
    .expect(200);
  await move(staff, defect, "close", { note: "See case 4", reason: "duplicate" }).expect(200);

  const { body, text } = await owner.get(`/defects/${defect.id}`);
  expect(body.defect.closedHow).toBe("duplicate");
  expect(body.defect.timeline.map(({ action, note }) => [action, note])).toEqual([
    ["lodge", null],
    ["assign", null],
    ["cantDo", null],
    ["setTarget", "Parts"],
    ["close", "See case 4"],
  ]);
  expect(text).not.toMatch(/"actorName|"actorId|Test staff|Test contractor/);
});

describe("races", () => {
  const TRIES = 8;

  test("two owners confirming and rejecting at once have one winner", async () => {
    const { developmentId, unit } = site;
    const spouse = await addPerson("owner", { developmentId, unitId: unit.id });
    for (let i = 0; i < TRIES; i++) {
      const defect = await defectIn(site, "done");
      const [confirm, reject] = await Promise.all([
        move(owner, defect, "confirm", { round: 1 }),
        move(spouse, defect, "reject", { round: 1, note: "No" }),
      ]);
      expect([confirm.status, reject.status].sort()).toEqual([200, 409]);
      const after = await reread(site, defect);
      expect(after.status).toBe(confirm.ok ? "closed" : "assigned");
      expectUnbrokenTrail(after);
    }
  });

  test("a mark-done and a reassignment at once have one winner", async () => {
    for (let i = 0; i < TRIES; i++) {
      const defect = await defectIn(site, "inProgress");
      const photoKeys = [await upload(contractor)];
      const [done, assign] = await Promise.all([
        move(contractor, defect, "markDone", { photoKeys }),
        move(staff, defect, "assign", { contractorId: site.otherContractor.id }),
      ]);
      expect([done.status, assign.status]).toEqual(done.ok ? [200, 409] : [404, 200]);
      const after = await reread(site, defect);
      expect(after.photos).toHaveLength(done.ok ? 2 : 1);
      expectUnbrokenTrail(after);
    }
  });
});

describe("the audit trail", () => {
  test.each([
    "UPDATE audit_entries SET note = 'edited'",
    "DELETE FROM audit_entries",
    "TRUNCATE audit_entries",
  ])("the database refuses %s", async (sql) => {
    await defectIn(site, "lodged");
    await expect(db.rows(sql)).rejects.toThrow("permanent record");
  });

  test("a failed audit write undoes its move, which can then be sent again", async () => {
    const defect = await defectIn(site, "inProgress");
    const request = { requestId: randomUUID(), photoKeys: [await upload(contractor)] };
    await db.rows("ALTER TABLE audit_entries ADD CONSTRAINT broken CHECK (false) NOT VALID");
    const failed = await move(contractor, defect, "markDone", request);
    await db.rows("ALTER TABLE audit_entries DROP CONSTRAINT broken");

    expect(failed.status).toBe(500);
    expect(await reread(site, defect)).toMatchObject({ status: "inProgress", photos: [{}] });
    const { body } = await move(contractor, defect, "markDone", request).expect(200);
    expect(body.job.status).toBe("done");
  });
});
