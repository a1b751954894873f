// What people are told when a change has a side effect, and changes that meet one another.

const { randomUUID } = require("node:crypto");
const { EventEmitter, once } = require("node:events");
const { setTimeout } = require("node:timers/promises");
const db = require("../../../database");
const PushChannel = require("../../../services/messages/PushChannel");
const { defectIn, messagesOf, move, reread, upload } = require("../../support/defects");
const { useServer } = require("../../support/server");
const { makeSite } = require("../../support/site");

useServer();
let site, owner, staff, contractor;
beforeEach(async () => {
  site = await makeSite();
  ({ owner, staff, contractor } = site);
});

const COMING = "2098-03-03T10:00:00+08:00";

async function endMembership({ id: userId }) {
  const { id } = await db.models.Membership.findOne({ where: { userId } });
  return staff.delete(`/memberships/${id}`);
}

describe("a visit that will no longer happen", () => {
  const reassign = (defect) =>
    move(staff, defect, "assign", { contractorId: site.otherContractor.id });

  test.each([
    ["a new contractor", reassign],
    ["a new round", (defect) => move(staff, defect, "reopen", { note: "Start again" })],
    ["the contractor leaving", () => endMembership(contractor)],
  ])("is cancelled to the owner after %s", async (_cause, change) => {
    const defect = await defectIn(site, "assigned");
    await move(staff, defect, "setVisit", { visitAt: COMING }).expect(200);
    expect((await change(defect)).ok).toBe(true);
    const aboutVisits = (await messagesOf(owner)).filter((text) => text.includes("visit"));
    expect(aboutVisits).toEqual([expect.stringMatching(/is cancelled\.$/)]);
  });

  test("is not cancelled once it has passed", async () => {
    const defect = await defectIn(site, "assigned");
    await move(staff, defect, "setVisit", { visitAt: "2020-03-03T10:00:00+08:00" }).expect(200);
    await reassign(defect).expect(200);
    expect((await messagesOf(owner)).join()).not.toContain("cancelled");
  });

  test.each(["lodged", "assigned"])(
    "is not invented for a case that is %s with none",
    async (status) => {
      const defect = await defectIn(site, status);
      await staff.patch(`/defects/${defect.id}`, { visitAt: null, severity: "high" }).expect(200);
      expect(await messagesOf(owner)).toEqual([]);
      expect(await reread(site, defect)).toMatchObject({ severity: "high" });
    },
  );
});

test("what the owner accepts at an inspection is not reported as closed by staff", async () => {
  const { id: defectId, status, round } = await defectIn(site, "done");
  await db.models.Unit.update({ handoverStatus: "keysCollected" }, { where: { id: site.unit.id } });
  const signing = {
    id: randomUUID(),
    unitId: site.unit.id,
    signerName: "Tan Wei Ming",
    signatureKey: await upload(staff),
    marks: [{ defectId, status, round, accepted: true }],
  };
  await staff.post("/inspections", signing).expect(201);
  for (const person of [owner, contractor]) {
    expect((await messagesOf(person))[0]).toMatch(/was accepted at the joint inspection\.$/);
  }
});

test("a contractor leaving while their jobs are sent back never fails either request", async () => {
  for (let attempt = 0; attempt < 8; attempt += 1) {
    site = await makeSite();
    ({ staff, contractor } = site);
    const defect = await defectIn(site, "assigned");
    const replies = await Promise.all([
      endMembership(contractor),
      move(staff, defect, "reopen", { note: "Start again" }),
    ]);
    expect(replies.map(({ ok }) => ok)).toEqual([true, true]);
    expect(await reread(site, defect)).toMatchObject({ status: "lodged", contractorId: null });
  }
});

test("reading messages while more arrive fails neither side", async () => {
  const { developmentId } = site;
  const send = (kind) => PushChannel.send(contractor.id, { kind, developmentId });
  await send("chase");
  await send("returned");

  for (const [first, second] of [
    ["chase", "returned"],
    ["returned", "chase"],
  ]) {
    const sender = new EventEmitter();
    const reading = once(sender, "halfway").then(() => contractor.post("/messages/read", {}));
    await db.transaction(async () => {
      await send(first);
      sender.emit("halfway");
      await setTimeout(200);
      await send(second);
    });
    expect((await reading).status).toBe(200);
    await send(first);
    await send(second);
  }
});
