// Developments and their settings.

const { z } = require("zod");
const { cutoffHoursProblem, repairDaysProblem } = require("../../../../rules/setupInputs");
const SiteSerializer = require("../../../serializers/SiteSerializer");
const DevelopmentService = require("../../../services/setup/DevelopmentService");
const { byId, day, id, label, obeying } = require("../../fields");
const { EVERY_ROLE, guardedRouter } = require("../../guardedRouter");

const router = guardedRouter();

const changes = z
  .object({
    name: label,
    rescheduleCutoffHours: z.int().check(obeying(cutoffHoursProblem)),
    defaultRepairDays: z.int().check(obeying(repairDaysProblem)),
    liabilityEndsOn: day.nullable(),
  })
  .partial();

router.get(
  "/developments",
  { summary: "List your developments", roles: EVERY_ROLE },
  async ({ caller }) => {
    const developments = await DevelopmentService.list(caller);
    return { developments: developments.map((each) => SiteSerializer.development(each, caller)) };
  },
);

router.post(
  "/developments",
  {
    summary: "Create a development with the starter catalogue",
    roles: ["staff"],
    body: changes.extend({ id: id.optional(), name: label }),
    status: 201,
  },
  async ({ caller, body }) => ({
    development: SiteSerializer.development(await DevelopmentService.create(caller, body), caller),
  }),
);

router.patch(
  "/developments/:id",
  { summary: "Change a development's settings", roles: ["staff"], params: byId, body: changes },
  async ({ caller, params, body }) => {
    const development = await DevelopmentService.update(caller, params.id, body);
    return { development: SiteSerializer.development(development, caller) };
  },
);

module.exports = router;
