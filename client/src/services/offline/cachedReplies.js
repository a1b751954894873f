// Writes the server's replies to the outbox into the cached reads, so that no list is refetched
// for each entry and no row flickers back to its old state.

import { notifyManager } from "@tanstack/react-query";
import { queryKeys } from "../api/queryKeys";
import { keepDefect } from "./cachedDefects";
import { keepJob, NO_JOB } from "./cachedJobs";
import { hasData } from "./cachedLists";
import { follows, isBehind } from "./queryClient";

const listeners = new Set();

/** Calls `listener` with the id of each case whose reply is kept. Gives the function to stop. */
export function onReplyKept(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** A read that began before a move would land after it and put the old state back. */
function cancelReads(queryClient) {
  const reads = [queryKeys.defects, queryKeys.jobs].flatMap((queryKey) =>
    queryClient.getQueryCache().findAll({ queryKey, fetchStatus: "fetching", predicate: hasData }),
  );
  return Promise.all(
    reads.map((read) => read.cancel({ revert: true }).then(() => read.invalidate())),
  );
}

/** Resolves once the screens have been given the reply to an entry about `id`. */
export async function keepReply(queryClient, id, reply) {
  await cancelReads(queryClient);
  listeners.forEach((listener) => listener(id));
  if (reply.defect) keepDefect(queryClient, reply.defect);
  else await keepJob(queryClient, id, reply.job ? reply : NO_JOB);
  await new Promise((resolve) => notifyManager.schedule(resolve));
}

/** Refetches the lists and figures that replies cannot be written into, after a run of the outbox. */
export function refreshReads(queryClient) {
  return queryClient.invalidateQueries({
    predicate: (query) =>
      follows(query, "defect") && (!query.meta?.patchedInFull || isBehind(query)),
  });
}
