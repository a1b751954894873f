// The cases that match the queue's filters, a page at a time, and how many there are.

import { useIsFocused } from "@react-navigation/native";
import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { rowsOf } from "../../services/api/allPages";
import { fetchDefects } from "../../services/api/defects";
import { queryKeys } from "../../services/api/queryKeys";
import { serverFilters } from "./queueFilters";
import useCaseCount from "./useCaseCount";
import useWhileInView from "../../hooks/useWhileInView";
import useWithOutbox from "../../hooks/useWithOutbox";

const PAGE_ROWS = 50;

export default function useQueue(developmentId, chosen, sort) {
  const filters = serverFilters(developmentId, chosen);
  const options = {
    ...useWhileInView(),
    placeholderData: keepPreviousData,
    meta: { follows: ["defect", "day"], persist: !chosen.q },
  };
  const query = useInfiniteQuery({
    queryKey: queryKeys.defectList({ ...filters, sort }),
    queryFn: ({ pageParam, signal }) =>
      fetchDefects({ ...filters, sort, limit: PAGE_ROWS, cursor: pageParam }, signal),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    ...options,
  });
  const counted = useCaseCount(filters, options);

  const fetched = useMemo(() => query.data && rowsOf(query.data.pages, "defects"), [query.data]);
  const unfiltered = Object.keys(chosen).length === 0;
  const rows = useWithOutbox(fetched, {
    rests: !useIsFocused(),
    ...(unfiltered && { developmentId }),
  });

  return {
    filters,
    rows,
    count: counted.data,
    /** The rows or the count are still those of the filters before. */
    outdated: query.isPlaceholderData || counted.isPlaceholderData,
    query: { ...query, refetch: () => Promise.all([query.refetch(), counted.refetch()]) },
  };
}
