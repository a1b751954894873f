// On an owner's case: the times that its firm offers.

import { UNDER_REPAIR } from "handover-rules/statusFlow";
import useUnitDefects from "../../hooks/useUnitDefects";
import VisitOffers from "./VisitOffers";

export default function OwnersVisit({ defect }) {
  const { defects } = useUnitDefects(defect.unitId);
  if (!UNDER_REPAIR.includes(defect.status)) return null;
  const others = defects.filter(({ id }) => id !== defect.id);
  return <VisitOffers defects={[defect, ...others]} firmId={defect.firmId} />;
}
