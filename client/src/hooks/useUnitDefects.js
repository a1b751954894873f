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
  // Every read signs the photo links anew, so comparing it with the last would find no row alike.
  structuralSharing: false,
  meta: { follows: ["defect"], patchedInFull: true },
});

/** The many screens that follow it are drawn again when a read ends, and not when one starts. */
export default function useUnitDefects(unitId) {
  const query = useQuery({ ...unitDefectsQuery(unitId), notifyOnChangeProps: ["data", "error"] });
  return { ...query, defects: useWithOutbox(query.data?.defects, { unitId }) };
}
