// A development's catalogue, in display order.

import { useQuery } from "@tanstack/react-query";
import { fetchCatalogue } from "../services/api/catalogue";
import { queryKeys } from "../services/api/queryKeys";

export const catalogueQuery = (developmentId) => ({
  queryKey: queryKeys.catalogue(developmentId),
  queryFn: () => fetchCatalogue(developmentId),
  enabled: Boolean(developmentId),
  meta: { follows: ["catalogue"] },
});

export default function useCatalogue(developmentId) {
  return useQuery(catalogueQuery(developmentId));
}
