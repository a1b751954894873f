// Templates and slots for tests, always a few days from the present.

const { SINGAPORE, addDays, dayOf, todayIn, weekdayOf } = require("../../../rules/dates");
const db = require("../../database");

const dayAhead = (days) => addDays(todayIn(SINGAPORE), days);

const listSlots = async ({ staff, developmentId }, kind) =>
  (await staff.get("/slots", { developmentId, kind }).expect(200)).body.slots;

/** Adds a weekly template through the API, and gives it with its slot on `date`. */
async function openSlot(site, { date = dayAhead(5), ...fields } = {}) {
  const { body } = await site.staff
    .post("/slot-templates", {
      developmentId: site.developmentId,
      kind: "keyCollection",
      weekday: weekdayOf(date),
      start: "09:00",
      end: "23:00",
      capacity: 2,
      ...fields,
    })
    .expect(201);
  const template = body.slotTemplate;
  const startsAt = Date.parse(`${date}T${template.start}+08:00`);
  const slots = await listSlots(site, template.kind);
  return { ...slots.find((slot) => Date.parse(slot.startsAt) === startsAt), template };
}

/** Shifts a slot to start `hours` from now, as if time had passed. */
function startSlotIn(id, hours) {
  const startsAt = new Date(Date.now() + hours * 3_600_000);
  return db.rows("UPDATE slots SET starts_at = $startsAt, date = $date WHERE id = $id", {
    id,
    startsAt,
    date: dayOf(startsAt, SINGAPORE),
  });
}

const book = (person, slot, unit) => person.post("/bookings", { slotId: slot.id, unitId: unit.id });

const bookedCount = async ({ id }) =>
  (await db.row("SELECT booked_count FROM slots WHERE id = $id", { id })).bookedCount;

module.exports = { dayAhead, listSlots, openSlot, startSlotIn, book, bookedCount };
