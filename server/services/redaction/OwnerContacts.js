// The emails and phone numbers that a unit's owners registered. Knowing them finds the spellings
// that no general rule could: a mailbox without its domain, or a number that reads as two sizes.

const { parsePhoneNumberFromString } = require("libphonenumber-js/min");
const { isOrdinary } = require("./words/ordinary");
const { ROLE_MAILBOXES } = require("./words/people");

const EMAIL = /^([^\s@+]+)[^\s@]*@[^\s@]+\.[^\s@]+$/;
const PHONE = /^[+(\d][\d ()+.-]{6,}$/;
const HANDLE = /[a-z0-9]+(?:[._-][a-z0-9]+)*/g;
const ENDING = /[._-][a-z0-9]+$|(?<=[a-z])\d+$/;
const BETWEEN_DIGITS = "[ ().-]{0,3}";

const isContact = (entry) => EMAIL.test(entry) || PHONE.test(entry);

/** The part of an email before the "@", if it could only mean its holder. */
function mailboxOf(entry) {
  const mailbox = EMAIL.exec(entry)?.[1].toLowerCase() ?? "";
  const isCommon = /^\d*$/.test(mailbox) || isOrdinary(mailbox) || ROLE_MAILBOXES.has(mailbox);
  return mailbox.length < 4 || isCommon ? null : mailbox;
}

/** `[start, end]` of each of a set of `mailboxes` in the folded text, with any ending such as "_sg". */
const findMailboxes = ({ lower }, mailboxes) =>
  [...lower.matchAll(HANDLE)]
    .filter(([handle]) => mailboxes.has(handle) || mailboxes.has(handle.replace(ENDING, "")))
    .map(({ 0: handle, index }) => [index, index + handle.length]);

const digitsIn = (text) => text.replace(/\D/g, "");

const nationalNumber = (phone) =>
  parsePhoneNumberFromString(phone, "SG")?.nationalNumber ?? digitsIn(phone);

const patternOf = (number) =>
  new RegExp(`(?<!\\d)0?${[...number].join(BETWEEN_DIGITS)}(?!\\d)`, "g");

class OwnerContacts {
  #mailboxes;
  #numbers;

  /** @param {string[]} contacts Emails and phone numbers. */
  constructor(contacts) {
    this.#mailboxes = new Set(contacts.map(mailboxOf));
    this.#numbers = contacts
      .filter((entry) => PHONE.test(entry))
      .map(nationalNumber)
      .filter((number) => number.length >= 7);
  }

  /** @returns {number[][]} `[start, end]` of each mention in the folded text. */
  findIn(text) {
    // Compiling a pattern costs more than all the rest of masking, so it is done only for a likely match.
    const digits = digitsIn(text.lower);
    const numbers = this.#numbers
      .filter((number) => digits.includes(number))
      .flatMap((number) => [...text.lower.matchAll(patternOf(number))]);
    return [
      ...findMailboxes(text, this.#mailboxes),
      ...numbers.map(({ 0: found, index }) => [index, index + found.length]),
    ];
  }
}

module.exports = { OwnerContacts, findMailboxes, isContact, mailboxOf };
