// Changes to unit types. Each needs a connection, and ends once the screens have the result.

import { useMutation, useQueryClient } from "@tanstack/react-query";
import { unitTypesQuery } from "../../hooks/useUnitTypes";
import { queryKeys } from "../../services/api/queryKeys";

export default function useUnitTypeChange(developmentId, mutationFn) {
  const queryClient = useQueryClient();
  const keys = [unitTypesQuery(developmentId).queryKey, queryKeys.units(developmentId)];
  return useMutation({
    mutationFn,
    onSuccess: () =>
      Promise.all(keys.map((queryKey) => queryClient.invalidateQueries({ queryKey }))),
  });
}
