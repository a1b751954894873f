// Words the messages about getting into a unit.

const { formatInstant } = require("../../rules/dates");

const timesOf = ({ detail, timezone }) =>
  detail.times.map((time) => formatInstant(time, timezone, "ddd D MMM, h:mm a")).join("; ");

const ACCESS_NEWS = {
  keyAtOffice: (m) => `Contractors may now enter ${m.scope} with the key at the office.`,
  appointment: (m) => `Contractors now enter ${m.scope} by appointment only.`,
};

const VISIT_WORDING = {
  visitOffered: {
    one: (m) => `The contractor offers to come for ${m.subject}: ${timesOf(m)}. Choose a time.`,
    many: (m) => `Times are on offer for repairs at ${m.scope}. Choose when contractors come.`,
  },
  otherTimes: {
    one: (m) => `The owner asks for other times for ${m.subject}.`,
    many: (m) => `Other visit times are asked for at ${m.scope}.`,
  },
  unitAccess: { many: (m) => ACCESS_NEWS[m.detail.access](m) },
};

const VISIT_WORDING_ONCE_SETTLED = {
  visitOffered: {
    one: (m) => `Times were offered for ${m.subject}, and no longer wait for your answer.`,
    many: (m) =>
      `Times were offered for repairs at ${m.scope}, and no longer wait for your answer.`,
  },
  otherTimes: {
    one: (m) => `Other times were asked for ${m.subject}, and are no longer needed.`,
    many: (m) => `Other visit times were asked for at ${m.scope}, and are no longer needed.`,
  },
};

module.exports = { VISIT_WORDING, VISIT_WORDING_ONCE_SETTLED };
