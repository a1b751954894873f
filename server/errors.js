// The refusals that services throw. Each message is a sentence for the user.

class Refusal extends Error {
  /** `extra` joins `error` and `code` in the reply. */
  constructor(status, code, message, extra = {}) {
    super(message);
    Object.assign(this, { name: "Refusal", status, code, extra });
  }
}

const withStatus = (status) => (code, message, extra) => new Refusal(status, code, message, extra);

module.exports = {
  Refusal,
  unauthorised: withStatus(401),
  forbidden: (message = "Your account is not allowed to do that.") =>
    new Refusal(403, "forbidden", message),
  accessEnded: () =>
    new Refusal(
      403,
      "accessEnded",
      "Your access has ended. Ask your managing agent for an invite.",
    ),
  unstorableText: () =>
    new Refusal(422, "invalid", "The text holds a character that cannot be stored."),
  /** Also for a row outside the caller's scope, so that the two cannot be told apart. */
  notFound: (thing) => new Refusal(404, "notFound", `That ${thing} was not found.`),
  conflict: withStatus(409),
  gone: withStatus(410),
  uploadCut: () => new Refusal(408, "uploadCut", "The upload was cut short. Send it again."),
  tooLarge: (message) => new Refusal(413, "tooLarge", message),
  unusableImage: (message) => new Refusal(415, "unusableImage", message),
  invalid: (message, { code = "invalid", ...extra } = {}) => new Refusal(422, code, message, extra),
  tooManyTries: (message) => new Refusal(429, "tooManyTries", message),
};
