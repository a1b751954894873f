// An owner's unit at a glance: its defects, today's date there, and how many each view holds.

import { useFocusEffect } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useCallback, useMemo } from "react";
import { countsOf } from "./defectViews";
import useToday from "../../hooks/useToday";
import useUnitDefects, { unitDefectsQuery } from "../../hooks/useUnitDefects";

export default function useUnitOverview({ unitId, timezone }) {
  const queryClient = useQueryClient();
  const { defects, ...query } = useUnitDefects(unitId);
  const today = useToday(timezone);

  // Tabs stay mounted, and no message tells an owner that work was assigned or has begun.
  useFocusEffect(
    useCallback(() => {
      queryClient.prefetchQuery(unitDefectsQuery(unitId));
    }, [queryClient, unitId]),
  );

  return {
    query,
    defects,
    today,
    counts: useMemo(() => countsOf(defects, today), [defects, today]),
  };
}
