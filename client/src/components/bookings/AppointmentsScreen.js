// The owner's appointments: what is booked, what can be, and what has been signed.

import { KIND_LABELS } from "handover-rules/bookings";
import { formatInstant } from "handover-rules/dates";
import { t } from "handover-rules/language";
import { useMembership } from "../../context/SessionContext";
import { useUnitBookings } from "../../hooks/bookingQueries";
import useRefreshBookings from "./useRefreshBookings";
import { isLive } from "./appointments";
import SignOffsCard from "../inspections/SignOffsCard";
import { Card, EmptyState, ListRow, QueryState, Screen } from "../shared";
import AppointmentCard from "./AppointmentCard";
import BookingStatusChip from "./BookingStatusChip";

function EarlierBookings({ unit, bookings }) {
  const earlier = bookings.filter((booking) => !isLive(booking)).reverse();
  if (earlier.length === 0) return null;
  return (
    <Card flush title={t("Earlier bookings")}>
      {earlier.map((booking) => (
        <ListRow
          key={booking.id}
          title={t(KIND_LABELS[booking.kind])}
          detail={formatInstant(booking.startsAt, unit.timezone, "D MMM YYYY, h:mm a")}
          right={<BookingStatusChip booking={booking} />}
        />
      ))}
    </Card>
  );
}

function Appointments({ unitId }) {
  const query = useUnitBookings(unitId);
  return (
    <QueryState query={query}>
      {(data) => (
        <>
          <AppointmentCard kind="keyCollection" {...data} />
          <AppointmentCard kind="jointInspection" {...data} />
          <SignOffsCard unit={data.unit} />
          <EarlierBookings {...data} />
        </>
      )}
    </QueryState>
  );
}

export default function AppointmentsScreen() {
  const { membership } = useMembership();
  const refresh = useRefreshBookings();
  return (
    <Screen onRefresh={refresh}>
      {membership ? (
        <Appointments unitId={membership.unitId} />
      ) : (
        <EmptyState
          icon="home"
          title={t("No unit")}
          hint={t("Ask your managing agent for an invite.")}
        />
      )}
    </Screen>
  );
}
