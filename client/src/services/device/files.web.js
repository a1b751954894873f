// Lasting folders of files in a browser: one IndexedDB database a folder.

import { clear, createStore, del, entries, get, keys, set, values } from "idb-keyval";

export function openFolder(folderName) {
  const store = createStore(folderName, "files");
  const objectUrls = new Map();

  const read = async (name) => (await get(name, store))?.blob ?? null;
  const write = (name, blob) => set(name, { blob, savedAt: Date.now() }, store);

  async function fetchIn(name, url) {
    const response = await fetch(url);
    if (!response.ok) throw new Error(`The download failed with status ${response.status}.`);
    await write(name, await response.blob());
  }

  function forgetUrl(name) {
    URL.revokeObjectURL(objectUrls.get(name));
    objectUrls.delete(name);
  }

  return {
    async uriOf(name) {
      const blob = await read(name);
      if (!blob) return null;
      if (!objectUrls.has(name)) objectUrls.set(name, URL.createObjectURL(blob));
      return objectUrls.get(name);
    },

    formPart: read,

    copyIn: fetchIn,

    download: fetchIn,

    readText: async (name) => (await read(name))?.text() ?? null,

    writeText: (name, text) => write(name, new Blob([text])),

    async remove(name) {
      await del(name, store);
      forgetUrl(name);
    },

    names: () => keys(store),

    bytes: async () => (await values(store)).reduce((total, { blob }) => total + blob.size, 0),

    list: async () =>
      (await entries(store)).map(([name, { blob, savedAt }]) => ({
        name,
        bytes: blob.size,
        savedAt,
      })),

    async clear() {
      await clear(store);
      [...objectUrls.keys()].forEach(forgetUrl);
    },
  };
}
