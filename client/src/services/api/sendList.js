// Sends a pasted list as it is. A refusal carries each bad line in `error.data.problems`.

import http from "./http";

const IMPORT_TIMEOUT_MS = 120_000;

export default async function sendList(path, params, text) {
  const headers = { "Content-Type": "text/csv; charset=utf-8" };
  return (await http.post(path, text, { params, headers, timeout: IMPORT_TIMEOUT_MS })).data;
}
