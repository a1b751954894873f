// Props for a RefreshControl that spins only for the user's own pull.

import { useState } from "react";

export default function usePullToRefresh(refresh) {
  const [refreshing, setRefreshing] = useState(false);
  if (!refresh) return null;

  async function onRefresh() {
    setRefreshing(true);
    try {
      await refresh();
    } finally {
      setRefreshing(false);
    }
  }
  return { refreshing, onRefresh };
}
