// The queue of photos that wait to be read. It is a table, so every process shares it and a kill
// loses nothing.

const { UNDER_REPAIR } = require("../../../rules/statusFlow");
const db = require("../../database");
const amongIds = require("../../database/amongIds");
const { reachesContractors } = require("../../database/commentReaders");

const [ASKED_FOR, ASSIGNED, UNASSIGNED] = [0, 1, 2];
/** An owner who is lodging has the server to themselves, unless a contractor needs the photo. */
const UNASSIGNED_WAIT = "2 minutes";
/** A photo whose process dies is free again after this. Reading one twice does no harm. */
const CLAIM = "20 seconds";

const join = (photos, bind) =>
  db.rows(
    `INSERT INTO unread_photos AS queued (storage_key, turn) ${photos} AND reading = 'waiting'
     ON CONFLICT (storage_key) DO UPDATE SET turn = excluded.turn, queued_at = now()
     WHERE excluded.turn < queued.turn`,
    bind,
  );

class ReadingQueue {
  /** Queues these defects' unread photos, or moves them up if their jobs are now assigned. */
  static async addCases(ids) {
    if (ids.length === 0) return;
    await join(
      `SELECT storage_key, CASE WHEN d.status = ANY($statuses) THEN ${ASSIGNED} ELSE ${UNASSIGNED} END
       FROM defects d JOIN photos p ON p.defect_id = d.id JOIN media USING (storage_key)
       WHERE d.id ${amongIds(ids)} AND p.removed_at IS NULL AND ${reachesContractors("p")}`,
      { ids, statuses: UNDER_REPAIR },
    );
  }

  static async moveToFront(key) {
    await join(`SELECT storage_key, ${ASKED_FOR} FROM media WHERE storage_key = $key`, { key });
  }

  /** Takes the next photo for this process. @returns `{ storageKey, failures }`, if any */
  static claim() {
    return db.row(
      `UPDATE unread_photos SET held_until = now() + interval '${CLAIM}'
       WHERE storage_key = (
         SELECT storage_key FROM unread_photos
         WHERE held_until <= now()
           AND (turn < ${UNASSIGNED} OR queued_at < now() - interval '${UNASSIGNED_WAIT}')
         ORDER BY turn, queued_at LIMIT 1 FOR UPDATE SKIP LOCKED)
       RETURNING storage_key, failures`,
    );
  }

  /** Gives a claimed photo back, to be tried again in so many seconds. */
  static async putBack({ storageKey, failures }, seconds) {
    await db.rows(
      `UPDATE unread_photos
       SET failures = $failures, held_until = now() + make_interval(secs => $seconds)
       WHERE storage_key = $storageKey`,
      { storageKey, failures, seconds },
    );
  }

  static async remove(key) {
    await db.rows("DELETE FROM unread_photos WHERE storage_key = $key", { key });
  }
}

module.exports = ReadingQueue;
