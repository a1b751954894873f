// A development's saved reasons for closing a case, which all its staff share.

const { MOST_REASONS, STARTER_REASONS } = require("../../../rules/triage");
const db = require("../../database");
const { invalid } = require("../../errors");

const TOO_MANY = `Up to ${MOST_REASONS} reasons can be saved. Remove one first.`;

class SavedReasons {
  static async list(caller, developmentId) {
    caller.siteOf(developmentId);
    const row = await db.row(
      "SELECT reasons FROM saved_reasons WHERE development_id = $developmentId",
      { developmentId },
    );
    return row?.reasons ?? STARTER_REASONS;
  }

  /** Adds a reason at the end, so that the others keep their keys, or removes the one with this note. */
  static set(caller, { developmentId, reason, note, saved }) {
    caller.siteOf(developmentId);
    return db.transaction(async () => {
      // The update changes nothing, and is there to lock the row.
      const { reasons: before } = await db.row(
        `INSERT INTO saved_reasons (development_id, reasons) VALUES ($developmentId, $starter::jsonb)
         ON CONFLICT (development_id) DO UPDATE SET reasons = saved_reasons.reasons RETURNING reasons`,
        { developmentId, starter: JSON.stringify(STARTER_REASONS) },
      );
      const others = before.filter((each) => each.note !== note);
      if (saved && others.length < before.length) return before;
      const reasons = saved ? [...others, { reason, note: note.toWellFormed() }] : others;
      if (reasons.length > MOST_REASONS) throw invalid(TOO_MANY, { code: "tooManyReasons" });
      await db.rows(
        "UPDATE saved_reasons SET reasons = $reasons::jsonb WHERE development_id = $developmentId",
        { developmentId, reasons: JSON.stringify(reasons) },
      );
      return reasons;
    });
  }
}

module.exports = SavedReasons;
