// Reading defects, for owners and staff. Changes to one defect go through the outbox.

import allPages from "./allPages";
import { api } from "./http";
import withFacts from "./withFacts";

/** One page, as `{ defects, nextCursor }`. */
export const fetchDefects = (params, signal) => api.get("/defects", { params, signal });

export async function listAllDefects(filters, signal) {
  const fetchPage = (page) => fetchDefects({ ...filters, ...page }, signal);
  return (await allPages(fetchPage, ["defects"])).defects;
}

export async function fetchDefect(id, signal) {
  return (await api.get(`/defects/${id}`, { signal })).defect;
}

/** The `{ job, notes }` that this defect's contractor receives. */
export const fetchContractorView = (id, signal) =>
  api.get(`/defects/${id}/contractor-view`, { signal }).then(withFacts);
