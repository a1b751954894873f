// One job, from its own read or from the lists on the device, whichever heard from the server last.

import { useQuery, useQueryClient } from "@tanstack/react-query";
import { fetchJob } from "../../services/api/jobs";
import { queryKeys } from "../../services/api/queryKeys";
import { forgetJob, keepJob } from "../../services/offline/cachedReplies";
import useClosedJobs from "./useClosedJobs";
import useOneWithOutbox from "../../hooks/useOneWithOutbox";
import useOpenJobs from "./useOpenJobs";

const GONE = { job: null, notes: [] };

async function readJob(queryClient, id) {
  try {
    const reply = await fetchJob(id);
    keepJob(queryClient, reply.job, reply.notes);
    return reply;
  } catch (error) {
    if (error.status !== 404) throw error;
    await forgetJob(queryClient, id);
    return GONE;
  }
}

function copyIn({ data, dataUpdatedAt }, id) {
  const page = (data?.pages ?? [data]).find((each) => each?.jobs.some((job) => job.id === id));
  if (!page) return {};
  const job = page.jobs.find((each) => each.id === id);
  return { dataUpdatedAt, data: { job, notes: page.notes.filter((note) => note.defectId === id) } };
}

/** @returns `job` is undefined until it is known, and null once it is no longer this contractor's. */
export default function useJob(id) {
  const queryClient = useQueryClient();
  const query = useQuery({ queryKey: queryKeys.job(id), queryFn: () => readJob(queryClient, id) });
  const [newest] = [query, copyIn(useOpenJobs().query, id), copyIn(useClosedJobs().query, id)]
    .filter(({ data }) => data)
    .sort((a, b) => b.dataUpdatedAt - a.dataUpdatedAt);
  const { job, notes } = newest?.data ?? {};
  return { query, notes, job: useOneWithOutbox(id, job) };
}
