const { randomUUID } = require("node:crypto");
const { SINGAPORE } = require("../../../rules/dates");
const db = require("../../database");
const BookingService = require("../../services/bookings/BookingService");
const { book, bookedCount, dayAhead, openSlot, startSlotIn } = require("../support/bookings");
const { useServer } = require("../support/server");
const { makeSite } = require("../support/site");

useServer();

let site, staff, owner, unit, developmentId, slot, later;
beforeEach(async () => {
  site = await makeSite();
  ({ staff, owner, unit, developmentId } = site);
  slot = await openSlot(site, { capacity: 1 });
  later = await openSlot(site, { capacity: 1, start: "14:00" });
});

const booked = async (...args) => (await book(...args).expect(201)).body.booking;
const change = (person, { id }, body) => person.patch(`/bookings/${id}`, body);
const statuses = async ({ id }) =>
  (await staff.get("/bookings", { unitId: id })).body.bookings.map(({ status }) => status);
const handoverStatus = async () => (await db.models.Unit.findByPk(unit.id)).handoverStatus;

test("acceptance check 2: last slot taken", async () => {
  await booked(owner, slot, unit);
  const { body } = await book(site.otherOwner, slot, site.otherUnit).expect(409);
  expect(body).toEqual({ error: "Slot just filled", code: "slotFull" });
  expect(await statuses(site.otherUnit)).toEqual([]);
});

test("a unit has one live key collection, and can book again once it cancels", async () => {
  const booking = await booked(owner, slot, unit);
  expect((await book(owner, later, unit).expect(409)).body.code).toBe("alreadyBooked");
  await change(owner, booking, { status: "cancelled" }).expect(200);
  await change(owner, booking, { status: "cancelled" }).expect(409);
  expect(await bookedCount(slot)).toBe(0);
  await booked(owner, later, unit);
});

test("rescheduling frees the old place and answers with the new booking", async () => {
  const old = await booked(owner, slot, unit);
  const { body } = await change(owner, old, { slotId: later.id }).expect(200);
  expect(body.booking).toMatchObject({ slotId: later.id, status: "booked" });
  expect(await statuses(unit)).toEqual(["rescheduled", "booked"]);
  expect([await bookedCount(slot), await bookedCount(later)]).toEqual([0, 1]);
});

test("a failed reschedule keeps the old booking", async () => {
  const booking = await booked(owner, slot, unit);
  await booked(site.otherOwner, later, site.otherUnit);
  const inspection = await openSlot(site, { kind: "jointInspection" });

  expect((await change(owner, booking, { slotId: later.id })).body.code).toBe("slotFull");
  await change(owner, booking, { slotId: inspection.id }).expect(422);
  await change(owner, booking, {}).expect(422);
  expect(await statuses(unit)).toEqual(["booked"]);
  expect([await bookedCount(slot), await bookedCount(later)]).toEqual([1, 1]);
});

test("acceptance check 3: after the cutoff only staff can change a booking", async () => {
  await startSlotIn(slot.id, 10);
  const booking = await booked(owner, slot, unit);
  for (const body of [{ slotId: later.id }, { status: "cancelled" }]) {
    const refusal = await change(owner, booking, body).expect(409);
    expect(refusal.body).toMatchObject({
      code: "pastCutoff",
      error: expect.stringMatching("24 hours before"),
    });
  }
  await change(staff, booking, { slotId: later.id }).expect(200);
});

test("owners are told when staff move or cancel their booking, and not of their own changes", async () => {
  const told = async () => (await owner.get("/messages")).body.messages.map(({ text }) => text);
  const booking = await booked(owner, slot, unit);
  expect(await told()).toEqual([]);

  const { body } = await change(staff, booking, { slotId: later.id, reason: "unitNotReady" });
  expect(await told()).toEqual([
    expect.stringMatching(
      /#05-34: staff moved it from .*9:00 am to .*2:00 pm, because the unit is not ready/,
    ),
  ]);
  await change(staff, body.booking, { status: "cancelled" });
  expect(await told()).toEqual([expect.stringMatching(/staff cancelled .*, 2:00 pm/)]);
});

test("a new holiday is told to the owner once, and so is the move that it causes", async () => {
  const unread = async () => {
    const { messages } = (await owner.get("/messages")).body;
    await owner.post("/messages/read", {}).expect(200);
    return messages.filter(({ readAt }) => !readAt).map(({ text }) => text);
  };
  const booking = await booked(owner, slot, unit);
  const holiday = { developmentId, date: slot.date, name: "Polling Day", requestId: randomUUID() };
  const added = await Promise.all([1, 2].map(() => staff.post("/holidays", holiday).expect(201)));
  expect(added[1].body).toEqual(added[0].body);
  expect(await unread()).toEqual([
    expect.stringMatching(/9:00 am now falls on a holiday, Polling Day/),
  ]);
  const nextDay = await openSlot(site, { date: dayAhead(6) });
  expect(await unread()).toEqual([]);

  await staff.delete(`/holidays/${added[0].body.holiday.id}`).expect(200);
  expect(await unread()).toEqual([
    expect.stringMatching(/stands. That day is no longer a holiday/),
  ]);
  await staff.post("/holidays", { ...holiday, requestId: randomUUID() }).expect(201);
  await change(staff, booking, { slotId: nextDay.id }).expect(200);
  expect(await unread()).toEqual([
    expect.stringMatching(/moved it from .* to .*, because of a new holiday, Polling Day/),
  ]);
});

