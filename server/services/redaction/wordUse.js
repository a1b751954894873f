// Reads a word's neighbours to tell "paint mark" from "ask for Mark".

const grammar = require("./grammar");
const { isMalay, isRepairWord } = require("./vocabulary");

/** After the first word of a clause, these say that it is a person. */
const AFTER_A_PERSON =
  /^ (?:and (?:i|me)|is (?:my|our) (?:wife|husband|son|daughter|helper|maid|tenant|agent)|is (?:home|away)|(?:is |not )?at home|works (?:nights?|shifts?|from home))\b/;

/** Whether it does what only people do. */
const speaks = ({ before, after, following }) =>
  grammar.SPEECH.has(after?.text) || (!before && AFTER_A_PERSON.test(following));

const isAddressed = ({ before }) =>
  grammar.BEFORE_A_PERSON.has(before?.text) ||
  (["to", "from"].includes(before?.text) && grammar.BEFORE_TO_A_PERSON.has(before.before?.text));

/** A verb in the past is no sign of a thing: "door scratched mark", "Mark painted it". */
const isThing = (word) => Boolean(word) && isRepairWord(word.text) && !/...ed$/.test(word.text);

/** Whether a few `links` lead from the word, on one `side`, to a repair word. */
function leadsToRepair(word, side, links) {
  let next = word[side];
  if (side === "after" && next?.text === "the") return false;
  for (let steps = 0; steps < 3 && links.has(next?.text); steps += 1) next = next[side];
  return Boolean(next) && next !== word[side] && isRepairWord(next.text);
}

const isDate = ({ text, before, preceding, following }) =>
  grammar.MONTHS.has(text) &&
  (grammar.BEFORE_A_MONTH.has(before?.text) ||
    /(?<!\d)\d\d?(?:st|nd|rd|th)?[ -]?$/.test(preceding) ||
    /^ (?:20)?\d\d?(?!\d| ?[ap]m)/.test(following));

function isUsedAsGrammar(word) {
  const { after } = word;
  if (word.standsOut || !after) return false;
  const leadsVerb = grammar.AUXILIARIES.has(after.text)
    ? after.text !== "not"
    : /...(?:ed|[^s]s)$/.test(after.text);
  const leadsPlace = grammar.PLACE_LINKS.has(after.text) && after.after;
  return !leadsVerb && !leadsPlace && !["and", "or"].includes(after.text);
}

/** Whether the words around it show that a word is not a person. With no sign either way, it is one. */
function isUsedAsWord(word) {
  const { before, after } = word;
  if (speaks(word) || (word.possessive && before?.text !== "the")) return false;
  if (isDate(word)) return true;
  // The next word is then a verb: "Tan cut a finger".
  if (!before && isThing(after) && ["a", "the", "my"].includes(after.after?.text)) return false;
  if (grammar.GRAMMAR.has(word.text)) return isUsedAsGrammar(word);
  if (isThing(after)) return true;
  if (isAddressed(word)) return false;
  if (word.standsOut) return isThing(before) && before.capitalised;
  return (
    (isMalay(word.text) && [before, after].some((other) => other && isMalay(other.text))) ||
    isThing(before) ||
    grammar.BEFORE_A_THING.has(before?.text) ||
    ["before", "after"].some((side) =>
      [grammar.STATE_LINKS, grammar.PLACE_LINKS].some((links) => leadsToRepair(word, side, links)),
    )
  );
}

/** Whether a word stands where a name would. */
const isPlacedAsName = (word) =>
  word.standsOut ||
  word.possessive ||
  isAddressed(word) ||
  speaks(word) ||
  (!word.before && !word.after) ||
  ["will", "can"].includes(word.after?.text);

module.exports = { isAddressed, isPlacedAsName, isThing, isUsedAsWord, speaks };
