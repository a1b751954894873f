// The CSV files under /exports.

import { api } from "./http";

const EXPORT_TIMEOUT_MS = 120_000;

/** Gives bytes, since reading them as text would drop the byte-order mark that Excel needs. */
export async function fetchExport(path, params) {
  const config = { params, responseType: "arraybuffer", timeout: EXPORT_TIMEOUT_MS };
  return new Uint8Array(await api.get(path, config));
}
