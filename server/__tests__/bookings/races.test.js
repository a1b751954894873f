// The embedded database runs one transaction at a time, so only PostgreSQL proves the locks.

const db = require("../../database");
const { book, bookedCount, openSlot } = require("../support/bookings");
const { useServer } = require("../support/server");
const { addPerson, addUnit, makeSite } = require("../support/site");

useServer();

let site;
beforeEach(async () => {
  site = await makeSite();
});

async function addOwners(count) {
  const owners = [];
  for (let unitNo = 1; unitNo <= count; unitNo++) {
    const unit = await addUnit(site.developmentId, "20", 1, unitNo);
    const owner = await addPerson("owner", { developmentId: site.developmentId, unitId: unit.id });
    owners.push({ owner, unit });
  }
  return owners;
}

const tally = (replies) =>
  replies
    .map(({ body }) => body.code ?? "ok")
    .reduce((counts, code) => ({ ...counts, [code]: (counts[code] ?? 0) + 1 }), {});

const liveIn = async ({ id }) =>
  (await db.rows("SELECT id FROM bookings WHERE slot_id = $id AND status = 'booked'", { id }))
    .length;

test("50 owners racing for 3 places leave exactly 3 bookings", async () => {
  const slot = await openSlot(site, { capacity: 3 });
  const owners = await addOwners(50);
  const replies = await Promise.all(owners.map(({ owner, unit }) => book(owner, slot, unit)));
  expect(tally(replies)).toEqual({ ok: 3, slotFull: 47 });
  expect([await liveIn(slot), await bookedCount(slot)]).toEqual([3, 3]);
});

test("one unit booking two slots 20 times at once gets one booking", async () => {
  const slots = [await openSlot(site), await openSlot(site, { start: "10:00" })];
  const replies = await Promise.all(
    Array.from({ length: 20 }, (_, i) => book(site.owner, slots[i % 2], site.unit)),
  );
  expect(tally(replies)).toEqual({ ok: 1, alreadyBooked: 19 });
  expect((await bookedCount(slots[0])) + (await bookedCount(slots[1]))).toBe(1);
});

test("of 12 owners moving to one last place, the 11 who lose keep their bookings", async () => {
  const from = await openSlot(site, { capacity: 12 });
  const to = await openSlot(site, { capacity: 1, start: "10:00" });
  const moves = [];
  for (const { owner, unit } of await addOwners(12)) {
    const { booking } = (await book(owner, from, unit)).body;
    moves.push(owner.patch(`/bookings/${booking.id}`, { slotId: to.id }));
  }
  expect(tally(await Promise.all(moves))).toEqual({ ok: 1, slotFull: 11 });
  expect([await liveIn(from), await bookedCount(from), await bookedCount(to)]).toEqual([11, 11, 1]);
});

test("owners swapping slots while staff edit the template all get through", async () => {
  const capacity = 20;
  const slots = [
    await openSlot(site, { capacity }),
    await openSlot(site, { capacity, start: "10:00" }),
  ];
  const requests = [];
  for (const [i, { owner, unit }] of (await addOwners(capacity)).entries()) {
    const { booking } = (await book(owner, slots[i % 2], unit)).body;
    requests.push(
      owner.patch(`/bookings/${booking.id}`, { slotId: slots[1 - (i % 2)].id }),
      site.staff.patch(`/slot-templates/${slots[0].template.id}`, { capacity: capacity + i }),
    );
  }
  expect(tally(await Promise.all(requests))).toEqual({ ok: 40 });
  expect([await bookedCount(slots[0]), await bookedCount(slots[1])]).toEqual([10, 10]);
});
