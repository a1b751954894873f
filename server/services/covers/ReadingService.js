// Works through the queue of unread photos, one at a time, and records what became of each.

const sharp = require("sharp");
const logger = require("../../config/logger");
const db = require("../../database");
const MediaStore = require("../media/MediaStore");
const CoverService = require("./CoverService");
const ReaderProcess = require("./ReaderProcess");
const ReadingQueue = require("./ReadingQueue");

/** After each failure but the last. */
const RETRY_SECONDS = [5, 60, 600];
/** Of 255 shades. Nobody can read marks that differ from their ground by no more than this. */
const FAINTEST = 2;

const reader = new ReaderProcess();
let underWay = null;
let isStopping = false;
let stopsWithDatabase = false;

/** A picture of one flat colour is not worth starting the reader for. */
async function isBlank(bytes) {
  const pixels = await sharp(bytes).raw().toBuffer();
  return pixels.every((shade, at) => Math.abs(shade - pixels[at % 3]) <= FAINTEST);
}

async function read({ storageKey }) {
  const bytes = await MediaStore.read(storageKey, "full");
  const shapes = (await isBlank(bytes)) ? [] : await reader.read(bytes);
  await CoverService.recordReading(storageKey, shapes);
}

async function recordFailure({ storageKey, failures }, err) {
  if (isStopping) return ReadingQueue.putBack({ storageKey, failures }, 0);
  logger.error({ err, storageKey }, "a photo could not be read");
  // A store that is down says nothing about this photo.
  if (err.code === "PHOTO_STORE_FAILED") return undefined;
  return failures < RETRY_SECONDS.length
    ? ReadingQueue.putBack({ storageKey, failures: failures + 1 }, RETRY_SECONDS[failures])
    : CoverService.recordUnreadable(storageKey);
}

/** A failure ends the run, so that a broken reader does not go on to fail the whole queue. */
async function readAllDue() {
  for (let photo; !isStopping && (photo = await ReadingQueue.claim());) {
    try {
      await read(photo);
    } catch (error) {
      return recordFailure(photo, error);
    }
  }
  return undefined;
}

class ReadingService {
  /** Reads what is due, unless this process is at it already. It never rejects. */
  static run() {
    if (!stopsWithDatabase) db.beforeClose(ReadingService.stop);
    stopsWithDatabase = true;
    underWay ??= readAllDue()
      .catch((err) => logger.error({ err }, "reading photos failed"))
      .finally(() => (underWay = null));
    return underWay;
  }

  /** Ends the reader. A photo that it had goes back in the queue. */
  static async stop() {
    isStopping = true;
    reader.end();
    await underWay;
    reader.end();
    isStopping = false;
    stopsWithDatabase = false;
  }
}

module.exports = ReadingService;
