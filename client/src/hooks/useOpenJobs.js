// All of a contractor's open jobs in one read, so that the list, its search and each job's screen
// work with no signal.

import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { fetchOpenJobs } from "../services/api/jobs";
import { queryKeys } from "../services/api/queryKeys";
import { notesByJob } from "../utils/jobHistory";
import useWithOutbox from "./useWithOutbox";

// Thousands of jobs run to megabytes, so a longer list is refetched less often. A message or a
// pull refreshes it at any time.
const FRESH_MS_PER_JOB = 200;
const freshFor = ({ state }) => (state.data?.jobs.length ?? 0) * FRESH_MS_PER_JOB + 15_000;

export default function useOpenJobs() {
  const query = useQuery({
    queryKey: queryKeys.jobList({ status: "open" }),
    queryFn: ({ signal }) => fetchOpenJobs(signal),
    staleTime: freshFor,
    meta: { patchedInFull: true },
  });
  const notes = query.data?.notes;
  return {
    query,
    jobs: useWithOutbox(query.data?.jobs),
    notes: useMemo(() => notesByJob(notes ?? []), [notes]),
  };
}