test("a booking or a move that is sent again gets the same answer, and takes one place", async () => {
  const request = { slotId: slot.id, unitId: unit.id, requestId: randomUUID() };
  const { booking } = (await owner.post("/bookings", request).expect(201)).body;
  expect((await owner.post("/bookings", request).expect(201)).body).toEqual({ booking });

  const move = { slotId: later.id, requestId: randomUUID() };
  const replies = await Promise.all([1, 2].map(() => change(owner, booking, move).expect(200)));
  expect(replies[1].body).toEqual(replies[0].body);
  expect([await bookedCount(slot), await bookedCount(later)]).toEqual([0, 1]);
});

test("a slot that has started cannot be booked", async () => {
  await startSlotIn(slot.id, -1);
  expect((await book(staff, slot, unit).expect(409)).body.code).toBe("slotClosed");
});

test("attending key collection opens the joint inspection, and each step names its actor", async () => {
  const inspection = await openSlot(site, { kind: "jointInspection" });
  expect((await book(owner, inspection, unit).expect(409)).body.code).toBe("wrongStage");

  const booking = await booked(owner, slot, unit);
  await change(owner, booking, { status: "attended" }).expect(403);
  await change(staff, booking, { status: "attended" }).expect(200);
  expect(await handoverStatus()).toBe("keysCollected");
  expect((await book(owner, later, unit).expect(409)).body.code).toBe("wrongStage");
  await booked(owner, inspection, unit);

  const { body } = await staff.get("/handover-changes", { unitId: unit.id }).expect(200);
  expect(body.handoverChanges.map((c) => [c.fromStatus, c.toStatus, c.actorId])).toEqual([
    [null, "booked", owner.id],
    ["booked", "attended", staff.id],
    ["pending", "keysCollected", staff.id],
    [null, "booked", owner.id],
  ]);
  await expect(db.rows("DELETE FROM handover_changes")).rejects.toThrow("permanent record");
});

test("a no-show can book again; if they turn up after all, the spare booking is freed", async () => {
  const missed = await booked(owner, slot, unit);
  await change(staff, missed, { status: "noShow" }).expect(200);
  expect(await handoverStatus()).toBe("pending");
  await booked(owner, later, unit);

  await change(staff, missed, { status: "attended" }).expect(200);
  expect(await statuses(unit)).toEqual(["attended", "cancelled"]);
  expect(await bookedCount(later)).toBe(0);
});

test("a walk-in hands over the keys once, and frees the unit's booking", async () => {
  await booked(owner, slot, unit);
  await owner.post("/walk-ins", { unitId: unit.id }).expect(403);
  const { body } = await staff.post("/walk-ins", { unitId: unit.id }).expect(201);
  expect(body.unit.handoverStatus).toBe("keysCollected");
  expect(await bookedCount(slot)).toBe(0);
  await staff.post("/walk-ins", { unitId: unit.id }).expect(409);
});

test("another unit's and another development's bookings are not found", async () => {
  const booking = await booked(owner, slot, unit);
  const elsewhere = await makeSite();
  for (const stranger of [site.otherOwner, elsewhere.staff]) {
    await stranger.get("/bookings", { unitId: unit.id }).expect(404);
    await book(stranger, later, unit).expect(404);
    await change(stranger, booking, { status: "cancelled" }).expect(404);
  }
  await book(elsewhere.owner, later, elsewhere.unit).expect(404);
  for (const route of ["day", "flagged", "counts"]) {
    const query = { developmentId, date: slot.date };
    await elsewhere.staff.get(`/bookings/${route}`, query).expect(404);
    await owner.get(`/bookings/${route}`, query).expect(403);
  }
  await elsewhere.staff.get("/exports/bookings.csv", { developmentId }).expect(404);
  await site.contractor.get("/exports/bookings.csv", { developmentId }).expect(403);
});

test("a day's count equals its list, and leaves out what was cancelled", async () => {
  await booked(owner, slot, unit);
  await change(staff, await booked(staff, later, site.otherUnit), { status: "cancelled" });

  const counts = await BookingService.countsPerDay(developmentId, SINGAPORE, 7);
  expect(counts).toEqual([0, 0, 0, 0, 0, 1, 0].map((count, i) => ({ date: dayAhead(i), count })));
  const calendar = await staff.get("/bookings/counts", { developmentId });
  expect(calendar.body.bookingsPerDay).toEqual([{ date: slot.date, count: 1 }]);
  const { body } = await staff.get("/bookings/day", { developmentId, date: slot.date });
  expect(body.bookings).toMatchObject([{ unitRef: "Blk 12 #05-34", bookedByName: "Test owner" }]);
});

test("a booking left unmarked on an earlier day is flagged for staff", async () => {
  const booking = await booked(owner, slot, unit);
  await startSlotIn(slot.id, -48);
  const { body } = await staff.get("/bookings/flagged", { developmentId });
  expect(body.bookings).toMatchObject([{ id: booking.id, holidayName: null }]);
});

test("the export gives a 09:00 booking as 09:00, and a name as text", async () => {
  await db.models.User.update({ displayName: "=陈美玲" }, { where: { id: owner.id } });
  await booked(owner, slot, unit);
  const { text } = await staff.get("/exports/bookings.csv", { developmentId }).expect(200);
  expect(text.trim().split("\r\n")).toEqual([
    "unit,date,time,ends,kind,status,booked by,holiday",
    `Blk 12 #05-34,${slot.date},09:00,23:00,Key collection,Booked,"'=陈美玲",`,
  ]);
});
