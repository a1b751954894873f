// Signing a joint inspection, and reading what was signed.

const { z } = require("zod");
const { STATUSES } = require("../../../../rules/statusFlow");
const InspectionSerializer = require("../../../serializers/InspectionSerializer");
const InspectionService = require("../../../services/bookings/InspectionService");
const { byId, id, instant, label, note } = require("../../fields");
const { guardedRouter } = require("../../guardedRouter");

const router = guardedRouter();
const roles = ["owner", "staff"];

const mark = z.object({
  defectId: id,
  status: z.enum(STATUSES),
  round: z.int().min(1),
  accepted: z.boolean(),
  note: note.optional(),
  // The defect's words as the owner read them, which may since have been corrected.
  shown: z.object({ room: label, category: label, item: label, locationNote: note }).optional(),
});

router.post(
  "/inspections",
  {
    summary: "Sign a joint inspection, with a mark for each of the unit's defects as it was shown",
    roles: ["staff"],
    body: z.object({
      id,
      unitId: id,
      bookingId: id.nullish(),
      signerName: label,
      signatureKey: id,
      marks: z.array(mark),
      signedAt: instant.optional(),
      ifUnchanged: z.boolean().optional(),
    }),
    status: 201,
  },
  async ({ caller, body }) => ({
    inspection: InspectionSerializer.whole(await InspectionService.sign(caller, body), caller),
  }),
);

router.get(
  "/inspections",
  {
    summary: "List a unit's signed inspections, newest first",
    roles,
    query: z.object({ unitId: id }),
  },
  async ({ caller, query }) => {
    const inspections = await InspectionService.ofUnit(caller, query.unitId);
    return { inspections: inspections.map((each) => InspectionSerializer.summary(each, caller)) };
  },
);

router.get(
  "/inspections/:id",
  { summary: "Read a signed inspection", roles, params: byId },
  async ({ caller, params }) => ({
    inspection: InspectionSerializer.whole(await InspectionService.find(caller, params.id), caller),
  }),
);

module.exports = router;
