// Triage: the new cases, who is at which, and the saved reasons for closing one.

const { z } = require("zod");
const { COMMON, MOST_HELD } = require("../../../../rules/triage");
const TriageSerializer = require("../../../serializers/TriageSerializer");
const SavedReasons = require("../../../services/triage/SavedReasons");
const TriageDesks = require("../../../services/triage/TriageDesks");
const TriageService = require("../../../services/triage/TriageService");
const { filters } = require("../../defectSchemas");
const { id, inDevelopment, paging, requiredNote } = require("../../fields");
const { guardedRouter } = require("../../guardedRouter");

const router = guardedRouter();
const roles = ["staff"];

router.get(
  "/triage",
  {
    summary: "List new cases by unit, with what the contractor will see and likely twins",
    roles,
    query: filters.omit({ status: true, waitingOn: true }).extend({ developmentId: id, ...paging }),
  },
  async ({ caller, query }) =>
    TriageSerializer.page(await TriageService.page(caller, query), caller),
);

router.get(
  "/triage/desks",
  { summary: "List the units that other staff are triaging", roles, query: inDevelopment },
  async ({ caller, query }) => ({ desks: await TriageDesks.ofOthers(caller, query.developmentId) }),
);

router.put(
  "/triage/desk",
  {
    summary: "Say which units the caller is triaging",
    roles,
    body: inDevelopment.extend({
      places: z
        .array(z.union([id, z.literal(COMMON)]))
        .max(MOST_HELD)
        .default([]),
    }),
  },
  ({ caller, body }) => TriageDesks.hold(caller, body),
);

router.get(
  "/triage/reasons",
  { summary: "List the saved reasons for closing a case", roles, query: inDevelopment },
  async ({ caller, query }) => ({ reasons: await SavedReasons.list(caller, query.developmentId) }),
);

router.put(
  "/triage/reasons",
  {
    summary: "Save a reason for closing a case, or remove one",
    roles,
    body: inDevelopment.extend({
      reason: z.enum(["notADefect", "fixed"]).default("notADefect"),
      note: requiredNote,
      saved: z.boolean().default(true),
    }),
  },
  async ({ caller, body }) => ({ reasons: await SavedReasons.set(caller, body) }),
);

module.exports = router;
