// One defect, from its own read or from a list on the device, with the outbox laid over it.

import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useMemo } from "react";
import { fetchDefect } from "../services/api/defects";
import { aboutCase, queryKeys } from "../services/api/queryKeys";
import { keepDefect } from "../services/offline/cachedDefects";
import useOneWithOutbox from "./useOneWithOutbox";
import useOutboxState from "./useOutboxState";

export const isSameStage = (a, b) => a?.status === b.status && a.round === b.round;

export const defectQuery = (id) => ({
  queryKey: queryKeys.defect(id),
  staleTime: 0,
  meta: { ...aboutCase(id), patchedInFull: true },
  async queryFn({ client, signal }) {
    const defect = await fetchDefect(id, signal);
    keepDefect(client, defect);
    return defect;
  },
});

/** The defect's row in whichever list has heard from the server last, if that was after `since`. */
function newerRow(queryClient, id, since) {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: queryKeys.defectLists })
    .map(({ state }) => state)
    .filter(({ data, dataUpdatedAt }) => data && dataUpdatedAt > since)
    .sort((a, b) => b.dataUpdatedAt - a.dataUpdatedAt)
    .flatMap(({ data }) => data.pages ?? [data])
    .flatMap((page) => page.defects)
    .find((row) => row.id === id);
}

function withRow(detail, row) {
  if (!row) return detail;
  const { photos = [], timeline = [], comments = [] } = detail ?? {};
  const isNew = ({ storageKey }) => !photos.some((photo) => photo.storageKey === storageKey);
  return {
    ...row,
    timeline,
    comments,
    photos: [...photos, ...row.photos.filter(isNew)],
    partial: !isSameStage(detail, row),
  };
}

/** A `partial` defect comes from a list row, and so may lack photos and timeline entries. */
export default function useDefect(id) {
  const queryClient = useQueryClient();
  const unsent = useOutboxState(({ queues }) => queues.get(id)?.[0].action === "lodge");
  const query = useQuery({ ...defectQuery(id), enabled: !unsent });

  const { data, dataUpdatedAt } = query;
  const gone = [403, 404].includes(query.error?.status);
  const known = useMemo(
    () => (gone ? undefined : withRow(data, newerRow(queryClient, id, dataUpdatedAt))),
    [queryClient, id, gone, data, dataUpdatedAt],
  );
  return { ...query, defect: useOneWithOutbox(id, known) };
}
