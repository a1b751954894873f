// A contractor's jobs, each list with the notes that belong to them.

import allPages from "./allPages";
import http from "./http";

export async function fetchJob(id) {
  return (await http.get(`/jobs/${id}`)).data;
}

export async function fetchJobs(params, signal) {
  return (await http.get("/jobs", { params, signal })).data;
}

export function fetchOpenJobs(signal, onFirstOfMany) {
  const fetchPage = (page) => fetchJobs({ status: "open", ...page }, signal);
  return allPages(fetchPage, ["jobs", "notes"], onFirstOfMany);
}
