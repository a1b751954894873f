// Words a message to an owner about an appointment: what changed, from when and why.

const { KIND_LABELS } = require("../../rules/bookings");
const { formatInstant } = require("../../rules/dates");

const BECAUSE = {
  ownerAsked: ", as you asked",
  unitNotReady: ", because the unit is not ready",
  staffAway: ", because no staff can attend then",
  keysCollected: ", because the keys have been collected",
};

const why = ({ reason, holidayName }) =>
  holidayName ? `, because of a new holiday, ${holidayName}` : (BECAUSE[reason] ?? "");

const NEWS = {
  booked: (news, at) => `staff booked ${at(news.startsAt)}.`,
  cancelled: (news, at) => `staff cancelled ${at(news.startsAt)}${why(news)}.`,
  moved: (news, at) => `staff moved it from ${at(news.from)} to ${at(news.startsAt)}${why(news)}.`,
  onHoliday: (news, at) =>
    `${at(news.startsAt)} now falls on a holiday, ${news.holidayName}. Your managing agent will move it.`,
  offHoliday: (news, at) => `${at(news.startsAt)} stands. That day is no longer a holiday.`,
  unmarked: (news, at) => `${at(news.startsAt)} stands. Staff had marked it by mistake.`,
  keysUndone: ({ startsAt, inspectionAt }, at) =>
    [
      "staff had recorded the keys as collected by mistake.",
      startsAt ? `Your booking for ${at(startsAt)} stands.` : "Book a time to collect them.",
      inspectionAt && `The joint inspection on ${at(inspectionAt)} is cancelled.`,
    ]
      .filter(Boolean)
      .join(" "),
};

module.exports = function bookingMessage({ scope, timezone, detail }) {
  const news = NEWS[detail.status](detail, (instant) => formatInstant(instant, timezone));
  return `${KIND_LABELS[detail.kind]} for ${scope}: ${news}`;
};
