// A checker's list of defects, and reading a workbook for the other lists.

const { z } = require("zod");
const { msg } = require("../../../../rules/language");
const { LIMITS } = require("../../../../rules/limits");
const CheckerListSerializer = require("../../../serializers/CheckerListSerializer");
const DefectSerializer = require("../../../serializers/DefectSerializer");
const CheckerListService = require("../../../services/checkerList/CheckerListService");
const DefectReadService = require("../../../services/defects/DefectReadService");
const MediaService = require("../../../services/media/MediaService");
const { optionalPhotos, severity, sticker } = require("../../defectFields");
const { day, id, label, note } = require("../../fields");
const { guardedRouter } = require("../../guardedRouter");
const { listIn, pastedList, sentList } = require("../../pastedList");
const { photoMarks } = require("../../pointFields");

const router = guardedRouter();
const roles = ["owner", "staff"];

const inUnit = z.object({ unitId: id });
const lodging = inUnit.extend({ requestId: id, receivedOn: day.optional() });
const row = z.object({
  catalogueItemId: id.nullish(),
  room: label.nullish(),
  locationNote: note.default(""),
  sticker,
  severity,
  photoKeys: optionalPhotos.default([]),
  photoMarks,
});
const rows = z
  .array(row)
  .min(1)
  .max(LIMITS.checkerRows)
  .refine((all) => {
    const keys = all.flatMap(({ photoKeys }) => photoKeys);
    return new Set(keys).size === keys.length;
  }, msg("Each photo can be added only once."));

async function lodgedReply(caller, lodged) {
  const defects = await DefectReadService.findAll(caller, await lodged);
  return { defects: DefectSerializer.rows(defects, caller) };
}

router.post(
  "/defects/import",
  {
    summary: "Lodge every row of a checker's list, CSV or XLSX, or none",
    roles,
    query: lodging,
    ...pastedList,
    status: 201,
  },
  ({ caller, query, req }) =>
    lodgedReply(caller, CheckerListService.importList(caller, query, sentList(req))),
);

router.post(
  "/defects/import/preview",
  {
    summary: "Read a checker's list and upload its pictures, lodging nothing",
    roles,
    query: inUnit,
    ...pastedList,
  },
  async ({ caller, query, req }) => {
    const preview = await CheckerListService.preview(caller, query.unitId, sentList(req));
    return {
      ...preview,
      rows: preview.rows.map((each) => CheckerListSerializer.row(each, caller)),
    };
  },
);

router.post(
  "/defects/import/rows",
  {
    summary: "Lodge every row of a previewed list, or none",
    roles,
    body: lodging.extend({ rows }),
    status: 201,
  },
  ({ caller, body }) => lodgedReply(caller, CheckerListService.lodge(caller, body)),
);

router.post(
  "/defects/import/discard",
  {
    summary: "Delete your own uploads that a previewed list did not use",
    roles,
    body: z.object({ photoKeys: z.array(id).max(LIMITS.unattachedPhotos) }),
  },
  ({ caller, body }) => MediaService.discard(caller, body.photoKeys),
);

router.post(
  "/lists/read",
  {
    summary: "Give a workbook's cells as the text that unit and invite lists take",
    roles: ["staff"],
    ...pastedList,
  },
  async ({ req }) => ({ text: await listIn(req) }),
);

module.exports = router;
