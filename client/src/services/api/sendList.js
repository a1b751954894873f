// Sends a pasted list as it is. A refusal carries each bad line in `error.data.problems`.

import { api } from "./http";

const IMPORT_TIMEOUT_MS = 120_000;

export default function sendList(path, params, text) {
  const headers = { "Content-Type": "text/csv; charset=utf-8" };
  return api.post(path, text, { params, headers, timeout: IMPORT_TIMEOUT_MS });
}
