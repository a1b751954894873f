// The units that each of the staff is triaging, so that the others start elsewhere. It locks nothing.

const db = require("../../database");

/** A desk that has said nothing for this long has been left. */
const LAPSES_AFTER_MS = 5 * 60_000;

class TriageDesks {
  static async hold(caller, { developmentId, places }) {
    caller.siteOf(developmentId);
    await db.rows(
      `INSERT INTO triage_desks (development_id, user_id, places, at)
       VALUES ($developmentId, $userId, $places::jsonb, $at)
       ON CONFLICT (development_id, user_id) DO UPDATE SET places = excluded.places, at = excluded.at`,
      { developmentId, userId: caller.id, places: JSON.stringify(places), at: new Date() },
    );
  }

  /** `[{ name, places }]` for everyone but the caller. */
  static ofOthers(caller, developmentId) {
    caller.siteOf(developmentId);
    return db.rows(
      `SELECT u.display_name AS name, desk.places FROM triage_desks desk JOIN users u ON u.id = user_id
       WHERE development_id = $developmentId AND user_id <> $userId AND at > $since AND places <> '[]'`,
      { developmentId, userId: caller.id, since: new Date(Date.now() - LAPSES_AFTER_MS) },
    );
  }
}

module.exports = TriageDesks;
