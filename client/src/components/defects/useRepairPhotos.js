// The before and after photos of a listed repair: all of them, in full, if it was fetched ahead.

import { useQuery } from "@tanstack/react-query";
import { fetchDefect } from "../../services/api/defects";
import { queryKeys } from "../../services/api/queryKeys";
import { defectPhotosOf, photosOf } from "../caseParts/jobHistory";

export default function useRepairPhotos(row) {
  const { data: detail } = useQuery({
    queryKey: queryKeys.defect(row.id),
    queryFn: ({ signal }) => fetchDefect(row.id, signal),
    enabled: false,
  });
  const round = row.photos.findLast(({ phase }) => phase === "after")?.round;
  const source = detail && photosOf(detail, "after", round).length > 0 ? detail : row;
  return {
    before: defectPhotosOf(source, round),
    after: photosOf(source, "after", round),
    full: source === detail,
  };
}
