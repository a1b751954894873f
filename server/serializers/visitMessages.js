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
  unitAccess: { many: (m) => ACCESS_NEWS[m.detail.access](m) },
};

const VISIT_WORDING_ONCE_SETTLED = {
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
