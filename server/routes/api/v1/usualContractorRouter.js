// The usual contractor of each category.

const UsualContractorService = require("../../../services/defects/UsualContractorService");
const { id, label, inDevelopment } = require("../../fields");
const { guardedRouter } = require("../../guardedRouter");

const router = guardedRouter();
const roles = ["staff"];

router.get(
  "/usual-contractors",
  { summary: "List each category's usual contractor", roles, query: inDevelopment },
  async ({ caller, query }) => ({
    usualContractors: await UsualContractorService.list(caller, query.developmentId),
  }),
);

router.put(
  "/usual-contractors",
  {
    summary: "Choose or clear a category's usual contractor",
    roles,
    body: inDevelopment.extend({ category: label, contractorId: id.nullable() }),
  },
  ({ caller, body }) => UsualContractorService.choose(caller, body),
);

module.exports = router;
