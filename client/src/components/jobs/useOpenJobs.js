// All of a firm's open jobs in one read. The contractor's own are kept on the device, so that the
// list, its search and each job's screen work with no signal. A firm under theirs is read when asked.

import { skipToken, useQuery, useQueryClient } from "@tanstack/react-query";
import { fetchOpenJobs } from "../../services/api/jobs";
import { queryKeys } from "../../services/api/queryKeys";
import { openJobsOf } from "../../services/offline/cachedJobs";
import useWithOutbox from "../../hooks/useWithOutbox";

const meta = { follows: ["defect"], patchedInFull: true };
const PASSING = { meta: { ...meta, persist: false }, gcTime: 5 * 60_000 };

// It has a key of its own, so that nothing counts it, saves it or takes it for the whole list.
const firstPageOf = (firmId) => queryKeys.jobList({ status: "open", firmId, page: "first" });

async function readOpenJobs(queryClient, firmId, signal) {
  const showFirst = (page) =>
    queryClient.getQueryData(openJobsOf(firmId)) ||
    queryClient.setQueryData(firstPageOf(firmId), page);
  try {
    return await fetchOpenJobs(firmId, signal, showFirst);
  } finally {
    queryClient.resetQueries({ queryKey: firstPageOf(firmId), exact: true });
  }
}

/**
 * With `firstPage`, and no copy on the device, a long list is `partial` until all of it is in.
 * `firmId` names a firm that the contractor oversees.
 */
export default function useOpenJobs({ firstPage = false, firmId } = {}) {
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: openJobsOf(firmId),
    queryFn: ({ signal }) => readOpenJobs(queryClient, firmId, signal),
    // Thousands of jobs run to megabytes, so they are read again only when the feed calls for it.
    staleTime: Infinity,
    structuralSharing: false,
    meta,
    ...(firmId && PASSING),
  });
  const first = useQuery({
    queryKey: firstPageOf(firmId),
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
