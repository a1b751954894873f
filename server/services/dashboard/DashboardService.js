// A development's tiles and each named worker's figures. Cases are counted by the running totals.

const { todayIn } = require("../../../rules/dates");
const db = require("../../database");
const BookingService = require("../bookings/BookingService");
const CaseHistory = require("../history/CaseHistory");
const { COUNTS, sumOf } = require("./firmFigures");

const BOOKING_DAYS = 14;

const CONTRACTOR_FIGURES = ["open", "overdue", "doneByTarget", "fixedFirstTime"];

/** A figure's totals by firm and worker, as a map from the worker's id. */
function byWorker(totals) {
  const counts = new Map();
  for (const { part: id, count } of totals) if (id) counts.set(id, (counts.get(id) ?? 0) + count);
  return counts;
}

class DashboardService {
  static async overview(caller, developmentId) {
    const { timezone } = caller.siteOf(developmentId);
    const units = await db.row(
      `SELECT count(*) FILTER (WHERE handover_status <> 'pending')::int AS units_handed_over,
         count(*)::int AS units_total
       FROM units WHERE development_id = $developmentId`,
      { developmentId },
    );
    await CaseHistory.catchUp();
    const totals = await CaseHistory.totalsOn(developmentId, todayIn(timezone), [
      "open",
      "overdue",
    ]);
    const [openDefects, overdue] = [sumOf(totals.open), sumOf(totals.overdue)];
    const bookingsPerDay = await BookingService.countsPerDay(developmentId, timezone, BOOKING_DAYS);
    return { ...units, openDefects, overdue, bookingsPerDay };
  }

  /** A row for each current contractor, and each former one who still has cases to their name. */
  static async contractorFigures(caller, developmentId) {
    const today = todayIn(caller.siteOf(developmentId).timezone);
    await CaseHistory.catchUp();
    const wanted = CONTRACTOR_FIGURES.map((name) => COUNTS[name]);
    const totals = await CaseHistory.totalsOn(developmentId, today, wanted);
    const figures = CONTRACTOR_FIGURES.map((name) => [name, byWorker(totals[COUNTS[name]])]);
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
