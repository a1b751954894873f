// Staff's figures for a development, and the export of the cases behind them.

const { z } = require("zod");
const DefectCsvSerializer = require("../../../serializers/DefectCsvSerializer");
const CommonPropertyService = require("../../../services/dashboard/CommonPropertyService");
const DashboardService = require("../../../services/dashboard/DashboardService");
const DefectReadService = require("../../../services/defects/DefectReadService");
const { filters, level } = require("../../defectSchemas");
const { id, inDevelopment, label } = require("../../fields");
const { guardedRouter } = require("../../guardedRouter");
const sendCsv = require("../../sendCsv");

const EXPORT_BATCH = 1000;
const router = guardedRouter();
const roles = ["staff"];

router.get(
  "/dashboard",
  { summary: "Get a development's handover figures", roles, query: inDevelopment },
  async ({ caller, query }) => ({
    dashboard: await DashboardService.overview(caller, query.developmentId),
  }),
);

router.get(
  "/contractor-figures",
  { summary: "Get each contractor's figures", roles, query: inDevelopment },
  async ({ caller, query }) => ({
    contractorFigures: await DashboardService.contractorFigures(caller, query.developmentId),
  }),
);

router.get(
  "/common-property",
  {
    summary: "Get common property items by age, and inspected levels",
    roles,
    query: inDevelopment,
  },
  async ({ caller, query }) => {
    const overview = await CommonPropertyService.overview(caller, query.developmentId);
    const { blocks, ...commonProperty } = overview;
    return { commonProperty, blocks };
  },
);

router.put(
  "/common-property/levels",
  {
    summary: "Mark a level inspected or not, in one block or outside them",
    roles,
    body: inDevelopment.extend({
      block: label.toUpperCase().nullish(),
      level,
      inspected: z.boolean(),
    }),
  },
  ({ caller, body }) => CommonPropertyService.markLevel(caller, body),
);

router.get(
  "/exports/defects.csv",
  { summary: "Export the defects that match", roles, query: filters.extend({ developmentId: id }) },
  ({ caller, query }, res) => {
    const { timezone } = caller.siteOf(query.developmentId);
    const defects = DefectReadService.inBatches(caller, query, EXPORT_BATCH);
    const rows = DefectCsvSerializer.batches(defects, timezone);
    return sendCsv(res, "defects.csv", DefectCsvSerializer.COLUMNS, rows);
  },
);

module.exports = router;
