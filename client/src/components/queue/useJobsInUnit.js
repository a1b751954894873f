// The jobs that one visit could cover, or none while they cannot be changed together.

import { useQuery } from "@tanstack/react-query";
import useIsOnline from "../../hooks/useIsOnline";
import { fetchCaseIds } from "../../services/api/queue";
import { sameVisitFilters } from "./staffActions";

export default function useJobsInUnit(action, defect) {
  const online = useIsOnline();
  const enabled = action === "setVisit" && online && Boolean(defect?.unitId) && !defect.pending;
  const { data, isLoading } = useQuery({
    queryKey: ["jobsInUnit", defect?.id],
    queryFn: () => fetchCaseIds(sameVisitFilters(defect)),
    enabled,
    gcTime: 0,
    meta: { follows: [], persist: false },
  });
  return { idsInUnit: (enabled && data) || [], counting: isLoading };
}
