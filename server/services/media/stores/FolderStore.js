// Keeps named files in a folder.

const fs = require("node:fs");
const path = require("node:path");
const syncToDisk = require("../../../database/syncToDisk");

async function writeWhole(file, bytes) {
  const unfinished = `${file}.part`;
  try {
    await fs.promises.writeFile(unfinished, bytes, { flush: true });
    await fs.promises.rename(unfinished, file);
  } catch (error) {
    await fs.promises.rm(unfinished, { force: true });
    throw error;
  }
}

class FolderStore {
  #root;
  #linkedIn = new Set();

  constructor(root) {
    this.#root = root;
  }

  async #makeFolder(folder) {
    if (await fs.promises.mkdir(folder, { recursive: true })) {
      await syncToDisk(this.#root);
      await syncToDisk(path.dirname(this.#root));
    }
  }

  async put(name, bytes) {
    const file = path.join(this.#root, name);
    await this.#makeFolder(path.dirname(file));
    await writeWhole(file, bytes);
    await syncToDisk(path.dirname(file));
  }

  async open(name) {
    const handle = await fs.promises
      .open(path.join(this.#root, name))
      .catch((error) => (error.code === "ENOENT" ? null : Promise.reject(error)));
    if (!handle) return null;
    const stream = handle.createReadStream();
    const { size, nlink, ino } = await handle.stat({ bigint: true }).catch((error) => {
      stream.destroy();
      throw error;
    });
    return { stream, length: Number(size), sharedAs: nlink > 1 ? ino : undefined };
  }

  remove(name) {
    return fs.promises.rm(path.join(this.#root, name), { force: true });
  }

  /** A hard link, which takes no room. */
  async copy(existingName, name) {
    const file = path.join(this.#root, name);
    const folder = path.dirname(file);
    if (!this.#linkedIn.has(folder)) await this.#makeFolder(folder);
    this.#linkedIn.add(folder);
    try {
      fs.linkSync(path.join(this.#root, existingName), file);
    } catch (error) {
      // An interrupted demo or restore leaves its files, and the same names come round again.
      if (error.code !== "EEXIST") throw error;
    }
  }

  async finishCopies() {
    for (const folder of this.#linkedIn) await syncToDisk(folder);
    this.#linkedIn.clear();
  }
}

module.exports = FolderStore;
