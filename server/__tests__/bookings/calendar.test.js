const { MS_PER_DAY, SINGAPORE, weekdayOf } = require("../../../rules/dates");
const { SINGAPORE_HOLIDAYS } = require("../../config/singaporeHolidays");
const slotUpkeep = require("../../services/cron/slotUpkeep");
const HolidayService = require("../../services/holidays/HolidayService");
const SlotService = require("../../services/bookings/SlotService");
const { book, dayAhead, listSlots, openSlot } = require("../support/bookings");
const { useServer } = require("../support/server");
const { makeSite } = require("../support/site");

useServer();

let site, staff, developmentId;
beforeEach(async () => {
  await HolidayService.syncBundled([]);
  site = await makeSite();
  ({ staff, developmentId } = site);
});

const slotDates = async (of = site) => (await listSlots(of)).map(({ date }) => date);
const flagged = async () => (await staff.get("/bookings/flagged", { developmentId })).body.bookings;
const everyWeek = (from, to) => {
  const dates = [];
  for (let days = from; days <= to; days += 7) dates.push(dayAhead(days));
  return dates;
};

describe("templates", () => {
  test("make their slots at once, to the sixtieth day", async () => {
    await openSlot(site, { date: dayAhead(4) });
    expect(await slotDates()).toEqual(everyWeek(4, 60));
  });

  test("keep to their first and last dates", async () => {
    await openSlot(site, { date: dayAhead(12), firstDate: dayAhead(12), lastDate: dayAhead(26) });
    expect(await slotDates()).toEqual(everyWeek(12, 26));
  });

  test("are extended as days pass, without repeating a slot", async () => {
    const first = await openSlot(site);
    await SlotService.refreshAll(new Date(Date.now() + 14 * MS_PER_DAY));
    expect(await slotDates()).toEqual(everyWeek(5, 74));
    expect((await listSlots(site))[0].id).toBe(first.id);
  });

  test("are added all or none", async () => {
    const monday = { kind: "keyCollection", weekday: 1, start: "09:00", end: "10:00", capacity: 1 };
    const add = (...templates) => staff.post("/slot-templates/bulk", { developmentId, templates });

    const clash = await add(monday, { ...monday, weekday: 2 }, monday).expect(409);
    expect(clash.body.error).toMatch("Mondays at 09:00");
    await add(monday, { ...monday, start: "11:00" }).expect(422);
    expect(await slotDates()).toEqual([]);

    await add(monday, { ...monday, weekday: 2 }).expect(201);
    expect(new Set((await slotDates()).map(weekdayOf))).toEqual(new Set([1, 2]));
  });

  test.each([
    ["moving", (id) => staff.patch(`/slot-templates/${id}`, { start: "10:00" })],
    ["removing", (id) => staff.delete(`/slot-templates/${id}`)],
  ])("%s one keeps a booked slot, and sells no more of it", async (_, change) => {
    const slot = await openSlot(site);
    await book(site.owner, slot, site.unit).expect(201);
    await change(slot.template.id).expect(200);

    const atNine = (await listSlots(site)).filter(({ startsAt }) => startsAt.includes("T01:00"));
    expect(atNine).toMatchObject([{ id: slot.id, bookedCount: 1, placesLeft: 0 }]);
    const { body } = await site.owner.get("/bookings", { unitId: site.unit.id });
    expect(body.bookings).toMatchObject([{ status: "booked", startsAt: slot.startsAt }]);
    expect((await book(site.otherOwner, slot, site.otherUnit)).body.code).toBe("slotClosed");
  });

  test("a capacity lowered below what is booked keeps the bookings", async () => {
    const slot = await openSlot(site);
    await book(site.owner, slot, site.unit).expect(201);
    await book(site.otherOwner, slot, site.otherUnit).expect(201);
    await staff.patch(`/slot-templates/${slot.template.id}`, { capacity: 1 }).expect(200);
    expect((await listSlots(site))[0]).toMatchObject({
      capacity: 1,
      bookedCount: 2,
      placesLeft: 0,
    });
  });

  test("belong to their development's staff", async () => {
    const { template } = await openSlot(site);
    const stranger = (await makeSite()).staff;
    await stranger.patch(`/slot-templates/${template.id}`, { capacity: 9 }).expect(404);
    await stranger.delete(`/slot-templates/${template.id}`).expect(404);
    await stranger.post("/slot-templates", template).expect(404);
    await stranger.get("/slots", { developmentId }).expect(404);
    await site.owner.post("/slot-templates", template).expect(403);
    await site.contractor.get("/slots", { developmentId }).expect(403);
  });
});

describe("holidays", () => {
  test("the job stores the bundled dates once, and no estimate", async () => {
    await slotUpkeep.run();
    await slotUpkeep.run();
    const { body } = await site.contractor.get("/holidays", { developmentId }).expect(200);
    expect(body.holidays).toMatchObject(SINGAPORE_HOLIDAYS);
    expect(await HolidayService.nameOn(developmentId, "2027-10-28")).toBe("Deepavali");
    expect(await HolidayService.nameOn(developmentId, "2028-11-15")).toBeNull();
    await staff.delete(`/holidays/${body.holidays[0].id}`).expect(404);
  });

  test("one that staff add blocks that day in their development and flags its bookings", async () => {
    const elsewhere = await makeSite();
    await openSlot(elsewhere);
    const slot = await openSlot(site);
    await book(site.owner, slot, site.unit).expect(201);
    const holiday = { developmentId, date: slot.date, name: "Polling Day" };
    const { body } = await staff.post("/holidays", holiday).expect(201);

    await staff.post("/holidays", holiday).expect(409);
    expect(await slotDates()).not.toContain(slot.date);
    expect(await slotDates(elsewhere)).toContain(slot.date);
    expect(await flagged()).toMatchObject([{ unitId: site.unit.id, holidayName: "Polling Day" }]);
    expect((await book(staff, slot, site.otherUnit).expect(409)).body.code).toBe("holiday");

    await elsewhere.staff.delete(`/holidays/${body.holiday.id}`).expect(404);
    await staff.delete(`/holidays/${body.holiday.id}`).expect(200);
    expect(await flagged()).toEqual([]);
    await book(staff, slot, site.otherUnit).expect(201);
  });

  test("one bundled later flags a booking until staff move it", async () => {
    const slot = await openSlot(site);
    const { booking } = (await book(site.owner, slot, site.unit)).body;
    await HolidayService.syncBundled([{ date: slot.date, name: "Vesak Day" }]);

    expect(await flagged()).toMatchObject([{ id: booking.id, holidayName: "Vesak Day" }]);
    const [next] = await listSlots(site);
    expect(next.date).toBe(dayAhead(12));
    await staff.patch(`/bookings/${booking.id}`, { slotId: next.id }).expect(200);
    expect(await flagged()).toEqual([]);
  });

  test("a year is reported incomplete from the day that slots reach it", () => {
    const on = (day) => HolidayService.incompleteYear(SINGAPORE, new Date(`${day}T00:30+08:00`));
    expect([on("2027-11-01"), on("2027-11-02")]).toEqual([null, 2028]);
  });
});
