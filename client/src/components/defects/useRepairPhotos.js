// The before and after photos of a listed repair: all of them, in full, if it was fetched ahead.

import { useQuery } from "@tanstack/react-query";
import { defectQuery } from "../../hooks/useDefect";
import { defectPhotosOf, photosOf } from "../caseParts/jobHistory";

export default function useRepairPhotos(row) {
  const { data: detail } = useQuery({ ...defectQuery(row.id), enabled: false });
  const round = row.photos.findLast(({ phase }) => phase === "after")?.round;
  const source = detail && photosOf(detail, "after", round).length > 0 ? detail : row;
  return {
    before: defectPhotosOf(source, round),
    after: photosOf(source, "after", round),
    full: source === detail,
  };
}
