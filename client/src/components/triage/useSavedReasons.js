// The development's saved reasons for closing a case, and saving or removing one.

import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { api } from "../../services/api/http";

export default function useSavedReasons(developmentId) {
  const queryClient = useQueryClient();
  const queryKey = ["savedReasons", developmentId];
  const query = useQuery({
    queryKey,
    queryFn: async () => (await api.get("/triage/reasons", { params: { developmentId } })).reasons,
    meta: { follows: ["savedReason"] },
  });
  const change = useMutation({
    mutationFn: (reason) => api.put("/triage/reasons", { developmentId, ...reason }),
    onSuccess: ({ reasons }) => queryClient.setQueryData(queryKey, reasons),
  });
  return { query, change };
}
