// Reading defects, for owners and staff. Changes to one defect go through the outbox.

import allPages from "./allPages";
import http from "./http";
import { checkedReply } from "./replies";

/** One page, as `{ defects, nextCursor }`. */
export async function fetchDefects(params, signal) {
  return checkedReply(await http.get("/defects", { params, signal }), "defects");
}

export async function listAllDefects(filters, signal) {
  const fetchPage = (page) => fetchDefects({ ...filters, ...page }, signal);
  return (await allPages(fetchPage, ["defects"])).defects;
}

export async function fetchDefect(id, signal) {
  return checkedReply(await http.get(`/defects/${id}`, { signal }), "defect").defect;
}

/** The `{ job, notes }` that this defect's contractor receives. */
export async function fetchContractorView(id, signal) {
  return checkedReply(await http.get(`/defects/${id}/contractor-view`, { signal }), "job");
}
