// Words the messages about getting into a unit.

const { formatInstant } = require("../../rules/dates");
const { t } = require("../../rules/language");

const timesOf = ({ detail, timezone }) =>
  detail.times.map((time) => formatInstant(time, timezone, "ddd D MMM, h:mm a")).join("; ");

const ACCESS_NEWS = {
  keyAtOffice: (m) =>
    t("Contractors may now enter {place} with the key at the office.", { place: m.scope }),
  appointment: (m) => t("Contractors now enter {place} by appointment only.", { place: m.scope }),
};

const VISIT_WORDING = {
  visitOffered: {
    one: (m) =>
      t("The contractor offers to come for {subject}: {times}. Choose a time.", {
        subject: m.subject,
        times: timesOf(m),
      }),
    many: (m) =>
      t("Times are on offer for repairs at {place}. Choose when contractors come.", {
        place: m.scope,
      }),
  },
  otherTimes: {
    one: (m) => t("The owner asks for other times for {subject}.", { subject: m.subject }),
    many: (m) => t("Other visit times are asked for at {place}.", { place: m.scope }),
  },
  visitOff: {
    many: ({ count, detail, scope, timezone }) =>
      count === 1
        ? t("Your visit to {place} on {when} is off.", {
            place: detail.unitRef ?? scope,
            when: formatInstant(detail.visitAt, timezone),
          })
        : t("Several of your visits at {place} are off. Check your day before you go.", {
            place: scope,
          }),
  },
  visitOnHoliday: {
    one: ({ subject, detail, timezone }) =>
      t(
        "The visit for {subject} on {when} now falls on a holiday, {holiday}. Agree another time.",
        {
          subject,
          when: formatInstant(detail.visitAt, timezone),
          holiday: detail.holidayName,
        },
      ),
    many: (m) =>
      t("Visits at {place} now fall on a holiday. Agree other times.", { place: m.scope }),
  },
  unitAccess: { many: (m) => ACCESS_NEWS[m.detail.access](m) },
};

const offHoliday = (m) =>
  t("A visit at {place} fell on a holiday, and no longer does.", {
    place: m.unitRef ?? m.developmentName,
  });

const VISIT_WORDING_ONCE_SETTLED = {
  visitOnHoliday: { one: offHoliday, many: offHoliday },
  visitOffered: {
    one: (m) =>
      t("Times were offered for {subject}, and no longer wait for your answer.", {
        subject: m.subject,
      }),
    many: (m) =>
      t("Times were offered for repairs at {place}, and no longer wait for your answer.", {
        place: m.scope,
      }),
  },
  otherTimes: {
    one: (m) =>
      t("Other times were asked for {subject}, and are no longer needed.", { subject: m.subject }),
    many: (m) =>
      t("Other visit times were asked for at {place}, and are no longer needed.", {
        place: m.scope,
      }),
  },
};

module.exports = { VISIT_WORDING, VISIT_WORDING_ONCE_SETTLED };
