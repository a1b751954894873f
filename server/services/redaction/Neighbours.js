// Every owner of a development, for notes that name someone from another unit. Among thousands of
// names almost any short word is somebody's, so only a plain mention counts. A search costs the
// same however many owners there are.

const { isTitle } = require("./findTitledNames");
const foldText = require("./foldText");
const { findMailboxes, isContact, mailboxOf } = require("./OwnerContacts");
const { isCapitalised, isUpperCase, runsOn, splitWords } = require("./splitWords");
const { WORD_NAMES } = require("./words/chinese");
const { SET_PHRASE, isOrdinary } = require("./words/ordinary");
const { COMPANY_WORDS, PARTICLES } = require("./words/people");

const CHINESE_RUN = /\p{sc=Han}{2,}/gu;
const CHINESE_NAME_LENGTHS = [4, 3, 2];

/** "Aminah", "AMINAH" and scripts with no capitals, but not a short form such as "LAN". */
const isWrittenAsName = (word) =>
  isCapitalised(word) || (isUpperCase(word) && word.text.length > 3) || !/^[a-z]/.test(word.text);

class Neighbours {
  #known = new Set();
  #words = new Set();
  #pairs = new Set();
  #chinese = new Set();
  #givenNames = new Set();
  #mailboxes = new Set();

  /** Learns names and emails. Those that it has already cost nothing. */
  learn(entries) {
    for (const entry of entries) {
      if (this.#known.has(entry)) continue;
      this.#known.add(entry);
      if (isContact(entry)) this.#mailboxes.add(mailboxOf(entry));
      else this.#learnName(foldText(entry));
    }
    return this;
  }

  #learnName(name) {
    const words = splitWords(name).filter((word) => !isTitle(word));
    const isCompany = words.some(({ text }) => COMPANY_WORDS.has(text));
    const parts = words
      .map(({ text }) => text)
      .filter((text) => text.length > 1 && !PARTICLES.has(text) && text !== "and");
    for (const part of parts) {
      if (!isCompany && part.length > 2 && !isOrdinary(part)) this.#words.add(part);
      for (const other of parts) if (other !== part) this.#pairs.add(`${part} ${other}`);
    }
    for (const run of name.lower.match(CHINESE_RUN) ?? []) {
      if (!WORD_NAMES.has(run)) this.#chinese.add(run);
      if (run.length === 3 && !WORD_NAMES.has(run.slice(1))) this.#givenNames.add(run.slice(1));
    }
  }

  /** Two parts of one name, unless they also read as plain words: "low wall", "tan wood". */
  #isPair(first, second) {
    if (!runsOn(second) || !this.#pairs.has(`${first.text} ${second.text}`)) return false;
    const plain = [first, second].every(({ text }) => text === "tan" || isOrdinary(text));
    return !plain || (isCapitalised(first) && isCapitalised(second));
  }

  #standsAlone(word, { lower }) {
    if (!this.#words.has(word.text) || !isWrittenAsName(word)) return false;
    return !SET_PHRASE.test(lower.slice(word.start, word.end + 8));
  }

  #findChinese({ lower }) {
    const spans = [];
    for (const { 0: run, index } of lower.matchAll(CHINESE_RUN)) {
      // Inside a sentence, the two characters of a given name may belong to different words.
      if (this.#givenNames.has(run)) spans.push([index, index + run.length]);
      for (let at = 0; at < run.length - 1; at += 1) {
        const name = CHINESE_NAME_LENGTHS.map((length) => run.slice(at, at + length)).find(
          (candidate) => this.#chinese.has(candidate),
        );
        if (name) spans.push([index + at, index + at + name.length]);
      }
    }
    return spans;
  }

  /** @returns {number[][]} `[start, end]` of each mention among the `words` of folded `text`. */
  findIn(text, words) {
    const spans = [...this.#findChinese(text), ...findMailboxes(text, this.#mailboxes)];
    for (const [i, word] of words.entries()) {
      const start =
        word.gap === "'" && words[i - 1]?.text.length === 1 ? word.start - 2 : word.start;
      if (this.#isPair(word, words[i + 1])) spans.push([start, words[i + 1].end]);
      else if (this.#standsAlone(word, text)) spans.push([start, word.end]);
    }
    return spans;
  }
}

module.exports = Neighbours;
