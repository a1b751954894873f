// A defect as its contractor receives it, and the same texts word by word.

import { useQuery } from "@tanstack/react-query";
import { fetchContractorView } from "../../services/api/defects";
import { api } from "../../services/api/http";
import { aboutCase, queryKeys } from "../../services/api/queryKeys";

function useCaseQuery(name, id, queryFn) {
  const queryKey = [...queryKeys.defects, name, id];
  return useQuery({ queryKey, queryFn, staleTime: 0, meta: aboutCase(id) });
}

export default function useContractorView(id) {
  return {
    view: useCaseQuery("contractorView", id, ({ signal }) => fetchContractorView(id, signal)),
    words: useCaseQuery(
      "contractorWords",
      id,
      async ({ signal }) => (await api.get(`/defects/${id}/contractor-words`, { signal })).texts,
    ),
  };
}
