// The messages about comments and disputes. They quote nothing, so that a person's words are kept once.

const { countOf } = require("../../rules/wording");

const by = (sentences) => (m) => sentences[m.detail.from](m.subject);

const WORDING = {
  comment: {
    one: by({
      owner: (subject) => `The owner wrote about ${subject}.`,
      contractor: (subject) => `The contractor wrote about ${subject}.`,
      staff: (subject) => `Staff wrote about ${subject}.`,
    }),
    many: (m) => `${countOf(m.count, "case")} at ${m.scope} have new comments.`,
  },
  question: {
    one: by({
      owner: (subject) => `The owner has a question about ${subject}.`,
      contractor: (subject) => `The contractor has a question about ${subject}.`,
      staff: (subject) => `Staff have a question about ${subject}.`,
    }),
    many: (m) => `Questions on ${countOf(m.count, "case")} at ${m.scope} wait for your answer.`,
  },
  answer: {
    one: by({
      owner: (subject) => `The owner answered the question about ${subject}.`,
      contractor: (subject) => `The contractor answered the question about ${subject}.`,
      staff: (subject) => `Staff answered the question about ${subject}.`,
    }),
    many: (m) => `Questions on ${countOf(m.count, "case")} at ${m.scope} have been answered.`,
  },
  dispute: {
    one: (m) => `The owner disputes the closure of ${m.subject}. Reopen it or uphold it.`,
    many: (m) => `Owners dispute the closure of ${countOf(m.count, "case")} at ${m.scope}.`,
  },
  upheld: {
    one: (m) => `Staff looked at your dispute, and ${m.subject} stays closed. Open it to see why.`,
    many: (m) =>
      `Staff looked at your disputes, and ${countOf(m.count, "case")} at ${m.scope} stay closed.`,
  },
};

const ONCE_SETTLED = {
  question: {
    one: (m) => `A question about ${m.subject} no longer waits for you.`,
    many: (m) => `Questions at ${m.scope} no longer wait for you.`,
  },
  dispute: {
    one: (m) => `The dispute over ${m.subject} has been decided.`,
    many: (m) => `Disputes at ${m.scope} have been decided.`,
  },
};

module.exports = { WORDING, ONCE_SETTLED };
