// Appointments for key collection and joint inspection, and the handover steps that they record.

const { z } = require("zod");
const BookingSerializer = require("../../../serializers/BookingSerializer");
const BookingListService = require("../../../services/bookings/BookingListService");
const BookingService = require("../../../services/bookings/BookingService");
const HandoverService = require("../../../services/bookings/HandoverService");
const { byId, day, id, inDevelopment } = require("../../fields");
const { guardedRouter } = require("../../guardedRouter");
const sendCsv = require("../../sendCsv");

const MAX_CALENDAR_DAYS = 92;

const router = guardedRouter();
const ownersAndStaff = ["owner", "staff"];
const staff = ["staff"];
const ofUnit = z.object({ unitId: id });

const one = (booking, caller) => ({ booking: BookingSerializer.booking(booking, caller) });
const many = (bookings, caller) => ({ bookings: BookingSerializer.list(bookings, caller) });

router.get(
  "/bookings",
  { summary: "List every booking that a unit has had", roles: ownersAndStaff, query: ofUnit },
  async ({ caller, query }) => many(await BookingListService.ofUnit(caller, query.unitId), caller),
);

router.get(
  "/bookings/day",
  { summary: "List one day's bookings", roles: staff, query: inDevelopment.extend({ date: day }) },
  async ({ caller, query }) => many(await BookingListService.onDay(caller, query), caller),
);

router.get(
  "/bookings/flagged",
  {
    summary: "List live bookings that fall on a holiday or an earlier day",
    roles: staff,
    query: inDevelopment,
  },
  async ({ caller, query }) =>
    many(await BookingListService.flagged(caller, query.developmentId), caller),
);

router.get(
  "/bookings/counts",
  {
    summary: "Count the bookings on each of a run of days",
    roles: staff,
    query: inDevelopment.extend({
      from: day,
      days: z.coerce.number().int().min(1).max(MAX_CALENDAR_DAYS),
    }),
  },
  async ({ caller, query: { developmentId, from, days } }) => {
    caller.siteOf(developmentId);
    return { bookingsPerDay: await BookingListService.countsPerDay(developmentId, from, days) };
  },
);

router.post(
  "/bookings",
  {
    summary: "Book a slot for a unit",
    roles: ownersAndStaff,
    body: ofUnit.extend({ slotId: id }),
    status: 201,
  },
  async ({ caller, body }) => one(await BookingService.book(caller, body), caller),
);

router.patch(
  "/bookings/:id",
  {
    summary: "Move a booking to another slot, or set its status",
    roles: ownersAndStaff,
    params: byId,
    body: z
      .object({
        slotId: id.optional(),
        status: z.enum(["cancelled", "attended", "noShow"]).optional(),
      })
      .refine(({ slotId, status }) => !slotId !== !status, "Send either a slotId or a status."),
  },
  async ({ caller, params, body: { slotId, status } }) => {
    const booking = await (slotId
      ? BookingService.reschedule(caller, params.id, slotId)
      : BookingService.setStatus(caller, params.id, status));
    return one(booking, caller);
  },
);

router.post(
  "/walk-ins",
  { summary: "Record keys collected without a booking", roles: staff, body: ofUnit, status: 201 },
  async ({ caller, body }) => {
    const { id, ref, handoverStatus } = await BookingService.recordWalkIn(caller, body.unitId);
    return { unit: { id, ref, handoverStatus } };
  },
);

router.get(
  "/handover-changes",
  { summary: "List who changed a unit's bookings and handover", roles: staff, query: ofUnit },
  async ({ caller, query }) => ({
    handoverChanges: await HandoverService.history(caller, query.unitId),
  }),
);

router.get(
  "/exports/bookings.csv",
  { summary: "Export a development's bookings", roles: staff, query: inDevelopment },
  async ({ caller, query: { developmentId } }, res) => {
    const { timezone } = caller.siteOf(developmentId);
    const bookings = await BookingListService.all(caller, developmentId);
    const rows = bookings.map((booking) => BookingSerializer.csvRow(booking, timezone));
    await sendCsv(res, "bookings.csv", BookingSerializer.CSV_COLUMNS, [rows]);
  },
);

module.exports = router;
