// One owner's name in a script that puts spaces between words, and the places where it appears.

const { isTitle } = require("./findTitledNames");
const meansPerson = require("./meansPerson");
const { isCapitalised, isUpperCase, runsOn, splitWords } = require("./splitWords");
const { SET_PHRASE, isOrdinary, isRepairWord } = require("./words/ordinary");
const { COMPANY_WORDS, PARTICLES } = require("./words/people");

const LONGEST_WORD = 48;
const BESIDE = /^[ \t()[\]"'_/@-]{1,4}$|^\.$/;
const INFLECTED_SCRIPT = /^\p{sc=Tamil}/u;

// What a word of the text is to the name.
const CERTAIN = "certain"; // the person wherever it stands
const DOUBTFUL = "doubtful"; // also an ordinary word
const ATTACHED = "attached"; // an initial, particle or "Pte Ltd": nothing by itself

const isDoubtful = (part) => part === "tan" || isOrdinary(part);

class SpacedName {
  #parts = new Set();
  #attached = new Set();
  #initials = new Set();
  #stems = [];

  /** @param {{ cased: string, lower: string }} name Folded. */
  constructor(name) {
    const words = splitWords(name).filter(({ text }) => text !== "and" && text !== "the");
    for (const [i, word] of words.entries()) {
      const { text } = word;
      const inside = i > 0 && i < words.length - 1;
      // "Bin", "Le" and "Do" are names in their own right at either end of one.
      const particle = PARTICLES.has(text) && inside && !isCapitalised(word);
      if (word.gap === "'" && i > 0) this.#parts.add(words[i - 1].text + text);
      if (isTitle(word) && i === 0 && words.length > 1) continue;
      if (text.length === 1 || particle || COMPANY_WORDS.has(text)) this.#attached.add(text);
      else this.#parts.add(text);
    }

    const letters = [...this.#parts].map((part) => part[0]).join("");
    for (let i = 0; i < letters.length; i += 1) {
      for (const length of [1, 2, 3]) this.#initials.add(letters.slice(i, i + length));
    }
    // Tamil joins its endings to a name, in place of its closing mark or its closing "m".
    this.#stems = [...this.#parts]
      .filter((part) => INFLECTED_SCRIPT.test(part))
      .map((part) => part.replace(/(?<=.{5})\u0bae\u0bcd$|\u0bcd$/, ""));
  }

  /** Whether `text` is parts of the name run together, in any order: "weiming", "tanwm". */
  #isRunTogether(text) {
    if (text.length > LONGEST_WORD || ![...this.#parts].some((part) => text.includes(part))) {
      return false;
    }
    const reached = new Set([0]);
    for (const from of reached) {
      for (const piece of [...this.#parts, ...this.#attached, ...this.#initials]) {
        const enough = piece.length > 1 || text.length > 5;
        if (enough && text.startsWith(piece, from)) reached.add(from + piece.length);
      }
    }
    return reached.has(text.length);
  }

  /** "Ben" for Benjamin. Only the capital tells it from the start of any other word. */
  #isShortForm(word) {
    if (word.text.length < 3 || !isCapitalised(word) || isRepairWord(word.text)) return false;
    return [...this.#parts].some((part) => part.length > 4 && part.startsWith(word.text));
  }

  #kindOf(word) {
    const { text } = word;
    if (this.#parts.has(text)) return isDoubtful(text) ? DOUBTFUL : CERTAIN;
    if (this.#attached.has(text) || (this.#initials.has(text) && isUpperCase(word)))
      return ATTACHED;
    const named =
      this.#isRunTogether(text.replace(/^(?:mrs|mr|mdm|ms)(?=..)/, "")) ||
      (text.length > 3 && text.endsWith("s") && this.#isRunTogether(text.slice(0, -1))) ||
      this.#isShortForm(word) ||
      this.#stems.some((stem) => text.startsWith(stem));
    if (!named) return null;
    return isOrdinary(text) ? DOUBTFUL : CERTAIN;
  }

  /** Marks a part that the text splits and the owner did not: "Wei Ming" for Weiming. */
  #markSplitParts(words, kinds) {
    for (let first = 0; first < words.length - 1; first += 1) {
      let joined = words[first].text;
      for (let last = first + 1; last < first + 3 && runsOn(words[last]); last += 1) {
        joined += words[last].text;
        if (!this.#parts.has(joined)) continue;
        const pieces = words.slice(first, last + 1);
        const named = pieces.some((word) => !isOrdinary(word.text) || isCapitalised(word));
        if (named) kinds.fill(CERTAIN, first, last + 1);
      }
    }
  }

  /** @returns {number[][]} `[start, end]` of each mention among the `words` of folded `text`. */
  findIn(text, words) {
    const kinds = words.map((word) => {
      const kind = this.#kindOf(word);
      const phrase =
        kind === CERTAIN && SET_PHRASE.test(text.lower.slice(word.start, word.end + 8));
      return phrase ? null : kind;
    });
    this.#markSplitParts(words, kinds);

    const spans = [];
    for (let first = 0; first < words.length; first += 1) {
      if (!kinds[first]) continue;
      let last = first;
      while (kinds[last + 1] && standsBeside(words[last], words[last + 1])) last += 1;
      const span = mentionIn({ text, words, kinds }, first, last);
      if (span) spans.push(span);
      first = last;
    }
    return spans;
  }
}

/** A comma or full stop parts two words, except in "Low, Mei Ling" and "W. M. Tan". */
function standsBeside(previous, word) {
  if (word.gap === "'" && word.text === "s") return false;
  if (word.gap === ", ") return previous.typed !== previous.text && word.typed !== word.text;
  return BESIDE.test(word.gap) || (word.gap === ". " && previous.text.length === 1);
}

/** The span of neighbouring parts `first` to `last`, if together they are the person. */
function mentionIn({ text, words, kinds }, first, last) {
  const loose = (i) => kinds[i] === ATTACHED && words[i].typed === words[i].text;
  while (first < last && loose(first) && words[first + 1].gap !== "'") first += 1;
  while (last > first && loose(last) && !COMPANY_WORDS.has(words[last].text)) last -= 1;

  const distinct = new Set();
  let person = false;
  for (let i = first; i <= last && !person; i += 1) {
    if (kinds[i] !== ATTACHED || COMPANY_WORDS.has(words[i].text)) distinct.add(words[i].text);
    const mayStandAlone = kinds[i] === DOUBTFUL || (words[i].text.length > 1 && !loose(i));
    person = kinds[i] === CERTAIN || (mayStandAlone && meansPerson(words, i, text));
  }
  const paired = distinct.size > 1 && kinds.slice(first, last + 1).includes(DOUBTFUL);
  if (!person && !paired) return null;
  const titled = isTitle(words[first - 1]) && /^\.? ?$/.test(words[first].gap);
  return [words[titled ? first - 1 : first].start, words[last].end];
}

module.exports = SpacedName;
