// The server's half of PushChannel, in its local version: a message is recorded, and the app's half
// collects it. A push vendor would be called from here.

const { insertRecords } = require("../../database/records");

// While a message is unread, later ones of its kind join it instead of piling up.
const JOIN_UNREAD = `
  ON CONFLICT (user_id, development_id, unit_id, kind, note_id) WHERE read_at IS NULL
  DO UPDATE SET at = excluded.at, detail = excluded.detail,
    count = CASE WHEN messages.defect_id = excluded.defect_id THEN 1
      ELSE messages.count + excluded.count END,
    defect_id = CASE WHEN messages.defect_id = excluded.defect_id THEN excluded.defect_id END`;

class PushChannel {
  /** `message` is `{ kind, developmentId, unitId?, defectId?, noteId?, detail? }`. */
  static send(userId, message) {
    return PushChannel.sendAll([[userId, message]]);
  }

  /** Sends many `[userId, message]` pairs at once, in the caller's transaction. */
  static async sendAll(deliveries) {
    const at = new Date();
    const groups = new Map();
    for (const [userId, { kind, developmentId, unitId, noteId, defectId, detail }] of deliveries) {
      const key = [userId, developmentId, unitId, kind, noteId].join();
      const count = (groups.get(key)?.count ?? 0) + 1;
      const group = { userId, developmentId, unitId, kind, noteId, detail, at, count };
      groups.set(key, { ...group, defectId: count === 1 ? defectId : null });
    }
    // One order for every sender, so that two transactions cannot deadlock on these rows.
    const rows = [...groups.keys()].sort().map((key) => groups.get(key));
    await insertRecords("messages", rows, JOIN_UNREAD);
  }
}

module.exports = PushChannel;
