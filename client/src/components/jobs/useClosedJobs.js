// A contractor's closed jobs, a page at a time. Only the unfiltered list is kept on the device.

import { useInfiniteQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { fetchJobs } from "../../services/api/jobs";
import { queryKeys } from "../../services/api/queryKeys";

const meta = { follows: ["defect"], patchedInFull: true };
const PASSING = { meta: { ...meta, persist: false }, gcTime: 0 };

/** @param {{ developmentId?: string, block?: string, q?: string }} [filters] */
export default function useClosedJobs(filters = {}) {
  const params = { status: "closed", ...filters };
  const query = useInfiniteQuery({
    queryKey: queryKeys.jobList(params),
    queryFn: ({ pageParam, signal }) => fetchJobs({ ...params, cursor: pageParam }, signal),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    meta,
    ...(Object.values(filters).some(Boolean) && PASSING),
  });
  const pages = query.data?.pages;
  return { query, jobs: useMemo(() => pages?.flatMap((page) => page.jobs) ?? [], [pages]) };
}
