// Puts a sentence in the reader's language. The English sentence is its own key, so English needs
// no file and no library. See docs/maintainers.md#languages.

const { formatCount } = require("./wording");

const ENGLISH = "en";

/** Each under its own name, which is how its readers look for it. */
const LANGUAGES = { en: "English", zh: "简体中文", ms: "Bahasa Melayu", ta: "தமிழ்", bn: "বাংলা" };

const translators = new Map();
let languageNow = () => ENGLISH;

/** Takes what translator.js makes. */
const addLanguage = (language, translator) => translators.set(language, translator);

const hasLanguage = (language) => language === ENGLISH || translators.has(language);

/** The app has one language at a time, and the server one for each request or letter. */
function takeLanguageFrom(source) {
  languageNow = source;
}

const currentLanguage = () => languageNow();

/** For records and documents, which read the same whoever prints them. `write` must not be async. */
function inEnglish(write) {
  const source = languageNow;
  languageNow = () => ENGLISH;
  try {
    return write();
  } finally {
    languageNow = source;
  }
}

const lookUp = (key, count) => translators.get(languageNow())?.translate(key, count);

/** In one pass, so that a value which looks like a placeholder stays as it was typed. */
const fill = (sentence, values) =>
  values ? sentence.replace(/\{(\w+)\}/g, (slot, name) => values[name] ?? "") : sentence;

/** "Open::status" reads "Open" in English, and is translated apart from the verb. */
const withoutSense = (key) => key.replace(/::[\w ]+$/, "");

/** `t("Case {number}", { number })`. Never give it text that a user typed as the sentence. */
const t = (sentence, values) =>
  sentence && fill(lookUp(sentence) ?? withoutSense(sentence), values);

/** `plural(days, "{count} day left", "{count} days left")`. */
const plural = (count, one, other, values) =>
  fill(lookUp(other, count) ?? withoutSense(count === 1 ? one : other), {
    count: formatCount(count),
    ...values,
  });

/** Marks a sentence in a table, to go through `t` where it is shown. */
const msg = (sentence) => sentence;

const termKey = (english) => `${english}::term`;

/** A room, category or item. The starter catalogue's are translated, and a site's own are not. */
const term = (english) => english && (lookUp(termKey(english)) ?? english);

/** `[english, translated]` for each room, category and item that has a translation. */
const translatedTerms = () => translators.get(languageNow())?.terms ?? [];

module.exports = {
  ENGLISH,
  LANGUAGES,
  addLanguage,
  hasLanguage,
  takeLanguageFrom,
  currentLanguage,
  inEnglish,
  t,
  plural,
  msg,
  term,
  termKey,
  translatedTerms,
};
