// Every kind of mail, with the function that writes one when its turn comes: see MailSender.

const { writeInvite, writeIssuedReset, writeReset } = require("./access/accessMail");

module.exports = {
  // One kind a line.
  invite: writeInvite,
  reset: writeReset,
  issuedReset: writeIssuedReset,
};
