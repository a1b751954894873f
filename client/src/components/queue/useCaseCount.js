// How many cases match some of the queue's filters.

import { useQuery } from "@tanstack/react-query";
import { queryKeys } from "../../services/api/queryKeys";
import { countCases } from "../../services/api/queue";

export default function useCaseCount(filters, options) {
  return useQuery({
    queryKey: [...queryKeys.defects, "count", filters],
    queryFn: () => countCases(filters),
    staleTime: 0,
    meta: { follows: ["defect", "day"] },
    ...options,
  });
}
