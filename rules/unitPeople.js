// The names and numbers that are listed for a unit, to keep from contractors.

const { t } = require("./language");
const { LIMITS } = require("./limits");

const MOST_UNIT_PEOPLE = 50;

/** The entries in what was typed, with commas or new lines between them. */
const entriesIn = (typed) =>
  typed
    .split(/[,;，；、\n]/)
    .map((entry) => entry.trim())
    .filter(Boolean);

function entriesProblem(entries) {
  if (entries.length > MOST_UNIT_PEOPLE)
    return t("List up to {most} names and numbers.", { most: MOST_UNIT_PEOPLE });
  if (entries.some((entry) => entry.length > LIMITS.labelLength)) {
    return t("Keep each name to {most} characters, with a comma between names.", {
      most: LIMITS.labelLength,
    });
  }
  return null;
}

module.exports = { MOST_UNIT_PEOPLE, entriesIn, entriesProblem };
