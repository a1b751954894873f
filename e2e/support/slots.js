// Weekly slots for a test's site, whatever today's date and its holidays are.

const { SINGAPORE, addDays, todayIn } = require("../../rules/dates");

/** Opens 09:00 to 10:00 on a weekday, from three days ahead, and gives the slots. */
async function openSlots({ staff, developmentId }, { kind = "keyCollection", ...fields } = {}) {
  await staff.post("/slot-templates", {
    developmentId,
    kind,
    weekday: 1,
    start: "09:00",
    end: "10:00",
    capacity: 1,
    firstDate: addDays(todayIn(SINGAPORE), 3),
    ...fields,
  });
  return (await staff.get("/slots", { developmentId, kind })).slots;
}

const book = async (person, slot, unit) =>
  (await person.post("/bookings", { slotId: slot.id, unitId: unit.id })).booking;

module.exports = { openSlots, book };
