// The jobs that are ticked in the list. One that leaves the list leaves the selection.

import { useCallback, useMemo, useState } from "react";
import { isToDo } from "./jobOrder";

export default function useJobSelection(stops) {
  const [ids, setIds] = useState(null);
  const listed = useMemo(() => stops.flatMap(({ jobs }) => jobs).filter(isToDo), [stops]);
  const toggle = useCallback(
    (id) =>
      setIds((before) => {
        const after = new Set(before);
        if (!after.delete(id)) after.add(id);
        return after;
      }),
    [],
  );

  return {
    ids,
    active: ids !== null,
    listed,
    jobs: ids ? listed.filter(({ id }) => ids.has(id)) : [],
    toggle,
    selectNone: () => setIds(new Set()),
    selectAll: () => setIds(new Set(listed.map(({ id }) => id))),
    end: () => setIds(null),
  };
}
