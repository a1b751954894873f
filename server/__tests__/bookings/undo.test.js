const { randomUUID } = require("node:crypto");
const { book, bookedCount, openSlot } = require("../support/bookings");
const { messagesOf, upload } = require("../support/defects");
const { useServer } = require("../support/server");
const { makeSite } = require("../support/site");

useServer();

let site, staff, owner, unitId, slot, booking;
const booked = async (...args) => (await book(...args).expect(201)).body.booking;

beforeEach(async () => {
  site = await makeSite();
  ({ staff, owner } = site);
  unitId = site.unit.id;
  slot = await openSlot(site, { capacity: 1 });
  booking = await booked(owner, slot, site.unit);
});

const mark = (status, { id } = booking) => staff.patch(`/bookings/${id}`, { status }).expect(200);
const undo = ({ id } = booking, by = staff) => by.post(`/bookings/${id}/undo`, {});
const walkIn = () => staff.post("/walk-ins", { unitId }).expect(201);
const undoWalkIn = () => staff.post("/walk-ins/undo", { unitId });
const bookInspection = async () =>
  booked(owner, await openSlot(site, { kind: "jointInspection", start: "15:00" }), site.unit);

async function state() {
  const { unit, bookings } = (await staff.get("/bookings", { unitId })).body;
  return [unit.handoverStatus, ...bookings.map(({ status }) => status)];
}

test("undoing Attended takes the keys back, and the history keeps both steps", async () => {
  await mark("attended");
  await undo(booking, owner).expect(403);
  await undoWalkIn().expect(409);
  await undo().expect(200);

  expect(await state()).toEqual(["pending", "booked"]);
  expect(await bookedCount(slot)).toBe(1);
  const { handoverChanges } = (await staff.get("/handover-changes", { unitId })).body;
  expect(handoverChanges.slice(1)).toMatchObject([
    { toStatus: "attended", reason: null },
    { toStatus: "keysCollected", reason: null },
    { toStatus: "booked", reason: "undone", actorId: staff.id },
    { toStatus: "pending", reason: "undone", actorId: staff.id },
  ]);
  expect((await undo().expect(409)).body.code).toBe("wrongStatus");
});

test("marks are undone one at a time, latest first", async () => {
  await mark("noShow");
  await mark("attended");
  await undo().expect(200);
  expect(await state()).toEqual(["pending", "noShow"]);
  await undo().expect(200);
  expect(await state()).toEqual(["pending", "booked"]);
});

test("a no-show is not undone over the booking that replaced it", async () => {
  await mark("noShow");
  await booked(owner, await openSlot(site, { start: "14:00" }), site.unit);
  expect((await undo().expect(409)).body.code).toBe("alreadyBooked");
});

test("undoing a walk-in gives back its booking, cancels the inspection and tells the owner", async () => {
  await walkIn();
  await bookInspection();
  await undoWalkIn().expect(200);

  expect(await state()).toEqual(["pending", "booked", "cancelled"]);
  expect(await bookedCount(slot)).toBe(1);
  expect(await messagesOf(owner)).toEqual([
    expect.stringMatching(/by mistake. Your booking for .*9:00 am stands.*3:00 pm is cancelled/),
  ]);
  await undoWalkIn().expect(409);
});

test("a place that another owner took meanwhile stays theirs", async () => {
  await walkIn();
  await booked(site.otherOwner, slot, site.otherUnit);
  await undoWalkIn().expect(200);

  expect(await state()).toEqual(["pending", "cancelled"]);
  expect(await bookedCount(slot)).toBe(1);
  expect(await messagesOf(owner)).toEqual([expect.stringMatching(/Book a time to collect them/)]);
});

test("nothing that a signed inspection rests on can be undone", async () => {
  await mark("attended");
  const visit = await bookInspection();
  const signing = { id: randomUUID(), unitId, bookingId: visit.id, signerName: "Tan", marks: [] };
  await staff.post("/inspections", { ...signing, signatureKey: await upload(staff) }).expect(201);

  for (const each of [booking, visit]) {
    expect((await undo(each).expect(409)).body.code).toBe("alreadySigned");
  }
  expect(await state()).toEqual(["signedOff", "attended", "attended"]);
});
