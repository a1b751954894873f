// Moves photos between the photo store and a backup's entries, counting the files that really move.

const { buffer } = require("node:stream/consumers");
const MediaStore = require("../media/MediaStore");

const FOLDER = "media/";
const FILES_AT_ONCE = 32;
const MOST_SHARED_FILES = 20_000;

/** The `{ key, size }` that an entry's name stands for, or null. */
const imageIn = (name) =>
  name.startsWith(FOLDER) ? MediaStore.imageNamed(name.slice(FOLDER.length)) : null;

/**
 * Adds the files of every row of the snapshot's media table. A file that has several names, as the
 * demo's do, is stored once.
 * @returns {Promise<{ photos: number, incompleteKeys: string[] }>}
 */
async function addPhotos(snapshot, add) {
  const firstNames = new Map();
  const incomplete = new Set();
  let photos = 0;

  async function fetchFile(image) {
    const { stream, sharedAs } = (await MediaStore.open(image.key, image.size)) ?? {};
    if (!stream) return { ...image, isMissing: true };
    if (!firstNames.has(sharedAs)) return { ...image, sharedAs, bytes: await buffer(stream) };
    stream.destroy();
    return { ...image, sharedAs };
  }

  async function addFile({ key, size, isMissing, sharedAs, bytes }) {
    if (isMissing) return incomplete.add(key);
    if (size === "full") photos++;
    const name = FOLDER + MediaStore.nameOf(key, size);
    if (firstNames.has(sharedAs)) return add({ name, linkname: firstNames.get(sharedAs) });
    if (sharedAs && firstNames.size < MOST_SHARED_FILES) firstNames.set(sharedAs, name);
    return add({ name, bytes });
  }

  for await (const { lines } of snapshot.read("media")) {
    const keys = lines.split("\n").map((line) => JSON.parse(line).storage_key);
    const images = keys.flatMap((key) => MediaStore.SIZES.map((size) => ({ key, size })));
    while (images.length > 0) {
      const files = await Promise.all(images.splice(0, FILES_AT_ONCE).map(fetchFile));
      for (const file of files) await addFile(file);
    }
  }
  return { photos, incompleteKeys: [...incomplete] };
}

function storeEntry({ name, linkname, bytes }) {
  const image = imageIn(name);
  if (linkname) return MediaStore.copy(imageIn(linkname), image);
  return MediaStore.put(image.key, { [image.size]: bytes });
}

/** Puts the photos among `entries` in the store, and gives their number. */
async function storePhotos(entries) {
  const waiting = new Map();
  let photos = 0;
  async function storeWaiting() {
    await Promise.all([...waiting.values()].map(storeEntry));
    waiting.clear();
  }

  for await (const entry of entries) {
    const image = imageIn(entry.name);
    if (!image) continue;
    if (waiting.size === FILES_AT_ONCE || waiting.has(entry.linkname)) await storeWaiting();
    waiting.set(entry.name, entry);
    if (image.size === "full") photos++;
  }
  await storeWaiting();
  await MediaStore.finishCopies();
  return photos;
}

module.exports = { imageIn, addPhotos, storePhotos };
