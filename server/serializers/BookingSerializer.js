// A booking as the API sends it. Only staff are told the name of whoever made it.

const { BOOKING_STATUS_LABELS, KIND_LABELS } = require("../../rules/bookings");
const { timeOf } = require("../../rules/dates");

class BookingSerializer {
  static CSV_COLUMNS = ["unit", "date", "time", "ends", "kind", "status", "booked by", "holiday"];

  static booking(booking, caller) {
    return {
      id: booking.id,
      developmentId: booking.developmentId,
      slotId: booking.slotId,
      unitId: booking.unitId,
      unitRef: booking.unitRef,
      kind: booking.kind,
      status: booking.status,
      date: booking.date,
      startsAt: booking.startsAt,
      endsAt: booking.endsAt,
      holidayName: booking.holidayName,
      bookedBy: booking.bookedBy,
      bookedByRole: booking.bookedByRole,
      createdAt: booking.createdAt,
      ...(caller.role === "staff" && { bookedByName: booking.bookedByName }),
    };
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
