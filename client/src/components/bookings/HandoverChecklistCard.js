// The steps from booking the keys to signing off, with those already done ticked.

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
    ["Book key collection", hasKeys || hasBooked("keyCollection")],
    ["Collect your keys", hasKeys],
    ["Check each room and lodge any defects", inspected || defects.length > 0],
    ["Book a joint inspection", inspected || hasBooked("jointInspection")],
    ["Sign off the work", signedOff],
  ];
}

export default function HandoverChecklistCard({ membership }) {
  const { data: { unit = membership, bookings = [] } = {} } = useUnitBookings(membership.unitId);
  const { defects } = useUnitDefects(membership.unitId);
  return (
    <Card title="Handover checklist">
      {stepsOf(unit, bookings, defects).map(([step, done]) => (
        <ChecklistRow key={step} role="group" title={step} done={done} />
      ))}
    </Card>
  );
}
