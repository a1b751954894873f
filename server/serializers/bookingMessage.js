// Words a message to an owner about an appointment: what changed, from when and why.

const { KIND_LABELS } = require("../../rules/bookings");
const { formatInstant } = require("../../rules/dates");
const { msg, t } = require("../../rules/language");

const BECAUSE = {
  ownerAsked: msg(", as you asked"),
  unitNotReady: msg(", because the unit is not ready"),
  staffAway: msg(", because no staff can attend then"),
  keysCollected: msg(", because the keys have been collected"),
};

const why = ({ reason, holidayName }) =>
  holidayName
    ? t(", because of a new holiday, {holiday}", { holiday: holidayName })
    : t(BECAUSE[reason] ?? "");

const NEWS = {
  booked: (news, at) => t("staff booked {when}.", { when: at(news.startsAt) }),
  cancelled: (news, at) =>
    t("staff cancelled {when}{why}.", { when: at(news.startsAt), why: why(news) }),
  moved: (news, at) =>
    t("staff moved it from {from} to {to}{why}.", {
      from: at(news.from),
      to: at(news.startsAt),
      why: why(news),
    }),
  onHoliday: (news, at) =>
    t("{when} now falls on a holiday, {holiday}. Your managing agent will move it.", {
      when: at(news.startsAt),
      holiday: news.holidayName,
    }),
  offHoliday: (news, at) =>
    t("{when} stands. That day is no longer a holiday.", { when: at(news.startsAt) }),
  unmarked: (news, at) =>
    t("{when} stands. Staff had marked it by mistake.", { when: at(news.startsAt) }),
  keysUndone: ({ startsAt, inspectionAt }, at) =>
    [
      t("staff had recorded the keys as collected by mistake."),
      startsAt
        ? t("Your booking for {when} stands.", { when: at(startsAt) })
        : t("Book a time to collect them."),
      inspectionAt && t("The joint inspection on {when} is cancelled.", { when: at(inspectionAt) }),
    ]
      .filter(Boolean)
      .join(" "),
};

module.exports = function bookingMessage({ scope, timezone, detail }) {
  const news = NEWS[detail.status](detail, (instant) => formatInstant(instant, timezone));
  return t("{kind} for {place}: {news}", { kind: t(KIND_LABELS[detail.kind]), place: scope, news });
};
