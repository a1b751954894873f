// Every unit of a development.

import { useQuery } from "@tanstack/react-query";
import { queryKeys } from "../services/api/queryKeys";
import { fetchUnits } from "../services/api/units";

export const unitsQuery = (developmentId) => ({
  queryKey: queryKeys.units(developmentId),
  queryFn: () => fetchUnits(developmentId),
  enabled: Boolean(developmentId),
  meta: { follows: ["unit"] },
});

export default function useUnits(developmentId) {
  return useQuery(unitsQuery(developmentId));
}
