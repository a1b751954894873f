// Uploading a photo, and renewing its short-lived URLs.

import http, { read } from "./http";
import { checkedReply } from "./replies";

const UPLOAD_MS = 120_000;

/** Takes a file as `formPart` gives it, and gives its storage key. */
export async function uploadPhoto(part) {
  const form = new FormData();
  form.append("file", part);
  const response = await http.post("/media", form, { timeout: UPLOAD_MS });
  return checkedReply(response, "storageKey").storageKey;
}

export const fetchPhotoLinks = (storageKey) => read(`/media/${storageKey}`);
