// Writes what the server says of one defect into every cached read that shows it.

import { keyPhotos } from "handover-rules/photos";
import { queryKeys } from "../api/queryKeys";
import { changePages, isAlike, listsUnder, photoKeysOf } from "./cachedLists";
import { dropPhotos } from "./photoCache";

const asListRow = ({ timeline, comments, photos, ...defect }) => ({
  ...defect,
  photos: keyPhotos(photos),
});

/** `change(row)` gives the rows that take its place, in each list that holds it. */
function changeRow(queryClient, id, change) {
  for (const list of listsUnder(queryClient, queryKeys.defectLists)) {
    changePages(queryClient, list, (page) => {
      const row = page.defects.find((each) => each.id === id);
      const rows = row && change(row);
      if (!row || rows[0] === row) return page;
      return { ...page, defects: page.defects.flatMap((each) => (each === row ? rows : [each])) };
    });
  }
}

export function keepDefect(queryClient, defect) {
  const row = asListRow(defect);
  queryClient.setQueryData(queryKeys.defect(defect.id), defect);
  changeRow(queryClient, defect.id, (held) => [isAlike(held, row) ? held : row]);
  for (const list of listsUnder(queryClient, queryKeys.unitDefects(defect.unitId))) {
    changePages(queryClient, list, (page) =>
      page.defects.some(({ id }) => id === defect.id)
        ? page
        : { ...page, defects: [row, ...page.defects] },
    );
  }
}

/** Removes every cached trace of a defect that this user can no longer see. */
export function forgetDefect(queryClient, id) {
  const detail = queryClient.getQueryCache().find({ queryKey: queryKeys.defect(id) });
  const copies = [detail?.state.data, ...(detail?.state.data?.comments ?? [])];
  changeRow(queryClient, id, (row) => {
    copies.push(row);
    return [];
  });
  // An open screen reads it again, and so gets the server's reason to show.
  if (detail?.state.status === "success") queryClient.resetQueries({ queryKey: detail.queryKey });
  return Promise.allSettled([dropPhotos(photoKeysOf(copies))]);
}
