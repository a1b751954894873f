// Turns an upload into the only copies that are kept: upright JPEGs that hold pixels and nothing else.

const sharp = require("sharp");
const { LIMITS } = require("../../../rules/limits");
const { tooLarge, unusableImage } = require("../../errors");

const FORMATS = ["jpeg", "png", "webp"];
const THUMBNAIL_EDGE = 320;

// No image is read twice, so the cache would only hold memory.
sharp.cache(false);

function refuse() {
  throw unusableImage("That file is not a usable image. Use a JPEG, PNG or WebP photo.");
}

const shrink = (bytes, edge, quality) =>
  sharp(bytes, { autoOrient: true, failOn: "error" })
    .resize(edge, edge, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality })
    .toBuffer()
    .catch(refuse);

const thumbnailOf = (full) => shrink(full, THUMBNAIL_EDGE, 70);

module.exports = async function reencode(bytes) {
  if (bytes.length === 0) refuse();
  const { format, width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(refuse);
  if (!FORMATS.includes(format)) refuse();
  if (width * height > LIMITS.imagePixels) {
    throw tooLarge(`That image is over the limit of ${LIMITS.imagePixels / 1e6} megapixels.`);
  }
  const full = await shrink(bytes, LIMITS.photoEdge, 82);
  return { full, thumbnail: await thumbnailOf(full) };
};

module.exports.thumbnailOf = thumbnailOf;
