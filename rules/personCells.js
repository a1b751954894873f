// The ways that a list names the people on one line: in columns of their own, or sharing a cell.

const { emailProblem } = require("./inputs");
const { LIMITS } = require("./limits");
const { NOT_UTF8, quoted } = require("./pastedTable");
const { MOST_ON_A_LINE } = require("./tableHeader");

const WHICH = "(main|primary|first|second|joint|co)?";
const PERSON = `${WHICH}((home)?owner|purchaser|buyer|resident|customer|spouse|contact(?=name|person|email))s?`;
const EMAIL = "email(s|address|addresses|id)?";
const PHONE = "(mobile|hand|cell|tele|home|office)?(phone|mobile|hp|tel|contact|whatsapp)";
/** A sales list also names people who must not be invited. */
const NOT_THEIRS = "(?!.*(agen[tc]|solicitor|law|bank|tenant|sales))";

const PERSON_COLUMNS = {
  headings: {
    email: [
      new RegExp(`^(${PERSON})?${EMAIL}$|^${EMAIL}(of)?${PERSON}$`),
      new RegExp(`^${NOT_THEIRS}[a-z]{0,12}${EMAIL}$`),
      /^mail$/,
    ],
    name: [
      new RegExp(`^${PERSON}(full)?names?$|^(full)?names?(of)?${PERSON}$`),
      /^(full)?names?$|^nameasin/,
      new RegExp(`^(${PERSON})?(first|given)name$`),
      new RegExp(`^${PERSON}(person)?$`),
    ],
    surname: [new RegExp(`^(${PERSON})?(last|family|sur)name$`)],
    phone: [new RegExp(`^(${PERSON})?${PHONE}(no|num|number)?s?((of)?${PERSON})?$`)],
    company: [/^(company|firm|contractor)(name)?$/],
  },
  numbered: ["email", "name", "surname"],
  gathered: ["phone"],
};

const LONGEST_LINE = 2000;
const NOTHING = /^([-–—.]+|n[./]?a\.?|nil|none)$/i;
const ADDRESS_WITH_NAME = /([^<>@]*)<([^<>]+)>/g;
const BETWEEN_ADDRESSES = /[\s,;/|]+|(?<=@[^@\s]+)&/;
/** Not the slash of "s/o" or "a/l", nor a comma, which may follow a surname. */
const BETWEEN_NAMES = / and |[&;|、]|(?<!\b[sdwa])\//i;
const LOCAL_NUMBER = /(?<!\d)(\+?65[ -]?)?[3689]\d{3}[ -]?\d{4}(?!\d)/g;

/** "Na" and "Nil" are names, though "NA" and "NIL" are not. */
const filled = (cell = "") => (NOTHING.test(cell) && !/^N[ai]l?$/.test(cell) ? "" : cell);
const digitCount = (text) => text.replace(/\D/g, "").length;

/** Undoes what a spreadsheet does to a long number. */
function asTyped(cell) {
  if (/^\d\.\d{6,}e\+?\d\d?$/i.test(cell)) return String(Number(cell));
  return cell.replace(/^(\d{1,3}(,\d{3})+|\d+)(\.0{1,2})?$/, "$1").replace(/,(?=\d{3}(,|$))/g, "");
}

function phonesIn(cell) {
  const runs = asTyped(cell.normalize("NFKC")).match(/\+?\d[\d ().-]{5,}\d/g) ?? [];
  return runs
    .flatMap((run) => (digitCount(run) > 15 ? (run.match(LOCAL_NUMBER) ?? []) : run))
    .filter((number) => digitCount(number) >= 7)
    .map((number) => number.replace(/[^+\d]/g, ""));
}

const isPhoneCell = (cell) => /^[\d ()+.,/-]+$/.test(cell) && digitCount(cell) >= 8;

/** Each address in a cell, with the name that a mail program may have put before it. */
function addressesIn(cell) {
  const named = [...cell.matchAll(ADDRESS_WITH_NAME)];
  if (named.length > 0 && named.length === cell.split("@").length - 1) {
    return named.map(([, name, address]) => ({
      address,
      name: name.replace(/^([\s,;/&"]|and )+|[\s"]+$/g, ""),
    }));
  }
  return cell
    .split(BETWEEN_ADDRESSES)
    .filter((word) => !/^(|&|and|or)$/i.test(word))
    .map((address) => ({ address }));
}

function namesIn(given, surname) {
  const hasSurname = ` ${given} `.includes(` ${surname} `);
  const whole = (hasSurname ? given : `${given} ${surname}`).trim();
  const each = whole.split(BETWEEN_NAMES).map((name) => name.trim());
  return { whole, each: each.filter(Boolean) };
}

/**
 * Reads a line's cells as `{ value }`, which has one person for each address, or as `{ error }`.
 * `email`, `name` and `surname` each have a cell for the first person, the second, and so on.
 */
function readPeople({ email: emails = [], name = [], surname = [], phone = [], company = "" }) {
  const cells = [...emails, ...name, ...surname, company];
  if (cells.some((cell) => cell.includes("\ufffd"))) return { error: NOT_UTF8 };
  if ([...cells, ...phone].join("").length > LONGEST_LINE) {
    return { error: "This line is too long. Check it for a stray quotation mark." };
  }
  const people = new Map();
  const names = Array.from({ length: Math.max(name.length, surname.length) }, (_, nth) =>
    namesIn(filled(name[nth]), filled(surname[nth])),
  );
  const alsoKnown = [...names.flatMap(({ each }) => each), ...phone.flatMap(phonesIn)];

  for (const [nth, cell] of emails.entries()) {
    const addresses = NOTHING.test(cell) ? [] : addressesIn(cell);
    // The last cell of emails may serve the columns of names that have none.
    const sharing = names.slice(nth, nth < emails.length - 1 ? nth + 1 : undefined);
    const inOrder = sharing.flatMap(({ each }) => each);
    for (const [index, { address, name: shown }] of addresses.entries()) {
      const email = address.replace(/^mailto:/i, "").toLowerCase();
      const problem = emailProblem(email);
      if (problem) return { error: `${quoted(cell)}: ${problem}` };
      const own = addresses.length > 1 ? shown || inOrder[index] : names[nth]?.whole || shown;
      if (!people.has(email)) people.set(email, own || null);
    }
  }

  if (people.size === 0) return { error: "The email is missing." };
  if (people.size > MOST_ON_A_LINE) {
    return { error: `Put at most ${MOST_ON_A_LINE} people on a line.` };
  }
  const labels = [...people.values(), ...alsoKnown, company];
  if (labels.some((label) => label?.length > LIMITS.labelLength)) {
    return { error: `Keep each name to ${LIMITS.labelLength} characters or fewer.` };
  }
  const companyName = company || null;
  return {
    value: [...people].map(([email, own]) => ({ email, name: own, companyName, alsoKnown })),
  };
}

module.exports = { PERSON_COLUMNS, isPhoneCell, readPeople };
