// A contractor's jobs, each list with the notes that belong to them.

import allPages from "./allPages";
import { api } from "./http";
import withFacts from "./withFacts";

export const fetchJob = (id, signal) => api.get(`/jobs/${id}`, { signal }).then(withFacts);

export const fetchJobs = (params, signal) => api.get("/jobs", { params, signal }).then(withFacts);

export function fetchOpenJobs(signal, onFirstOfMany) {
  const fetchPage = (page) => fetchJobs({ status: "open", ...page }, signal);
  return allPages(fetchPage, ["jobs", "notes"], onFirstOfMany);
}
