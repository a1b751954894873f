// One kind of appointment for a unit: its live booking, or the way to make one.

import { useNavigation } from "@react-navigation/native";
import { KIND_LABELS, stageProblem } from "handover-rules/bookings";
import { t } from "handover-rules/language";
import { BOOK_TITLES, isLive } from "./appointments";
import { Button, Card, Chip, Text } from "../shared";
import BookingActions from "./BookingActions";
import BookingTime from "./BookingTime";

/** `children` are further actions, shown while the unit is at this stage, and `otherwise` when not. */
export default function AppointmentCard({ kind, unit, bookings, children, otherwise }) {
  const navigation = useNavigation();
  const booking = bookings.find((each) => each.kind === kind && isLive(each));
  const problem = stageProblem(kind, unit.handoverStatus);
  const title = t(KIND_LABELS[kind]);

  if (problem) {
    return (
      <Card title={title}>
        <Text tone="muted">{problem}</Text>
        {otherwise}
      </Card>
    );
  }
  return (
    <Card
      title={title}
      action={booking && <Chip label={t("Booked")} tone="primary" icon="check" />}
    >
      {booking ? (
        <>
          <BookingTime booking={booking} unit={unit} />
          <BookingActions booking={booking} unit={unit} />
        </>
      ) : (
        <Button
          icon="calendar"
          title={t(BOOK_TITLES[kind])}
          onPress={() => navigation.navigate("BookSlot", { kind, unitId: unit.id })}
        />
      )}
      {children}
    </Card>
  );
}
