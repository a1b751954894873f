// The messages about comments and disputes. They quote nothing, so that a person's words are kept once.

const { plural, t } = require("../../rules/language");
const { countOf } = require("../../rules/wording");

const by = (sentences) => (m) => sentences[m.detail.from](m.subject);

const WORDING = {
  comment: {
    one: by({
      owner: (subject) => t("The owner wrote about {subject}.", { subject }),
      contractor: (subject) => t("The contractor wrote about {subject}.", { subject }),
      staff: (subject) => t("Staff wrote about {subject}.", { subject }),
    }),
    many: (m) =>
      plural(
        m.count,
        "{count} case at {place} have new comments.",
        "{count} cases at {place} have new comments.",
        { place: m.scope },
      ),
  },
  question: {
    one: by({
      owner: (subject) => t("The owner has a question about {subject}.", { subject }),
      contractor: (subject) => t("The contractor has a question about {subject}.", { subject }),
      staff: (subject) => t("Staff have a question about {subject}.", { subject }),
    }),
    many: (m) =>
      plural(
        m.count,
        "Questions on {count} case at {place} wait for your answer.",
        "Questions on {count} cases at {place} wait for your answer.",
        { place: m.scope },
      ),
  },
  answer: {
    one: by({
      owner: (subject) => t("The owner answered the question about {subject}.", { subject }),
      contractor: (subject) =>
        t("The contractor answered the question about {subject}.", { subject }),
      staff: (subject) => t("Staff answered the question about {subject}.", { subject }),
    }),
    many: (m) =>
      plural(
        m.count,
        "Questions on {count} case at {place} have been answered.",
        "Questions on {count} cases at {place} have been answered.",
        { place: m.scope },
      ),
  },
  dispute: {
    one: (m) => `The owner disputes the closure of ${m.subject}. Reopen it or uphold it.`,
    many: (m) => `Owners dispute the closure of ${countOf(m.count, "case")} at ${m.scope}.`,
  },
  upheld: {
    one: (m) =>
      t("Staff looked at your dispute, and {subject} stays closed. Open it to see why.", {
        subject: m.subject,
      }),
    many: (m) =>
      plural(
        m.count,
        "Staff looked at your disputes, and {count} case at {place} stay closed.",
        "Staff looked at your disputes, and {count} cases at {place} stay closed.",
        { place: m.scope },
      ),
  },
};

const ONCE_SETTLED = {
  question: {
    one: (m) => t("A question about {subject} no longer waits for you.", { subject: m.subject }),
    many: (m) => t("Questions at {place} no longer wait for you.", { place: m.scope }),
  },
  dispute: {
    one: (m) => `The dispute over ${m.subject} has been decided.`,
    many: (m) => `Disputes at ${m.scope} have been decided.`,
  },
};

module.exports = { WORDING, ONCE_SETTLED };
