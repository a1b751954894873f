// A development's unit types and their floor plans.

const { z } = require("zod");
const { LIMITS } = require("../../../../rules/limits");
const readImage = require("../../../middleware/readImage");
const requireAccess = require("../../../middleware/requireAccess");
const UnitTypeSerializer = require("../../../serializers/UnitTypeSerializer");
const UnitTypeService = require("../../../services/plans/UnitTypeService");
const { byId, flag, id, inDevelopment, label } = require("../../fields");
const { guardedRouter } = require("../../guardedRouter");

const MOST_ROOMS = 200;

const router = guardedRouter();
const roles = ["staff"];

const unitIds = z.array(id).max(LIMITS.unitsPerImport);
const fields = z
  .object({ name: label, rooms: z.array(label).max(MOST_ROOMS), unitIds, mirroredUnitIds: unitIds })
  .partial();

const one = async (caller, found) => ({
  unitType: UnitTypeSerializer.unitType(await found, caller),
});

router.get(
  "/unit-types",
  {
    summary: "List unit types: all for staff, and for an owner those of their own units",
    roles: ["staff", "owner"],
    query: inDevelopment,
  },
  async ({ caller, query }) => {
    const types = await UnitTypeService.list(caller, query.developmentId);
    return { unitTypes: types.map((type) => UnitTypeSerializer.unitType(type, caller)) };
  },
);

router.post(
  "/unit-types",
  {
    summary: "Add a unit type",
    roles,
    body: fields.extend({ developmentId: id, name: label }),
    status: 201,
  },
  ({ caller, body }) => one(caller, UnitTypeService.add(caller, body)),
);

router.patch(
  "/unit-types/:id",
  { summary: "Change a unit type's name, rooms or units", roles, params: byId, body: fields },
  ({ caller, params, body }) => one(caller, UnitTypeService.update(caller, params.id, body)),
);

router.post(
  "/unit-types/:id/plan",
  {
    summary: "Set a unit type's plan from an image or a PDF, sent as the multipart field `file`",
    roles,
    params: byId,
    query: z.object({ page: z.coerce.number().int().min(1).optional(), mirrored: flag.optional() }),
    consumes: "multipart/form-data",
    before: [requireAccess, readImage],
  },
  ({ caller, params, query, req }) =>
    one(caller, UnitTypeService.setPlan(caller, params.id, req.file, query)),
);

router.delete(
  "/unit-types/:id",
  { summary: "Remove a unit type; defects keep their pins", roles, params: byId },
  ({ caller, params }) => UnitTypeService.remove(caller, params.id),
);

module.exports = router;
