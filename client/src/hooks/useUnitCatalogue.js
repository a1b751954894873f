// The catalogue, narrowed to the rooms that a unit's type has.

import { useMemo } from "react";
import useCatalogue from "./useCatalogue";
import { useUnitType } from "./useUnitTypes";

export default function useUnitCatalogue(developmentId, unitId) {
  const query = useCatalogue(developmentId);
  const { rooms } = useUnitType(developmentId, unitId);
  const data = useMemo(() => {
    const own = query.data?.filter(({ room }) => rooms.includes(room));
    // A type whose rooms have all been archived must not stop anyone from lodging.
    return own?.length > 0 ? own : query.data;
  }, [query.data, rooms]);
  return { ...query, data };
}
