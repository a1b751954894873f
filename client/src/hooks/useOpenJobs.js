// All of a contractor's open jobs in one read, so that the list, its search and each job's screen
// work with no signal.

import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { fetchOpenJobs } from "../services/api/jobs";
import { queryKeys } from "../services/api/queryKeys";
import { notesByJob } from "../utils/jobHistory";
import useWithOutbox from "./useWithOutbox";

/** The list can run to megabytes. Messages, the contractor's own moves and a pull keep it fresh. */
const FRESH_MS = 5 * 60_000;

export default function useOpenJobs() {
  const query = useQuery({
    queryKey: queryKeys.jobList({ status: "open" }),
    queryFn: ({ signal }) => fetchOpenJobs(signal),
    staleTime: FRESH_MS,
    meta: { keepAfterSend: true },
  });
  const notes = query.data?.notes;
  return {
    query,
    jobs: useWithOutbox(query.data?.jobs),
    notes: useMemo(() => notesByJob(notes ?? []), [notes]),
  };
}
