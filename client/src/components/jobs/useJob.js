// One job, from its own read or from the lists on the device, whichever heard from the server last.

import { useQuery, useQueryClient } from "@tanstack/react-query";
import { fetchJob } from "../../services/api/jobs";
import { aboutCase, queryKeys } from "../../services/api/queryKeys";
import { jobIn, keepJob, NO_JOB } from "../../services/offline/cachedJobs";
import useClosedJobs from "./useClosedJobs";
import useOneWithOutbox from "../../hooks/useOneWithOutbox";
import useOpenJobs from "./useOpenJobs";

const unlessGone = (error) => (error.status === 404 ? NO_JOB : Promise.reject(error));

async function readJob(queryClient, id, signal) {
  const reply = await fetchJob(id, signal).catch(unlessGone);
  await keepJob(queryClient, id, reply);
  return reply;
}

function copyIn({ data, dataUpdatedAt }, id) {
  const page = (data?.pages ?? [data]).find((each) => each?.jobs.some((job) => job.id === id));
  return page ? { dataUpdatedAt, data: jobIn(page, id) } : {};
}

/** @returns `job` is undefined until it is known, and null once it is no longer this contractor's. */
export default function useJob(id) {
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: queryKeys.job(id),
    queryFn: ({ signal }) => readJob(queryClient, id, signal),
    meta: { ...aboutCase(id), patchedInFull: true },
  });
  const [newest] = [query, copyIn(useOpenJobs().query, id), copyIn(useClosedJobs().query, id)]
    .filter(({ data }) => data)
    .sort((a, b) => b.dataUpdatedAt - a.dataUpdatedAt);
  const { job, ...beside } = newest?.data ?? {};
  return { query, ...beside, job: useOneWithOutbox(id, job) };
}
