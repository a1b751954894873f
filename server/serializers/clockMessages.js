// Words the messages about clocks, in the form that MessageSerializer takes.

const clocks = require("../../rules/clocks");
const { formatDay } = require("../../rules/dates");
const { DUE_SOON_DAYS } = require("../../rules/targets");
const { countOf } = require("../../rules/wording");

const endOf = ({ detail }) => formatDay(detail.endsOn);
const casesIn = ({ count, scope }) => `${countOf(count, "case")} at ${scope}`;

const CLOCK_WORDING = {
  targetNear: {
    one: (m) => `${m.subject} is not done, and its target is ${endOf(m)}.`,
    many: (m) => `${casesIn(m)} have ${DUE_SOON_DAYS} days or less to their target.`,
  },
  monthNear: {
    one: (m) => `The one month to rectify ${m.subject} ends on ${endOf(m)}.`,
    many: (m) =>
      `${casesIn(m)} have ${clocks.NEAR_MONTH_DAYS} days or less left of their one month.`,
  },
  noticeNear: {
    one: (m) => `The owner’s notice on ${m.subject} ends on ${endOf(m)}.`,
    many: (m) =>
      `${casesIn(m)} have ${clocks.NEAR_NOTICE_DAYS} days or less left of an owner’s notice.`,
  },
  notice: {
    one: ({ subject, detail: { noticeOn } }) =>
      noticeOn
        ? `Staff recorded your notice of ${formatDay(noticeOn)} on ${subject}. Its ${clocks.NOTICE_DAYS} days end on ${formatDay(clocks.noticeEndsOn(noticeOn))}.`
        : `Staff took the notice off ${subject}.`,
    many: (m) => `Staff updated their record of your notice on ${casesIn(m)}.`,
  },
  liability: {
    many: (m) =>
      `The defects liability period for ${m.scope} ends on ${endOf(m)}. Lodge any defects by then.`,
  },
};

const OVERTAKEN = {
  one: (m) => `${m.subject} was running out of time, and has been dealt with.`,
  many: (m) => `Cases at ${m.scope} that were running out of time have been dealt with.`,
};

const CLOCKS_SETTLED = { targetNear: OVERTAKEN, monthNear: OVERTAKEN, noticeNear: OVERTAKEN };

module.exports = { CLOCK_WORDING, CLOCKS_SETTLED };
