// The success bodies of the routes about the calendar, bookings and joint inspections.

const labels = require("../../../rules/bookings");
const { OUTCOME_LABELS, UNAPPLIED_LABELS } = require("../../../rules/inspections");
const { status } = require("./caseShapes");
const { CSV, NOTHING, day, flag, id, instant, int, links, list, role, text } = require("./terms");
const { countsOf, named, object, oneOf, onlyFor, orNull } = require("./terms");

const kind = oneOf(labels.KIND_LABELS);
const when = { id, developmentId: id, kind, date: day, startsAt: instant, endsAt: instant };

const holiday = named("Holiday", "A day with no slots or visits", {
  id,
  date: day,
  name: text,
  countryCode: text,
  bundled: flag,
});

const slotTemplate = named("SlotTemplate", "A weekly slot. Monday is weekday 1", {
  id,
  developmentId: id,
  kind,
  weekday: int,
  start: text,
  end: text,
  capacity: int,
  ...orNull({ firstDate: day, lastDate: day }),
});
const slotTemplates = list(slotTemplate);

const booking = named("Booking", "An appointment for a unit", {
  ...when,
  slotId: id,
  unitId: id,
  unitRef: text,
  status: oneOf(labels.BOOKING_STATUS_LABELS),
  bookedBy: id,
  bookedByRole: role,
  createdAt: instant,
  ...orNull({ holidayName: text }),
  ...onlyFor(["staff"], { bookedByName: text }),
});
const bookings = list(booking);

const unit = named("UnitHandover", "How far a unit's handover has come", {
  id,
  ref: text,
  developmentId: id,
  handoverStatus: oneOf(labels.HANDOVER_LABELS),
  timezone: text,
  rescheduleCutoffHours: int,
});

const handoverChange = object({
  id: text,
  toStatus: text,
  actorId: id,
  actorRole: role,
  actorName: text,
  at: instant,
  ...orNull({ bookingId: id, kind, startsAt: instant, fromStatus: text }),
  ...orNull({ reason: oneOf(labels.CHANGE_REASON_LABELS) }),
});

const listed = { defectId: id, room: text, item: text, ...orNull({ caseNumber: int }) };
const signing = {
  id,
  unitId: id,
  unitRef: text,
  timezone: text,
  signedAt: instant,
  receivedAt: instant,
  signerName: text,
  outcome: oneOf(OUTCOME_LABELS),
  unapplied: list(object({ ...listed, why: oneOf(UNAPPLIED_LABELS) })),
  ...orNull({ bookingId: id, signatureKey: id, signature: object({ storageKey: id, ...links }) }),
  ...onlyFor(["staff"], { conductedByName: text }),
};
const inspection = named("Inspection", "A signed joint inspection, with its marks", {
  ...signing,
  items: list(
    object({
      ...listed,
      category: text,
      locationNote: text,
      status,
      round: int,
      accepted: flag,
      ...orNull({ note: text }),
    }),
  ),
});

module.exports = {
  "get /holidays": { holidays: list(holiday), ...orNull({ incompleteYear: int }) },
  "post /holidays": { holiday },
  "delete /holidays/:id": NOTHING,
  "get /slot-templates": { slotTemplates },
  "post /slot-templates": { slotTemplate },
  "post /slot-templates/bulk": { slotTemplates },
  "patch /slot-templates/:id": { slotTemplate },
  "delete /slot-templates/:id": NOTHING,
  "get /slots": {
    slots: list(object({ ...when, ...countsOf(["capacity", "bookedCount", "placesLeft"]) })),
  },

  "get /bookings": { unit, bookings },
  "get /bookings/day": { bookings },
  "get /bookings/flagged": { bookings },
  "get /bookings/counts": { bookingsPerDay: list(object({ date: day, count: int })) },
  "post /bookings": { booking },
  "patch /bookings/:id": { booking },
  "post /bookings/:id/undo": { booking },
  "get /bookings/:id/booking.ics": "text/calendar",
  "post /walk-ins": { unit },
  "post /walk-ins/undo": { unit },
  "get /handover-changes": { handoverChanges: list(handoverChange) },
  "get /exports/bookings.csv": CSV,

  "post /inspections": { inspection },
  "get /inspections": {
    inspections: list(named("InspectionRow", "A signed inspection, without its marks", signing)),
  },
  "get /inspections/:id": { inspection },
};
