// Getting into a unit: its access, reaching its owners, and entries for their calendars.

const { z } = require("zod");
const { ACCESS_LABELS } = require("../../../../rules/unitAccess");
const reminderText = require("../../../serializers/reminderText");
const CalendarEntryService = require("../../../services/visits/CalendarEntryService");
const OwnerContactService = require("../../../services/visits/OwnerContactService");
const UnitAccessService = require("../../../services/visits/UnitAccessService");
const { oneOf } = require("../../defectFields");
const { byId } = require("../../fields");
const { guardedRouter } = require("../../guardedRouter");
const sendCalendarEntry = require("../../sendCalendarEntry");

const router = guardedRouter();
const roles = ["owner", "staff"];

router.get(
  "/units/:id/access",
  { summary: "Read how contractors get into a unit", roles, params: byId },
  async ({ caller, params }) => ({
    access: (await UnitAccessService.find(caller, params.id)).access,
  }),
);

router.put(
  "/units/:id/access",
  {
    summary: "Say how contractors get into a unit",
    roles,
    params: byId,
    body: z.object({ access: oneOf(ACCESS_LABELS) }),
  },
  async ({ caller, params, body: { access } }) => {
    await UnitAccessService.set(caller, params.id, access);
    return { access };
  },
);

router.get(
  "/units/:id/owners",
  { summary: "List a unit's owners, with a reminder to pass on", roles: ["staff"], params: byId },
  async ({ caller, params }) => {
    const { owners, matters } = await OwnerContactService.find(caller, params.id);
    return { owners, reminder: reminderText(matters) };
  },
);

router.get(
  "/defects/:id/visit.ics",
  { summary: "Get a defect's visit as a calendar file", roles: ["owner"], params: byId },
  async ({ caller, params }, res) =>
    sendCalendarEntry(res, "visit.ics", await CalendarEntryService.ofVisit(caller, params.id)),
);

router.get(
  "/bookings/:id/booking.ics",
  { summary: "Get a booking as a calendar file", roles: ["owner"], params: byId },
  async ({ caller, params }, res) =>
    sendCalendarEntry(res, "booking.ics", await CalendarEntryService.ofBooking(caller, params.id)),
);

module.exports = router;
