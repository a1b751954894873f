// On a case, for staff: the times that wait for an answer, the unit's owners and its access.

import { useNow } from "../../hooks/useToday";
import { arrangementOf } from "./arrangements";
import OwnerContactCard from "./OwnerContactCard";
import ProposalNotice from "./ProposalNotice";
import UnitAccessCard from "./UnitAccessCard";

export default function StaffsVisit({ defect }) {
  const now = useNow();
  if (!defect.unitId) return null;
  return (
    <>
      <ProposalNotice arrangement={arrangementOf([defect], now)} />
      <OwnerContactCard unitId={defect.unitId} defect={defect} />
      {defect.status !== "closed" && <UnitAccessCard unitId={defect.unitId} />}
    </>
  );
}
