// Fetches what a sign-off report shows.

import { listAllDefects } from "../api/defects";
import { fetchInspection, listInspections } from "../api/inspections";
import { downloadPictures, withPicture } from "./downloadPictures";
import { linkedPlansOf } from "./printPlans";

const firstOf = (defect, phase) => defect.photos.find((photo) => photo.phase === phase);

async function latestInspection(unitId) {
  const [latest] = await listInspections(unitId);
  return latest && fetchInspection(latest.id);
}

/** A unit's defects past lodged and its latest inspection or, with no unit, common property's. */
export async function gatherReport({ developmentId, unitId }, options) {
  const [listed, inspection] = await Promise.all([
    listAllDefects(unitId ? { unitId } : { developmentId, isCommon: true }, options.signal),
    unitId && latestInspection(unitId),
  ]);
  const defects = listed.filter(({ status }) => status !== "lodged");
  const photos = defects.flatMap((defect) => [firstOf(defect, "before"), firstOf(defect, "after")]);
  const plans = await linkedPlansOf(defects);
  const pictures = await downloadPictures(
    [
      ...photos.map((photo) => photo?.thumbnailUrl),
      ...plans.map(({ url }) => url),
      inspection?.signature?.url,
    ],
    options,
  );

  return {
    defects: defects.map((defect) => ({
      ...defect,
      before: withPicture(firstOf(defect, "before"), pictures),
      after: withPicture(firstOf(defect, "after"), pictures),
    })),
    plans: plans.map((plan) => ({ ...plan, src: pictures.get(plan.url) })),
    lodgedCount: listed.length - defects.length,
    inspection: inspection && { ...inspection, signature: pictures.get(inspection.signature?.url) },
  };
}
