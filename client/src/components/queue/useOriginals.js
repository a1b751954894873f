// The cases that a duplicate may repeat, likeliest first: its unit's, or else common property's.

import { useQuery } from "@tanstack/react-query";
import { listAllDefects } from "../../services/api/defects";

const likeness = (a, b) =>
  ["room", "category", "item", "commonArea", "level"].filter((field) => a[field] === b[field])
    .length;

export default function useOriginals(defect) {
  const { id, unitId, developmentId } = defect;
  const filters = unitId ? { unitId } : { developmentId, isCommon: true, status: "open" };
  const query = useQuery({
    queryKey: ["originals", filters],
    queryFn: ({ signal }) => listAllDefects(filters, signal),
    gcTime: 0,
    meta: { follows: [], persist: false },
  });
  const others = (query.data ?? [])
    .filter((other) => other.id !== id && other.closedHow !== "duplicate")
    .sort((a, b) => likeness(b, defect) - likeness(a, defect));
  return { query, others };
}
