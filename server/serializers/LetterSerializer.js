// Words each kind of mail. services/mail/layOut.js gives a letter its looks.

const { formatInstant } = require("../../rules/dates");
const { ENGLISH, LANGUAGES, currentLanguage, msg, plural, t } = require("../../rules/language");
const { inLanguage } = require("../language");

const INVITATIONS = {
  owner: msg(
    "You are invited to {place} on Handover, where you can book your key collection, lodge defects and follow their repair.",
  ),
  contractor: msg(
    "You are invited to {place} on Handover, where you can see your jobs and mark them done.",
  ),
  staff: "You are invited to {place} on Handover, where you can manage its handover.",
};

const letter = (to, subject, ...parts) => ({ to, subject, parts, language: currentLanguage() });

const inOtherLanguages = () =>
  Object.keys(LANGUAGES)
    .filter((language) => language !== ENGLISH)
    .map((language) =>
      inLanguage(language, () =>
        t("This is your invite to Handover. Open the link above, and choose your language."),
      ),
    );

class LetterSerializer {
  static letter = letter;

  /** `forAnyReader` adds a line in each language, for someone whose own is not yet known. */
  static invite(invite, forAnyReader) {
    const { email, name, role, unitRef, developmentName, timezone, expiresAt, link } = invite;
    const place = [developmentName, unitRef].filter(Boolean).join(", ");
    return letter(
      email,
      t("Your invite to {development}", { development: developmentName }),
      name ? t("Hello {name},", { name }) : t("Hello,"),
      t(INVITATIONS[role], { place }),
      { label: t("Open your invite"), link },
      t("The link is for you alone, and works until {when}.", {
        when: formatInstant(expiresAt, timezone),
      }),
      ...(forAnyReader ? inOtherLanguages() : []),
    );
  }

  static reset({ email, hours, link }) {
    return letter(
      email,
      t("Reset your Handover password"),
      plural(
        hours,
        "This link works once, within {count} hour.",
        "This link works once, within {count} hours.",
      ),
      { label: t("Choose a new password"), link },
      t("If you did not ask for this, ignore it. Your password stays as it is."),
    );
  }

  static issuedReset({ email, developmentName, timezone, at }) {
    return letter(
      email,
      t("A link was made to reset your Handover password"),
      t("Staff at {development} made a link that resets your password, on {when}.", {
        development: developmentName,
        when: formatInstant(at, timezone),
      }),
      t(
        "If you asked for it, they will pass it to you. If you did not, change your password, which ends the link, and tell your managing agent.",
      ),
    );
  }
}

module.exports = LetterSerializer;
