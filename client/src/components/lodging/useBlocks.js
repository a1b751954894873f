// A development's blocks and their heights, from the units that the device holds. Undefined until then.

import { blocksOf } from "handover-rules/commonProperty";
import { useMemo } from "react";
import useUnits from "../../hooks/useUnits";

export default function useBlocks(developmentId) {
  const { data: units } = useUnits(developmentId);
  return useMemo(() => units && blocksOf(units), [units]);
}
