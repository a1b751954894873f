// Some people's names, emails and phone numbers, in the forms that masking looks for. A search for
// names costs the same however many people there are.

const { parsePhoneNumberFromString } = require("libphonenumber-js/min");
const foldText = require("./foldText");
const { DOUBTFUL_TITLES } = require("./grammar");
const splitWords = require("./splitWords");
const { isCommon } = require("./vocabulary");

const EMAIL = /^([^\s@+]+)[^\s@]*@[^\s@]+\.[^\s@]+$/;
const PHONE = /[+(\d][\d ()+.-]{5,}\d/g;
const HANDLE = /[a-z0-9]+(?:[._-][a-z0-9]+)*/g;
const HANDLE_ENDING = /[._-][a-z0-9]+$|(?<=[a-z])\d+$/;
const NOBODY = new Set([...DOUBTFUL_TITLES, "and", "or", "of"]);
const digitsOf = (text) => text.replace(/\D/g, "");

class People {
  #learnt = new Set();
  #mailboxes = new Set();
  #numbers = [];

  /** Each word of each name, and each two that follow one another, run together. */
  words = new Set();
  /** Two words that follow one another in a name, with a space between. */
  pairs = new Set();
  /** Chinese names, whole and without their surnames. */
  chineseNames = new Set();
  chineseSurnames = new Set();

  /** Learns names, emails and phone numbers. Those that it has already cost nothing. */
  learn(entries) {
    for (const entry of entries) {
      if (!entry || this.#learnt.has(entry)) continue;
      this.#learnt.add(entry);
      const folded = foldText(entry);
      if (EMAIL.test(entry)) this.#learnMailbox(EMAIL.exec(folded.lower)?.[1] ?? "");
      else this.#learnName(folded);
      this.#numbers.push(...(folded.lower.match(PHONE) ?? []));
    }
    return this;
  }

  #learnMailbox(mailbox) {
    if (/[a-z]/.test(mailbox) && mailbox.length > 3 && !isCommon(mailbox))
      this.#mailboxes.add(mailbox);
  }

  #learnName(name) {
    const parts = splitWords(name)
      // The "bin" in the middle of a Malay name only joins it.
      .filter(({ text, before, after }) => !(text === "bin" && before && after))
      .map(({ text }) => text)
      .filter((text) => text.length > 1 && !NOBODY.has(text));
    for (const [at, part] of parts.entries()) {
      this.words.add(part);
      if (at === 0) continue;
      this.words.add(parts[at - 1] + part);
      this.pairs.add(`${parts[at - 1]} ${part}`);
    }
    for (const run of name.lower.match(/\p{sc=Han}(?: ?\p{sc=Han}){0,3}/gu) ?? []) {
      const letters = [...run.replaceAll(" ", "")];
      const surname = letters.splice(0, letters.length === 4 ? 2 : 1).join("");
      this.chineseSurnames.add(surname);
      this.chineseNames.add(surname + letters.join("")).add(letters.join(""));
    }
  }

  /** `[start, end]` of each email without its domain, with any ending such as "_sg". */
  findMailboxes({ lower }) {
    const isKnown = (form) => this.#mailboxes.has(form);
    return [...lower.matchAll(HANDLE)]
      .filter(([handle]) => isKnown(handle) || isKnown(handle.replace(HANDLE_ENDING, "")))
      .map(({ 0: handle, index }) => [index, index + handle.length]);
  }

  hasNumberWith(digits) {
    return this.#numbers.some((phone) => digitsOf(phone).includes(digits));
  }

  /** `[start, end]` of each phone number, even where it reads as sizes. */
  findNumbers({ lower }) {
    const digits = digitsOf(lower);
    if (digits.length < 7) return [];
    return this.#numbers
      .map((phone) => parsePhoneNumberFromString(phone, "SG")?.nationalNumber ?? digitsOf(phone))
      .filter((number) => number.length >= 7 && digits.includes(number))
      .flatMap((number) => [...lower.matchAll(new RegExp([...number].join("\\D{0,6}"), "g"))])
      .map(({ 0: found, index }) => [index, index + found.length]);
  }
}

module.exports = People;
