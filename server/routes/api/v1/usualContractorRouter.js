// The usual firm of each category or item, and whether new defects go to it by themselves.

const { z } = require("zod");
const pick = require("../../../serializers/pick");
const UsualContractorService = require("../../../services/defects/UsualContractorService");
const { id, label, inDevelopment } = require("../../fields");
const { guardedRouter } = require("../../guardedRouter");

const router = guardedRouter();
const roles = ["staff"];

router.get(
  "/usual-contractors",
  { summary: "List the usual firm of each category and item", roles, query: inDevelopment },
  async ({ caller, query }) => {
    const { choices, turnedOnBy } = await UsualContractorService.list(caller, query.developmentId);
    return {
      usualContractors: choices
        .filter(({ item }) => !item)
        .map((choice) => pick(choice, ["category", "firmId", "contractorId"])),
      byItem: choices.filter(({ item }) => item),
      atLodgement: { on: turnedOnBy !== null, turnedOnBy },
    };
  },
);

router.put(
  "/usual-contractors",
  {
    summary: "Choose the usual firm of a category or one of its items, or clear it with null",
    roles,
    body: inDevelopment
      .extend({
        category: label,
        item: label.nullish(),
        firmId: id.nullish(),
        contractorId: id.nullish(),
      })
      .refine(({ firmId, contractorId }) => firmId !== undefined || contractorId !== undefined, {
        path: ["firmId"],
        error: "is required, or null to clear the choice",
      }),
  },
  ({ caller, body }) => UsualContractorService.choose(caller, body),
);

router.put(
  "/usual-contractors/at-lodgement",
  {
    summary: "Turn assigning to the usual firm at lodgement on or off",
    roles,
    body: inDevelopment.extend({ on: z.boolean() }),
  },
  ({ caller, body }) => UsualContractorService.setAssigningAtLodgement(caller, body),
);

module.exports = router;
