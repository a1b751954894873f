// Looks sentences up in one language's table, with i18next choosing the plural form.

const { createInstance } = require("i18next");
const { termKey } = require("./language");

const TERM = termKey("");

/** For `addLanguage`. Keys are whole sentences, so none of their characters is a separator. */
function translatorOf(language, table) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: { [language]: { translation: table } },
    fallbackLng: false,
    keySeparator: false,
    nsSeparator: false,
    initAsync: false,
    showSupportNotice: false,
  });
  return {
    /** The sentence with its placeholders unfilled, or undefined. */
    translate: (key, count) =>
      Object.hasOwn(table, key) ? i18n.t(key, { count, skipInterpolation: true }) : undefined,
    terms: Object.entries(table)
      .filter(([key]) => key.endsWith(TERM))
      .map(([key, translated]) => [key.slice(0, -TERM.length), translated]),
  };
}

module.exports = { translatorOf };
