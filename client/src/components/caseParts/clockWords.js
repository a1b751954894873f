// How a case's one month and an owner's notice stand, in words, for screens and for print.

import { NEAR_MONTH_DAYS, NEAR_NOTICE_DAYS, noticeEndsOn } from "handover-rules/clocks";
import { dayOf, daysBetween } from "handover-rules/dates";
import { msg, plural, t } from "handover-rules/language";

const MONTH = {
  near: NEAR_MONTH_DAYS,
  left: (days) =>
    plural(days, "{count} day left of the one month", "{count} days left of the one month"),
  last: msg("The one month ends today"),
  past: (days) => plural(days, "{count} day past the one month", "{count} days past the one month"),
  doneWithin: msg("Marked done within the one month"),
  closedWithin: msg("Closed within the one month"),
  closedAfter: (days) =>
    plural(
      days,
      "Closed {count} day after the one month",
      "Closed {count} days after the one month",
    ),
};

const NOTICE = {
  near: NEAR_NOTICE_DAYS,
  left: (days) =>
    plural(days, "Owner’s notice: {count} day left", "Owner’s notice: {count} days left"),
  last: msg("Owner’s notice ends today"),
  past: (days) =>
    plural(days, "Owner’s notice ended {count} day ago", "Owner’s notice ended {count} days ago"),
  closedWithin: msg("Closed within the owner’s notice"),
  closedAfter: (days) =>
    plural(
      days,
      "Closed {count} day after the owner’s notice ended",
      "Closed {count} days after the owner’s notice ended",
    ),
};

function standing(words, endsOn, { closedAt, timezone }, today) {
  const left = daysBetween(closedAt ? dayOf(closedAt, timezone) : today, endsOn);
  const days = Math.abs(left);
  if (closedAt) {
    return { tone: "neutral", text: left < 0 ? words.closedAfter(days) : t(words.closedWithin) };
  }
  if (left < 0) return { tone: "danger", text: words.past(days) };
  const tone = left <= words.near ? "warning" : "neutral";
  return { tone, text: left === 0 ? t(words.last) : words.left(days) };
}

/** Each gives `{ text, tone }`. A clock stops on the day that its case closes. */
export function monthStanding(defect, today) {
  const { doneOn, rectifyBy } = defect;
  // The time that an owner takes to confirm a repair is not the developer's.
  if (doneOn && doneOn <= rectifyBy) return { tone: "neutral", text: t(MONTH.doneWithin) };
  return standing(MONTH, rectifyBy, defect, today);
}

export const noticeStanding = (defect, today) =>
  standing(NOTICE, noticeEndsOn(defect.noticeOn), defect, today);

export const ABOUT_THE_CLOCKS = msg(
  "The standard sale and purchase agreement gives the developer one month from the owner’s report, and 14 more days from an owner’s notice with an estimate. These dates are not legal advice.",
);
