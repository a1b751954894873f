// A booking as the API sends it. Only staff are told the name of whoever made it.

const { BOOKING_STATUS_LABELS, KIND_LABELS } = require("../../rules/bookings");
const { timeOf } = require("../../rules/dates");
const pick = require("./pick");

const FIELDS = [
  "id",
  "developmentId",
  "slotId",
  "unitId",
  "unitRef",
  "kind",
  "status",
  "date",
  "startsAt",
  "endsAt",
  "holidayName",
  "bookedBy",
  "bookedByRole",
  "createdAt",
];

class BookingSerializer {
  static CSV_COLUMNS = ["unit", "date", "time", "ends", "kind", "status", "booked by", "holiday"];

  static booking(booking, caller) {
    return pick(booking, caller.role === "staff" ? [...FIELDS, "bookedByName"] : FIELDS);
  }

  static list(bookings, caller) {
    return bookings.map((booking) => BookingSerializer.booking(booking, caller));
  }

  static unit({ id, ref, developmentId, handoverStatus, timezone, rescheduleCutoffHours }) {
    return { id, ref, developmentId, handoverStatus, timezone, rescheduleCutoffHours };
  }

  static csvRow(booking, timezone) {
    return [
      booking.unitRef,
      booking.date,
      timeOf(booking.startsAt, timezone),
      timeOf(booking.endsAt, timezone),
      KIND_LABELS[booking.kind],
      BOOKING_STATUS_LABELS[booking.status],
      booking.bookedByName,
      booking.holidayName,
    ];
  }
}

module.exports = BookingSerializer;
