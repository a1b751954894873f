// Reads an XLSX workbook in a process of its own, with a small heap and a deadline, so that no file
// can hold up the server or fill its memory. Pictures stay in the file until they are asked for.

const { fork } = require("node:child_process");
const { once } = require("node:events");
const { promisify } = require("node:util");
const zlib = require("node:zlib");
const pLimit = require("p-limit");
const { t } = require("../../../rules/language");
const { LIMITS } = require("../../../rules/limits");
const { Refusal, invalid, tooLarge, unusableImage } = require("../../errors");

const LONGEST_MS = 20_000;
const HEAP_MB = 128;
const FILE_IN_CHILD = 4;

const inTurn = pLimit(2);
const inflate = promisify(zlib.inflateRaw);

async function ask(file, options) {
  const isSpooled = !Buffer.isBuffer(file);
  const child = fork(require.resolve("./workbook/main"), {
    execArgv: [`--max-old-space-size=${HEAP_MB}`],
    serialization: "advanced",
    stdio: ["ignore", "ignore", "ignore", "ipc", isSpooled ? file.descriptor() : "ignore"],
    timeout: LONGEST_MS,
  });
  let answer;
  child.once("message", (sent) => {
    answer = sent;
    child.kill();
  });
  child.send({ source: isSpooled ? { fd: FILE_IN_CHILD } : { bytes: file }, ...options });
  await once(child, "close");
  return answer;
}

/** A picture in the form that MediaService.upload takes. */
const pictureAt = (file, place) => ({
  size: place?.size ?? 0,
  async read() {
    if (!place)
      throw unusableImage(t("That picture is linked, and is not in the workbook itself."));
    const { start, packedSize, size, isDeflated } = place;
    if (Math.max(size, packedSize) > LIMITS.imageBytes) {
      throw tooLarge(
        t("That image is over the limit of {most} MB.", { most: LIMITS.imageBytes / 1024 / 1024 }),
      );
    }
    const packed = Buffer.isBuffer(file)
      ? file.subarray(start, start + packedSize)
      : await file.readPart(start, packedSize);
    if (!isDeflated) return packed;
    return inflate(packed, { maxOutputLength: size || 1, chunkSize: 1024 * 1024 }).catch(() => {
      throw unusableImage(t("That picture is damaged."));
    });
  },
});

/**
 * @param {Buffer | object} file its bytes, or a `req.file`
 * @param {{ mostRows: number, withPictures?: boolean }} options
 * @returns the visible sheets that hold anything, as `{ name, rows, pictures: [{ line, image }] }`
 */
module.exports = async function readWorkbook(file, options) {
  const answer = await inTurn(ask, file, options);
  if (!answer)
    throw tooLarge(t("That workbook is too large to read. Copy the list into a new one."));
  if (answer.refusal) throw new Refusal(...answer.refusal);
  if (!answer.sheets) {
    throw invalid(t("That workbook is damaged. Open it, save it again as XLSX, and try that."), {
      code: "damagedWorkbook",
    });
  }
  return answer.sheets.map((sheet) => ({
    ...sheet,
    pictures: sheet.pictures.map(({ line, place }) => ({ line, image: pictureAt(file, place) })),
  }));
};
