// The new cases, a page ahead of where staff have got to, and how many there are.

import { useInfiniteQuery } from "@tanstack/react-query";
import { NEW_CASES } from "handover-rules/triage";
import useWhileInView from "../../hooks/useWhileInView";
import { api } from "../../services/api/http";
import useCaseCount from "../queue/useCaseCount";

const PAGE_CASES = 100;

async function fetchPage(params, signal) {
  // Whatever is heard of a case after this moment is newer than the page.
  const readAt = Date.now();
  return { ...(await api.get("/triage", { params, signal })), readAt };
}

/** A brief is `{ defect, order, job, twins, readAt }`. */
const asBriefs = ({ pages }) => ({
  readAt: pages[0].readAt,
  briefs: pages.flatMap(({ cases, twins, readAt }) =>
    cases.map(({ twinIds, ...brief }) => ({
      ...brief,
      readAt,
      twins: twinIds.flatMap((id) => twins.find((twin) => twin.id === id) ?? []),
    })),
  ),
});

export default function useNewCases(filters) {
  const inView = useWhileInView();
  const query = useInfiniteQuery({
    queryKey: ["triage", filters],
    queryFn: ({ pageParam: cursor, signal }) =>
      fetchPage({ ...filters, limit: PAGE_CASES, cursor }, signal),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: asBriefs,
    structuralSharing: false,
    // Replies to the outbox are laid over it, so only the feed, which is paced, has it read again.
    meta: { follows: ["defect", "day"], patchedInFull: true, persist: !filters.q },
    ...inView,
  });
  const counted = useCaseCount({ ...filters, ...NEW_CASES }, inView);
  return { query, count: counted.data };
}
