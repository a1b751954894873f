// A connection to the mail server at SMTP_URL. Never use it inside a transaction.

const nodemailer = require("nodemailer");
const { publicOrigin, settings } = require("../../config/settings");
const layOut = require("./layOut");

/** `signal` abandons a mail that is under way. */
function connect(signal) {
  const transport = nodemailer.createTransport({
    url: settings.smtpUrl,
    pool: true,
    maxConnections: 1,
    // Trying again is the queue's job.
    maxRequeues: 0,
    connectionTimeout: 15_000,
    greetingTimeout: 15_000,
    socketTimeout: 60_000,
  });
  const from = settings.mailFrom ?? `Handover <no-reply@${new URL(publicOrigin()).hostname}>`;
  return {
    // As an object, an address is never parsed as a list of recipients.
    send: (letter) =>
      transport.sendMail({ from, to: { address: letter.to }, ...layOut(letter), signal }),
    close: () => transport.close(),
  };
}

module.exports = { connect };
