// A development's firms for staff. For a contractor, their own and those that work under them.

import { useQuery } from "@tanstack/react-query";
import { fetchFirms } from "../services/api/firms";
import { queryKeys } from "../services/api/queryKeys";

export default function useFirms(developmentId, select) {
  return useQuery({
    queryKey: queryKeys.firms(developmentId),
    queryFn: () => fetchFirms(developmentId),
    select,
    meta: { follows: ["member"] },
  });
}
