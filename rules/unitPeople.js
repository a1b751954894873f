// The names and numbers that are listed for a unit, to keep from contractors.

const { LIMITS } = require("./limits");

const MOST_UNIT_PEOPLE = 50;

/** The entries in what was typed, with commas or new lines between them. */
const entriesIn = (typed) =>
  typed
    .split(/[,;，；、\n]/)
    .map((entry) => entry.trim())
    .filter(Boolean);

function entriesProblem(entries) {
  if (entries.length > MOST_UNIT_PEOPLE) return `List up to ${MOST_UNIT_PEOPLE} names and numbers.`;
  if (entries.some((entry) => entry.length > LIMITS.labelLength)) {
    return `Keep each name to ${LIMITS.labelLength} characters, with a comma between names.`;
  }
  return null;
}

module.exports = { MOST_UNIT_PEOPLE, entriesIn, entriesProblem };
