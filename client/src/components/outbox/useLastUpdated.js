// When all the reads on screen were last known to be true,
// as "5 minutes ago", or null when there is none.

import { useQueryClient } from "@tanstack/react-query";
import { formatAge } from "handover-rules/dates";
import { useEffect, useState } from "react";
import { lastHeardAt } from "../../services/push/pushChannel";

const RECHECK_MS = 5000;

function ageOfReads(queryClient) {
  const times = queryClient
    .getQueryCache()
    .findAll({ type: "active", predicate: (query) => query.state.data !== undefined })
    .map(({ state }) => Math.max(state.dataUpdatedAt, state.isInvalidated ? 0 : lastHeardAt()));
  return times.length > 0 ? formatAge(Math.min(...times)) : null;
}

export default function useLastUpdated() {
  const queryClient = useQueryClient();
  const [age, setAge] = useState(null);
  useEffect(() => {
    const check = () => setAge(ageOfReads(queryClient));
    // The first look waits for the screen's own reads to mount.
    const first = setTimeout(check);
    const later = setInterval(check, RECHECK_MS);
    return () => {
      clearTimeout(first);
      clearInterval(later);
    };
  }, [queryClient]);
  return age;
}
