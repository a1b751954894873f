// Reads a paged list to its end.

import { LIMITS } from "handover-rules/limits";

/**
 * A row whose place in the order changes meanwhile may come twice, so its last copy is kept.
 * @param {(page: {limit: number, cursor?: string}) => Promise<object>} fetchPage
 * @param {string[]} fields the arrays to gather from each page
 */
export default async function allPages(fetchPage, fields) {
  const pages = [];
  do {
    pages.push(await fetchPage({ limit: LIMITS.pageRows, cursor: pages.at(-1)?.nextCursor }));
  } while (pages.at(-1).nextCursor);

  const gathered = (field) => [
    ...new Map(pages.flatMap((page) => page[field]).map((row) => [row.id, row])).values(),
  ];
  return Object.fromEntries(fields.map((field) => [field, gathered(field)]));
}
