// The weekly report, which is also the dashboard's charts, and who has it by mail.

const { z } = require("zod");
const WeeklyMailService = require("../../../services/dashboard/WeeklyMailService");
const WeeklyReportService = require("../../../services/dashboard/WeeklyReportService");
const { day, inDevelopment } = require("../../fields");
const { guardedRouter } = require("../../guardedRouter");

const router = guardedRouter();
const roles = ["staff"];

router.get(
  "/weekly-report",
  {
    summary: "Get a development's repair figures as they stood at the end of a week",
    roles,
    query: inDevelopment.extend({ weekEnding: day.optional() }),
  },
  async ({ caller, query }) => ({
    report: await WeeklyReportService.report(caller.siteOf(query.developmentId), query.weekEnding),
  }),
);

router.get(
  "/weekly-report/mail",
  { summary: "Get whether you have the weekly summary by mail", roles, query: inDevelopment },
  async ({ caller, query }) => ({
    mail: await WeeklyMailService.choiceOf(caller, query.developmentId),
  }),
);

router.put(
  "/weekly-report/mail",
  {
    summary: "Ask for the weekly summary by mail, or stop it",
    roles,
    body: inDevelopment.extend({ wanted: z.boolean() }),
  },
  async ({ caller, body }) => ({ mail: await WeeklyMailService.choose(caller, body) }),
);

module.exports = router;
