// What can be done with one booking: by its owner until the cutoff, and by staff at any time.

import { useNavigation } from "@react-navigation/native";
import {
  BOOKING_STATUS_LABELS,
  KIND_LABELS,
  cutoffOf,
  cutoffProblem,
  mayBecome,
} from "handover-rules/bookings";
import { formatInstant } from "handover-rules/dates";
import { StyleSheet } from "react-native";
import { useUser } from "../../context/SessionContext";
import { useSetBookingStatus } from "../../hooks/bookingChanges";
import { appointmentTime, isLive } from "./appointments";
import { Button, ErrorNotice, Notice, Row, Text, useConfirm, useToast } from "../shared";

function questionFor(status, { kind, unitRef }, when) {
  const booking = `${KIND_LABELS[kind]} for ${unitRef}, ${when}.`;
  const handsOver = kind === "keyCollection" ? " This records that the keys were collected." : "";
  return {
    attended: {
      title: "Mark as attended?",
      message: booking + handsOver,
      confirmTitle: "Mark attended",
    },
    noShow: { title: "Mark as a no-show?", message: booking, confirmTitle: "Mark no-show" },
    cancelled: {
      title: "Cancel this booking?",
      message: `${booking} The place will be offered to others.`,
      confirmTitle: "Yes, cancel it",
      cancelTitle: "Keep booking",
      danger: true,
    },
  }[status];
}

function CutoffNote({ booking, unit, problem }) {
  if (problem) return <Notice icon="clock">{problem}</Notice>;
  const cutoff = cutoffOf(booking.startsAt, unit.rescheduleCutoffHours);
  return (
    <Text variant="small" tone="muted">
      {`You can reschedule or cancel until ${formatInstant(cutoff, unit.timezone)}.`}
    </Text>
  );
}

/** `onDone` is called when a change has been made, or before another screen opens. */
export default function BookingActions({ booking, unit, onDone }) {
  const navigation = useNavigation();
  const isStaff = useUser().role === "staff";
  const toast = useToast();
  const [confirm, confirmDialog] = useConfirm();
  const change = useSetBookingStatus(booking.id, (reply, status) => {
    toast(`Booking marked ${BOOKING_STATUS_LABELS[status].toLowerCase()}`);
    onDone?.();
  });
  const problem = isStaff ? null : cutoffProblem(booking.startsAt, unit.rescheduleCutoffHours);
  const shared = { compact: true, variant: "grey", style: styles.action };
  const disabled = Boolean(problem) || change.isPending;

  const statusButton = (status, title, props) =>
    mayBecome(booking, status) && (
      <Button
        {...shared}
        {...props}
        title={title}
        disabled={disabled}
        loading={change.isPending && change.variables === status}
        onPress={async () => {
          const when = appointmentTime(booking, unit.timezone);
          if (await confirm(questionFor(status, booking, when))) change.mutate(status);
        }}
      />
    );

  function reschedule() {
    onDone?.();
    const { id: bookingId, kind, unitId } = booking;
    navigation.navigate("BookSlot", { kind, unitId, bookingId });
  }

  return (
    <>
      <Row wrap>
        {isStaff && statusButton("attended", "Attended", { variant: "primary" })}
        {isStaff && statusButton("noShow", "No-show")}
        {isLive(booking) && (
          <Button
            {...shared}
            title={isStaff ? "Move" : "Reschedule"}
            disabled={disabled}
            onPress={reschedule}
          />
        )}
        {statusButton("cancelled", "Cancel booking")}
      </Row>
      {!isStaff && <CutoffNote booking={booking} unit={unit} problem={problem} />}
      <ErrorNotice error={change.error} />
      {confirmDialog}
    </>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, flexBasis: "45%" } });
