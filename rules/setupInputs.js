// Checks on the account and set-up forms. Each gives a sentence, or null when fine.

const { t } = require("./language");
const { LIMITS } = require("./limits");

const wholeNumberProblem = (most, units) => (value) =>
  /^\s*\d+\s*$/.test(value) && Number(value) <= most
    ? null
    : `Enter a whole number of ${units} from 0 to ${most}.`;

const repairDaysProblem = wholeNumberProblem(LIMITS.repairDays, "days");
const cutoffHoursProblem = wholeNumberProblem(LIMITS.cutoffHours, "hours");

/** A phone number is optional, and may be from any country. */
const phoneProblem = (phone) =>
  /^(\+?[\d ().-]{6,24})?$/.test(phone.replace("(+", "("))
    ? null
    : t("Enter a phone number such as 9123 4567.");

module.exports = { repairDaysProblem, cutoffHoursProblem, phoneProblem };
