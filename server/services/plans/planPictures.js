// Turns an uploaded image, or a page of a PDF, into the pictures that are kept of a plan.

const pLimit = require("p-limit");
const sharp = require("sharp");
const { LIMITS } = require("../../../rules/limits");
const { countOf } = require("../../../rules/wording");
const { invalid, unusableImage } = require("../../errors");
const askOwnProcess = require("../media/askOwnProcess");
const formatOf = require("../media/formatOf");
const reencode = require("../media/reencode");

/** PDFium's memory comes in pages of 64 KB, so this is 512 MB. */
const PDF_BOUNDS = { timeout: 30_000, execArgv: ["--wasm-max-mem-pages=8192"] };
/** A PDF's signature may follow this much of something else. */
const PDF_OPENING = 1024;

const inTurn = pLimit(1);

async function pageOf(bytes, page) {
  const path = require.resolve("./pdfProcess");
  const { picture, pages, locked } = (await askOwnProcess(path, { bytes, page }, PDF_BOUNDS)) ?? {};
  if (picture) return Buffer.from(picture);
  if (pages) throw invalid(`That PDF has only ${countOf(pages, "page")}.`, { code: "noSuchPage" });
  throw unusableImage(
    locked
      ? "That PDF needs a password. Save a copy without one, or use an image of the plan."
      : "That PDF is damaged, or too complex to draw. Use an image of the plan.",
  );
}

function pictureIn(bytes, page) {
  if (formatOf(bytes)) return bytes;
  if (bytes.subarray(0, PDF_OPENING).includes("%PDF-")) return pageOf(bytes, page);
  throw unusableImage("That file is not a usable plan. Use a PDF, or a JPEG, PNG or WebP image.");
}

async function mirrorOf({ full, thumbnail, ...size }) {
  const flop = (image) => sharp(image).flop().jpeg({ quality: 90 }).toBuffer();
  return { ...size, full: await flop(full), thumbnail: await flop(thumbnail) };
}

/**
 * @param {{ read: Function }} file a `req.file`, which is read when its turn comes
 * @returns `{ drawn, mirrored }`, each `{ full, thumbnail, width, height }`
 */
module.exports = (file, page = 1) =>
  inTurn(async () => {
    const copies = await reencode(await pictureIn(await file.read(), page), LIMITS.planEdge);
    const { width, height } = await sharp(copies.full).metadata();
    const drawn = { ...copies, width, height };
    return { drawn, mirrored: await mirrorOf(drawn) };
  });
