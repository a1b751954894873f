// A defect as its contractor receives it.

import { useQuery } from "@tanstack/react-query";
import { fetchContractorView } from "../../services/api/defects";
import { aboutCase, queryKeys } from "../../services/api/queryKeys";

export default function useContractorView(id) {
  return useQuery({
    queryKey: [...queryKeys.defects, "contractorView", id],
    queryFn: ({ signal }) => fetchContractorView(id, signal),
    staleTime: 0,
    meta: aboutCase(id),
  });
}
