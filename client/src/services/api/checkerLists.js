// Reading a checker's list on the server, and lodging its rows.

import { api } from "./http";
import sendList from "./sendList";

const LODGING_MS = 120_000;

/** `list` is pasted text or a picked file. Gives `{ rows, leftOut }`. */
export const previewList = (unitId, list, onProgress) =>
  sendList("/defects/import/preview", { unitId }, list, onProgress);

export const lodgeRows = async (list) =>
  (await api.post("/defects/import/rows", list, { timeout: LODGING_MS })).defects;

/** The server deletes unused uploads in the end anyway, so a failure is no matter. */
export async function discardUploads(photoKeys) {
  if (photoKeys.length > 0)
    await api.post("/defects/import/discard", { photoKeys }).catch(() => {});
}
