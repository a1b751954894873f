// A development's live figures. Nothing is cached, and each uses the queue's own filters.

const db = require("../../database");
const BookingService = require("../bookings/BookingService");
const DefectReadService = require("../defects/DefectReadService");

const BOOKING_DAYS = 14;

const CONTRACTOR_FIGURES = {
  open: { status: "open" },
  overdue: { overdue: true },
  doneByTarget: { doneByTarget: true },
  fixedFirstTime: { fixedFirstTime: true },
};

class DashboardService {
  static async overview(caller, developmentId) {
    const { timezone } = caller.siteOf(developmentId);
    const units = await db.row(
      `SELECT count(*) FILTER (WHERE handover_status <> 'pending')::int AS units_handed_over,
         count(*)::int AS units_total
       FROM units WHERE development_id = $developmentId`,
      { developmentId },
    );
    const [openDefects, overdue] = await DefectReadService.countEach(
      caller,
      { developmentId, status: "open" },
      [{}, { overdue: true }],
    );
    const bookingsPerDay = await BookingService.countsPerDay(developmentId, timezone, BOOKING_DAYS);
    return { ...units, openDefects, overdue, bookingsPerDay };
  }

  /** A row for each current contractor, and each former one who still has cases to their name. */
  static async contractorFigures(caller, developmentId) {
    const figures = [];
    for (const [name, filters] of Object.entries(CONTRACTOR_FIGURES)) {
      figures.push([
        name,
        await DefectReadService.countByContractor(caller, { developmentId, ...filters }),
      ]);
    }
    const contractors = await db.rows(
      `SELECT id AS contractor_id, coalesce(company_name, display_name) AS contractor_name FROM users
       WHERE role = 'contractor' AND id IN (
         SELECT user_id FROM memberships
         WHERE development_id = $developmentId AND unit_id IS NULL
           AND (ended_at IS NULL OR user_id = ANY($withCases::uuid[])))
       ORDER BY 2`,
      { developmentId, withCases: figures.flatMap(([, counts]) => [...counts.keys()]) },
    );
    return contractors.map((contractor) => {
      const named = figures.map(([name, counts]) => [
        name,
        counts.get(contractor.contractorId) ?? 0,
      ]);
      return { ...contractor, ...Object.fromEntries(named) };
    });
  }
}

module.exports = DashboardService;
