// The words and order of dates in the reader's language. They come from the translation files,
// since moment's own locales would write Tamil and Bengali digits.

const { ENGLISH, currentLanguage, msg, plural, t } = require("./language");

// Parts of moment patterns, each before any that it contains.
const PATTERNS = [
  msg("dddd D MMMM YYYY::pattern"),
  msg("ddd D MMM YYYY::pattern"),
  msg("dddd D MMMM::pattern"),
  msg("ddd D MMM::pattern"),
  msg("D MMMM YYYY::pattern"),
  msg("D MMM YYYY::pattern"),
  msg("D MMMM::pattern"),
  msg("D MMM::pattern"),
  msg("MMMM YYYY::pattern"),
  msg(", h:mm a::pattern"),
  msg("h:mm a::pattern"),
];
const SENSE = "::pattern";
const ANY_PATTERN = new RegExp(PATTERNS.join("|").replaceAll(SENSE, ""), "g");

const patternFor = (pattern) => pattern.replace(ANY_PATTERN, (part) => t(part + SENSE));

function partOfDay(hour) {
  if (hour < 12) return t("morning::clock");
  if (hour < 15) return t("midday::clock");
  return hour < 19 ? t("afternoon::clock") : t("night::clock");
}

function ages() {
  const units = {
    m: (count) => plural(count, "{count} minute ago", "{count} minutes ago"),
    h: (count) => plural(count, "{count} hour ago", "{count} hours ago"),
    d: (count) => plural(count, "{count} day ago", "{count} days ago"),
    M: (count) => plural(count, "{count} month ago", "{count} months ago"),
    y: (count) => plural(count, "{count} year ago", "{count} years ago"),
  };
  // moment names one of a unit by its letter, and several by the letter doubled.
  const doubled = Object.entries(units).map(([letter, words]) => [letter + letter, words]);
  const justNow = t("a few seconds ago");
  return {
    past: "%s",
    future: () => justNow,
    s: justNow,
    ...units,
    ...Object.fromEntries(doubled),
  };
}

const words = () => ({
  months: t(
    "January February March April May June July August September October November December",
  ).split(" "),
  monthsShort: t("Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec").split(" "),
  weekdays: t("Sunday Monday Tuesday Wednesday Thursday Friday Saturday").split(" "),
  weekdaysShort: t("Sun Mon Tue Wed Thu Fri Sat").split(" "),
  meridiem: partOfDay,
  relativeTime: ages(),
});

const defined = new Set([ENGLISH]);

/** The name of the moment locale for the reader's language. */
function localeIn(moment) {
  const language = currentLanguage();
  if (!defined.has(language)) {
    moment.defineLocale(language, words());
    // Defining one makes it the default, and dates that are stored or parsed must stay English.
    moment.locale(ENGLISH);
    defined.add(language);
  }
  return language;
}

module.exports = { localeIn, patternFor };
