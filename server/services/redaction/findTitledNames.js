// Finds a title with a name, whoever it belongs to: "Mdm Lim", "Encik Ahmad bin Ali", "陈先生".

const { isCapitalised, isUpperCase, runsOn } = require("./splitWords");
const chinese = require("./words/chinese");
const { GRAMMAR_WORDS, isOrdinary } = require("./words/ordinary");
const { COMMON_NAMES, DOUBTFUL_TITLES, PARTICLES, TITLES } = require("./words/people");

const LONGEST_NAME = 6;
const AFTER_TITLE = /^(?:[.,'] {0,2}| {1,3}|[-_])$/;
const GLUED_TITLE = /^(?:mrs|mr|mdm|ms|dr)(?=..)/;

// Between a surname and its title may stand a given name, but not "my", "find" or "and".
const CHINESE_TITLED = new RegExp(
  `(?:${chinese.DOUBLE_SURNAMES.join("|")}|[${chinese.PLAIN_SURNAMES}])` +
    `(?:(?![我你他她的找请和跟是给问])\\p{sc=Han}){0,2} ?(?:${chinese.TITLES.join("|")})` +
    `|[${chinese.WORD_SURNAMES}] ?(?:${chinese.TITLES.join("|")})` +
    `|[${chinese.PLAIN_SURNAMES}](?:太|姐|总|师傅)|[老小阿][${chinese.PLAIN_SURNAMES}]`,
  "gu",
);

const isTitle = (word) => TITLES.has(word?.text) || DOUBTFUL_TITLES.has(word?.text);
const isInitial = (word) =>
  isUpperCase(word) &&
  (word.text.length === 1 || (word.text.length === 2 && !isOrdinary(word.text)));

/** Whether `word`, straight after `title`, is a name and not the rest of the sentence. */
function startsName(title, word) {
  // In capitals these are also mild steel, moisture resistant and the dining room.
  const shorthand = isUpperCase(title) && title.text.length === 2;
  if (!isOrdinary(word.text)) {
    if (TITLES.has(title.text) || COMMON_NAMES.has(word.text)) return true;
    return word.typed !== word.text || ["ms", "dr"].includes(title.typed.toLowerCase());
  }
  if (word.text.length === 1) return isUpperCase(word) && title.text !== "miss";
  if (GRAMMAR_WORDS.has(word.text)) return isCapitalised(word) && word.gap === " ";
  if (COMMON_NAMES.has(word.text)) return !shorthand || isUpperCase(word);
  if (TITLES.has(title.text)) return !shorthand && isCapitalised(word);
  return isCapitalised(title) && isCapitalised(word);
}

function continuesName(word, previous) {
  const afterInitial = previous.text.length === 1 && /^(?:\. ?|\/)$/.test(word.gap);
  if (!afterInitial && !runsOn(word)) return false;
  if (word.gap === "'" && word.text === "s") return false;
  if (isOrdinary(word.text)) return COMMON_NAMES.has(word.text) && isCapitalised(word);
  const expected = PARTICLES.has(previous.text) || isInitial(previous) || word.gap === "-";
  return expected || isCapitalised(word) || COMMON_NAMES.has(word.text);
}

/** The index of the last word of the name that starts at `first`. */
function endOfName(words, first) {
  let last = first;
  for (let i = first + 1; i < Math.min(words.length, first + LONGEST_NAME); i += 1) {
    const joins = PARTICLES.has(words[i].text) && /^[ /]$/.test(words[i].gap);
    if (joins && !["a", "so", "do", "la", "di"].includes(words[i].text)) continue;
    if (!continuesName(words[i], words[i - 1]) && !(isInitial(words[i]) && runsOn(words[i]))) break;
    last = i;
  }
  return last;
}

/** "MrTan" and "mdmlim", but not "drain". */
function isGluedName({ text, typed }) {
  const [title] = GLUED_TITLE.exec(text) ?? [];
  if (!title || isOrdinary(text)) return false;
  return COMMON_NAMES.has(text.slice(title.length)) || /^.[a-z]+[A-Z][a-z]/.test(typed);
}

function findTitledNames({ lower }, words) {
  const spans = [];
  for (let i = 0; i < words.length; i += 1) {
    const title = words[i];
    const next = words[i + 1];
    if (isGluedName(title)) {
      spans.push([title.start, words[endOfName(words, i)].end]);
    } else if (isTitle(title) && next && AFTER_TITLE.test(next.gap) && startsName(title, next)) {
      spans.push([title.start, words[endOfName(words, i + 1)].end]);
    }
  }
  for (const { 0: found, index } of lower.matchAll(CHINESE_TITLED)) {
    spans.push([index, index + found.length]);
  }
  return spans;
}

module.exports = { findTitledNames, isTitle };
