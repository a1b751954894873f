// Reads, checks and writes the translation files. A key ending in "_one" is a plural's singular.

const fs = require("node:fs");
const path = require("node:path");
const { ENGLISH, LANGUAGES } = require("../../rules/language");
const { ROOT } = require("./sentences");

const TRANSLATED = Object.keys(LANGUAGES).filter((language) => language !== ENGLISH);
const FOLDERS = { app: "rules/languages", server: "server/languages" };
// In the others a noun does not change after a number.
const WITH_SINGULAR = ["ta"];
// Always the last line, so that every other ends in a comma and git can merge by union.
const ABOUT = { _about: "Model-made. To correct a line, see Languages in docs/maintainers.md." };

const fileOf = (side, language) => path.join(ROOT, FOLDERS[side], `${language}.json`);
const sentenceOf = (key) => key.replace(/_one$/, "");

function readTable(side, language) {
  const table = JSON.parse(fs.readFileSync(fileOf(side, language), "utf8"));
  delete table._about;
  return table;
}

const readBoth = (language) => ({
  ...readTable("server", language),
  ...readTable("app", language),
});

/** Each line goes to the file of the side that uses it. */
function writeBoth(language, table, sentences) {
  for (const side of Object.keys(FOLDERS)) {
    const lines = Object.keys(table)
      .filter((key) => (sentences.get(sentenceOf(key))?.side ?? "app") === side)
      .sort()
      .map((key) => [key, table[key]]);
    const json = JSON.stringify({ ...Object.fromEntries(lines), ...ABOUT }, null, 2);
    fs.writeFileSync(fileOf(side, language), `${json}\n`);
  }
}

const slotsOf = (text) => [...new Set(text.match(/\{\w+\}/g))].sort();

/** A singular may leave out its count. */
function sameSlots(key, text) {
  const needed = (slot) => !key.endsWith("_one") || slot !== "{count}";
  return slotsOf(key).filter(needed).join() === slotsOf(text).filter(needed).join();
}

/** @returns {{ kind: "missing"|"placeholders"|"unused", language, key }[]} */
function problemsOf(sentences) {
  return TRANSLATED.flatMap((language) => {
    const tables = { app: readTable("app", language), server: readBoth(language) };
    const missing = [...sentences.values()].flatMap(({ key, one, side }) =>
      [key, ...(one && WITH_SINGULAR.includes(language) ? [`${key}_one`] : [])].filter(
        (form) => !tables[side][form],
      ),
    );
    const keys = Object.keys(tables.server);
    return Object.entries({
      missing,
      placeholders: keys.filter((key) => !sameSlots(key, tables.server[key])),
      unused: keys.filter((key) => !sentences.has(sentenceOf(key))),
    }).flatMap(([kind, found]) => found.map((key) => ({ kind, language, key })));
  });
}

module.exports = { TRANSLATED, sentenceOf, readBoth, writeBoth, problemsOf };
