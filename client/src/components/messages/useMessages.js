// The user's messages, kept current by the push channel.

import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { fetchInbox, markRead } from "../../services/api/messages";

const INBOX = ["messages"];

export const useInbox = () =>
  useQuery({ queryKey: INBOX, queryFn: fetchInbox, meta: { follows: ["message"] } });

export const useUnreadCount = () => useInbox().data?.unread ?? 0;

/** Takes the ids to mark, or nothing for all. */
export function useMarkRead() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: markRead,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: INBOX }),
  });
}
