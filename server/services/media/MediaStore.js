// Where images are kept: the media folder, or the bucket at MEDIA_URL. Each has a key and two sizes.

const { randomUUID } = require("node:crypto");
const { buffer } = require("node:stream/consumers");
const { settings } = require("../../config/settings");
const FolderStore = require("./stores/FolderStore");

const SUFFIXES = { full: ".jpg", thumbnail: ".thumb.jpg" };
const SIZES = Object.keys(SUFFIXES);

let current;

function currentStore() {
  const place = settings.mediaBucket ?? settings.mediaDir;
  if (current?.place !== place) {
    // The SDK is large, and most servers never need it.
    const Store = settings.mediaBucket ? require("./stores/BucketStore") : FolderStore;
    current = { place, store: new Store(place) };
  }
  return current.store;
}

/** Whatever ails a store is the operator's to mend, so every failure leaves under one code. */
async function inStore(work) {
  try {
    return await work(currentStore());
  } catch (cause) {
    const error = new Error(`The photo store failed: ${cause.message || cause.code}`, { cause });
    throw Object.assign(error, { code: "PHOTO_STORE_FAILED" });
  }
}

const nameOf = (key, size) => `${key.slice(0, 2)}/${key}${SUFFIXES[size]}`;

class MediaStore {
  static SIZES = SIZES;

  /** A file's name in either kind of store, and in a backup. */
  static nameOf = nameOf;

  /** The `{ key, size }` that a name stands for, or null. */
  static imageNamed(name) {
    const key = /^\w\w\/([\w-]+)\./.exec(name)?.[1];
    const size = key && SIZES.find((each) => nameOf(key, each) === name);
    return size ? { key, size } : null;
  }

  /** Stores `{ full, thumbnail }`, or either. Resolves once they would survive a power cut. */
  static async put(key, images) {
    const sizes = SIZES.filter((size) => images[size]);
    await inStore((store) =>
      Promise.all(sizes.map((size) => store.put(nameOf(key, size), images[size]))),
    );
  }

  /**
   * `{ stream, length, sharedAs }`, or null if there is no such file. Read the stream or destroy
   * it. Files that have the same `sharedAs` are one file under several names.
   */
  static open(key, size) {
    return inStore((store) => store.open(nameOf(key, size)));
  }

  /** The whole file, or null. */
  static async read(key, size) {
    const opened = await MediaStore.open(key, size);
    return opened && buffer(opened.stream);
  }

  static async remove(key) {
    await inStore((store) => Promise.all(SIZES.map((size) => store.remove(nameOf(key, size)))));
  }

  /** Copies one `{ key, size }` to another. Call `finishCopies` after the last of a run. */
  static copy(from, to) {
    return inStore((store) => store.copy(nameOf(from.key, from.size), nameOf(to.key, to.size)));
  }

  static finishCopies() {
    return inStore((store) => store.finishCopies());
  }

  /** Throws unless the store can take a photo now. */
  static check() {
    const name = `check-${randomUUID()}`;
    return inStore(async (store) => {
      await store.put(name, Buffer.from(name));
      await store.remove(name);
    });
  }
}

module.exports = MediaStore;
