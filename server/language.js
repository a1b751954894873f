// The language of the request or letter under way. It is English unless something asks for another.

const { AsyncLocalStorage } = require("node:async_hooks");
const {
  ENGLISH,
  LANGUAGES,
  addLanguage,
  hasLanguage,
  takeLanguageFrom,
} = require("../rules/language");
const { LANGUAGE_HEADER } = require("../rules/languageHeader");

const current = new AsyncLocalStorage();
takeLanguageFrom(() => current.getStore() ?? ENGLISH);

function load(language) {
  const { translatorOf } = require("../rules/translator");
  const table = {
    ...require(`../rules/languages/${language}.json`),
    ...require(`./languages/${language}.json`),
  };
  addLanguage(language, translatorOf(language, table));
}

/** Runs `work`, and all that it awaits, in a language. One that we do not have is English. */
function inLanguage(asked, work) {
  const language = Object.hasOwn(LANGUAGES, asked) ? asked : ENGLISH;
  if (!hasLanguage(language)) load(language);
  const isAlready = language === (current.getStore() ?? ENGLISH);
  return isAlready ? work() : current.run(language, work);
}

const inLanguageOf = (req, work) => inLanguage(req.headers[LANGUAGE_HEADER], work);

module.exports = { inLanguage, inLanguageOf };
