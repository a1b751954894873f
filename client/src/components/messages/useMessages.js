// The user's messages, kept current by the push channel.

import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useMemo } from "react";
import useWithOutbox from "../../hooks/useWithOutbox";
import { rowsOf } from "../../services/api/allPages";
import { fetchDefects } from "../../services/api/defects";
import { fetchJobs } from "../../services/api/jobs";
import { fetchInbox, markRead } from "../../services/api/messages";
import { notesByJob } from "../caseParts/jobHistory";

const INBOX = ["messages"];

export const useInbox = () =>
  useQuery({ queryKey: INBOX, queryFn: fetchInbox, meta: { follows: ["message"] } });

export const useUnreadCount = () => useInbox().data?.unread ?? 0;

/** The defects, or the jobs and their notes, that a message is about. */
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
  const [rows, notes] = useMemo(() => {
    const pages = query.data?.pages ?? [];
    if (!asJobs) return [rowsOf(pages, "defects")];
    return [rowsOf(pages, "jobs"), notesByJob(rowsOf(pages, "notes"))];
  }, [query.data, asJobs]);
  return { query, notes, rows: useWithOutbox(rows) };
}

/** Takes the ids to mark, or nothing for all. */
export function useMarkRead() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: markRead,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: INBOX }),
  });
}
