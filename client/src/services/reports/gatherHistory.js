// Fetches what a unit's printed history shows.

import { api } from "../api/http";
import { listInspections } from "../api/inspections";
import { downloadPictures, withPicture } from "./downloadPictures";
import { linkedPlansOf } from "./printPlans";

export async function gatherHistory(unitId, options) {
  const pages = [];
  do {
    const params = { cursor: pages.at(-1)?.nextCursor };
    pages.push(await api.get(`/units/${unitId}/history`, { params, signal: options.signal }));
  } while (pages.at(-1).nextCursor);

  const defects = pages.flatMap((page) => page.defects);
  const photos = defects.flatMap((each) => [each, ...each.comments]).flatMap((each) => each.photos);
  const plans = await linkedPlansOf(defects);
  const [inspections, pictures] = await Promise.all([
    listInspections(unitId),
    downloadPictures(
      [...photos.map(({ thumbnailUrl }) => thumbnailUrl), ...plans.map(({ url }) => url)],
      options,
    ),
  ]);
  const pictured = (each) => ({
    ...each,
    photos: each.photos.map((photo) => withPicture(photo, pictures)),
  });

  return {
    unit: pages[0].unit,
    inspections,
    plans: plans.map((plan) => ({ ...plan, src: pictures.get(plan.url) })),
    defects: defects.map((each) => ({ ...pictured(each), comments: each.comments.map(pictured) })),
  };
}
