// A unit's list of people, and changes to it.

import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { api } from "../../services/api/http";

export default function useUnitPeople(unitId) {
  const queryClient = useQueryClient();
  const queryKey = ["unitPeople", unitId];
  const path = `/units/${unitId}/people`;
  const onSuccess = (reply) => queryClient.setQueryData(queryKey, reply);
  return {
    query: useQuery({
      queryKey,
      queryFn: ({ signal }) => api.get(path, { signal }),
      meta: { follows: ["unitPeople"] },
    }),
    add: useMutation({
      mutationFn: (entries) => api.post(path, { entries }, { repeatable: true }),
      onSuccess,
    }),
    remove: useMutation({ mutationFn: (id) => api.delete(`/unit-people/${id}`), onSuccess }),
  };
}
