// What can be done with one booking: by its owner until the cutoff, and by staff at any time.

import { useNavigation } from "@react-navigation/native";
import {
  BOOKING_STATUS_LABELS,
  cutoffOf,
  cutoffProblem,
  mayBecome,
  mayUndo,
} from "handover-rules/bookings";
import { formatInstant } from "handover-rules/dates";
import { StyleSheet } from "react-native";
import { msg, t } from "handover-rules/language";
import { useUser } from "../../context/SessionContext";
import { useSetBookingStatus, useUndoMark } from "../../hooks/bookingChanges";
import AddToCalendarButton from "../calendar/AddToCalendarButton";
import { isLive } from "./appointments";
import { statusQuestion, undoQuestion } from "./bookingQuestions";
import { Button, ErrorNotice, Notice, Row, Text, useConfirm, useToast } from "../shared";

const MARKED = {
  cancelled: msg("Booking marked cancelled"),
  attended: "Booking marked attended",
  noShow: "Booking marked no-show",
};

function CutoffNote({ booking, unit, problem }) {
  if (problem) return <Notice icon="clock">{problem}</Notice>;
  const cutoff = cutoffOf(booking.startsAt, unit.rescheduleCutoffHours);
  return (
    <Text variant="small" tone="muted">
      {t("You can reschedule or cancel until {time}.", {
        time: formatInstant(cutoff, unit.timezone),
      })}
    </Text>
  );
}

/** `onDone` is called when a change has been made, or before another screen opens. */
export default function BookingActions({ booking, unit, onDone }) {
  const navigation = useNavigation();
  const isStaff = useUser().role === "staff";
  const toast = useToast();
  const [confirm, confirmDialog] = useConfirm();
  const change = useSetBookingStatus((reply, { status }) => {
    toast(t(MARKED[status]));
    onDone?.();
  });
  const undo = useUndoMark(() => {
    toast("Undone");
    onDone?.();
  });
  const bookingId = booking.id;
  const problem = isStaff ? null : cutoffProblem(booking.startsAt, unit.rescheduleCutoffHours);
  const shared = { compact: true, variant: "grey", style: styles.action };
  const disabled = Boolean(problem) || change.isPending || undo.isPending;

  const statusButton = (status, title, props) =>
    mayBecome(booking, status) && (
      <Button
        {...shared}
        {...props}
        title={title}
        disabled={disabled}
        loading={change.isPending && change.variables.status === status}
        onPress={async () => {
          const question = statusQuestion(status, booking, unit.timezone);
          if (await confirm(question)) change.mutate({ bookingId, status });
        }}
      />
    );

  function reschedule() {
    onDone?.();
    const { kind, unitId } = booking;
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
            title={isStaff ? "Move" : t("Reschedule")}
            disabled={disabled}
            onPress={reschedule}
          />
        )}
        {statusButton("cancelled", t("Cancel booking"))}
        {!isStaff && isLive(booking) && (
          <AddToCalendarButton path={`/bookings/${bookingId}/booking.ics`} style={styles.action} />
        )}
        {isStaff && mayUndo(booking) && (
          <Button
            {...shared}
            icon="rotate-ccw"
            title={`Undo ${BOOKING_STATUS_LABELS[booking.status]}`}
            disabled={disabled}
            loading={undo.isPending}
            onPress={async () => {
              if (await confirm(undoQuestion(booking, unit.timezone))) undo.mutate({ bookingId });
            }}
          />
        )}
      </Row>
      {!isStaff && <CutoffNote booking={booking} unit={unit} problem={problem} />}
      <ErrorNotice error={change.error ?? undo.error} />
      {confirmDialog}
    </>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, flexBasis: "45%" } });
