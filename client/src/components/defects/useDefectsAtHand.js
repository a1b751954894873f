// Fetches ahead what an owner needs with no signal: every unit's defects with their thumbnails,
// and in full the repairs that wait to be judged and the questions that wait for an answer.

import { useQueries, useQueryClient } from "@tanstack/react-query";
import { useMembership } from "../../context/SessionContext";
import { queryKeys } from "../../services/api/queryKeys";
import { prefetchPhotos } from "../../services/offline/photoCache";
import { prefetchPlans } from "../../services/offline/planCache";
import { plansOf } from "../../utils/pins";
import { isToAnswer, isToConfirm } from "./defectViews";
import { defectPhotosOf, photosOf } from "../caseParts/jobHistory";
import { defectQuery, isSameStage } from "../../hooks/useDefect";
import useSoonAfter from "../../hooks/useSoonAfter";
import { unitDefectsQuery } from "../../hooks/useUnitDefects";

/** Full photos are large. Later repairs get theirs as earlier ones are judged. */
const REPAIRS_IN_FULL = 50;

async function detailOf(queryClient, row) {
  const cached = queryClient.getQueryData(queryKeys.defect(row.id));
  // A copy restored from disk has no links to fetch its photos by.
  if (isSameStage(cached, row) && cached.photos[0]?.url) return cached;
  return queryClient.fetchQuery(defectQuery(row.id));
}

async function fetchAhead(queryClient, rows) {
  const toConfirm = rows.filter(isToConfirm);
  await prefetchPhotos([...toConfirm, ...rows].flatMap((row) => row.photos));
  await prefetchPlans(plansOf(rows));
  const photos = [];
  for (const row of toConfirm.slice(0, REPAIRS_IN_FULL)) {
    const defect = await detailOf(queryClient, row);
    photos.push(...defectPhotosOf(defect), ...photosOf(defect, "after"));
  }
  await prefetchPhotos(photos, { full: true });
  for (const row of rows.filter(isToAnswer).slice(0, REPAIRS_IN_FULL)) {
    const { comments = [] } = await detailOf(queryClient, row);
    await prefetchPhotos(comments.flatMap((comment) => comment.photos));
  }
}

export default function useDefectsAtHand() {
  const queryClient = useQueryClient();
  const units = useMembership().memberships.filter(({ unitId }) => unitId);
  const lists = useQueries({
    queries: units.map(({ unitId }) => unitDefectsQuery(unitId)),
    combine: (queries) => queries.map(({ data }) => data),
  });

  useSoonAfter(lists, () => {
    const rows = lists.flatMap((list) => list?.defects ?? []);
    // The screens work without this, and the next read tries again.
    if (rows.length > 0) Promise.allSettled([fetchAhead(queryClient, rows)]);
  });
}
