// Words for slots and bookings, in the development's timezone.

import { formatDay, formatInstant } from "handover-rules/dates";
import { msg, t } from "handover-rules/language";

export const BOOK_TITLES = {
  keyCollection: msg("Book key collection"),
  jointInspection: msg("Book joint inspection"),
};

const FOR_UNIT = {
  keyCollection: msg("Key collection for {unit}"),
  jointInspection: msg("Joint inspection for {unit}"),
};

export const appointmentName = (kind, unit) => t(FOR_UNIT[kind], { unit });

const clockTime = (instant, timezone) => formatInstant(instant, timezone, "h:mm a");

/** "9:00 am to 10:00 am". */
export const timeRange = ({ startsAt, endsAt }, timezone) =>
  t("{start} to {end}", { start: clockTime(startsAt, timezone), end: clockTime(endsAt, timezone) });

/** "Mon 11 Jan 2027, 9:00 am to 10:00 am". */
export const appointmentTime = (slot, timezone) =>
  `${formatDay(slot.date, "ddd D MMM YYYY")}, ${timeRange(slot, timezone)}`;

export const isLive = (booking) => booking.status === "booked";

/** The kind of appointment that a unit can book at its stage of handover. */
export const nextKind = ({ handoverStatus }) =>
  handoverStatus === "pending" ? "keyCollection" : "jointInspection";
