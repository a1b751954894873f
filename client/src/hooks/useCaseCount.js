// How many cases match some of the queue's filters.

import { useQuery } from "@tanstack/react-query";
import { countCases } from "../services/api/queue";
import { queryKeys } from "../services/api/queryKeys";

export const caseCountQuery = (filters) => ({
  queryKey: [...queryKeys.defects, "count", filters],
  queryFn: () => countCases(filters),
  staleTime: 0,
});

export default function useCaseCount(filters, options) {
  return useQuery({ ...caseCountQuery(filters), ...options });
}
