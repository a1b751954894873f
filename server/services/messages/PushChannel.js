// The server's half of PushChannel, in its local version: a message is recorded, and the app's half
// collects it. A push vendor would be called from here.

const { insertRecords } = require("../../database/records");
const MailQueue = require("../mail/MailQueue");
const MessageCases = require("./MessageCases");

/** Someone may be about to travel or stay home for these. Other kinds wait for the day's mail. */
const MAILED_AT_ONCE = ["visit", "visitOff", "visitOnHoliday", "booking"];

// While a message is unread, later ones of its kind join it instead of piling up.
const JOIN_UNREAD = `
  ON CONFLICT (user_id, development_id, unit_id, kind, note_id) WHERE read_at IS NULL
  DO UPDATE SET at = excluded.at, detail = excluded.detail,
    unmailed_since = coalesce(messages.unmailed_since, excluded.unmailed_since),
    count = CASE WHEN messages.defect_id = excluded.defect_id THEN 1
      ELSE messages.count + excluded.count END,
    defect_id = CASE WHEN messages.defect_id = excluded.defect_id THEN excluded.defect_id END,
    only_unit_id = CASE WHEN messages.only_unit_id = excluded.only_unit_id
      THEN excluded.only_unit_id END
  RETURNING id, user_id, development_id, unit_id, kind, note_id`;

const keyOf = ({ userId, developmentId, unitId, kind, noteId }) =>
  [userId, developmentId, unitId, kind, noteId].join();

const sharedBy = (messages, field) =>
  messages.every((each) => each[field] === messages[0][field]) ? messages[0][field] : null;

function rowOf(messages, at) {
  const { userId, developmentId, unitId, kind, noteId, detail } = messages.at(-1);
  return {
    ...{ userId, developmentId, unitId, kind, noteId, detail, at },
    unmailedSince: MAILED_AT_ONCE.includes(kind) ? null : at,
    count: messages.length,
    defectId: sharedBy(messages, "defectId"),
    onlyUnitId: sharedBy(messages, "defectUnitId"),
    hasCases: messages.every(({ defectId }) => defectId),
  };
}

function casesOf(messageId, messages) {
  const details = new Map(messages.map(({ defectId, detail }) => [defectId, detail]));
  return [...details].flatMap(([defectId, detail]) =>
    defectId ? [{ messageId, defectId, detail }] : [],
  );
}

async function mailAtOnce(rows) {
  const userIds = new Set(rows.filter((row) => !row.unmailedSince).map(({ userId }) => userId));
  if (userIds.size > 0) await MailQueue.add("change", [...userIds], { urgent: true });
}

class PushChannel {
  static MAILED_AT_ONCE = MAILED_AT_ONCE;

  /** `message` is `{ kind, developmentId, unitId?, defectId?, defectUnitId?, noteId?, detail? }`. */
  static send(userId, message) {
    return PushChannel.sendAll([[userId, message]]);
  }

  /** Sends many `[userId, message]` pairs at once, in the caller's transaction. */
  static async sendAll(deliveries) {
    const at = new Date();
    const groups = new Map();
    for (const [userId, message] of deliveries) {
      const key = keyOf({ ...message, userId });
      if (!groups.has(key)) groups.set(key, []);
      groups.get(key).push({ ...message, userId });
    }
    // One order for every sender, so that two transactions cannot deadlock on these rows.
    const rows = [...groups.keys()].sort().map((key) => rowOf(groups.get(key), at));
    const written = await insertRecords("messages", rows, JOIN_UNREAD);
    await MessageCases.add(written.flatMap((row) => casesOf(row.id, groups.get(keyOf(row)))));
    await mailAtOnce(rows);
  }
}

module.exports = PushChannel;
