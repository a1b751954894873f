// Counting the cases that match the queue's filters, and acting on many at once.

import { api } from "./http";

export const countCases = async (filters) =>
  (await api.get("/defects/count", { params: filters })).count;

/** `{ rooms, categories }` that the development's cases name. */
export const fetchWordingInUse = (developmentId) =>
  api.get("/defects/wording", { params: { developmentId } });

/** The id of every case that matches. */
export async function fetchCaseIds(filters) {
  const ids = [];
  let cursor;
  do {
    const reply = await api.get("/defects/ids", { params: { ...filters, cursor } });
    ids.push(...reply.ids);
    cursor = reply.nextCursor;
  } while (cursor);
  return ids;
}

/** Sends `{ requestId, ids, action, …fields }` and gives `{ moved, refused }`. */
export const moveCases = (request) => api.post("/defects/bulk", request);
