// Fetches what a sign-off report shows. Pictures are inlined, since iOS prints no other kind.

import { listAllDefects } from "../api/defects";
import { fetchInspection, listInspections } from "../api/inspections";
import { fetchAsDataUrl } from "../api/pictures";

const DOWNLOADS_AT_ONCE = 6;

const linkOf = (defect, phase) =>
  defect.photos.find((photo) => photo.phase === phase)?.thumbnailUrl;

async function downloadAll(urls, { signal, onProgress }) {
  const pictures = new Map();
  // When one download fails, emptying this list stops the others.
  const waiting = [...urls];
  async function work() {
    while (waiting.length > 0) {
      const url = waiting.pop();
      pictures.set(url, await fetchAsDataUrl(url, signal));
      onProgress({ done: pictures.size, total: urls.length });
    }
  }
  await Promise.all(Array.from({ length: DOWNLOADS_AT_ONCE }, work)).finally(() =>
    waiting.splice(0),
  );
  return pictures;
}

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
  const urls = defects.flatMap((defect) => [linkOf(defect, "before"), linkOf(defect, "after")]);
  const pictures = await downloadAll(
    [...urls, inspection?.signature?.url].filter(Boolean),
    options,
  );

  return {
    defects: defects.map((defect) => ({
      ...defect,
      before: pictures.get(linkOf(defect, "before")),
      after: pictures.get(linkOf(defect, "after")),
    })),
    lodgedCount: listed.length - defects.length,
    inspection: inspection && { ...inspection, signature: pictures.get(inspection.signature?.url) },
  };
}
