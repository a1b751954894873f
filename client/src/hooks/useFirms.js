// A development's firms for staff. For a contractor, their own and those that work under them.

import { useQuery } from "@tanstack/react-query";
import { fetchFirms } from "../services/api/firms";

export default function useFirms(developmentId, select) {
  return useQuery({
    queryKey: ["firms", developmentId ?? "mine"],
    queryFn: () => fetchFirms(developmentId),
    select,
    meta: { follows: ["member"] },
  });
}
