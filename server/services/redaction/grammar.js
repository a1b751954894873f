// The sets of small words in words/grammar.txt, by name. GRAMMAR is all that only hold a sentence together.

const fs = require("node:fs");

const list = fs.readFileSync(require.resolve("./words/grammar.txt"), "utf8").replace(/^#.*/gm, "");
const sets = {};
for (const [, name, words] of list.matchAll(/\[(\w+)\]([^[]*)/g)) {
  sets[name] = new Set(words.match(/\S+/g));
}
const SMALL = ["AUXILIARIES", "BEFORE_A_THING", "STATE_LINKS", "PLACE_LINKS", "OTHERS"];

module.exports = { ...sets, GRAMMAR: new Set(SMALL.flatMap((name) => [...sets[name]])) };
