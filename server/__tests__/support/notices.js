// Mailed notices without the wait: a timezone in which it is a given hour now, and older messages.

const db = require("../../database");
const noticeMail = require("../../services/cron/noticeMail");
const MailSender = require("../../services/mail/MailSender");
const mailKinds = require("../../services/mailKinds");

/** A timezone whose clocks are in `hour` now. */
function zoneAt(hour) {
  const ahead = ((hour - new Date().getUTCHours() + 36) % 24) - 12;
  return `Etc/GMT${ahead > 0 ? "-" : "+"}${Math.abs(ahead)}`;
}

const AN_HOUR_LATER = "UPDATE messages SET unmailed_since = unmailed_since - interval '1 hour'";

const setHour = ({ developmentId }, hour) =>
  db.models.Development.update({ timezone: zoneAt(hour) }, { where: { id: developmentId } });

/** Does what a server does by itself, and takes the mails that then arrive. */
async function collectMail(smtp) {
  await noticeMail.run();
  await MailSender.sendDue(mailKinds);
  return smtp.inbox.splice(0);
}

module.exports = { AN_HOUR_LATER, zoneAt, setHour, collectMail };
