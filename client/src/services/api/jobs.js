// A contractor's jobs, each list with the notes that belong to them.

import { LIMITS } from "handover-rules/limits";
import http from "./http";

export async function fetchJob(id) {
  return (await http.get(`/jobs/${id}`)).data;
}

export async function fetchJobs(params, signal) {
  return (await http.get("/jobs", { params, signal })).data;
}

/** Every page. A job whose visit moves meanwhile may come twice, so the last copy is kept. */
export async function fetchOpenJobs(signal) {
  const pages = [];
  do {
    const cursor = pages.at(-1)?.nextCursor;
    pages.push(await fetchJobs({ status: "open", limit: LIMITS.pageRows, cursor }, signal));
  } while (pages.at(-1).nextCursor);

  const all = (field) => [
    ...new Map(pages.flatMap((page) => page[field]).map((row) => [row.id, row])).values(),
  ];
  return { jobs: all("jobs"), notes: all("notes") };
}
