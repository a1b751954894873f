// The owner's next appointment, or the way to book one.

import { useNavigation } from "@react-navigation/native";
import { KIND_LABELS } from "handover-rules/bookings";
import { t } from "handover-rules/language";
import { useUnitBookings } from "../../hooks/bookingQueries";
import useOpenTab from "../../hooks/useOpenTab";
import { BOOK_TITLES, isLive, nextKind } from "./appointments";
import { Button, Card, QueryState, Text } from "../shared";
import BookingTime from "./BookingTime";

function NextAppointment({ unit, bookings }) {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const booking = bookings.find(isLive);
  if (booking) {
    return (
      <>
        <BookingTime booking={booking} unit={unit} detail={t(KIND_LABELS[booking.kind])} />
        <Button
          variant="grey"
          title={t("Manage appointment")}
          onPress={() => openTab("Appointments")}
        />
      </>
    );
  }

  const kind = nextKind(unit);
  return (
    <>
      <Text tone="muted">{t("Nothing is booked.")}</Text>
      {unit.handoverStatus !== "signedOff" && (
        <Button
          variant={kind === "keyCollection" ? "primary" : "grey"}
          icon="calendar"
          title={t(BOOK_TITLES[kind])}
          onPress={() => navigation.navigate("BookSlot", { kind, unitId: unit.id })}
        />
      )}
    </>
  );
}

export default function NextAppointmentCard({ membership }) {
  const query = useUnitBookings(membership.unitId);
  return (
    <Card title={t("Next appointment")}>
      <QueryState query={query}>{(data) => <NextAppointment {...data} />}</QueryState>
    </Card>
  );
}
