// Holidays, slot templates and slots.

const { z } = require("zod");
const { KIND_LABELS } = require("../../../../rules/bookings");
const { MAX_TEMPLATES } = require("../../../../rules/slots");
const CalendarSerializer = require("../../../serializers/CalendarSerializer");
const CalendarService = require("../../../services/bookings/CalendarService");
const HolidayService = require("../../../services/holidays/HolidayService");
const SlotService = require("../../../services/bookings/SlotService");
const { byId, day, id, inDevelopment, label } = require("../../fields");
const { EVERY_ROLE, guardedRouter } = require("../../guardedRouter");

const router = guardedRouter();
const roles = ["staff"];

const kind = z.enum(Object.keys(KIND_LABELS));
const template = z.object({
  kind,
  weekday: z.int().min(1).max(7),
  start: z.string(),
  end: z.string(),
  capacity: z.number(),
  firstDate: day.nullish(),
  lastDate: day.nullish(),
});

router.get(
  "/holidays",
  { summary: "List a development's holidays", roles: EVERY_ROLE, query: inDevelopment },
  async ({ caller, query: { developmentId } }) => ({
    incompleteYear: HolidayService.incompleteYear(caller.siteOf(developmentId).timezone),
    holidays: (await HolidayService.list(developmentId)).map(CalendarSerializer.holiday),
  }),
);

router.post(
  "/holidays",
  {
    summary: "Add a holiday to a development",
    roles,
    body: inDevelopment.extend({ date: day, name: label, requestId: id.optional() }),
    status: 201,
  },
  async ({ caller, body }) => ({
    holiday: CalendarSerializer.holiday(await CalendarService.addHoliday(caller, body)),
  }),
);

router.delete(
  "/holidays/:id",
  { summary: "Remove a holiday that staff added", roles, params: byId },
  ({ caller, params }) => CalendarService.removeHoliday(caller, params.id),
);

router.get(
  "/slot-templates",
  { summary: "List a development's weekly slots", roles, query: inDevelopment },
  async ({ caller, query }) => {
    const templates = await CalendarService.templates(caller, query.developmentId);
    return { slotTemplates: templates.map(CalendarSerializer.template) };
  },
);

router.post(
  "/slot-templates",
  { summary: "Add a weekly slot", roles, body: inDevelopment.extend(template.shape), status: 201 },
  async ({ caller, body }) => {
    const [added] = await CalendarService.addTemplates(caller, body.developmentId, [body]);
    return { slotTemplate: CalendarSerializer.template(added) };
  },
);

router.post(
  "/slot-templates/bulk",
  {
    summary: "Add several weekly slots, all or none",
    roles,
    body: inDevelopment.extend({ templates: z.array(template).min(1).max(MAX_TEMPLATES) }),
    status: 201,
  },
  async ({ caller, body }) => {
    const added = await CalendarService.addTemplates(caller, body.developmentId, body.templates);
    return { slotTemplates: added.map(CalendarSerializer.template) };
  },
);

router.patch(
  "/slot-templates/:id",
  { summary: "Change a weekly slot", roles, params: byId, body: template.partial() },
  async ({ caller, params, body }) => {
    const edited = await CalendarService.editTemplate(caller, params.id, body);
    return { slotTemplate: CalendarSerializer.template(edited) };
  },
);

router.delete(
  "/slot-templates/:id",
  { summary: "Remove a weekly slot; its bookings stand", roles, params: byId },
  ({ caller, params }) => CalendarService.removeTemplate(caller, params.id),
);

router.get(
  "/slots",
  {
    summary: "List the slots still to come, full ones too",
    roles: ["owner", "staff"],
    query: inDevelopment.extend({ kind: kind.optional() }),
  },
  async ({ caller, query }) => ({
    slots: (await SlotService.list(caller, query)).map(CalendarSerializer.slot),
  }),
);

module.exports = router;
