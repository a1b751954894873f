// Keeps the translation files in step with the source. See docs/maintainers.md#languages.
//   languages.js [PATH...]   lists what is missing or wrong, in the files under those paths
//   languages.js merge       adds the rows on stdin: English | Chinese | Malay | Tamil | Bengali
//   languages.js prune       removes what the source no longer says

const fs = require("node:fs");
const { findBareEnglish } = require("./languages/bareEnglish");
const { findSentences } = require("./languages/sentences");
const { TRANSLATED, problemsOf, readBoth, sentenceOf, writeBoth } = require("./languages/tables");

const sentences = findSentences();

function list(paths) {
  const isAskedFor = (file) => paths.length === 0 || paths.some((path) => file.includes(path));
  const lines = new Set();
  for (const { kind, language, key } of problemsOf(sentences)) {
    const { file = "", one } = sentences.get(sentenceOf(key)) ?? {};
    if (!isAskedFor(file)) continue;
    const label = { missing: one ? "missing plural" : kind, placeholders: `${kind} (${language})` };
    lines.add(`${label[kind] ?? kind}: ${sentenceOf(key)}`);
  }
  for (const { file, text } of findBareEnglish().filter(({ file }) => isAskedFor(file))) {
    lines.add(`not given to t, in ${file}: ${text}`);
  }
  console.log([...lines].join("\n") || "Every sentence is translated.");
}

/** A plural's cell may be "singular // plural". An empty cell keeps what is there. */
function merge(text) {
  const rows = text
    .split("\n")
    .filter((line) => line.trim())
    .map((line) => line.split("|").map((cell) => cell.trim()));
  const whole = rows.filter((cells) => cells.length === TRANSLATED.length + 1);
  TRANSLATED.forEach((language, column) => {
    const table = readBoth(language);
    for (const [key, ...cells] of whole.filter((row) => row[column + 1])) {
      const [other, one] = cells[column].split(" // ").reverse();
      Object.assign(table, { [key]: other }, one && { [`${key}_one`]: one });
    }
    writeBoth(language, table, sentences);
  });
  for (const row of rows) {
    if (!whole.includes(row)) console.error(`Skipped, since it needs five cells: ${row[0]}`);
    else if (!sentences.has(row[0])) console.error(`Added, but not in the source: ${row[0]}`);
  }
}

function prune() {
  for (const language of TRANSLATED) {
    const used = Object.entries(readBoth(language)).filter(([key]) =>
      sentences.has(sentenceOf(key)),
    );
    writeBoth(language, Object.fromEntries(used), sentences);
  }
}

const [command] = process.argv.slice(2);
if (command === "merge") merge(fs.readFileSync(0, "utf8"));
else if (command === "prune") prune();
else list(process.argv.slice(2));
