// The image files in the media folder.

const fs = require("node:fs/promises");
const path = require("node:path");
const { settings } = require("../../config/settings");
const syncToDisk = require("../../database/syncToDisk");

const SUFFIXES = { full: ".jpg", thumbnail: ".thumb.jpg" };
const SIZES = Object.keys(SUFFIXES);

async function writeWhole(file, bytes) {
  const unfinished = `${file}.part`;
  try {
    await fs.writeFile(unfinished, bytes, { flush: true });
    await fs.rename(unfinished, file);
  } catch (error) {
    await fs.rm(unfinished, { force: true });
    throw error;
  }
}

class MediaStore {
  static SIZES = SIZES;

  /** A file's path inside the media folder. */
  static nameOf(key, size) {
    return `${key.slice(0, 2)}/${key}${SUFFIXES[size]}`;
  }

  static pathOf(key, size) {
    return path.join(settings.mediaDir, MediaStore.nameOf(key, size));
  }

  /** Resolves once both sizes would survive a power cut. */
  static async save(key, images) {
    const folder = path.dirname(MediaStore.pathOf(key, "full"));
    if (await fs.mkdir(folder, { recursive: true })) {
      await syncToDisk(settings.mediaDir);
      await syncToDisk(settings.dataDir);
    }
    await Promise.all(SIZES.map((size) => writeWhole(MediaStore.pathOf(key, size), images[size])));
    await syncToDisk(folder);
  }

  static async remove(key) {
    await Promise.all(SIZES.map((size) => fs.rm(MediaStore.pathOf(key, size), { force: true })));
  }
}

module.exports = MediaStore;
