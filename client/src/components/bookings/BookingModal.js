// One booking from staff's list, with everything that they can do about it.

import { useNavigation } from "@react-navigation/native";
import { BOOKING_STATUS_LABELS, KIND_LABELS } from "handover-rules/bookings";
import { Button, Dialog, Text } from "../shared";
import BookingActions from "./BookingActions";
import BookingTime from "./BookingTime";

/** `site` gives the development's timezone. */
export default function BookingModal({ booking, site, onDismiss }) {
  const navigation = useNavigation();
  const { id: bookingId, unitId, kind, status } = booking;

  function open(screen, params) {
    onDismiss();
    navigation.navigate(screen, params);
  }

  return (
    <Dialog visible dismissOutside title={booking.unitRef} onDismiss={onDismiss}>
      <BookingTime
        booking={booking}
        unit={site}
        detail={`${KIND_LABELS[kind]} · ${BOOKING_STATUS_LABELS[status]}`}
      />
      <Text variant="small" tone="muted">
        {`Booked by ${booking.bookedByName} (${booking.bookedByRole})`}
      </Text>
      {kind === "jointInspection" && (
        <Button
          icon="clipboard"
          title="Run joint inspection"
          onPress={() => open("InspectionRun", { unitId, bookingId })}
        />
      )}
      <BookingActions booking={booking} unit={site} onDone={onDismiss} />
      <Button variant="text" title="Open unit" onPress={() => open("UnitHandover", { unitId })} />
    </Dialog>
  );
}
