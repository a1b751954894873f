// A development's units.

const { z } = require("zod");
const { DAY_ORDERS } = require("../../../../rules/dayCells");
const PeopleSerializer = require("../../../serializers/PeopleSerializer");
const SiteSerializer = require("../../../serializers/SiteSerializer");
const TransferService = require("../../../services/access/TransferService");
const UnitService = require("../../../services/setup/UnitService");
const { email } = require("../../accessFields");
const { byId, day, id, inDevelopment, label } = require("../../fields");
const { guardedRouter } = require("../../guardedRouter");
const { listIn, pastedList } = require("../../pastedList");

const MOST_OWNERS = 10;

const router = guardedRouter();
const roles = ["staff"];

const one = async (found) => ({ unit: SiteSerializer.unit(await found) });
const many = async (found) => ({ units: (await found).map(SiteSerializer.unit) });

router.get(
  "/units",
  {
    summary: "List units: all for staff, an owner's own",
    roles: ["staff", "owner"],
    query: inDevelopment,
  },
  ({ caller, query }) => many(UnitService.list(caller, query.developmentId)),
);

router.post(
  "/units/import",
  {
    summary: "Add every unit on a pasted list, or none",
    roles,
    query: inDevelopment,
    ...pastedList,
    status: 201,
  },
  async ({ caller, query, req }) =>
    many(UnitService.importList(caller, query.developmentId, await listIn(req))),
);

router.post(
  "/units/liability",
  {
    summary: "Set the liability date of every unit on a pasted list, or of none",
    roles,
    query: inDevelopment.extend({ order: z.enum(DAY_ORDERS).optional() }),
    ...pastedList,
  },
  async ({ caller, query, req }) =>
    many(UnitService.setLiabilityDates(caller, query, await listIn(req))),
);

router.post(
  "/units",
  {
    summary: "Add one unit",
    roles,
    body: inDevelopment.extend({ block: label, level: z.int(), unitNo: label }),
    status: 201,
  },
  ({ caller, body }) => one(UnitService.add(caller, body)),
);

router.patch(
  "/units/:id",
  {
    summary: "Set a unit's type, or the day that its own liability period ends",
    roles,
    params: byId,
    body: z
      .object({ liabilityEndsOn: day.nullable(), unitTypeId: id.nullable(), mirrored: z.boolean() })
      .partial()
      .refine((changes) => Object.keys(changes).length > 0, "Send something to change."),
  },
  ({ caller, params, body }) => one(UnitService.update(caller, params.id, body)),
);

router.post(
  "/units/:id/transfer",
  {
    summary: "End the access of a unit's owners, and invite its new ones",
    roles,
    params: byId,
    body: z.object({
      owners: z
        .array(z.object({ email, name: label.nullish() }))
        .min(1)
        .max(MOST_OWNERS),
    }),
  },
  async ({ caller, params, body }) => ({
    invites: (await TransferService.transfer(caller, params.id, body.owners)).map(
      PeopleSerializer.invite,
    ),
  }),
);

router.delete(
  "/units/:id",
  { summary: "Remove a unit that has no history", roles, params: byId },
  ({ caller, params }) => UnitService.remove(caller, params.id),
);

module.exports = router;
