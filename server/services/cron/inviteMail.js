// Picks up invite emails that a restart or a mail fault left queued.

const InviteMailService = require("../access/InviteMailService");

module.exports = {
  name: "inviteMail",
  schedule: "*/5 * * * *",
  atStart: true,
  // A long queue must not hold up other scheduled work.
  run: async () => void InviteMailService.start(),
};
