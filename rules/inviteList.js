// The people to invite, from a pasted list: unit, name and email for owners, and name, email and
// company for contractors and staff.

const { emailProblem } = require("./inputs");
const { LIMITS } = require("./limits");
const { NOT_UTF8, quoted, readTable } = require("./pastedTable");
const { UNIT_HEADINGS, nameUnitCells, readUnit } = require("./unitCells");

const PERSON = "((home)?owner|purchaser|buyer|resident|customer|contact(?=name|person))s?";
const PERSON_HEADINGS = {
  email: [/^[a-z]{0,12}(email|emailaddress|emailid)$/, /^mail$/],
  name: [
    new RegExp(`^${PERSON}(full)?name$|^(full)?nameof${PERSON}$`),
    /^(full)?names?$|^nameasin/,
    /^(first|given)name$/,
    new RegExp(`^${PERSON}(person)?$`),
  ],
  surname: [/^(last|family|sur)name$/],
  company: [/^(company|firm|contractor)(name)?$/],
};

const needsHeader = (columns) => ({
  error: `It is not clear which column is which. Add a header row: ${columns}.`,
});

function readPerson({ email: cell = "", name: given = "", surname = "", company = "" }) {
  if (!cell) return { error: "The email is missing." };
  if (cell.split("@").length > 2) {
    return { error: `${quoted(cell)}: Put each person on a line of their own.` };
  }
  const [, shownName = "", address = cell] = cell.match(/^([^<]*)<([^<>]+)>$/) ?? [];
  const email = address.replace(/^mailto:|[;,]$/gi, "").toLowerCase();
  const hasSurname = ` ${given} `.includes(` ${surname} `);
  const name = (hasSurname ? given : `${given} ${surname}`).trim() || shownName.trim();

  if (`${email}${name}${company}`.includes("\ufffd")) return { error: NOT_UTF8 };
  const problem = emailProblem(email);
  if (problem) return { error: `${quoted(cell)}: ${problem}` };
  if (Math.max(name.length, company.length) > LIMITS.labelLength) {
    return { error: `Keep each name to ${LIMITS.labelLength} characters or fewer.` };
  }
  return { value: { email, name: name || null, companyName: company || null } };
}

/** With no header, the email is the cell with an @. */
function splitOffEmail(cells) {
  const isEmail = (cell) => cell.includes("@");
  return {
    email: cells.filter(isEmail).join(", "),
    rest: cells.filter((cell) => cell && !isEmail(cell)),
  };
}

const teamFormat = {
  headings: PERSON_HEADINGS,
  read: readPerson,
  readBare(cells) {
    const { email, rest } = splitOffEmail(cells);
    if (rest.length > 2) return needsHeader("Name, Email, Company");
    return readPerson({ email, name: rest[0], company: rest[1] });
  },
  describe: ({ email }) => email,
};

function ownerFormat(units) {
  const byRef = new Map(units.map((unit) => [unit.ref, unit]));
  // "#05-34" is enough where only one block has such a unit.
  const onlyBlocks = new Map();
  const doorOf = (level, unitNo) => `${Number(level)}-${Number(unitNo)}`;
  for (const { block, level, unitNo } of units) {
    const door = doorOf(level, unitNo);
    onlyBlocks.set(door, onlyBlocks.has(door) ? "" : block);
  }
  const blockOf = (level, unitNo) => onlyBlocks.get(doorOf(level, unitNo));

  function read(fields) {
    const { value: parts, error } = readUnit(fields, blockOf);
    if (error) return { error };
    const unit = byRef.get(parts.ref);
    if (!unit) return { error: `${parts.ref} is not in this development. Add the unit first.` };
    const person = readPerson({ ...fields, company: "" });
    if (person.error) return person;
    return { value: { ...person.value, unitId: unit.id, unitRef: unit.ref } };
  }

  function readBare(cells) {
    const { email, rest } = splitOffEmail(cells);
    const isName = (cell = "") => cell !== "" && !/\d/.test(cell);
    let name;
    if (isName(rest.at(-1))) name = rest.pop();
    else if (isName(rest[0]) && !readUnit(nameUnitCells(rest)).value) name = rest.shift();
    if (rest.length > 3 || rest.slice(1).some(isName)) return needsHeader("Unit, Name, Email");
    return read({ ...nameUnitCells(rest), name, email });
  }

  return {
    headings: { ...UNIT_HEADINGS, ...PERSON_HEADINGS },
    read,
    readBare,
    describe: ({ email, unitRef }) => `${email} for ${unitRef}`,
  };
}

/**
 * @param {string} text
 * @param {"owner" | "contractor" | "staff"} role
 * @param {object[]} [units] The development's units, which owners' lines must name.
 * @returns {{ records: object[], problems: { line, error }[] }} Each record has `line`, `email`,
 *   `name` and `companyName`, and an owner's has `unitId` and `unitRef`.
 */
const parseInviteList = (text, role, units = []) =>
  readTable(text, {
    noun: "invite",
    limit: LIMITS.invitesPerImport,
    keyField: "email",
    ...(role === "owner" ? ownerFormat(units) : teamFormat),
  });

module.exports = { parseInviteList };
