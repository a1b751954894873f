// Writes the server's replies to the outbox into the cached reads, so that no list is refetched
// for each entry and no row flickers back to its old state.

import { notifyManager, replaceEqualDeep } from "@tanstack/react-query";
import { keyPhotos } from "handover-rules/photos";
import { queryKeys } from "../api/queryKeys";
import { dropPhotos } from "./photoCache";

const hasData = (query) => query.state.data !== undefined;
const pagesOf = (data) => data.pages ?? [data];
const holds = (rows, id) => rows.some((row) => row.id === id);

const listsUnder = (queryClient, queryKey) =>
  queryClient.getQueryCache().findAll({ queryKey, predicate: hasData });

/** Changes each page of a list, paged or not, and leaves the list as old as it was. */
function changePages(queryClient, list, change) {
  const { data, dataUpdatedAt, isInvalidated } = list.state;
  const pages = pagesOf(data).map(change);
  if (pages.every((page, index) => page === pagesOf(data)[index])) return;
  const changed = data.pages ? { ...data, pages } : pages[0];
  queryClient.setQueryData(list.queryKey, changed, { updatedAt: dataUpdatedAt });
  if (isInvalidated) list.invalidate();
}

/** Changes the pages that hold row `id` in their `field`, in every list under `queryKey`. */
function changeHolders(queryClient, queryKey, field, id, change) {
  for (const list of listsUnder(queryClient, queryKey)) {
    if (pagesOf(list.state.data).some((page) => holds(page[field], id))) {
      changePages(queryClient, list, (page) => (holds(page[field], id) ? change(page) : page));
    }
  }
}

const replaced = (rows, row) => rows.map((each) => (each.id === row.id ? row : each));
const notesBesides = (page, id) => page.notes.filter((note) => note.defectId !== id);

const isEqual = (a, b) => replaceEqualDeep(a, b) === a;
const withoutLinks = (row) => ({
  ...row,
  photos: row.photos.map(({ url, thumbnailUrl, ...photo }) => photo),
});

/** Opening a case seldom brings news, and a patched list is sorted, drawn and saved again. */
const holdsAsItIs = (rows, row) =>
  rows.some((each) => each.id === row.id && isEqual(withoutLinks(each), withoutLinks(row)));

const asListRow = ({ timeline, photos, ...defect }) => ({ ...defect, photos: keyPhotos(photos) });

export function keepDefect(queryClient, defect) {
  const row = asListRow(defect);
  queryClient.setQueryData(queryKeys.defect(defect.id), defect);
  changeHolders(queryClient, queryKeys.defectLists, "defects", defect.id, (page) =>
    holdsAsItIs(page.defects, row) ? page : { ...page, defects: replaced(page.defects, row) },
  );
  for (const list of listsUnder(queryClient, queryKeys.unitDefects(defect.unitId))) {
    if (!holds(list.state.data.defects, defect.id)) {
      changePages(queryClient, list, (page) => ({ ...page, defects: [row, ...page.defects] }));
    }
  }
}

export function keepJob(queryClient, job, notes) {
  queryClient.setQueryData(queryKeys.job(job.id), { job, notes });
  changeHolders(queryClient, queryKeys.jobLists, "jobs", job.id, (page) => {
    const ownNotes = page.notes.filter((note) => note.defectId === job.id);
    if (holdsAsItIs(page.jobs, job) && isEqual(ownNotes, notes)) return page;
    return {
      ...page,
      jobs: replaced(page.jobs, job),
      notes: [...notesBesides(page, job.id), ...notes],
    };
  });
}

/** Removes every cached trace of a job that is no longer this contractor's. */
export async function forgetJob(queryClient, id) {
  const copies = [queryClient.getQueryData(queryKeys.job(id))?.job];
  changeHolders(queryClient, queryKeys.jobLists, "jobs", id, (page) => {
    copies.push(page.jobs.find((job) => job.id === id));
    return {
      ...page,
      jobs: page.jobs.filter((job) => job.id !== id),
      notes: notesBesides(page, id),
    };
  });
  if (copies[0]) {
    // An open screen would go on showing a query that was merely removed.
    queryClient.setQueryData(queryKeys.job(id), { job: null, notes: [] });
  }
  await dropPhotos(copies.flatMap((job) => job?.photos ?? []).map((photo) => photo.storageKey));
}

const cancelReads = (queryClient, filters) =>
  Promise.all(
    [queryKeys.defects, queryKeys.jobs].map((queryKey) =>
      queryClient.cancelQueries({ queryKey, ...filters }),
    ),
  );

/** Resolves once the screens have been given the reply to an entry about `id`. */
export async function keepReply(queryClient, id, { defect, job, notes }) {
  // A read that began before the move would land after it and put the old state back.
  await cancelReads(queryClient, { predicate: hasData });
  if (defect) keepDefect(queryClient, defect);
  else if (job) keepJob(queryClient, job, notes);
  else await forgetJob(queryClient, id);
  await new Promise((resolve) => notifyManager.schedule(resolve));
}

/** A `patchedInFull` list already holds every reply, so it is refetched only if it was due anyway. */
const isUpToDate = (query) =>
  query.meta?.keepAfterSend || (query.meta?.patchedInFull && !query.isStale());

/** Refetches what is on screen, once a run of the outbox has changed something. */
export async function refreshReads(queryClient) {
  await cancelReads(queryClient, { type: "active" });
  await queryClient.invalidateQueries({ predicate: (query) => !isUpToDate(query) });
}
