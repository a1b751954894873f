// One booking in staff's list.

import { KIND_LABELS } from "handover-rules/bookings";
import { appointmentTime, timeRange } from "./appointments";
import { Card, Row, Stack, Text } from "../shared";
import BookingStatusChip from "./BookingStatusChip";

export default function BookingRow({ booking, timezone, withDate, onPress }) {
  return (
    <Card onPress={onPress}>
      <Stack gap="xs">
        <Row between wrap>
          <Text variant="strong">{booking.unitRef}</Text>
          <BookingStatusChip booking={booking} />
        </Row>
        <Text variant="small" tone="muted">
          {`${(withDate ? appointmentTime : timeRange)(booking, timezone)} · ${KIND_LABELS[booking.kind]}`}
        </Text>
      </Stack>
    </Card>
  );
}
