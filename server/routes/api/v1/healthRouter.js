// Says that the server is up. Phones also probe it to learn whether they have a connection.

const { z } = require("zod");
const HealthService = require("../../../services/HealthService");
const { guardedRouter } = require("../../guardedRouter");

const router = guardedRouter();

router.get(
  "/health",
  {
    summary: "Check that the server is up and, with `deep`, its database and photo store",
    roles: "public",
    query: z.object({ deep: z.stringbool().optional() }),
  },
  async ({ query }) => {
    if (query.deep) await HealthService.requireEveryPart();
    return { status: "ok" };
  },
);

module.exports = router;
