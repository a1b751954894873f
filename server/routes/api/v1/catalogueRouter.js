// A development's defect catalogue.

const { z } = require("zod");
const { repairDaysProblem } = require("../../../../rules/setupInputs");
const SiteSerializer = require("../../../serializers/SiteSerializer");
const CatalogueService = require("../../../services/setup/CatalogueService");
const { byId, flag, inDevelopment, label, obeying } = require("../../fields");
const { guardedRouter } = require("../../guardedRouter");

const router = guardedRouter();
const roles = ["staff"];

const item = z.object({
  room: label,
  category: label,
  item: label,
  repairDays: z.int().check(obeying(repairDaysProblem)).nullish(),
});
const room = inDevelopment.extend({ room: label });
const roomAndName = room.extend({ name: label });

const one = async (found) => ({ catalogueItem: SiteSerializer.catalogueItem(await found) });

router.get(
  "/catalogue",
  {
    summary: "List catalogue items in display order",
    roles: ["staff", "owner"],
    query: inDevelopment.extend({ archived: flag.optional() }),
  },
  async ({ caller, query }) => ({
    catalogueItems: (await CatalogueService.list(caller, query)).map(SiteSerializer.catalogueItem),
  }),
);

router.post(
  "/catalogue",
  { summary: "Add a catalogue item", roles, body: inDevelopment.extend(item.shape), status: 201 },
  ({ caller, body }) => one(CatalogueService.add(caller, body)),
);

router.patch(
  "/catalogue/:id",
  {
    summary: "Edit, archive or restore a catalogue item",
    roles,
    params: byId,
    body: item.extend({ archived: z.boolean() }).partial(),
  },
  ({ caller, params, body }) => one(CatalogueService.update(caller, params.id, body)),
);

router.post(
  "/catalogue/copy-room",
  { summary: "Add a room with another room's items", roles, body: roomAndName, status: 201 },
  ({ caller, body }) => CatalogueService.copyRoom(caller, body),
);

router.post(
  "/catalogue/rename-room",
  { summary: "Rename a room", roles, body: roomAndName },
  ({ caller, body }) => CatalogueService.renameRoom(caller, body),
);

router.post(
  "/catalogue/archive-room",
  { summary: "Archive every item of a room", roles, body: room },
  ({ caller, body }) => CatalogueService.archiveRoom(caller, body),
);

module.exports = router;
