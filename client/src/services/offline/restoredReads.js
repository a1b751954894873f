// A read that was saved by another release, or damaged since, may be one that a screen cannot draw.
// When a screen crashes, those that have been asked for are set aside and it is drawn without them.

import { hasData } from "./cachedLists";

/**
 * Call just after the saved reads are restored.
 * @returns a function to call after a crash. It resolves to whether drawing again is worth a try
 */
export default function suspectRestoredReads(queryClient) {
  const cache = queryClient.getQueryCache();
  const restoredAt = new Map(cache.getAll().map((query) => [query, query.state.dataUpdatedAt]));
  const setAside = new Map();
  let turn = null;

  const isSuspect = (query) =>
    Boolean(query.options.queryFn) && restoredAt.get(query) === query.state.dataUpdatedAt;

  function tryWithout() {
    turn = null;
    const suspects = cache.findAll({ predicate: isSuspect });
    if (suspects.length > 0) {
      suspects.forEach((query) => setAside.set(query, query.state));
      queryClient.resetQueries({ predicate: (query) => suspects.includes(query) });
      return true;
    }
    // It crashes without them too, and they are all that there is to show offline.
    for (const [query, state] of setAside) {
      if (!hasData(query)) query.setState({ ...state, fetchStatus: query.state.fetchStatus });
    }
    setAside.clear();
    return false;
  }

  // Screens that crash together share a turn.
  return () => (turn ??= Promise.resolve().then(tryWithout));
}
