// Counting the cases that match the queue's filters, and acting on many at once.

import http from "./http";
import { checkedReply } from "./replies";

export const countCases = async (filters) =>
  checkedReply(await http.get("/defects/count", { params: filters }), "count").count;

/** The id of every case that matches. */
export async function fetchCaseIds(filters) {
  const ids = [];
  let cursor;
  do {
    const reply = await http.get("/defects/ids", { params: { ...filters, cursor } });
    ids.push(...checkedReply(reply, "ids").ids);
    cursor = reply.data.nextCursor;
  } while (cursor);
  return ids;
}

/** Sends `{ requestId, ids, action, …fields }` and gives `{ moved, refused }`. */
export const moveCases = async (request) =>
  checkedReply(await http.post("/defects/bulk", request), "moved");
