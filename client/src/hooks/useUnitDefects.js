// All of one unit's defects in one read, with the outbox laid over them, so that the list, its
// search and each case work with no signal.

import { useQuery } from "@tanstack/react-query";
import { listAllDefects } from "../services/api/defects";
import { queryKeys } from "../services/api/queryKeys";
import useWithOutbox from "./useWithOutbox";

export const unitDefectsQuery = (unitId) => ({
  queryKey: queryKeys.unitDefects(unitId),
  queryFn: async ({ signal }) => ({ defects: await listAllDefects({ unitId }, signal) }),
  enabled: Boolean(unitId),
});

export default function useUnitDefects(unitId) {
  const query = useQuery(unitDefectsQuery(unitId));
  return { ...query, defects: useWithOutbox(query.data?.defects, { unitId }) };
}
