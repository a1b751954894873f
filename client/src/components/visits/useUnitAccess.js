// How contractors get into a unit, and changing it.

import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { api } from "../../services/api/http";

export default function useUnitAccess(unitId) {
  const queryClient = useQueryClient();
  const queryKey = ["unitAccess", unitId];
  const path = `/units/${unitId}/access`;
  return {
    query: useQuery({
      queryKey,
      queryFn: ({ signal }) => api.get(path, { signal }),
      meta: { follows: ["unit"] },
    }),
    change: useMutation({
      mutationFn: (access) => api.put(path, { access }),
      onSuccess: (reply) => queryClient.setQueryData(queryKey, reply),
    }),
  };
}
