const { randomUUID } = require("node:crypto");
const db = require("../../database");
const { book, openSlot, startSlotIn } = require("../support/bookings");
const {
  defectIn,
  lodge,
  lodgement,
  messagesOf,
  move,
  repair,
  reread,
  upload,
} = require("../support/defects");
const { request, useServer } = require("../support/server");
const { makeSite } = require("../support/site");

useServer();

let site, staff, owner, unitId;
beforeEach(async () => {
  site = await makeSite();
  ({ staff, owner } = site);
  unitId = site.unit.id;
  await staff.post("/walk-ins", { unitId }).expect(201);
});

const markOf = ({ id, status, round }, accepted, note) => ({
  defectId: id,
  status,
  round,
  accepted,
  note,
});
const signing = async (marks, fields) => ({
  id: randomUUID(),
  unitId,
  signerName: "陈美玲",
  signatureKey: await upload(staff),
  marks,
  ...fields,
});
const sign = (body) => staff.post("/inspections", body);
const signed = async (...args) => (await sign(await signing(...args)).expect(201)).body.inspection;
const handover = async () => (await owner.get("/bookings", { unitId })).body;
const records = async () => (await staff.get("/inspections", { unitId })).body.inspections;

test("accepting everything closes each defect and signs the unit off", async () => {
  const defects = [
    await defectIn(site, "lodged"),
    await defectIn(site, "done"),
    await defectIn(site, "closed"),
  ];
  const inspection = await signed(defects.map((defect) => markOf(defect, true)));

  expect(inspection).toMatchObject({ outcome: "allAccepted", signerName: "陈美玲" });
  const after = await Promise.all(defects.map((defect) => reread(site, defect)));
  expect(after.map(({ closedHow }) => closedHow)).toEqual([
    "inspection",
    "inspection",
    "confirmed",
  ]);
  expect((await handover()).unit.handoverStatus).toBe("signedOff");
});

test("outstanding rejects a done defect, reopens a closed one and leaves the rest", async () => {
  const defects = [
    await defectIn(site, "done"),
    await defectIn(site, "closed"),
    await defectIn(site, "inProgress"),
  ];
  const inspection = await signed(defects.map((defect) => markOf(defect, false, "Still hollow")));

  expect(inspection.outcome).toBe("outstanding");
  expect(await Promise.all(defects.map((defect) => reread(site, defect)))).toMatchObject([
    { status: "assigned", round: 2 },
    { status: "assigned", round: 2 },
    { status: "inProgress", round: 1 },
  ]);
  expect((await handover()).unit.handoverStatus).toBe("inspected");
});

test("what is still to do on unfinished work reaches its timeline and, masked, its contractor", async () => {
  const { contractor } = site;
  const [started, lodged] = [await defectIn(site, "inProgress"), await defectIn(site, "lodged")];
  const note = "Regrout the corner. Call 9876 5432";
  await signed([started, lodged].map((defect) => markOf(defect, false, note)));
  const toldAtOnce = JSON.stringify(await messagesOf(contractor));
  await move(staff, lodged, "assign", { contractorId: contractor.id }).expect(200);

  expect(toldAtOnce).toMatch(/still outstanding after the joint inspection.*Regrout the corner/);
  for (const { id } of [started, lodged]) {
    const { timeline } = (await owner.get(`/defects/${id}`)).body.defect;
    expect(timeline).toContainEqual(expect.objectContaining({ action: "stillToDo", note }));
    const { body } = await contractor.get(`/jobs/${id}`);
    expect(JSON.stringify(body)).toContain("Regrout the corner");
    expect(JSON.stringify(body)).not.toContain("9876 5432");
  }
  expect(JSON.stringify(await messagesOf(contractor))).not.toMatch(/rework|9876 5432/);
});

test("a unit with no defects can be signed off, and a unit without its keys cannot", async () => {
  expect((await signed([])).outcome).toBe("allAccepted");
  const { body } = await sign(await signing([], { unitId: site.otherUnit.id })).expect(409);
  expect(body.code).toBe("wrongStage");
});

