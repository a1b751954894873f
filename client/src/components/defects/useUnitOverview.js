// An owner's unit at a glance: its defects, today's date there, and how many each view holds.

import { useMemo } from "react";
import { countsOf } from "./defectViews";
import useToday from "../../hooks/useToday";
import useUnitDefects from "../../hooks/useUnitDefects";

export default function useUnitOverview({ unitId, timezone }) {
  const { defects, ...query } = useUnitDefects(unitId);
  const today = useToday(timezone);

  return {
    query,
    defects,
    today,
    counts: useMemo(() => countsOf(defects, today), [defects, today]),
  };
}
