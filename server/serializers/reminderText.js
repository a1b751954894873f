// Words a reminder that staff pass on to an owner themselves, by chat or text message.

const { KIND_LABELS } = require("../../rules/bookings");
const { formatInstant } = require("../../rules/dates");
const { publicOrigin } = require("../config/settings");

const toConfirmLine = (count) =>
  count === 1
    ? "1 repair is done and waits for you to confirm or reject it."
    : `${count} repairs are done and wait for you to confirm or reject them.`;

module.exports = function reminderText(matters) {
  const { unitRef, developmentName, timezone, toConfirm, hasOffer, visits, bookings } = matters;
  const at = (instant) => formatInstant(instant, timezone);
  return [
    `A reminder from ${developmentName} about ${unitRef}.`,
    toConfirm > 0 && toConfirmLine(toConfirm),
    hasOffer && "A contractor has offered times to come. Please choose one.",
    ...visits.map((visitAt) => `A contractor comes on ${at(visitAt)}.`),
    ...bookings.map(({ kind, startsAt }) => `${KIND_LABELS[kind]}: ${at(startsAt)}.`),
    `Please open Handover: ${publicOrigin()}/home`,
  ]
    .filter(Boolean)
    .join("\n");
};
