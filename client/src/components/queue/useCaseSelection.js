// Which of the queue's cases are selected: some of the loaded rows, or all that match but for some.

import { useCallback, useState } from "react";

const nothingIn = (list) => ({ list, all: false, toggled: new Set(), anchor: null });

/** The rows from one id to another, in either direction. */
function between(rows, fromId, toId) {
  const [from, to] = [fromId, toId].map((id) => rows.findIndex((row) => row.id === id));
  return rows.slice(Math.min(from < 0 ? to : from, to), Math.max(from, to) + 1);
}

/** A change of filters empties the selection. */
export default function useCaseSelection({ filters, rows, count, query }) {
  const list = JSON.stringify(filters);
  const [state, setState] = useState(() => nothingIn(list));
  if (state.list !== list) setState(nothingIn(list));
  const { all, toggled } = state;

  /** With `extend`, every row since the one toggled last goes the same way. */
  const toggle = useCallback(
    (id, extend) =>
      setState((now) => {
        const ids = extend ? between(rows, now.anchor, id).map((row) => row.id) : [id];
        const next = new Set(now.toggled);
        ids.forEach((each) => (now.toggled.has(id) ? next.delete(each) : next.add(each)));
        return { ...now, toggled: next, anchor: id };
      }),
    [rows],
  );

  const toggledRows =
    toggled.size > 0 ? rows.filter((row) => toggled.has(row.id) && !row.unsent) : [];
  const size = all ? Math.max((count ?? 0) - toggledRows.length, 0) : toggledRows.length;

  function casesOf() {
    if (all) return { filters, except: toggled, count: size };
    return size === 1 ? { defect: toggledRows[0] } : { rows: toggledRows, count: size };
  }

  return {
    size,
    /** What an action is taken on. */
    cases: casesOf(),
    /** The selected rows, or null when the selection reaches past those that are loaded. */
    rows: all ? null : toggledRows,
    has: (id) => all !== toggled.has(id),
    toggle,
    // A list that is wholly loaded is taken as shown, so a case that arrives later is not swept in.
    selectAll: () =>
      setState({
        ...nothingIn(list),
        ...(query.hasNextPage ? { all: true } : { toggled: new Set(rows.map(({ id }) => id)) }),
      }),
    clear: () => setState(nothingIn(list)),
  };
}
