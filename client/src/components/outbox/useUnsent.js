// Everything in the outbox, oldest first, split by whether the server has refused it.

import { useMemo } from "react";
import useOutboxState from "../../hooks/useOutboxState";
import { changesIn } from "../../services/offline/entries";

export default function useUnsent() {
  const { queues, progress, failure } = useOutboxState();
  const { waiting, refused } = useMemo(() => {
    const entries = changesIn(queues).sort((a, b) => a.order - b.order);
    return {
      waiting: entries.filter((entry) => !entry.refusal),
      refused: entries.filter((entry) => entry.refusal),
    };
  }, [queues]);
  return { waiting, refused, progress, failure };
}
