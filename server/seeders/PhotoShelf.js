// Gives the demo's photos their files. Each picture is drawn once and hard-linked under many keys.

const fs = require("node:fs");
const path = require("node:path");
const MediaStore = require("../services/media/MediaStore");
const reencode = require("../services/media/reencode");
const { drawPhoto } = require("./pictures");

/** Well under every common file system's limit on the names of one file. */
const LINKS_PER_FILE = 10_000;

class PhotoShelf {
  #pictures = new Map();
  #folders = new Set();

  async put(key, scene, view, phase) {
    const name = `${scene} ${view} ${phase}`;
    if (!this.#pictures.has(name)) {
      const images = await reencode(await drawPhoto(scene, view, phase));
      this.#pictures.set(name, { images, uses: 0 });
    }
    const picture = this.#pictures.get(name);
    if (picture.uses++ % LINKS_PER_FILE === 0) {
      picture.key = key;
      await MediaStore.save(key, picture.images);
    } else {
      for (const size of MediaStore.SIZES) this.#link(picture.key, key, size);
    }
  }

  #link(existingKey, key, size) {
    const file = MediaStore.pathOf(key, size);
    const folder = path.dirname(file);
    if (!this.#folders.has(folder)) fs.mkdirSync(folder, { recursive: true });
    this.#folders.add(folder);
    try {
      fs.linkSync(MediaStore.pathOf(existingKey, size), file);
    } catch (error) {
      // An interrupted demo leaves its files, and the same keys come round again.
      if (error.code !== "EEXIST") throw error;
    }
  }
}

module.exports = PhotoShelf;
