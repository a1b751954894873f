// Keeps the device in step with the contractor's lists: photos are fetched before they are needed,
// and whatever belongs to a job that has gone is dropped.

import { useQueryClient } from "@tanstack/react-query";
import { useMemo } from "react";
import { queryKeys } from "../../services/api/queryKeys";
import { keepOnlyPhotos, prefetchPhotos } from "../../services/offline/photoCache";
import { prefetchPlans } from "../../services/offline/planCache";
import { plansOf } from "../../utils/pins";
import { defectPhotosOf } from "../caseParts/jobHistory";
import { isToDo, stopsInWorkOrder } from "./jobOrder";
import useClosedJobs from "./useClosedJobs";
import useOpenJobs from "./useOpenJobs";
import useSoonAfter from "../../hooks/useSoonAfter";

// How many of the jobs next in line have their photos fetched ahead.
const JOBS_WITH_THUMBNAILS = 3000;
const JOBS_WITH_FULL_PHOTOS = 300;

const photosIn = (rows) => rows.flatMap((row) => row?.photos ?? []);

async function dropAllBut(queryClient, jobs, notes) {
  const held = new Set(jobs.map((job) => job.id));
  const unlisted = {
    queryKey: queryKeys.jobDetails,
    predicate: ({ queryKey }) => !held.has(queryKey.at(-1)),
  };
  queryClient.removeQueries({
    queryKey: queryKeys.jobDetails,
    type: "inactive",
    // One that is out of date may hold words that have since been hidden.
    predicate: (query) => unlisted.predicate(query) || query.state.isInvalidated,
  });
  // One that is on screen may be newer than the lists, so the server is asked.
  await queryClient.invalidateQueries(unlisted, { cancelRefetch: false });
  const shown = queryClient
    .getQueriesData(unlisted)
    .flatMap(([, data]) => [data?.job, ...(data?.notes ?? [])]);
  const plans = plansOf([...jobs, ...shown].filter(Boolean));
  const photos = photosIn([...jobs, ...notes, ...shown]);
  await keepOnlyPhotos([...photos, ...plans].map((photo) => photo.storageKey));
}

async function fetchPhotosAhead({ jobs, notes }) {
  const toDo = stopsInWorkOrder(jobs.filter(isToDo)).flatMap((stop) => stop.jobs);
  const inLine = [...new Set([...toDo, ...jobs])].slice(0, JOBS_WITH_THUMBNAILS);
  const next = toDo.slice(0, JOBS_WITH_FULL_PHOTOS);
  await prefetchPhotos(
    next.flatMap((job) => defectPhotosOf(job)),
    { full: true },
  );
  await prefetchPlans(plansOf(next));
  await prefetchPhotos(photosIn([...inLine, ...notes.slice(-JOBS_WITH_THUMBNAILS)]));
}

export default function useJobsAtHand() {
  const queryClient = useQueryClient();
  const open = useOpenJobs().query;
  const closed = useClosedJobs();
  const lists = useMemo(() => [open.data, closed.jobs], [open.data, closed.jobs]);

  useSoonAfter(lists, () => {
    if (!open.data) return;
    const notes = [open.data, ...(closed.query.data?.pages ?? [])].flatMap((page) => page.notes);
    // The screens work without either, and the next list tries again.
    Promise.allSettled([
      dropAllBut(queryClient, [...open.data.jobs, ...closed.jobs], notes),
      fetchPhotosAhead(open.data),
    ]);
  });
}
