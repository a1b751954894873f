// Words the messages about clocks, in the form that MessageSerializer takes.

const clocks = require("../../rules/clocks");
const { formatDay } = require("../../rules/dates");
const { plural, t } = require("../../rules/language");
const { DUE_SOON_DAYS } = require("../../rules/targets");

const endOf = ({ detail }) => formatDay(detail.endsOn);

const CLOCK_WORDING = {
  targetNear: {
    one: (m) =>
      t("{subject} is not done, and its target is {date}.", { subject: m.subject, date: endOf(m) }),
    many: (m) =>
      plural(
        m.count,
        "{count} case at {place} have {days} days or less to their target.",
        "{count} cases at {place} have {days} days or less to their target.",
        { place: m.scope, days: DUE_SOON_DAYS },
      ),
  },
  monthNear: {
    one: (m) =>
      t("The one month to rectify {subject} ends on {date}.", {
        subject: m.subject,
        date: endOf(m),
      }),
    many: (m) =>
      plural(
        m.count,
        "{count} case at {place} have {days} days or less left of their one month.",
        "{count} cases at {place} have {days} days or less left of their one month.",
        { place: m.scope, days: clocks.NEAR_MONTH_DAYS },
      ),
  },
  noticeNear: {
    one: (m) =>
      t("The owner’s notice on {subject} ends on {date}.", { subject: m.subject, date: endOf(m) }),
    many: (m) =>
      plural(
        m.count,
        "{count} case at {place} have {days} days or less left of an owner’s notice.",
        "{count} cases at {place} have {days} days or less left of an owner’s notice.",
        { place: m.scope, days: clocks.NEAR_NOTICE_DAYS },
      ),
  },
  notice: {
    one: ({ subject, detail: { noticeOn } }) =>
      noticeOn
        ? t("Staff recorded your notice of {date} on {subject}. Its {days} days end on {end}.", {
            date: formatDay(noticeOn),
            subject,
            days: clocks.NOTICE_DAYS,
            end: formatDay(clocks.noticeEndsOn(noticeOn)),
          })
        : t("Staff took the notice off {subject}.", { subject }),
    many: (m) =>
      plural(
        m.count,
        "Staff updated their record of your notice on {count} case at {place}.",
        "Staff updated their record of your notice on {count} cases at {place}.",
        { place: m.scope },
      ),
  },
  liability: {
    many: (m) =>
      t("The defects liability period for {place} ends on {date}. Lodge any defects by then.", {
        place: m.scope,
        date: endOf(m),
      }),
  },
};

const OVERTAKEN = {
  one: (m) =>
    t("{subject} was running out of time, and has been dealt with.", { subject: m.subject }),
  many: (m) =>
    t("Cases at {place} that were running out of time have been dealt with.", { place: m.scope }),
};

const CLOCKS_SETTLED = { targetNear: OVERTAKEN, monthNear: OVERTAKEN, noticeNear: OVERTAKEN };

module.exports = { CLOCK_WORDING, CLOCKS_SETTLED };
