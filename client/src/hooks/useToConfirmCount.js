// How many repairs in the unit in view wait for its owner.

import { useMembership } from "../context/SessionContext";
import { isToConfirm } from "../utils/defectViews";
import useUnitDefects from "./useUnitDefects";

export default function useToConfirmCount() {
  return useUnitDefects(useMembership().membership?.unitId).defects.filter(isToConfirm).length;
}
