// Reads a paged list to its end.

import { LIMITS } from "handover-rules/limits";

/** A row whose place in the order changes between pages may come twice: its last copy is kept. */
export const rowsOf = (pages, field) => [
  ...new Map(pages.flatMap((page) => page[field]).map((row) => [row.id, row])).values(),
];

/**
 * @param {(page: {limit: number, cursor?: string}) => Promise<object>} fetchPage
 * @param {string[]} fields the arrays to gather from each page
 * @param {(page: object) => void} [onFirstOfMany] is given the first page, if more follow it
 */
export default async function allPages(fetchPage, fields, onFirstOfMany) {
  const pages = [];
  do {
    pages.push(await fetchPage({ limit: LIMITS.pageRows, cursor: pages.at(-1)?.nextCursor }));
    if (pages.length === 1 && pages[0].nextCursor) onFirstOfMany?.(pages[0]);
  } while (pages.at(-1).nextCursor);

  return Object.fromEntries(fields.map((field) => [field, rowsOf(pages, field)]));
}
