// The user's messages, kept current by the push channel.

import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useMemo } from "react";
import useWithOutbox from "../../hooks/useWithOutbox";
import { rowsOf } from "../../services/api/allPages";
import { fetchDefects } from "../../services/api/defects";
import { fetchJobs } from "../../services/api/jobs";
import { fetchInbox, markRead } from "../../services/api/messages";

const INBOX = ["messages"];

export const useInbox = () =>
  useQuery({ queryKey: INBOX, queryFn: fetchInbox, meta: { follows: ["message"] } });

export const useUnreadCount = () => useInbox().data?.unread ?? 0;

/** The defects or jobs that a message is about. */
export function useMessageCases(messageId, asJobs) {
  const query = useInfiniteQuery({
    queryKey: ["messageCases", messageId],
    queryFn: ({ pageParam: cursor, signal }) =>
      (asJobs ? fetchJobs : fetchDefects)({ messageId, cursor }, signal),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    gcTime: 0,
    meta: { follows: ["defect", "message"], persist: false },
  });
  const rows = useMemo(
    () => query.data && rowsOf(query.data.pages, asJobs ? "jobs" : "defects"),
    [query.data, asJobs],
  );
  return { query, rows: useWithOutbox(rows) };
}

/** Takes the ids to mark, or nothing for all. */
export function useMarkRead() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: markRead,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: INBOX }),
  });
}
