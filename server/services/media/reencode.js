// Turns an upload into the only copies that are kept: upright JPEGs that hold pixels and nothing else.
// A small file can unpack to hundreds of megabytes, so those that do take turns, apart from the rest.

const pLimit = require("p-limit");
const sharp = require("sharp");
const { currentLanguage, t } = require("../../../rules/language");
const { LIMITS } = require("../../../rules/limits");
const { formatCount } = require("../../../rules/wording");
const { tooLarge, unusableImage } = require("../../errors");
const { inLanguage } = require("../../language");
const decodeHeic = require("./decodeHeic");
const formatOf = require("./formatOf");

const THUMBNAIL_EDGE = 320;
const MB = 1024 * 1024;
const MOST_LIGHT_BYTES = 16 * MB;

// Together these leave one of Node's four pool threads free for files and compression.
const inLightTurn = pLimit(2);
const inHeavyTurn = pLimit(1);
const spareBuffers = [];

// No image is read twice, so the cache would only hold memory.
sharp.cache(false);

function refuse() {
  throw unusableImage(t("That file is not a usable image. Use a JPEG, PNG, WebP or HEIC photo."));
}

function requireAtMost(most, { width, height }) {
  if (width * height > most) {
    throw tooLarge(t("That image is over the limit of {most} megapixels.", { most: most / 1e6 }));
  }
  if (Math.max(width, height) > LIMITS.imageEdge) {
    throw tooLarge(
      t("That image is over the limit of {count} pixels a side.", {
        count: formatCount(LIMITS.imageEdge),
      }),
    );
  }
}

/** About how much memory an image takes to decode. One that is past a limit is refused. */
async function weigh(bytes) {
  const format = formatOf(bytes) ?? refuse();
  if (format === "heic") return Infinity;
  const header = await sharp(bytes, { limitInputPixels: false }).metadata().catch(refuse);
  requireAtMost(LIMITS.imagePixels, header);
  const { width, height, channels, depth, isProgressive } = header;
  // A camera's JPEG is shrunk as it is read.
  if (format === "jpeg" && !isProgressive) return 0;
  // A progressive JPEG is held whole at two bytes a sample, and an interlaced PNG as it is.
  const weight = width * height * channels * (format === "jpeg" || depth === "ushort" ? 2 : 1);
  if (isProgressive && weight > LIMITS.unpackedImageBytes) {
    const most = LIMITS.unpackedImageBytes / MB;
    throw tooLarge(
      t("That image unpacks to over the limit of {most} MB. Save it as a plain JPEG.", { most }),
    );
  }
  return weight;
}

const shrink = (image, edge, quality) =>
  image
    .resize(edge, edge, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality })
    .toBuffer()
    .catch(refuse);

const thumbnailOf = (full) => shrink(sharp(full), THUMBNAIL_EDGE, 70);

async function open(bytes) {
  if (formatOf(bytes) !== "heic") return sharp(bytes, { autoOrient: true, failOn: "error" });
  const { data, width, height } = (await decodeHeic(bytes)) ?? refuse();
  requireAtMost(LIMITS.heicPixels, { width, height });
  return sharp(Buffer.from(data), { raw: { width, height, channels: 4 } });
}

async function copiesOf(bytes, edge) {
  const full = await shrink(await open(bytes), edge, 82);
  return { full, thumbnail: await thumbnailOf(full) };
}

/** Each turn reads into a buffer that is used again: new ones pile up faster than they are freed. */
async function withBytes(image, use, edge) {
  if (Buffer.isBuffer(image)) return use(image, edge);
  const buffer = spareBuffers.pop() ?? Buffer.allocUnsafe(LIMITS.imageBytes);
  try {
    return await use(await image.read(buffer), edge);
  } finally {
    spareBuffers.push(buffer);
  }
}

const copiesIfLight = async (bytes, edge) =>
  (await weigh(bytes)) <= MOST_LIGHT_BYTES ? copiesOf(bytes, edge) : null;

/** @param {Buffer | object} image its bytes, or a `req.file`, which is read when its turn comes */
module.exports = async function reencode(image, edge = LIMITS.photoEdge) {
  // A turn begins as the one before it ends, and would take that request's language.
  const language = currentLanguage();
  const using = (make) => inLanguage(language, () => withBytes(image, make, edge));
  return (await inLightTurn(using, copiesIfLight)) ?? inHeavyTurn(using, copiesOf);
};

module.exports.thumbnailOf = thumbnailOf;
