// The refusals that services throw. Each message is a sentence for the user.

const { msg, t } = require("../rules/language");

class Refusal extends Error {
  /** `extra` joins `error` and `code` in the reply. */
  constructor(status, code, message, extra = {}) {
    super(message);
    Object.assign(this, { name: "Refusal", status, code, extra });
  }
}

/** The things that an owner or a contractor can ask for. */
const NOT_FOUND = {
  account: msg("That account was not found."),
  address: msg("That address was not found."),
  booking: msg("That booking was not found."),
  case: msg("That case was not found."),
  "catalogue item": msg("That catalogue item was not found."),
  development: msg("That development was not found."),
  entry: msg("That entry was not found."),
  firm: msg("That firm was not found."),
  inspection: msg("That inspection was not found."),
  invite: msg("That invite was not found."),
  job: msg("That job was not found."),
  passkey: msg("That passkey was not found."),
  photo: msg("That photo was not found."),
  slot: msg("That slot was not found."),
  text: msg("That text was not found."),
  unit: msg("That unit was not found."),
};

const withStatus = (status) => (code, message, extra) => new Refusal(status, code, message, extra);

module.exports = {
  Refusal,
  unauthorised: withStatus(401),
  forbidden: (message = t("Your account is not allowed to do that.")) =>
    new Refusal(403, "forbidden", message),
  accessEnded: () =>
    new Refusal(
      403,
      "accessEnded",
      t("Your access has ended. Ask your managing agent for an invite."),
    ),
  unstorableText: () =>
    new Refusal(422, "invalid", t("The text holds a character that cannot be stored.")),
  /** Also for a row outside the caller's scope, so that the two cannot be told apart. */
  notFound: (thing) =>
    new Refusal(404, "notFound", NOT_FOUND[thing] ?? `That ${thing} was not found.`),
  conflict: withStatus(409),
  gone: withStatus(410),
  uploadCut: () => new Refusal(408, "uploadCut", t("The upload was cut short. Send it again.")),
  tooLarge: (message) => new Refusal(413, "tooLarge", message),
  unusableImage: (message) => new Refusal(415, "unusableImage", message),
  invalid: (message, { code = "invalid", ...extra } = {}) => new Refusal(422, code, message, extra),
  tooManyTries: (message) => new Refusal(429, "tooManyTries", message),
};
