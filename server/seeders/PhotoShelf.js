// Gives the demo's photos their files. Each picture is drawn once and copied under many keys.

const MediaStore = require("../services/media/MediaStore");
const reencode = require("../services/media/reencode");
const { drawPhoto } = require("./pictures");

/** In a folder a copy is a hard link, and file systems limit the names of one file. */
const COPIES_PER_FILE = 10_000;

class PhotoShelf {
  #pictures = new Map();

  async put(key, scene, view, phase) {
    const name = `${scene} ${view} ${phase}`;
    if (!this.#pictures.has(name)) {
      const images = await reencode(await drawPhoto(scene, view, phase));
      this.#pictures.set(name, { images, uses: 0 });
    }
    const picture = this.#pictures.get(name);
    if (picture.uses++ % COPIES_PER_FILE === 0) {
      picture.key = key;
      await MediaStore.put(key, picture.images);
    } else {
      for (const size of MediaStore.SIZES) {
        await MediaStore.copy({ key: picture.key, size }, { key, size });
      }
    }
  }
}

module.exports = PhotoShelf;
