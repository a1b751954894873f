// The steps from booking the keys to signing off, with those already done ticked.

import { StyleSheet } from "react-native";
import { useUnitBookings } from "../../hooks/bookingQueries";
import useUnitDefects from "../../hooks/useUnitDefects";
import { colors } from "../../services/styles/tokens";
import { isLive } from "../../utils/appointments";
import { Card, Icon, Row, Text } from "../shared";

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
        <Row
          key={step}
          gap="md"
          accessible
          role="group"
          aria-label={`${step}: ${done ? "done" : "to do"}`}
        >
          <Icon
            name={done ? "check-circle" : "circle"}
            color={done ? colors.success[700] : colors.slate[500]}
          />
          <Text tone={done ? "muted" : undefined} style={styles.step}>
            {step}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ step: { flex: 1 } });
