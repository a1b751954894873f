// The one error handler: every failure leaves as `{ error, code }`.

const { ConnectionError } = require("sequelize");
const { t } = require("../../rules/language");
const logger = require("../config/logger");
const { Refusal, invalid, tooLarge, unstorableText } = require("../errors");
const { inLanguageOf } = require("../language");

// A full or failing disk, a lost connection, or PostgreSQL's classes for "try again": connection,
// rolled-back transaction, resources, shutdown and I/O; or a lock that was not let go.
const PASSING_FAULT = /^(ENOSPC|EDQUOT|EIO|EMFILE|ECONNRESET|EPIPE|55P03|(08|40|53|57|58)\w{3})$/;

function isPassingFault(error) {
  if (error instanceof ConnectionError || error.code === "PHOTO_STORE_FAILED") return true;
  // The driver gives no code to a query whose connection ended under it.
  if (error.parent && !error.parent.code) return true;
  return PASSING_FAULT.test(error.parent?.code ?? error.code);
}

/** Text that came by some way that validate.js does not see, such as a cursor or an uploaded file. */
const heldUnstorableText = ({ parent }) =>
  ["22021", "22P05"].includes(parent?.code) ||
  (parent?.code === "22P02" && /surrogate/.test(parent.detail));

function asRefusal(error) {
  if (error instanceof Refusal) return error;
  if (error.type === "entity.too.large")
    return tooLarge(t("The request is over the limit of 1 MB."));
  if (error.type === "entity.parse.failed") return invalid("The request is not valid JSON.");
  if (error.status >= 400 && error.status < 500) {
    return new Refusal(error.status, "badRequest", t("The request could not be read."));
  }
  logger.error({ err: error }, "request failed");
  if (heldUnstorableText(error)) return unstorableText();
  return isPassingFault(error)
    ? new Refusal(503, "unavailable", t("The server cannot do that just now. Try again shortly."))
    : new Refusal(500, "serverError", t("Something went wrong on our side. Try again."));
}

// Express knows an error handler by its four parameters.
// eslint-disable-next-line no-unused-vars
module.exports = function answerErrors(error, req, res, next) {
  const { status, code, message, extra } = asRefusal(error);
  // Cutting the connection is the only way left to say that a download is incomplete.
  if (res.headersSent) return res.destroy();
  res.removeHeader("Content-Disposition");
  // Sentences that are fixed at launch, or come from another process, are still English here.
  const sentence = inLanguageOf(req, () => t(message));
  res
    .status(status)
    .type("json")
    .json({ error: sentence, code, ...extra });
};
