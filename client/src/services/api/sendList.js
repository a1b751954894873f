// Sends a list as it is: pasted text, or a file from the document picker. A refusal carries each bad
// line in `error.data.problems`.

import { api } from "./http";
import pickedForm from "./pickedForm";

const TEXT_MS = 120_000;
const FILE_MS = 15 * 60_000;

/** `onProgress` gets the share of a file that has been sent. */
export default function sendList(path, params, list, onProgress) {
  if (typeof list === "string") {
    const headers = { "Content-Type": "text/csv; charset=utf-8" };
    return api.post(path, list, { params, headers, timeout: TEXT_MS });
  }
  const onUploadProgress = onProgress && (({ progress }) => onProgress(progress));
  return api.post(path, pickedForm(list), { params, onUploadProgress, timeout: FILE_MS });
}
