// Which of the queue's cases are selected.

import { useMutation } from "@tanstack/react-query";
import { useCallback, useState } from "react";
import { fetchCaseIds } from "../../services/api/queue";
import { useToast } from "../shared";

const nothingIn = (list) => ({ list, ids: new Set(), beyondLoaded: false, anchor: null });

/** The rows from one id to another, in either direction. */
function between(rows, fromId, toId) {
  const [from, to] = [fromId, toId].map((id) => rows.findIndex((row) => row.id === id));
  return rows.slice(Math.min(from < 0 ? to : from, to), Math.max(from, to) + 1);
}

/** A change of filters empties the selection. */
export default function useCaseSelection({ filters, rows, query }) {
  const toast = useToast();
  const list = JSON.stringify(filters);
  const [state, setState] = useState(() => nothingIn(list));
  if (state.list !== list) setState(nothingIn(list));
  const { ids, beyondLoaded } = state;

  /** With `extend`, every row since the one toggled last goes the same way. */
  const toggle = useCallback(
    (id, extend) =>
      setState((now) => {
        const toggled = extend ? between(rows, now.anchor, id).map((row) => row.id) : [id];
        const next = new Set(now.ids);
        toggled.forEach((each) => (now.ids.has(id) ? next.delete(each) : next.add(each)));
        return { ...now, ids: next, anchor: id };
      }),
    [rows],
  );

  // A loaded row that has left the list is no longer selected.
  const selectedRows = ids.size > 0 ? rows.filter((row) => ids.has(row.id) && !row.unsent) : [];
  const selectedIds = beyondLoaded ? [...ids] : selectedRows.map(({ id }) => id);

  function casesOf() {
    if (beyondLoaded) return { ids: selectedIds };
    return selectedRows.length === 1
      ? { defect: selectedRows[0] }
      : { ids: selectedIds, rows: selectedRows };
  }

  /** Takes the cases that match now, so one that arrives later is not swept in. */
  const selectAll = useMutation({
    networkMode: "always",
    mutationFn: async () => ({
      ...nothingIn(list),
      beyondLoaded: query.hasNextPage,
      ids: new Set(query.hasNextPage ? await fetchCaseIds(filters) : rows.map(({ id }) => id)),
    }),
    onSuccess: (all) => setState(all),
    onError: ({ message }) => toast(message, { tone: "danger" }),
  });

  return {
    size: selectedIds.length,
    /** What an action is taken on. */
    cases: casesOf(),
    /** The selected rows, or null when the selection reaches past those that are loaded. */
    rows: beyondLoaded ? null : selectedRows,
    has: (id) => ids.has(id),
    toggle,
    selecting: selectAll.isPending,
    /** `then` is given the cases once they are selected. */
    selectAll: (then) =>
      selectAll.mutate(undefined, { onSuccess: (all) => then?.({ ids: [...all.ids] }) }),
    clear: () => setState(nothingIn(list)),
  };
}
