// Changing the rows of cached lists, paged or not, without reading them again.

import { replaceEqualDeep } from "@tanstack/react-query";

export const hasData = (query) => query.state.data !== undefined;

export const pagesOf = (data) => data.pages ?? [data];

export const listsUnder = (queryClient, queryKey) =>
  queryClient.getQueryCache().findAll({ queryKey, predicate: hasData });

/** Changes each page of a list, and leaves the list as old as it was. */
export function changePages(queryClient, list, change) {
  const { data, dataUpdatedAt, isInvalidated } = list.state;
  const pages = pagesOf(data).map(change);
  if (pages.every((page, index) => page === pagesOf(data)[index])) return;
  const changed = data.pages ? { ...data, pages } : pages[0];
  queryClient.setQueryData(list.queryKey, changed, { updatedAt: dataUpdatedAt });
  if (isInvalidated) list.invalidate();
}

/** For JSON.stringify. A photo's links are signed anew for each read, and expire in minutes. */
export function withoutPhotoLinks(key, value) {
  const isLink = (key === "url" || key === "thumbnailUrl") && this.storageKey;
  return isLink || key === "planUrl" ? undefined : value;
}

/** Opening a case seldom brings news, and a patched list is sorted, drawn and saved again. */
export function isAlike(...values) {
  const [a, b] = values.map((value) => JSON.parse(JSON.stringify(value, withoutPhotoLinks)));
  return replaceEqualDeep(a, b) === a;
}

export const photoKeysOf = (rows) =>
  rows.flatMap((row) => row?.photos ?? []).map(({ storageKey }) => storageKey);
