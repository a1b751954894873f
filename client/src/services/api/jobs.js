// A contractor's jobs, each list with the notes that belong to them.

import allPages from "./allPages";
import { api } from "./http";
import withFacts from "./withFacts";

export const fetchJob = (id, signal) => api.get(`/jobs/${id}`, { signal }).then(withFacts);

export const fetchJobs = (params, signal) => api.get("/jobs", { params, signal }).then(withFacts);

/** Those of the contractor's own firms, or of one that works under them. */
export function fetchOpenJobs(firmId, signal, onFirstOfMany) {
  const whose = firmId ? { firmId } : { own: true };
  const fetchPage = (page) => fetchJobs({ status: "open", ...whose, ...page }, signal);
  return allPages(fetchPage, ["jobs", "notes"], onFirstOfMany);
}
