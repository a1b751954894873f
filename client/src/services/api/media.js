// Uploading a photo, and renewing its short-lived URLs.

import { api } from "./http";

const UPLOAD_MS = 120_000;

/** Takes a file as `formPart` gives it, and gives its storage key. */
export async function uploadPhoto(part) {
  const form = new FormData();
  form.append("file", part);
  return (await api.post("/media", form, { timeout: UPLOAD_MS })).storageKey;
}

export const fetchPhotoLinks = (storageKey) => api.get(`/media/${storageKey}`);