test("a stale list names only the rows to ask again, and changes nothing", async () => {
  const [same, moved, reworked] = [
    await defectIn(site, "done"),
    await defectIn(site, "assigned"),
    await defectIn(site, "done"),
  ];
  const body = await signing([same, moved, reworked].map((defect) => markOf(defect, true)));
  await move(site.contractor, moved, "start").expect(200);
  await move(owner, reworked, "reject", { note: "Not level" }).expect(200);
  await repair(site.contractor, reworked);
  const arrived = await lodge(site);

  const refusal = (await sign(body).expect(409)).body;
  expect(refusal.code).toBe("listChanged");
  expect(new Set(refusal.defectIds)).toEqual(new Set([moved.id, reworked.id, arrived.id]));
  expect((await reread(site, same)).status).toBe("done");
  expect(await records()).toEqual([]);

  const again = await Promise.all([moved, reworked, arrived].map((defect) => reread(site, defect)));
  await sign({ ...body, marks: [body.marks[0], ...again.map((d) => markOf(d, true))] }).expect(201);
});

test("a mark for another unit's defect, or a signature that is not the sender's, is refused", async () => {
  const own = await defectIn(site, "done");
  const foreign = await lodge(site, { by: site.otherOwner, unitId: site.otherUnit.id });
  await sign(await signing([markOf(own, true), markOf(foreign, true)])).expect(422);
  await sign(await signing([markOf(own, true)], { signatureKey: await upload(owner) })).expect(422);
  expect([(await reread(site, own)).status, (await reread(site, foreign)).status]).toEqual([
    "done",
    "lodged",
  ]);
});

test("a signing sent five times at once is recorded once", async () => {
  const defect = await defectIn(site, "done");
  const body = await signing([markOf(defect, false)]);
  const replies = await Promise.all(Array.from({ length: 5 }, () => sign(body)));

  expect(replies.map(({ status }) => status)).toEqual(Array(5).fill(201));
  expect(await records()).toHaveLength(1);
  expect((await reread(site, defect)).round).toBe(2);
});

test("a defect lodged during a signing is either asked about or lodged after it", async () => {
  const [body, report] = [await signing([]), await lodgement(site, owner)];
  const [reply, lodged] = await Promise.all([
    sign(body),
    owner.post("/defects", report).expect(201),
  ]);
  expect(reply.body.defectIds ?? reply.body.inspection.items).toEqual(
    reply.ok ? [] : [lodged.body.defect.id],
  );
});

test("the record keeps what was signed, and the database refuses to edit it", async () => {
  const defect = await defectIn(site, "done");
  const { id } = await signed([markOf(defect, false, "Grout is missing")]);
  await move(staff, defect, "correct", { locationNote: "Reworded later" }).expect(200);

  const { body } = await owner.get(`/inspections/${id}`).expect(200);
  expect(body.inspection.items).toMatchObject([
    {
      item: "Hollow tile",
      locationNote: "By the sink",
      status: "done",
      accepted: false,
      note: "Grout is missing",
    },
  ]);
  for (const sql of [
    "UPDATE inspections SET signer_name = 'x'",
    "DELETE FROM inspections",
    "TRUNCATE inspections",
  ]) {
    await expect(db.rows(sql)).rejects.toThrow("permanent record");
  }
});

test("only the site's staff and that unit's owner can open the record and its signature", async () => {
  const { id, signatureKey } = await signed([]);
  const { body } = await owner.get(`/inspections/${id}`).expect(200);
  await request().get(body.inspection.signature.url).expect(200).expect("Content-Type", /jpeg/);

  for (const stranger of [site.otherOwner, (await makeSite()).staff]) {
    await stranger.get(`/inspections/${id}`).expect(404);
    await stranger.get("/inspections", { unitId }).expect(404);
    await stranger.get(`/media/${signatureKey}`).expect(404);
  }
  await site.contractor.get(`/inspections/${id}`).expect(403);
  await site.contractor.get(`/media/${signatureKey}`).expect(404);
  await owner.post("/inspections", await signing([])).expect(403);
});

