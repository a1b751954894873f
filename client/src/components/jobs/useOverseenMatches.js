// A main contractor's search among the open jobs of the firms under it, which the server answers.

import { useQuery } from "@tanstack/react-query";
import { LIMITS } from "handover-rules/limits";
import { useMemo } from "react";
import useDebounced from "../../hooks/useDebounced";
import useWithOutbox from "../../hooks/useWithOutbox";
import { fetchJobs } from "../../services/api/jobs";
import { queryKeys } from "../../services/api/queryKeys";
import useCrew from "./useCrew";

/** @returns `isWhole` is false when there are, or may be, more matches than these */
export default function useOverseenMatches(search) {
  const crew = useCrew();
  const params = { status: "open", q: useDebounced(search.trim()), limit: LIMITS.pageRows };
  const { data, isError } = useQuery({
    queryKey: queryKeys.jobList(params),
    queryFn: ({ signal }) => fetchJobs(params, signal),
    enabled: crew.isMain && Boolean(params.q),
    gcTime: 0,
    meta: { follows: ["defect"], persist: false },
  });
  const jobs = useMemo(() => data?.jobs.filter(crew.isOverseen), [data, crew]);
  return { jobs: useWithOutbox(jobs), isWhole: !isError && !data?.nextCursor };
}
