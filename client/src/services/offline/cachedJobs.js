// Writes what the server says of some jobs into every cached read that shows them. Beside `jobs`, a
// page has lists such as `notes`, whose rows name their job as `defectId`.

import { hashKey } from "@tanstack/react-query";
import { queryKeys } from "../api/queryKeys";
import { changePages, isAlike, listsUnder, photoKeysOf } from "./cachedLists";
import { dropPhotos } from "./photoCache";

/** The key of all the open jobs of the contractor's own firms, or of one that they oversee. */
export const openJobsOf = (firmId) => queryKeys.jobList({ status: "open", firmId });
export const NO_JOB = { job: null, notes: [] };

const isClosed = ({ status }) => status === "closed";
const listsOf = (page) => Object.entries(page).filter(([, rows]) => Array.isArray(rows));
const keysIn = (page) => photoKeysOf(listsOf(page).flatMap(([, rows]) => rows));

/** The page's lists, cut down to the jobs whose ids pass `keeps`. */
const partOf = (page, keeps) =>
  Object.fromEntries(
    listsOf(page).map(([name, rows]) => [
      name,
      rows.filter((row) => keeps(row.defectId ?? row.id)),
    ]),
  );

/** One job of a page, in the shape of that job's own read. */
export function jobIn(page, id) {
  const { jobs, ...beside } = partOf(page, (each) => each === id);
  return { job: jobs[0] ?? null, ...beside };
}

function replaceIn(page, isReplaced, fresh) {
  const others = partOf(page, (id) => !isReplaced(id));
  const lists = listsOf(fresh).map(([name, rows]) => [name, [...(others[name] ?? []), ...rows]]);
  // A job keeps its place, since the closed ones are shown in the server's order.
  const placeOf = new Map(page.jobs.map(({ id }, index) => [id, index]));
  const changed = { ...page, ...others, ...Object.fromEntries(lists) };
  changed.jobs.sort((a, b) => (placeOf.get(a.id) ?? -1) - (placeOf.get(b.id) ?? -1));
  return changed;
}

/** `fresh` is a page of those among `ids` that are still this contractor's. The rest are removed. */
export async function keepJobs(queryClient, ids, fresh) {
  const asked = new Set(ids);
  const photosBefore = [];
  const firms = queryClient.getQueryData(queryKeys.firms()) ?? [];
  const wholeListOf = ({ firmId }) =>
    openJobsOf(firms.find(({ id, own }) => id === firmId && !own)?.id);

  for (const list of listsUnder(queryClient, queryKeys.jobLists)) {
    const fits = (job) => isClosed(job) === isClosed(list.queryKey.at(-1));
    const isWhole = list.queryHash === hashKey(openJobsOf(list.queryKey.at(-1).firmId));
    const isWholeFor = (job) => list.queryHash === hashKey(wholeListOf(job));
    changePages(queryClient, list, (page) => {
      const held = partOf(page, (id) => asked.has(id));
      const isHeld = (job) => held.jobs.some(({ id }) => id === job.id);
      const isListed = isWhole ? isWholeFor : isHeld;
      const staying = fresh.jobs.filter((job) => asked.has(job.id) && fits(job) && isListed(job));
      const now = partOf(fresh, (id) => staying.some((job) => job.id === id));
      photosBefore.push(...keysIn(held));
      const isNoNews = ids.every((id) => isAlike(jobIn(held, id), jobIn(now, id)));
      return isNoNews ? page : replaceIn(page, (id) => asked.has(id), now);
    });
  }
  for (const id of ids) {
    // An open screen would go on showing a query that was merely removed.
    queryClient.setQueryData(queryKeys.job(id), (held) => {
      if (held) photosBefore.push(...keysIn({ ...held, jobs: [held.job] }));
      return held && jobIn(fresh, id);
    });
  }

  const photosNow = new Set(keysIn(fresh));
  await dropPhotos(photosBefore.filter((key) => !photosNow.has(key)));
}

/** Takes a job's own read. Its `job` is null if it is no longer this contractor's. */
export async function keepJob(queryClient, id, reply) {
  const { job, ...beside } = reply;
  const kept = keepJobs(queryClient, [id], { ...beside, jobs: job ? [job] : [] });
  queryClient.setQueryData(queryKeys.job(id), reply);
  await kept;
}
