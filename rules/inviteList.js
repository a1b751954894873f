// The people to invite, from a pasted list: a unit and its owners' names, emails and phones, or a
// name, email and company for contractors and staff.

const { LIMITS } = require("./limits");
const { readTable } = require("./pastedTable");
const { PERSON_COLUMNS, isPhoneCell, readPeople } = require("./personCells");
const { UNIT_HEADINGS, knownUnitReader, nameUnitCells, readUnit } = require("./unitCells");

const needsHeader = (columns) => ({
  error: `It is not clear which column is which. Add a header row: ${columns}.`,
});

/** With no header, emails and phones are known by their looks. A spaced @ is part of a name. */
function splitOffContacts(cells) {
  const isEmail = (cell) => /\S@|@\S/.test(cell);
  const isPhone = (cell) => isPhoneCell(cell) && !readUnit({ unit: cell }).value;
  return {
    email: cells.filter(isEmail),
    phone: cells.filter(isPhone),
    rest: cells.filter((cell) => cell && !isEmail(cell) && !isPhone(cell)),
  };
}

const teamFormat = {
  read: readPeople,
  readBare(cells) {
    const { email, rest } = splitOffContacts(cells);
    if (rest.length > 2 || email.length > 1) return needsHeader("Name, Email, Company");
    return readPeople({ email, name: rest.slice(0, 1), company: rest[1] });
  },
  describe: ({ email }) => email,
};

function ownerFormat(units) {
  const readKnownUnit = knownUnitReader(units);

  function read(fields) {
    const { unit, error } = readKnownUnit(fields);
    if (error) return { error };
    const people = readPeople({ ...fields, company: "" });
    if (people.error) return people;
    return { value: people.value.map((each) => ({ ...each, unitId: unit.id, unitRef: unit.ref })) };
  }

  function readBare(cells) {
    const { email, phone, rest } = splitOffContacts(cells);
    const isName = (cell = "") => cell !== "" && !/\d/.test(cell);
    const name = [];
    const needsName = () => name.length < Math.max(email.length, 1);
    while (needsName() && isName(rest.at(-1))) name.unshift(rest.pop());
    while (needsName() && isName(rest[0]) && !readUnit(nameUnitCells(rest)).value) {
      name.push(rest.shift());
    }
    if (rest.length > 3 || rest.slice(1).some(isName)) return needsHeader("Unit, Name, Email");
    return read({ ...nameUnitCells(rest), name, email, phone });
  }

  return {
    headings: { ...UNIT_HEADINGS, ...PERSON_COLUMNS.headings },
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
 *   `name` and `companyName`, and an owner's has `unitId`, `unitRef` and `alsoKnown`: the
 *   line's other names and its phone numbers, for masking.
 */
const parseInviteList = (text, role, units = []) =>
  readTable(text, {
    noun: "invite",
    limit: LIMITS.invitesPerImport,
    keyField: "email",
    ...PERSON_COLUMNS,
    ...(role === "owner" ? ownerFormat(units) : teamFormat),
  });

/** The same for a record, an invite and a membership that give one person one place. */
const placeKey = ({ email, unitId }) => `${email} ${unitId ?? ""}`;

module.exports = { parseInviteList, placeKey };
