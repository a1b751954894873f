// Words each kind of mail. services/mail/layOut.js gives a letter its looks.

const { formatInstant } = require("../../rules/dates");
const { countOf } = require("../../rules/wording");

const PURPOSES = {
  owner: "book your key collection, lodge defects and follow their repair",
  contractor: "see your jobs and mark them done",
  staff: "manage its handover",
};

const letter = (to, subject, ...parts) => ({ to, subject, parts, language: "en" });

class LetterSerializer {
  static letter = letter;

  static invite({ email, name, role, unitRef, developmentName, timezone, expiresAt, link }) {
    const place = [developmentName, unitRef].filter(Boolean).join(", ");
    return letter(
      email,
      `Your invite to ${developmentName}`,
      name ? `Hello ${name},` : "Hello,",
      `You are invited to ${place} on Handover, where you can ${PURPOSES[role]}.`,
      { label: "Open your invite", link },
      `The link is for you alone, and works until ${formatInstant(expiresAt, timezone)}.`,
    );
  }

  static reset({ email, hours, link }) {
    return letter(
      email,
      "Reset your Handover password",
      `This link works once, within ${countOf(hours, "hour")}.`,
      { label: "Choose a new password", link },
      "If you did not ask for this, ignore it. Your password stays as it is.",
    );
  }

  static issuedReset({ email, developmentName, timezone, at }) {
    return letter(
      email,
      "A link was made to reset your Handover password",
      `Staff at ${developmentName} made a link that resets your password, on ${formatInstant(at, timezone)}.`,
      "If you asked for it, they will pass it to you. If you did not, change your password, which ends the link, and tell your managing agent.",
    );
  }
}

module.exports = LetterSerializer;
