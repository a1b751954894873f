// How many jobs one visit could cover, or 0 while they cannot be changed together.

import useIsOnline from "../../hooks/useIsOnline";
import { sameVisitFilters } from "./staffActions";
import useCaseCount from "./useCaseCount";

const NO_FILTERS = {};

export default function useJobsInUnit(action, defect) {
  const online = useIsOnline();
  const enabled = action === "setVisit" && online && Boolean(defect?.unitId) && !defect.pending;
  const filters = enabled ? sameVisitFilters(defect) : NO_FILTERS;
  const count = useCaseCount(filters, { enabled, meta: { persist: false } });
  return {
    jobsInUnit: enabled && !count.isError ? (count.data ?? 0) : 0,
    counting: count.isLoading,
  };
}
