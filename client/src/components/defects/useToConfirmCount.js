// How many repairs in the unit in view wait for its owner.

import { useMembership } from "../../context/SessionContext";
import { isToConfirm } from "./defectViews";
import useUnitDefects from "../../hooks/useUnitDefects";

export default function useToConfirmCount() {
  return useUnitDefects(useMembership().membership?.unitId).defects.filter(isToConfirm).length;
}
