// The user's messages, kept current by the push channel.

import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { fetchInbox, markRead } from "../../services/api/messages";
import pushChannel from "../../services/push/pushChannel";

const INBOX = ["messages"];

const inboxQuery = { queryKey: INBOX, queryFn: fetchInbox };

export const useInbox = () => useQuery(inboxQuery);

export const useUnreadCount = () => useInbox().data?.unread ?? 0;

/** Takes the ids to mark, or nothing for all. */
export function useMarkRead() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: markRead,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: INBOX }),
  });
}

/** A message means that something changed on the server, so whatever is shown is fetched again. */
export function useReceiveMessages() {
  const queryClient = useQueryClient();
  useEffect(() => {
    const stopListening = pushChannel.onReceive(() =>
      queryClient.invalidateQueries(
        { predicate: (query) => !query.meta?.keepAfterSend },
        { cancelRefetch: false },
      ),
    );
    const unregister = pushChannel.register(queryClient.fetchQuery(inboxQuery));
    return () => {
      stopListening();
      unregister();
    };
  }, [queryClient]);
}
