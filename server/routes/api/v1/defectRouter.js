// Lodging and reading defects, for owners and staff.

const { LIMITS } = require("../../../../rules/limits");
const DefectSerializer = require("../../../serializers/DefectSerializer");
const DefectReadService = require("../../../services/defects/DefectReadService");
const JobService = require("../../../services/defects/JobService");
const LodgingService = require("../../../services/defects/LodgingService");
const wordingInUse = require("../../../services/defects/wordingInUse");
const { caseReply, jobReply, requireCase } = require("../../caseReplies");
const { filters, lodgement, sort } = require("../../defectSchemas");
const { byId, paging } = require("../../fields");
const { guardedRouter } = require("../../guardedRouter");

const router = guardedRouter();
const roles = ["owner", "staff"];

router.post(
  "/defects",
  { summary: "Lodge a defect or common property feedback", roles, body: lodgement, status: 201 },
  async ({ caller, body }) => {
    await LodgingService.lodge(caller, body);
    return caseReply(caller, body.id);
  },
);

router.get(
  "/defects",
  { summary: "List defects, most urgent first", roles, query: filters.extend({ sort, ...paging }) },
  async ({ caller, query }) => {
    const { rows, nextCursor } = await DefectReadService.page(caller, query);
    return { defects: DefectSerializer.rows(rows, caller), nextCursor };
  },
);

router.get(
  "/defects/count",
  { summary: "Count the defects that match", roles, query: filters },
  async ({ caller, query }) => ({ count: await DefectReadService.count(caller, query) }),
);

router.get(
  "/defects/ids",
  {
    summary: "List the ids that match, one bulk action's worth at a time",
    roles: ["staff"],
    query: filters.extend({ cursor: paging.cursor }),
  },
  async ({ caller, query }) => {
    const limit = LIMITS.bulkDefects;
    const { rows, nextCursor } = await DefectReadService.pageOfIds(caller, { ...query, limit });
    return { ids: rows.map(({ id }) => id), nextCursor };
  },
);

router.get(
  "/defects/wording",
  {
    summary: "List the rooms and categories that defects name",
    roles: ["staff"],
    query: filters.pick({ developmentId: true }).required(),
  },
  ({ caller, query }) => wordingInUse(caller, query.developmentId),
);

router.get(
  "/defects/:id",
  { summary: "Get a defect with its photos and timeline", roles, params: byId },
  ({ caller, params }) => requireCase(caller, params.id),
);

router.get(
  "/defects/:id/contractor-view",
  { summary: "See a defect exactly as its contractor does", roles, params: byId },
  async ({ caller, params }) => {
    await requireCase(caller, params.id);
    return jobReply(await JobService.preview(params.id), caller);
  },
);

module.exports = router;
