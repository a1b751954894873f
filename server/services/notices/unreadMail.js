// Mails the messages that a user has not read. A mail says just what their Messages screen would,
// so it holds every kind of message, and nothing that its reader may not see.

const { instantAt, todayIn } = require("../../../rules/dates");
const db = require("../../database");
const { inLanguage } = require("../../language");
const MessageSerializer = require("../../serializers/MessageSerializer");
const NoticeSerializer = require("../../serializers/NoticeSerializer");
const MailQueue = require("../mail/MailQueue");
const MessageCases = require("../messages/MessageCases");
const MessageService = require("../messages/MessageService");
const { MAILED_AT_ONCE } = require("../messages/PushChannel");
const { quietUntil } = require("./mailHours");
const readerOf = require("./readerOf");

const UNMAILED = "m.unmailed_since IS NOT NULL AND m.read_at IS NULL";

/** A locked message is gaining news, which a later mail will carry. */
const markMailed = (where, bind) =>
  db.rows(
    `UPDATE messages SET unmailed_since = NULL WHERE id IN (
       SELECT id FROM messages m WHERE ${UNMAILED} AND ${where} FOR NO KEY UPDATE SKIP LOCKED)`,
    bind,
  );

/** Queues a mail to each user with news at a development that is an hour old, and no mail today. */
async function queueUnread({ id: developmentId, timezone }) {
  // What has been overtaken needs no mail, and news that joins it later gets a full hour.
  await markMailed(`m.development_id = $developmentId AND NOT (${MessageCases.IS_NEWS})`, {
    developmentId,
  });
  const due = await db.rows(
    `SELECT DISTINCT m.user_id FROM messages m JOIN users u ON u.id = m.user_id AND u.mail_notices
     WHERE ${UNMAILED} AND m.development_id = $developmentId AND ${MessageCases.IS_NEWS}
       AND m.unmailed_since <= now() - interval '1 hour'
       AND NOT EXISTS (SELECT FROM mails WHERE kind = 'notices' AND about = m.user_id::text
         AND (state = 'queued' OR due_at >= $midnight))`,
    { developmentId, midnight: instantAt(todayIn(timezone), "00:00", timezone) },
  );
  if (due.length === 0) return;
  const userIds = due.map(({ userId }) => userId);
  await markMailed("m.user_id = ANY($userIds::uuid[])", { userIds });
  await MailQueue.add("notices", userIds);
}

async function unreadOf({ caller, language }) {
  const { messages } = await MessageService.list(caller);
  return messages
    .filter(({ readAt }) => !readAt)
    .map((message) => inLanguage(language, () => MessageSerializer.forRecipient(message, caller)));
}

/** About a user's id. */
async function writeUnread({ about: userId }) {
  const reader = await readerOf(userId);
  const messages = reader ? await unreadOf(reader) : [];
  if (messages.length === 0) return null;
  const { timezone } = reader.caller.siteOf(messages[0].developmentId);
  return (
    quietUntil(timezone) ??
    inLanguage(reader.language, () => NoticeSerializer.unread(reader, messages))
  );
}

/** About a user's id. */
async function writeChange({ about: userId }) {
  const reader = await readerOf(userId);
  const unread = reader ? await unreadOf(reader) : [];
  const changes = unread.filter(({ kind }) => MAILED_AT_ONCE.includes(kind));
  if (changes.length === 0) return null;
  return inLanguage(reader.language, () => NoticeSerializer.change(reader, changes));
}

module.exports = { queueUnread, writeUnread, writeChange };
