// A development's unit types, and the type of one unit.

import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { fetchUnitTypes } from "../services/api/unitTypes";

export const unitTypesQuery = (developmentId) => ({
  queryKey: ["unitTypes", developmentId],
  queryFn: () => fetchUnitTypes(developmentId),
  enabled: Boolean(developmentId),
  meta: { follows: ["unitType", "unit"] },
});

export default function useUnitTypes(developmentId) {
  return useQuery(unitTypesQuery(developmentId));
}

/** `{ name, rooms, plan }`, with the plan the way round that the unit is. No rooms means all. */
export function typeOfUnit(types, unitId) {
  const type = types?.find(({ unitIds }) => unitIds.includes(unitId));
  const plan = type?.mirroredUnitIds.includes(unitId) ? type.mirroredPlan : type?.plan;
  return {
    name: type?.name,
    rooms: type?.rooms ?? [],
    plan: plan ? { storageKey: plan.storageKey, width: plan.width, height: plan.height } : null,
  };
}

/** A unit whose type is not known yet is as one that has none. */
export function useUnitType(developmentId, unitId) {
  const types = useUnitTypes(unitId && developmentId).data;
  return useMemo(() => typeOfUnit(types, unitId), [types, unitId]);
}
