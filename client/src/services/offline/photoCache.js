// The server's photos, kept on the device by storage key: their URLs expire, their pixels do not.
// expo-image's own disk cache can neither fetch ahead nor drop by key, and a browser has none.

import pLimit from "p-limit";
import { absoluteUrl } from "../api/http";
import { fetchPhotoLinks } from "../api/media";
import { openCacheFolder } from "../device/files";
import { isUndecoded, unsentPhotos } from "./storedPhotos";

const MAX_BYTES = 500 * 1024 * 1024;
const BYTES_AFTER_TRIM = 0.8 * MAX_BYTES;
const PREFETCHES_AT_ONCE = 3;
const THUMBNAILS_AT_ONCE = 4;
const LINKS = { thumbnail: "thumbnailUrl", full: "url" };

const folder = openCacheFolder("cached-photos");
/** Downloads under way, by file name. One that is taken out of here is no longer wanted. */
const downloads = new Map();
/** Photos to fetch ahead, by file name, oldest request first. */
const waiting = new Map();
// A fast scroll passes hundreds of thumbnails, which must not hold up the rows it stops at.
const limitThumbnails = pLimit(THUMBNAILS_AT_ONCE);
const limitPrefetches = pLimit(PREFETCHES_AT_ONCE);

const nameOf = (storageKey, size) => `${size}-${storageKey}.jpg`;
const namesOf = (storageKeys) =>
  storageKeys.flatMap((key) => Object.keys(LINKS).map((size) => nameOf(key, size)));

async function fetchInto(name, photo, size) {
  const download = async (links) => folder.download(name, absoluteUrl(links[LINKS[size]]));
  async function renewAndDownload() {
    // A phone's failed download gives no status, so this is also how it learns of a 503.
    const links = await fetchPhotoLinks(photo.storageKey);
    if (!links.checking) return download(links);
    throw Object.assign(new Error("The photo is being checked."), { status: 503, checking: true });
  }
  try {
    await (photo[LINKS[size]] ? download(photo).catch(renewAndDownload) : renewAndDownload());
  } catch (error) {
    if (error.status === 404) await dropPhotos([photo.storageKey]);
    throw error;
  }
}

function downloadOnce(photo, size) {
  const name = nameOf(photo.storageKey, size);
  if (!downloads.has(name)) {
    const download = fetchInto(name, photo, size).finally(async () => {
      if (downloads.get(name) === download) downloads.delete(name);
      else if (!downloads.has(name)) await folder.remove(name);
    });
    downloads.set(name, download);
  }
  return downloads.get(name);
}

/**
 * An address on this device for a stored or a server's photo, downloading it if need be. A
 * thumbnail stands in for a full photo that cannot be fetched.
 * @param {"thumbnail"|"full"} size
 * @param {function} [isWanted] asked before a download starts
 * @returns {Promise<string|null>} null when there is nothing to show
 * @throws an error with `checking` while the server is still looking for writing in the photo
 */
export async function photoUri(photo, size, isWanted = () => true) {
  const stored =
    photo.localName && !isUndecoded(photo) && (await unsentPhotos.uriOf(photo.localName));
  if (stored || !photo.storageKey) return stored || null;

  const cached = (cachedSize) => folder.uriOf(nameOf(photo.storageKey, cachedSize));
  const atHand = (await cached(size)) ?? (await cached("full"));
  if (atHand) return atHand;
  const download = () => isWanted() && downloadOnce(photo, size);
  const [{ reason }] = await Promise.allSettled([
    size === "thumbnail" ? limitThumbnails(download) : download(),
  ]);
  if (reason?.checking) throw reason;
  return (await cached(size)) ?? cached("thumbnail");
}

/** The thumbnail, if it is on the device. It shows while the full photo is on its way. */
export const cachedThumbnailUri = ({ storageKey }) => folder.uriOf(nameOf(storageKey, "thumbnail"));

async function prefetchWaiting() {
  for (const [name, { photo, size }] of waiting) {
    waiting.delete(name);
    try {
      await downloadOnce(photo, size);
    } catch (error) {
      // With no connection the rest would fail too. They are asked for again with the next list.
      if (!error.status) waiting.clear();
    }
  }
}

/** Fetches ahead the thumbnails of these photos, and then the full photos if asked. */
export async function prefetchPhotos(photos, { full = false } = {}) {
  const have = new Set(await folder.names().catch(() => []));
  for (const size of full ? ["thumbnail", "full"] : ["thumbnail"]) {
    for (const photo of photos.filter((each) => each?.thumbnailUrl)) {
      const name = nameOf(photo.storageKey, size);
      if (!have.has(name)) waiting.set(name, { photo, size });
    }
  }
  await Promise.all(
    Array.from({ length: PREFETCHES_AT_ONCE }, () => limitPrefetches(prefetchWaiting)),
  );
}

/** Keeps a photo that was just uploaded, so that its sender need not download it. */
export async function cacheUploadedPhoto({ localName, storageKey }) {
  if (isUndecoded({ localName })) return;
  await folder.copyIn(nameOf(storageKey, "full"), await unsentPhotos.uriOf(localName));
}

async function dropFiles(names) {
  for (const name of names) {
    waiting.delete(name);
    downloads.delete(name);
  }
  await Promise.all(names.map(folder.remove));
}

export const dropPhotos = (storageKeys) => dropFiles(namesOf(storageKeys));

export async function keepOnlyPhotos(storageKeys) {
  const kept = new Set(namesOf([...storageKeys]));
  const known = [...(await folder.names()), ...waiting.keys(), ...downloads.keys()];
  await dropFiles(known.filter((name) => !kept.has(name)));
}

/** Once past the size limit, drops enough of the oldest photos that it is seldom needed. */
export async function trimPhotoCache() {
  if ((await folder.bytes()) <= MAX_BYTES) return;
  const newestFirst = (await folder.list()).sort((a, b) => b.savedAt - a.savedAt);
  let total = 0;
  const beyond = newestFirst.filter(({ bytes }) => (total += bytes) > BYTES_AFTER_TRIM);
  await dropFiles(beyond.map(({ name }) => name));
}

export function clearPhotoCache() {
  waiting.clear();
  downloads.clear();
  return folder.clear();
}
