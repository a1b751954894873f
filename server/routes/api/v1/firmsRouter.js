// Firms, as staff manage them and as their workers see them.

const { z } = require("zod");
const FirmSerializer = require("../../../serializers/FirmSerializer");
const JobService = require("../../../services/defects/JobService");
const FirmService = require("../../../services/firms/FirmService");
const { byId, id, inDevelopment, label } = require("../../fields");
const { guardedRouter } = require("../../guardedRouter");

const router = guardedRouter();
const roles = ["staff"];

router.get(
  "/firms",
  {
    summary: "List firms. A contractor gets their own, and those that work under it",
    roles: ["staff", "contractor"],
    query: inDevelopment.partial(),
  },
  async ({ caller, query }) => {
    const firms = await FirmService.list(caller, query.developmentId);
    return { firms: firms.map((firm) => FirmSerializer.firm(firm, caller)) };
  },
);

router.get(
  "/firms/workload",
  { summary: "Count the jobs still to do at each of your firms", roles: ["contractor"] },
  async ({ caller }) => ({ workload: await JobService.workload(caller) }),
);

router.patch(
  "/firms/:id",
  {
    summary: "Rename a firm, or put it under a main contractor",
    roles,
    params: byId,
    body: z.object({ name: label.optional(), parentId: id.nullish() }),
  },
  async ({ caller, params, body }) => ({
    firm: FirmSerializer.firm(await FirmService.update(caller, params.id, body), caller),
  }),
);

router.post(
  "/firms/:id/merge",
  {
    summary: "Move a firm's workers and jobs into another, and remove it",
    roles,
    params: byId,
    body: z.object({ intoId: id }),
  },
  async ({ caller, params, body }) => ({
    firm: FirmSerializer.firm(await FirmService.merge(caller, params.id, body.intoId), caller),
  }),
);

module.exports = router;
