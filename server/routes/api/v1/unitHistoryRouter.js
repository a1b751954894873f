// A unit's history. Each case is the reply that its owner gets, so it can hold nothing more.

const { z } = require("zod");
const pick = require("../../../serializers/pick");
const UnitHistoryService = require("../../../services/defects/UnitHistoryService");
const { caseReply } = require("../../caseReplies");
const { byId, paging } = require("../../fields");
const { guardedRouter } = require("../../guardedRouter");

const UNIT_FIELDS = ["ref", "handoverStatus", "liabilityEndsOn", "hasEarlierOwner"];

const router = guardedRouter();

router.get(
  "/units/:id/history",
  {
    summary: "List a unit's cases in full, as its owner may read them",
    roles: ["owner", "staff"],
    params: byId,
    query: z.object(paging),
  },
  async ({ caller, params, query }) => {
    const { unit, ids, nextCursor, reader } = await UnitHistoryService.page(
      caller,
      params.id,
      query,
    );
    const defects = [];
    // One at a time, so that other requests get their turns in between.
    for (const id of ids) defects.push((await caseReply(reader, id)).defect);
    return { unit: pick(unit, UNIT_FIELDS), defects, nextCursor };
  },
);

module.exports = router;
