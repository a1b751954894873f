// Decides, for each word, whether it is known to be harmless. Those that are not are hidden.

const { BEFORE_A_PERSON, DOUBTFUL_TITLES, GRAMMAR, MONTHS, TITLES } = require("./grammar");
const isTypo = require("./isTypo");
const splitWords = require("./splitWords");
const { isCommon, isLikelyName, isMalay, isName, isRepairWord, isWord } = require("./vocabulary");
const { isAddressed, isPlacedAsName, isThing, isUsedAsWord, speaks } = require("./wordUse");

const isRepairLanguage = (text) => isRepairWord(text) || GRAMMAR.has(text) || MONTHS.has(text);
const isTitle = (word) =>
  !word?.accented && (TITLES.has(word?.text) || DOUBTFUL_TITLES.has(word?.text));
const isCounted = ({ gap, capitalised }) => !capitalised && /(?<!\d)\d\d? ?$/.test(gap);

/** The neighbour with which a word makes up part of one of these people's names. */
function partnerOf({ text, before, after }, { pairs }) {
  if (pairs.has(`${before?.text} ${text}`)) return before;
  return pairs.has(`${text} ${after?.text}`) ? after : undefined;
}

class WordFinder {
  constructor(folded, { people, neighbours, catalogue }) {
    Object.assign(this, { folded, people, neighbours, catalogue, words: splitWords(folded) });
  }

  #isName = (text) => isName(text) || this.neighbours.words.has(text);

  /** A word of one of the unit's people, unless it is a repair word used as one. */
  isOwn(word) {
    if (!this.people.words.has(word.text)) return false;
    if (!isRepairLanguage(word.text) || partnerOf(word, this.people)) return true;
    // A room or a category can be a single word: "Hall", "Wall".
    if (this.folded.lower === word.text) return isLikelyName(word.text);
    const isObject = isAddressed(word) || ["and", "to"].includes(word.before?.text);
    return !isUsedAsWord(word) || (GRAMMAR.has(word.text) && (isObject || word.text === "he"));
  }

  isTitled(word, title) {
    if (!isTitle(title) || !/^[. ]{1,3}$/.test(word.gap)) return false;
    if (!isWord(word.text)) return this.#isDoubtful(word) || TITLES.has(title.text);
    if (word.capitalised && title.capitalised) return true;
    const plain = GRAMMAR.has(word.text) || isUsedAsWord(word);
    return !plain && (TITLES.has(title.text) ? this.#isName(word.text) : isLikelyName(word.text));
  }

  /** A word on no list passes only as a slip for one that is, where a name would not stand. */
  #isSlip(word) {
    const { text } = word;
    if ([text, text.replace(/s$/, "")].some(this.#isName)) return false;
    if (this.catalogue.has(text) || (word.inCode && text.length < (word.upperCase ? 5 : 4)))
      return true;
    return (!isPlacedAsName(word) || isUsedAsWord(word)) && isTypo(text);
  }

  /** The commoner a word is, and the less common as a name, the more it takes to hide it. */
  #isDoubtful(word) {
    const { text } = word;
    // "Façade" is a repair word, but "Băng" is not "bang".
    if (word.accented && !(isRepairWord(text) && text.length > 4)) return true;
    if (/^[a-z]$/.test(text)) return false;
    if (!isWord(text)) return !this.#isSlip(word);
    if (isUsedAsWord(word) || (isCommon(text) && isCounted(word))) return false;
    if (isLikelyName(text)) return !isRepairWord(text) || word.capitalised || isPlacedAsName(word);
    if (GRAMMAR.has(text) || BEFORE_A_PERSON.has(text)) return false;
    if (isMalay(text) && isAddressed(word) && !isMalay(word.before.text)) return true;
    const isPerson = speaks(word) || (word.possessive && word.before?.text !== "the");
    const isCalled = isAddressed(word) && !["with", "for", "by"].includes(word.before.text);
    if (!this.#isName(text)) return !isCommon(text) && (isPerson || word.standsOut || isCalled);
    if (isRepairWord(text))
      return speaks(word) || (word.standsOut && (isAddressed(word) || word.possessive));
    return !isCommon(text) || word.standsOut || isPerson;
  }

  /** Whether a word that would pass alone is more of the name beside it: "Jason Low", "K. Raman". */
  #continues(word, name) {
    const [first, second] = word.start < name.start ? [word, name] : [name, word];
    if (word.text.length === 1) {
      const isInitial = word.upperCase && (second.gap[0] === "." || !"ai".includes(word.text));
      return isInitial && (word === first ? /^\.? ?$/ : /^ $/).test(second.gap);
    }
    if (first.after !== second) return false;
    if (GRAMMAR.has(word.text))
      return word === second && word.standsOut && name.capitalised && this.#isName(word.text);
    if (second.gap === "-" && !isRepairWord(word.text)) return true;
    if (isTitle(word)) return word === first && (TITLES.has(word.text) || word.capitalised);
    // What was hidden may only be a bad typo, which says nothing about its neighbours.
    if (!name.capitalised && !name.accented && !this.#isName(name.text))
      return isLikelyName(word.text) && !isThing(word.after);
    if (word.standsOut || isLikelyName(word.text)) return true;
    if (!isCommon(word.text) || isMalay(word.text)) return !word.inCode && !isUsedAsWord(word);
    if (!this.#isName(word.text) || BEFORE_A_PERSON.has(word.text)) return false;
    if (word === first) return !isRepairWord(word.text) && (!word.before || isAddressed(word));
    return !name.possessive && !speaks(name) && !isThing(word.after);
  }

  /** Every word that may be part of somebody's name. */
  doubtful() {
    const { words } = this;
    const found = new Set();
    for (const [at, word] of words.entries()) {
      const isNeighbour = word.capitalised && partnerOf(word, this.neighbours)?.capitalised;
      if (this.isTitled(word, words[at - 1])) found.add(words[at - 1]).add(word);
      else if (this.isOwn(word) || isNeighbour || (!isTitle(word) && this.#isDoubtful(word)))
        found.add(word);
    }
    for (const order of [words, words.toReversed()]) {
      for (const [at, word] of order.entries()) {
        if (found.has(order[at - 1]) && this.#continues(word, order[at - 1])) found.add(word);
      }
    }
    return [...found];
  }
}

/**
 * @returns {{ own: number[][], doubtful: number[][] }} `[start, end]` of the unit's people's names in
 *   the folded text, and of every word that may be anybody's.
 */
module.exports = function findWords(folded, known) {
  const finder = new WordFinder(folded, known);
  // The digits of "weiming88" go with it, and so does the dot of a title or an initial.
  const tailOf = (word) => (isTitle(word) || word.text.length === 1 ? /^\.?/ : /^\d{0,6}/);
  const spanOf = (word) => [word.start, word.end + tailOf(word).exec(word.following)[0].length];
  return {
    own: finder.words.filter((word) => finder.isOwn(word)).map(spanOf),
    doubtful: finder.doubtful().map(spanOf),
  };
};
