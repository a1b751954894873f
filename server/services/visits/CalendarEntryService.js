// A visit or a booking, as an entry for its owner's calendar.

const { KIND_LABELS } = require("../../../rules/bookings");
const { t, term } = require("../../../rules/language");
const { UNDER_REPAIR } = require("../../../rules/statusFlow");
const db = require("../../database");
const { conflict } = require("../../errors");
const BookingListService = require("../bookings/BookingListService");
const EarlierOwners = require("../defects/EarlierOwners");

/** A visit has no set end. */
const VISIT_MS = 60 * 60 * 1000;

async function addressOf({ developmentId, unitRef }) {
  const { name } = await db.models.Development.findByPk(developmentId);
  return `${unitRef}, ${name}`;
}

// An entry keeps its `id` when its time changes, so a calendar moves it instead of adding another.
class CalendarEntryService {
  static async ofBooking(caller, id) {
    const booking = await BookingListService.find(caller, id);
    const { unitId, kind, status, startsAt, endsAt } = booking;
    if (status !== "booked") throw conflict("notBooked", t("This booking no longer stands."));
    return {
      ...{ id: `${kind}-${unitId}`, title: t(KIND_LABELS[kind]), startsAt, endsAt },
      place: await addressOf(booking),
      path: "/appointments",
    };
  }

  /** The visit set for a defect, with all else in its unit that is to be seen to then. */
  static async ofVisit(caller, id) {
    const found = await db.row("SELECT * FROM defects WHERE id = $id", { id });
    const defect = caller.inScope(found, "case");
    const { unitId, visitAt, status } = defect;
    if (!visitAt || !UNDER_REPAIR.includes(status)) {
      throw conflict("noVisit", t("No visit is set for this case."));
    }
    const atVisit = await db.rows(
      `SELECT id, round, room, item FROM defects
       WHERE unit_id = $unitId AND visit_at = $visitAt AND status = ANY($statuses)
       ORDER BY case_number`,
      { unitId, visitAt, statuses: UNDER_REPAIR },
    );
    const jobs = await EarlierOwners.defectsFor(caller, atVisit);
    const [first = defect] = jobs;
    return {
      id: `visit-${first.id}-${first.round}`,
      title: t("Contractor visit"),
      startsAt: visitAt,
      endsAt: new Date(+visitAt + VISIT_MS),
      notes: jobs.map(({ room, item }) => `${term(room)}: ${term(item)}`).join("\n"),
      place: await addressOf(defect),
      path: `/cases/${first.id}`,
    };
  }
}

module.exports = CalendarEntryService;
