// Queues the mails that fall due with time: unread messages, and tomorrow's visits and bookings.

const db = require("../../database");
const withNamedLock = require("../../database/withNamedLock");
const MailQueue = require("../mail/MailQueue");
const { quietUntil } = require("../notices/mailHours");
const { queueRecalls } = require("../notices/recallMail");
const { queueUnread } = require("../notices/unreadMail");

async function run() {
  if (!MailQueue.enabled) return;
  const sites = await db.models.Development.findAll({ raw: true });
  for (const site of sites.filter(({ timezone }) => !quietUntil(timezone))) {
    await withNamedLock("noticeMail", async () => {
      await queueRecalls(site);
      await queueUnread(site);
    });
  }
}

module.exports = { name: "noticeMail", schedule: "*/5 * * * *", atStart: true, run };
