// What is asked before a booking is settled, a walk-in recorded, or either taken back.

import { BOOKING_STATUS_LABELS, collectedKeys, earlyWarning } from "handover-rules/bookings";
import { todayIn } from "handover-rules/dates";
import { t } from "handover-rules/language";
import { appointmentName, appointmentTime } from "./appointments";

const KEPT = "The mistake and its undoing both stay in the unit's history.";

const sentences = (...parts) => parts.filter(Boolean).join(" ");

const nameOf = (booking, timezone) =>
  `${appointmentName(booking.kind, booking.unitRef)}, ${appointmentTime(booking, timezone)}.`;

/** Leads with a warning when the booking's day has not come. */
function warnedIfEarly(question, booking, timezone) {
  const warning = booking && earlyWarning(booking, todayIn(timezone));
  if (!warning) return question;
  return { ...question, message: `${warning}\n\n${question.message}`, danger: true };
}

export function statusQuestion(status, booking, timezone) {
  const name = nameOf(booking, timezone);
  if (status === "cancelled") {
    return {
      title: t("Cancel this booking?"),
      message: sentences(name, t("The place will be offered to others.")),
      confirmTitle: t("Yes, cancel it"),
      cancelTitle: t("Keep booking"),
      danger: true,
    };
  }
  const handsOver = collectedKeys({ ...booking, status });
  const question = {
    ...(status === "attended"
      ? { title: "Mark as attended?", confirmTitle: "Mark attended" }
      : { title: "Mark as a no-show?", confirmTitle: "Mark no-show" }),
    message: sentences(name, handsOver && "This records that the keys were collected."),
  };
  return warnedIfEarly(question, booking, timezone);
}

/** `booking` is the unit's live key collection, if it has one. */
export function walkInQuestion({ ref, timezone }, booking) {
  const message = sentences(
    `This records that the keys to ${ref} were collected.`,
    booking && "Its booking will be cancelled.",
  );
  const question = { title: "Record a walk-in?", message, confirmTitle: "Keys collected" };
  return warnedIfEarly(question, booking, timezone);
}

export const undoKeysQuestion = (unitRef) => ({
  title: "Undo keys collected?",
  message: `${unitRef} goes back to keys not collected, any joint inspection that it has booked is cancelled, and its owners are told. ${KEPT}`,
  confirmTitle: "Yes, undo it",
});

export function undoQuestion(booking, timezone) {
  if (collectedKeys(booking)) return undoKeysQuestion(booking.unitRef);
  return {
    title: `Undo ${BOOKING_STATUS_LABELS[booking.status]}?`,
    message: `${nameOf(booking, timezone)} It goes back to how it was. ${KEPT}`,
    confirmTitle: "Yes, undo it",
  };
}
