// One account's cache of reads, and what happens to a read that fails.

import { QueryCache, QueryClient } from "@tanstack/react-query";
import { forgetDefect } from "./cachedDefects";
import { noteFailure, noteServerAnswered } from "./connection";

const isOutOfReach = (error) => [403, 404].includes(error?.status);

/** Whether a change of this kind can alter the query: see services/changes/followChanges.js. */
export const follows = (query, kind) => query.meta?.follows?.includes(kind) ?? true;

/** Whether the query is known to be out of date, and reading it again could help. */
export const isBehind = ({ state }) =>
  (state.isInvalidated || state.status === "error") && !isOutOfReach(state.error);

export default function newQueryClient() {
  /** A read that fails keeps its last copy, unless the server says that it is not this user's. */
  function onError(error, query) {
    noteFailure(error);
    if (!isOutOfReach(error)) return;
    if (query.meta?.defectId && error.status === 404)
      forgetDefect(queryClient, query.meta.defectId);
    query.setState({ data: undefined });
  }

  // Nothing pauses for want of a connection: a read or a write outside the outbox fails at once.
  const queryClient = new QueryClient({
    queryCache: new QueryCache({ onSuccess: noteServerAnswered, onError }),
    defaultOptions: {
      queries: {
        networkMode: "always",
        // The feed reports what changed meanwhile.
        refetchOnReconnect: isBehind,
        refetchOnWindowFocus: isBehind,
        retry: false,
        staleTime: 15_000,
        gcTime: Infinity,
      },
      mutations: { networkMode: "always" },
    },
  });
  return queryClient;
}
