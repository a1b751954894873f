// All of a contractor's open jobs in one read, so that the list, its search and each job's screen
// work with no signal.

import { skipToken, useQuery, useQueryClient } from "@tanstack/react-query";
import { fetchOpenJobs } from "../../services/api/jobs";
import { queryKeys } from "../../services/api/queryKeys";
import { OPEN_JOBS } from "../../services/offline/cachedJobs";
import useWithOutbox from "../../hooks/useWithOutbox";

// It has a key of its own, so that nothing counts it, saves it or takes it for the whole list.
const FIRST_PAGE = queryKeys.jobList({ status: "open", page: "first" });

async function readOpenJobs(queryClient, signal) {
  const showFirst = (page) =>
    queryClient.getQueryData(OPEN_JOBS) || queryClient.setQueryData(FIRST_PAGE, page);
  try {
    return await fetchOpenJobs(signal, showFirst);
  } finally {
    queryClient.resetQueries({ queryKey: FIRST_PAGE });
  }
}

/** With `firstPage`, and no copy on the device, a long list is `partial` until all of it is in. */
export default function useOpenJobs({ firstPage = false } = {}) {
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: OPEN_JOBS,
    queryFn: ({ signal }) => readOpenJobs(queryClient, signal),
    // Thousands of jobs run to megabytes, so they are read again only when the feed calls for it.
    staleTime: Infinity,
    structuralSharing: false,
    meta: { follows: ["defect"], patchedInFull: true },
  });
  const first = useQuery({
    queryKey: FIRST_PAGE,
    queryFn: skipToken,
    meta: { follows: [], persist: false },
  });
  const partial = firstPage && !query.data && Boolean(first.data);
  const { jobs } = (partial ? first.data : query.data) ?? {};
  return {
    query,
    partial,
    jobs: useWithOutbox(jobs),
  };
}
