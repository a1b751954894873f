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

function numberPattern(phone) {
  const number = parsePhoneNumberFromString(phone, "SG")?.nationalNumber ?? phone;
  const digits = number.match(/\d/g) ?? [];
  if (digits.length < 7) return [];
  return new RegExp(`(?<!\\d)0?${digits.join(BETWEEN_DIGITS)}(?!\\d)`, "g");
}

class OwnerContacts {
  #mailboxes;
  #numbers;

  /** @param {string[]} contacts Emails and phone numbers. */
  constructor(contacts) {
    this.#mailboxes = new Set(contacts.map(mailboxOf));
    this.#numbers = contacts.filter((entry) => PHONE.test(entry)).flatMap(numberPattern);
  }

  /** @returns {number[][]} `[start, end]` of each mention in the folded text. */
  findIn(text) {
    const numbers = this.#numbers.flatMap((pattern) => [...text.lower.matchAll(pattern)]);
    return [
      ...findMailboxes(text, this.#mailboxes),
      ...numbers.map(({ 0: found, index }) => [index, index + found.length]),
    ];
  }
}

module.exports = { OwnerContacts, findMailboxes, isContact, mailboxOf };
