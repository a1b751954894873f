// Plain-text mail through the server at SMTP_URL. Never call it inside a transaction.

const nodemailer = require("nodemailer");
const { publicOrigin, settings } = require("../../config/settings");

class MailService {
  static get enabled() {
    return Boolean(settings.smtpUrl);
  }

  /** Calls `work(send)` over one connection. `send` takes `{ to, subject, paragraphs }`. */
  static async withConnection(work) {
    const transport = nodemailer.createTransport({
      url: settings.smtpUrl,
      pool: true,
      maxConnections: 1,
      connectionTimeout: 15_000,
      socketTimeout: 60_000,
    });
    const from = settings.mailFrom ?? `Handover <no-reply@${new URL(publicOrigin()).hostname}>`;
    try {
      return await work(({ to, subject, paragraphs }) =>
        // As an object, an address is never parsed as a list of recipients.
        transport.sendMail({ from, to: { address: to }, subject, text: paragraphs.join("\n\n") }),
      );
    } finally {
      transport.close();
    }
  }
}

module.exports = MailService;
