// The steps from booking the keys to signing off, with those already done ticked.

import { t } from "handover-rules/language";
import { useUnitBookings } from "../../hooks/bookingQueries";
import useUnitDefects from "../../hooks/useUnitDefects";
import { isLive } from "./appointments";
import { Card, ChecklistRow } from "../shared";

function stepsOf({ handoverStatus }, bookings, defects) {
  const hasKeys = handoverStatus !== "pending";
  const signedOff = handoverStatus === "signedOff";
  const inspected = signedOff || handoverStatus === "inspected";
  const hasBooked = (kind) => bookings.some((booking) => booking.kind === kind && isLive(booking));
  return [
    [t("Book key collection"), hasKeys || hasBooked("keyCollection")],
    [t("Collect your keys"), hasKeys],
    [t("Check each room and lodge any defects"), inspected || defects.length > 0],
    [t("Book a joint inspection"), inspected || hasBooked("jointInspection")],
    [t("Sign off the work"), signedOff],
  ];
}

export default function HandoverChecklistCard({ membership }) {
  const { data: { unit = membership, bookings = [] } = {} } = useUnitBookings(membership.unitId);
  const { defects } = useUnitDefects(membership.unitId);
  return (
    <Card title={t("Handover checklist")}>
      {stepsOf(unit, bookings, defects).map(([step, done]) => (
        <ChecklistRow key={step} role="group" title={step} done={done} />
      ))}
    </Card>
  );
}
