// A contractor's jobs, each list with the notes that belong to them.

import allPages from "./allPages";
import { api } from "./http";

export const fetchJob = (id, signal) => api.get(`/jobs/${id}`, { signal });

export const fetchJobs = (params, signal) => api.get("/jobs", { params, signal });

export function fetchOpenJobs(signal, onFirstOfMany) {
  const fetchPage = (page) => fetchJobs({ status: "open", ...page }, signal);
  return allPages(fetchPage, ["jobs", "notes"], onFirstOfMany);
}
