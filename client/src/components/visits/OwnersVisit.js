// On an owner's case: the times that its firm offers, and the visit once one is set.

import { UNDER_REPAIR } from "handover-rules/statusFlow";
import { hasPassed } from "handover-rules/visits";
import { useNow } from "../../hooks/useToday";
import useUnitDefects from "../../hooks/useUnitDefects";
import { Card, Text } from "../shared";
import AgreedVisitActions from "./AgreedVisitActions";
import { timeOf } from "./arrangements";
import VisitOffers from "./VisitOffers";

export default function OwnersVisit({ defect }) {
  const now = useNow();
  const { defects } = useUnitDefects(defect.unitId);
  if (!UNDER_REPAIR.includes(defect.status)) return null;
  const others = defects.filter(({ id }) => id !== defect.id);
  return (
    <>
      <VisitOffers defects={[defect, ...others]} firmId={defect.firmId} />
      {defect.visitAt && !hasPassed(defect, now) ? (
        <Card title="Contractor visit">
          <Text variant="strong">{timeOf(defect.visitAt, defect)}</Text>
          <AgreedVisitActions defect={defect} />
        </Card>
      ) : null}
    </>
  );
}
