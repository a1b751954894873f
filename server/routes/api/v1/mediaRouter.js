// Photos and signatures: upload, a signed URL, and the file behind it.

const { z } = require("zod");
const { notFound } = require("../../../errors");
const readImage = require("../../../middleware/readImage");
const requireAccess = require("../../../middleware/requireAccess");
const ChangeFeed = require("../../../services/changes/ChangeFeed");
const CopyService = require("../../../services/covers/CopyService");
const PhotoAccessService = require("../../../services/defects/PhotoAccessService");
const { linksFor, isLiveLink } = require("../../../services/media/mediaLinks");
const MediaService = require("../../../services/media/MediaService");
const MediaStore = require("../../../services/media/MediaStore");
const { id } = require("../../fields");
const { EVERY_ROLE, guardedRouter } = require("../../guardedRouter");
const sendCopy = require("../../sendCopy");
const sendImage = require("../../sendImage");

const router = guardedRouter();

router.post(
  "/media",
  {
    summary: "Upload a JPEG, PNG, WebP or HEIC image as the multipart field `file`",
    roles: EVERY_ROLE,
    consumes: "multipart/form-data",
    before: [requireAccess, readImage],
    status: 201,
  },
  async ({ caller, req }) => ({ storageKey: await MediaService.upload(caller, req.file) }),
);

router.get(
  "/media/:key",
  {
    summary: "Get short-lived URLs for an image",
    roles: EVERY_ROLE,
    params: z.object({ key: id }),
  },
  async ({ caller, params }) => {
    const { isCopy } = await PhotoAccessService.requireAccess(caller, params.key);
    const checking = isCopy && (await CopyService.askFor(params.key)).reading !== "done";
    const { url, thumbnailUrl, expires } = linksFor(params.key, caller.id);
    return { url, thumbnailUrl, expiresAt: new Date(expires * 1000), checking };
  },
);

router.get(
  "/media/:key/:size",
  {
    summary:
      "Download an image by its signed URL; a contractor's copy is a 503 until it is checked",
    roles: "public",
    params: z.object({ key: id, size: z.enum(MediaStore.SIZES) }),
    query: z.object({ user: id, expires: z.coerce.number().int(), signature: z.string() }),
  },
  async ({ params: { key, size }, query }, res) => {
    if (!isLiveLink(key, query)) throw notFound("photo");
    const caller = await ChangeFeed.current.callers.ofUser(query.user);
    const { isCopy } = await PhotoAccessService.requireAccess(caller, key);
    await (isCopy ? sendCopy : sendImage)(res, key, size);
  },
);

module.exports = router;
