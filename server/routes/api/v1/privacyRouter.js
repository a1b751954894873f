// What owners and staff keep from contractors: a unit's people, and the words of a case.

const { z } = require("zod");
const { MOST_UNIT_PEOPLE } = require("../../../../rules/unitPeople");
const UnitPeopleService = require("../../../services/defects/UnitPeopleService");
const WordingService = require("../../../services/defects/WordingService");
const { requireCase } = require("../../caseReplies");
const { byId, label } = require("../../fields");
const { guardedRouter } = require("../../guardedRouter");

const router = guardedRouter();
const roles = ["owner", "staff"];

const listOf = async (caller, unitId) => ({ people: await UnitPeopleService.list(caller, unitId) });

router.get(
  "/units/:id/people",
  { summary: "List the names and numbers kept from a unit's contractors", roles, params: byId },
  ({ caller, params }) => listOf(caller, params.id),
);

router.post(
  "/units/:id/people",
  {
    summary: "Keep more names and numbers from a unit's contractors",
    roles,
    params: byId,
    body: z.object({ entries: z.array(label).min(1).max(MOST_UNIT_PEOPLE) }),
  },
  async ({ caller, params, body }) => {
    await UnitPeopleService.add(caller, params.id, body.entries);
    return listOf(caller, params.id);
  },
);

router.delete(
  "/unit-people/:id",
  { summary: "Take a name or number off a unit's list", roles, params: byId },
  async ({ caller, params }) => listOf(caller, await UnitPeopleService.remove(caller, params.id)),
);

router.get(
  "/defects/:id/contractor-words",
  { summary: "Get every text that a defect's contractor reads, word by word", roles, params: byId },
  async ({ caller, params }) => {
    await requireCase(caller, params.id);
    return { texts: await WordingService.textsFor(caller, params.id) };
  },
);

module.exports = router;
