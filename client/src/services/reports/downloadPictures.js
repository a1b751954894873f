// Fetches the pictures of a printed document. They are inlined, since iOS prints no other kind.

import pLimit from "p-limit";
import { fetchAsDataUrl } from "../api/pictures";

const DOWNLOADS_AT_ONCE = 6;

/** A map from each URL to its data URL. One that fails stops the rest. */
export async function downloadPictures(urls, { signal, onProgress }) {
  const wanted = [...new Set(urls.filter(Boolean))];
  const pictures = new Map();
  const limit = pLimit(DOWNLOADS_AT_ONCE);
  async function download(url) {
    pictures.set(url, await fetchAsDataUrl(url, signal));
    onProgress({ done: pictures.size, total: wanted.length });
  }
  await Promise.all(wanted.map((url) => limit(download, url))).finally(limit.clearQueue);
  return pictures;
}

/** A photo as `printPhoto` takes it. */
export const withPicture = (photo, pictures) =>
  photo && { ...photo, src: pictures.get(photo.thumbnailUrl) };
