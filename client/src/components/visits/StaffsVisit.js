// On a case, for staff: the times that wait for an answer, the unit's owners and its access.

import { useNow } from "../../hooks/useToday";
import { arrangementOf } from "./arrangements";
import OwnerContactCard from "./OwnerContactCard";
import ProposalNotice from "./ProposalNotice";
import UnitAccessCard from "./UnitAccessCard";

const isLockedOut = ({ blockedReason }) => blockedReason === "noAccess";

const UnitCards = ({ defect }) => (
  <>
    <OwnerContactCard unitId={defect.unitId} defect={defect} />
    {defect.status !== "closed" && <UnitAccessCard unitId={defect.unitId} />}
  </>
);

/** Goes by the next move. When the contractor could not get in, that move is to reach the owner. */
export default function StaffsVisit({ defect }) {
  const now = useNow();
  if (!defect.unitId) return null;
  return (
    <>
      <ProposalNotice arrangement={arrangementOf([defect], now)} />
      {isLockedOut(defect) && <UnitCards defect={defect} />}
    </>
  );
}

/** Goes below the case itself, and has whatever `StaffsVisit` leaves out. */
export function AboutTheUnit({ defect }) {
  return defect.unitId && !isLockedOut(defect) ? <UnitCards defect={defect} /> : null;
}
