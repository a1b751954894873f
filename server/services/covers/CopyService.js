// The covered copy of a photo. It is drawn from the original and its covers when it is asked for, so
// no file can fall behind them.

const { setTimeout: sleep } = require("node:timers/promises");
const pLimit = require("p-limit");
const { t } = require("../../../rules/language");
const db = require("../../database");
const { Refusal, notFound } = require("../../errors");
const MediaStore = require("../media/MediaStore");
const { thumbnailOf } = require("../media/reencode");
const drawCovers = require("./drawCovers");
const ReadingQueue = require("./ReadingQueue");
const ReadingService = require("./ReadingService");

const LONGEST_WAIT_MS = 10_000;
/** Another process may be the one that reads it, so only the database can say when it is done. */
const LOOK_EVERY_MS = 150;

// Files and password hashes need the same few threads.
const inTurn = pLimit(2);

async function find(copyKey) {
  const copy = await db.row(
    "SELECT storage_key, covers, reading FROM media WHERE copy_key = $copyKey AND NOT withheld",
    { copyKey },
  );
  if (!copy) throw notFound("photo");
  return copy;
}

class CopyService {
  /** A copy as it is now. If its photo is unread, that goes to the front of the queue. */
  static async askFor(copyKey) {
    const copy = await find(copyKey);
    if (copy.reading !== "done") {
      await ReadingQueue.moveToFront(copy.storageKey);
      ReadingService.run();
    }
    return copy;
  }

  /**
   * A copy, once its photo has been read.
   * @returns `{ storageKey, covers }`, or throws a 503 if the wait is long
   */
  static async whenRead(copyKey) {
    const deadline = performance.now() + LONGEST_WAIT_MS;
    let copy = await CopyService.askFor(copyKey);
    while (copy.reading !== "done") {
      if (performance.now() > deadline) {
        throw new Refusal(
          503,
          "checkingPhoto",
          t("This photo is being checked. Try again shortly."),
        );
      }
      await sleep(LOOK_EVERY_MS);
      ReadingService.run();
      copy = await find(copyKey);
    }
    return copy;
  }

  /** The JPEG of a copy from `whenRead`. */
  static draw({ storageKey, covers }, size) {
    return inTurn(async () => {
      const original = await MediaStore.read(storageKey, "full");
      if (!original) throw notFound("photo");
      const full = await drawCovers(original, covers);
      return size === "full" ? full : thumbnailOf(full);
    });
  }
}

module.exports = CopyService;
