// A contractor's jobs and schedule.

const { z } = require("zod");
const JobSerializer = require("../../../serializers/JobSerializer");
const JobService = require("../../../services/defects/JobService");
const { besideJobs, requireCase } = require("../../caseReplies");
const { filters } = require("../../defectSchemas");
const { byId, flag, id, paging } = require("../../fields");
const { guardedRouter } = require("../../guardedRouter");
const sendCsv = require("../../sendCsv");

const router = guardedRouter();
const roles = ["contractor"];

/** Joined by commas, or as a repeated field. */
const ids = z
  .union([z.string().transform((list) => list.split(",")), z.array(z.string())])
  .pipe(z.array(id).max(100));

const jobFilters = filters
  .pick({ developmentId: true, firmId: true, overdue: true, block: true, messageId: true, q: true })
  .extend({
    ids: ids.optional(),
    mine: flag.optional(),
    own: flag.optional(),
    status: z.enum(["open", "closed"]).optional(),
    ...paging,
  });

router.get(
  "/jobs",
  { summary: "List your firms' jobs by visit, then target", roles, query: jobFilters },
  async ({ caller, query }) => {
    const { rows, nextCursor } = await JobService.page(caller, query);
    const jobs = rows.map((job) => JobSerializer.job(job, caller));
    return { jobs, ...(await besideJobs(rows, caller)), nextCursor };
  },
);

router.get(
  "/jobs/:id",
  { summary: "Get one of your jobs", roles, params: byId },
  ({ caller, params }) => requireCase(caller, params.id),
);

router.get(
  "/exports/schedule.csv",
  { summary: "Export your schedule: unit, date and time", roles },
  async ({ caller }, res) => {
    const rows = JobSerializer.schedule(await JobService.schedule(caller));
    await sendCsv(res, "schedule.csv", JobSerializer.SCHEDULE_COLUMNS, [rows]);
  },
);

module.exports = router;
