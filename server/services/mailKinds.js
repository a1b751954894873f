// Every kind of mail, with the function that writes one when its turn comes: see MailSender.

const { writeInvite, writeIssuedReset, writeReset } = require("./access/accessMail");
const { writeRecall } = require("./notices/recallMail");
const { writeChange, writeUnread } = require("./notices/unreadMail");
const WeeklyMailService = require("./dashboard/WeeklyMailService");

module.exports = {
  // One kind a line.
  weeklyReport: WeeklyMailService.write,
  invite: writeInvite,
  reset: writeReset,
  issuedReset: writeIssuedReset,
  notices: writeUnread,
  change: writeChange,
  recall: writeRecall,
};