test("signing marks its own booking attended, and leaves a later follow-up alone", async () => {
  const slot = await openSlot(site, { kind: "jointInspection" });
  const { booking } = (await book(owner, slot, site.unit).expect(201)).body;

  expect((await signed([])).bookingId).toBeNull();
  expect((await handover()).bookings).toMatchObject([{ status: "booked" }]);
  expect((await signed([], { bookingId: booking.id })).bookingId).toBe(booking.id);
  expect((await handover()).bookings).toMatchObject([{ status: "attended" }]);
  expect(await records()).toHaveLength(2);
});

describe("a signing that arrives later", () => {
  const hoursAgo = (hours) => ({
    signedAt: new Date(Date.now() - hours * 3_600_000).toISOString(),
  });
  const accepted = (defects) => defects.map((defect) => markOf(defect, true));

  test("keeps its time of signing, which cannot be in the future", async () => {
    const { signedAt } = hoursAgo(3);
    const inspection = await signed([], { signedAt });
    expect(inspection).toMatchObject({ signedAt, unapplied: [] });
    expect(Date.parse(inspection.receivedAt)).toBeGreaterThan(Date.parse(hoursAgo(1).signedAt));
    expect((await handover()).unit.handoverStatus).toBe("signedOff");

    const { body } = await sign(await signing([], hoursAgo(-1))).expect(422);
    expect(body.code).toBe("signedInFuture");
  });

  test("is kept as signed, applies what still fits, tells staff and does not sign the unit off", async () => {
    const [same, rejected] = [await defectIn(site, "done"), await defectIn(site, "done")];
    const body = await signing(accepted([same, rejected]), hoursAgo(1));
    await move(owner, rejected, "reject", { note: "Not level" }).expect(200);
    const arrived = await lodge(site);
    expect((await sign({ ...body, ifUnchanged: true }).expect(409)).body.code).toBe("listChanged");

    expect((await sign(body).expect(201)).body.inspection).toMatchObject({
      outcome: "allAccepted",
      items: [same, rejected].map(({ id }) => ({ defectId: id, status: "done", round: 1 })),
      unapplied: [
        { defectId: rejected.id, why: "changed" },
        { defectId: arrived.id, why: "unmarked" },
      ],
    });
    const after = await Promise.all([same, rejected, arrived].map((each) => reread(site, each)));
    expect(after.map(({ status }) => status)).toEqual(["closed", "assigned", "lodged"]);
    expect((await handover()).unit.handoverStatus).toBe("inspected");
    expect(await messagesOf(staff)).toContainEqual(
      expect.stringMatching(/2 cases .* had moved on/),
    );
  });

  test("holds the words that were shown, even of a defect that never arrived", async () => {
    const defect = await defectIn(site, "done");
    await move(staff, defect, "correct", { locationNote: "Reworded meanwhile" }).expect(200);
    const shown = { room: "Kitchen", category: "Floor", item: "Tile", locationNote: "By the sink" };
    const unsent = { id: randomUUID(), status: "lodged", round: 1 };
    const marks = accepted([unsent, defect]).map((mark) => ({ ...mark, shown }));

    expect(await signed(marks, hoursAgo(1))).toMatchObject({
      items: [
        { ...shown, caseNumber: null },
        { ...shown, caseNumber: defect.caseNumber },
      ],
      unapplied: [{ defectId: unsent.id, why: "missing" }],
    });
  });

  test("undoes nothing that a later inspection decided", async () => {
    const defect = await lodge(site);
    await signed([markOf(defect, false)]);
    const late = await signed(accepted([defect]), hoursAgo(48));

    expect(late.unapplied).toMatchObject([{ why: "superseded" }]);
    expect((await reread(site, defect)).status).toBe("lodged");
    expect((await records()).map(({ outcome }) => outcome)).toEqual(["outstanding", "allAccepted"]);
    expect((await handover()).unit.handoverStatus).toBe("inspected");
  });

  test("does not attend a follow-up that is booked for the day it arrives", async () => {
    const slot = await openSlot(site, { kind: "jointInspection" });
    await book(owner, slot, site.unit).expect(201);
    await startSlotIn(slot.id, 0);
    expect((await signed([], hoursAgo(48))).bookingId).toBeNull();
  });
});
