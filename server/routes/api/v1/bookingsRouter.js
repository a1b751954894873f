// Appointments for key collection and joint inspection, and the handover steps that they record.

const { z } = require("zod");
const { MOVE_REASON_LABELS } = require("../../../../rules/bookings");
const BookingSerializer = require("../../../serializers/BookingSerializer");
const BookingListService = require("../../../services/bookings/BookingListService");
const BookingService = require("../../../services/bookings/BookingService");
const HandoverService = require("../../../services/bookings/HandoverService");
const UndoService = require("../../../services/bookings/UndoService");
const { byId, day, id, inDevelopment } = require("../../fields");
const { guardedRouter } = require("../../guardedRouter");
const sendCsv = require("../../sendCsv");

const router = guardedRouter();
const ownersAndStaff = ["owner", "staff"];
const staff = ["staff"];
const ofUnit = z.object({ unitId: id });
const repeatable = { requestId: id.optional() };

const one = (booking, caller) => ({ booking: BookingSerializer.booking(booking, caller) });
const many = (bookings, caller) => ({ bookings: BookingSerializer.list(bookings, caller) });

router.get(
  "/bookings",
  {
    summary: "Read a unit's handover status and its bookings",
    roles: ownersAndStaff,
    query: ofUnit,
  },
  async ({ caller, query }) => ({
    unit: BookingSerializer.unit(await HandoverService.unit(caller, query.unitId)),
    ...many(await BookingListService.ofUnit(query.unitId), caller),
  }),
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
  { summary: "Count the bookings of each day that has any", roles: staff, query: inDevelopment },
  async ({ caller, query: { developmentId } }) => {
    caller.siteOf(developmentId);
    return { bookingsPerDay: await BookingListService.countsByDate(developmentId) };
  },
);

router.post(
  "/bookings",
  {
    summary: "Book a slot for a unit",
    roles: ownersAndStaff,
    body: ofUnit.extend({ slotId: id, ...repeatable }),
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
        reason: z.enum(Object.keys(MOVE_REASON_LABELS)).optional(),
        ...repeatable,
      })
      .refine(({ slotId, status }) => !slotId !== !status, "Send either a slotId or a status."),
  },
  async ({ caller, params, body }) => {
    const change = body.slotId ? BookingService.reschedule : BookingService.setStatus;
    return one(await change(caller, params.id, body), caller);
  },
);

router.post(
  "/bookings/:id/undo",
  {
    summary: "Take back a booking's Attended or No-show",
    roles: staff,
    params: byId,
    body: z.object(repeatable),
  },
  async ({ caller, params, body }) =>
    one(await UndoService.undoMark(caller, params.id, body), caller),
);

router.post(
  "/walk-ins",
  {
    summary: "Record keys collected without a booking",
    roles: staff,
    body: ofUnit.extend(repeatable),
    status: 201,
  },
  async ({ caller, body }) => ({
    unit: BookingSerializer.unit(await BookingService.recordWalkIn(caller, body)),
  }),
);

router.post(
  "/walk-ins/undo",
  { summary: "Take back a walk-in", roles: staff, body: ofUnit.extend(repeatable) },
  async ({ caller, body }) => ({
    unit: BookingSerializer.unit(await UndoService.undoWalkIn(caller, body)),
  }),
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
