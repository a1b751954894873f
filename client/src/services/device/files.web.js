// Folders of files in a browser: one IndexedDB database a folder.
//
// A file is `{ bytes, type }` under its name, since Safari's private mode refuses a Blob. Its size
// and time are under `[name]`, so that listing reads no file. Release 1 stored `{ blob, savedAt }`.

import { REPLY_MARK } from "handover-rules/replyMark";
import { clear, createStore, delMany, get, getMany, keys, setMany } from "idb-keyval";

export function openCacheFolder(folderName) {
  const store = createStore(folderName, "files");
  const objectUrls = new Map();

  async function read(name) {
    const file = await get(name, store);
    return file ? (file.blob ?? new Blob([file.bytes], { type: file.type })) : null;
  }

  async function write(name, blob) {
    const file = [name, { bytes: await blob.arrayBuffer(), type: blob.type }];
    await setMany([file, [[name], { bytes: blob.size, savedAt: Date.now() }]], store);
  }

  async function fetchIn(name, url, { isFromServer } = {}) {
    const response = await fetch(url);
    if (!response.ok) throw new Error(`The download failed with status ${response.status}.`);
    if (isFromServer && !response.headers.has(REPLY_MARK)) {
      throw new Error("Something other than the server answered.");
    }
    await write(name, await response.blob());
  }

  function forgetUrl(name) {
    URL.revokeObjectURL(objectUrls.get(name));
    objectUrls.delete(name);
  }

  const names = async () => (await keys(store)).filter((key) => typeof key === "string");

  async function factsOfBlob(name) {
    const { blob, savedAt } = await get(name, store);
    return { bytes: blob.size, savedAt };
  }

  async function list() {
    const all = await names();
    const facts = await getMany(
      all.map((name) => [name]),
      store,
    );
    return Promise.all(
      all.map(async (name, index) => ({ name, ...(facts[index] ?? (await factsOfBlob(name))) })),
    );
  }

  return {
    async uriOf(name) {
      if (objectUrls.has(name)) return objectUrls.get(name);
      const blob = await read(name);
      if (blob && !objectUrls.has(name)) objectUrls.set(name, URL.createObjectURL(blob));
      return objectUrls.get(name) ?? null;
    },

    formPart: read,

    copyIn: fetchIn,

    download: (name, url) => fetchIn(name, url, { isFromServer: true }),

    readText: async (name) => (await read(name))?.text() ?? null,

    writeText: (name, text) => write(name, new Blob([text])),

    async remove(name) {
      await delMany([name, [name]], store);
      forgetUrl(name);
    },

    names,

    bytes: async () => (await list()).reduce((total, { bytes }) => total + bytes, 0),

    list,

    async clear() {
      await clear(store);
      [...objectUrls.keys()].forEach(forgetUrl);
    },
  };
}

/** A browser keeps or evicts all of a site's storage together: see `keepAppFiles`. */
export const openFolder = openCacheFolder;
