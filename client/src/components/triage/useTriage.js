// One sitting of triage: the case that is open, and moving on from it or back.

import { useQuery } from "@tanstack/react-query";
import { groupOf } from "handover-rules/triage";
import { useEffect, useState } from "react";
import { defectQuery } from "../../hooks/useDefect";
import { nextAfter, sameGroupAs } from "./triageOrder";
import { useOthersDesks, useOwnDesk } from "./useDesks";
import useNewCases from "./useNewCases";
import useTriageItems from "./useTriageItems";

/** The next page is asked for when fewer cases than this are left in hand. */
const FEWEST_IN_HAND = 40;

const START = { openId: null, trail: [], visited: [], skipped: new Set() };

const idOf = (item) => item?.defect.id ?? null;

/** The sitting with `item` open, or with none. */
function opening(sitting, item) {
  const { openId, trail, visited } = sitting;
  if (idOf(item) === openId) return sitting;
  return {
    ...sitting,
    openId: idOf(item),
    trail: openId ? [...trail, openId] : trail,
    visited: item ? [...visited.filter((each) => idOf(each) !== idOf(item)), item.brief] : visited,
  };
}

/** The open case never changes by itself: a key must act on the case that the user is looking at. */
export default function useTriage(filters, saving) {
  const { developmentId } = filters;
  const [sitting, setSitting] = useState(START);
  const { openId, trail, visited, skipped } = sitting;
  const { query, count } = useNewCases(filters);
  const { heldBy, heard } = useOthersDesks(developmentId);
  // Its own read brings a colleague's decision on it at once, and what has been said on it.
  const { data: detail } = useQuery({
    ...defectQuery(openId),
    enabled: Boolean(openId),
    notifyOnChangeProps: ["data", "dataUpdatedAt"],
  });
  const items = useTriageItems(query.data, visited, saving);
  const open = items.find((item) => idOf(item) === openId);

  // A saved list may be days old, so the first case waits for an answer or a failure.
  const ready = query.isFetchedAfterMount && heard;
  const first = ready && !open && nextAfter(items, undefined, { skipped, heldBy });
  if (first) setSitting(opening(sitting, first));

  const left = items.filter(({ toDecide }) => toDecide);
  const isInHand = ({ defect }) => !skipped.has(defect.id) && !heldBy.has(groupOf(defect));
  const inHand = left.filter(isInHand);
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  const needsPage = hasNextPage && !isFetching && !isError && inHand.length < FEWEST_IN_HAND;
  useEffect(() => {
    if (needsPage) fetchNextPage();
  }, [needsPage, fetchNextPage]);

  // A unit stays held until its decisions have reached the server.
  const held = [open, ...items.filter(({ defect }) => defect.pending || saving.has(defect.id))];
  useOwnDesk(
    developmentId,
    held.filter(Boolean).map(({ defect }) => groupOf(defect)),
    openId,
  );

  function moveOn(passed = []) {
    const nowSkipped = new Set([...skipped, ...passed.map(idOf)]);
    const next = nextAfter(items, open, { skipped: nowSkipped, heldBy });
    setSitting(opening({ ...sitting, skipped: nowSkipped }, next));
  }

  const show = (id) =>
    setSitting((now) =>
      opening(
        now,
        items.find((item) => idOf(item) === id),
      ),
    );

  return {
    query,
    ready,
    items,
    open,
    comments: detail?.comments ?? [],
    skipped,
    heldBy,
    left,
    coming: items.slice(items.indexOf(open) + 1).filter((item) => item.toDecide && isInHand(item)),
    /** Only the server knows how many lie beyond the pages in hand. */
    count: hasNextPage
      ? Math.max((count ?? 0) - (query.data.briefs.length - left.length), left.length)
      : left.length,
    show,
    moveOn: () => moveOn(),
    skip: () => moveOn(open.toDecide ? [open] : []),
    skipUnit: () => moveOn(left.filter(sameGroupAs(open))),
    back:
      trail.length > 0 &&
      (() => setSitting({ ...sitting, openId: trail.at(-1), trail: trail.slice(0, -1) })),
    seeSkipped: () => setSitting({ ...sitting, skipped: new Set() }),
  };
}
