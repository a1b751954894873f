const fc = require("fast-check");
const Papa = require("papaparse");
const { parseInviteList } = require("../inviteList");
const { parseUnitList } = require("../unitList");

const units = parseUnitList("12,5,34\n12,1,1\nA,1,1").records.map((unit) => ({
  ...unit,
  id: `id of ${unit.ref}`,
}));
const owners = (text) => parseInviteList(text, "owner", units);

test.each([
  "Blk 12 #05-34,Tan Mei Ling,mei@example.com",
  "12\t5\t34\tTan Mei Ling\tMei@Example.com ",
  "Tan Mei Ling,mei@example.com,12,#05-34",
  "#05-34;Tan Mei Ling;mailto:mei@example.com",
  "Blk 12 #05-34,Tan Mei Ling <mei@example.com>",
  "\ufeffPurchasers\r\n\r\nS/N,E-mail Address,Name of Purchaser,Blk,Unit No.,Contact\r\n" +
    "1,mei@example.com,Tan Mei Ling,12,#05-34,91234567\r\n",
  "Unit,First name,Last name,Owner's email\n12 #5-34,Tan,Mei Ling,mei@example.com",
])("reads %j", (text) => {
  expect(owners(text)).toMatchObject({
    problems: [],
    records: [{ unitId: "id of Blk 12 #05-34", name: "Tan Mei Ling", email: "mei@example.com" }],
  });
});

test("adds a surname unless the name has it already", () => {
  const { records } = owners(
    "Unit,Name,Surname,Email\n#05-34,Tanya,Tan,a@a.sg\n#05-34,Tan Wei,Tan,b@a.sg",
  );
  expect(records.map(({ name }) => name)).toEqual(["Tanya Tan", "Tan Wei"]);
});

test("takes two owners of one unit, one owner of two, and no name", () => {
  const { records } = owners("A,1,1,a@example.com\nA,1,1,b@example.com\n12,1,1,,a@example.com");
  expect(records.map(({ unitRef, name }) => [unitRef, name])).toEqual([
    ["Blk A #01-01", null],
    ["Blk A #01-01", null],
    ["Blk 12 #01-01", null],
  ]);
});

describe("joint owners on one line", () => {
  const peopleIn = (text) => {
    const { records, problems } = owners(text);
    expect(problems).toEqual([]);
    return records.map(({ name, email }) => `${name} ${email}`);
  };

  test.each([
    "Unit,Purchaser 1,Email 1,Purchaser 2,Email 2\n#05-34,Tan Mei,m@a.sg,Raj s/o Dev,r@a.sg",
    "Unit,Purchaser 2,Purchaser 1,Email 1,Email 2\n#05-34,Raj s/o Dev,Tan Mei,m@a.sg,r@a.sg",
    "Unit,Name,Email,Name,Email\n#05-34,Tan Mei,m@a.sg,Raj s/o Dev,r@a.sg",
    "Unit,Name,Email,Co-owner,Co-owner's email\n#05-34,Tan Mei,m@a.sg,Raj s/o Dev,r@a.sg",
    "Unit,1st Owner Name,1st Owner Email,2nd Owner Name,2nd Owner Email,Agent Email\n" +
      "#05-34,Tan Mei,m@a.sg,Raj s/o Dev,r@a.sg,agent@a.sg",
    "Unit,Name (1),Name (2),Name (3),Email (1),Email (2),Email (3)\n" +
      "#05-34,Tan Mei,Raj s/o Dev,N/A,m@a.sg,r@a.sg,-",
    "Unit,Purchaser 1,Purchaser 2,Emails\n#05-34,Tan Mei,Raj s/o Dev,m@a.sg; r@a.sg\n,,,\n",
    "Unit,Purchaser(s),Email\n#05-34,Tan Mei & Raj s/o Dev,m@a.sg / r@a.sg",
    'Unit,Name,Email\n#05-34,Tan Mei/Raj s/o Dev,"m@a.sg, R@a.sg"',
    'Unit,Name,Email\n#05-34,Tan Mei and Raj s/o Dev,"m@a.sg\nr@a.sg"',
    "Unit\tEmail\n#05-34\tTan Mei <m@a.sg>; Raj s/o Dev <r@a.sg>",
    "#05-34,Tan Mei,m@a.sg,9123 4567,Raj s/o Dev,r@a.sg",
    "Tan Mei,Raj s/o Dev,12,5,34,m@a.sg,r@a.sg",
  ])("reads %j", (text) => {
    expect(peopleIn(text)).toEqual(["Tan Mei m@a.sg", "Raj s/o Dev r@a.sg"]);
  });

  test("one who has no address of their own is not invited, but is known", () => {
    for (const second of ["", "m@a.sg"]) {
      const text = `Unit,Owner 1,Email 1,Owner 2,Email 2\n#05-34,Tan Mei,m@a.sg,Lim Wei,${second}`;
      expect(owners(text).records).toMatchObject([
        { name: "Tan Mei", alsoKnown: expect.arrayContaining(["Lim Wei"]) },
      ]);
    }
  });

  test("each counts towards the limit", () => {
    const lines = Array.from({ length: 2501 }, (_, n) => `#05-34,a${n}@a.sg,b${n}@a.sg`);
    expect(owners(lines.join("\n")).problems).toEqual([
      { line: 2501, error: expect.stringContaining("5,000 invites") },
    ]);
  });
});

test.each([
  ["9123 4567", ["91234567"]],
  ["(+65) 9123-4567 (HP) / 6123 4567", ["+6591234567", "61234567"]],
  ["9123 4567\n8123 4567", ["91234567", "81234567"]],
  ["91234567,81234567", ["91234567", "81234567"]],
  ["+60 12-345 6789", ["+60123456789"]],
  ["91,234,567.00", ["91234567"]],
  ["9.1234567E+07", ["91234567"]],
  ["overseas", []],
])("keeps the phone numbers in %j", (cell, numbers) => {
  const text = `Unit,Email,Mobile No.,Home phone\n#05-34,m@a.sg,"${cell}",6000 1234`;
  expect(owners(text).records[0].alsoKnown).toEqual([...numbers, "60001234"]);
});

test.each([
  ["Blk 12 #09-09,Mei,mei@example.com", 1, /Blk 12 #09-09 is not in this development/],
  ["#01-01,Mei,mei@example.com", 1, /block is missing/],
  ["Unit,Name,Email\n#05-34,Mei,", 2, /email is missing/],
  ["Unit,Name,Email\n#05-34,Mei,mei@example", 2, /"mei@example": Enter an email/],
  ["Unit,Name,Email\n#05-34,Mei,a@example.com / b@example", 2, /Enter an email/],
  ["Unit,Name,Email\n#05-34,Mei,mei ling@example.com", 2, /Enter an email/],
  ["Unit,Home email,Work email\n#05-34,a@example.com,b@example.com", 1, /hold the same thing/],
  ["Unit,Name,Agent email\n#05-34,Mei,a@example.com", 1, /no email column/],
  ["#05-34,Tan,Mei Ling,mei@example.com", 1, /Add a header row/],
  ["#05-34,Ren\ufffde,mei@example.com", 1, /CSV UTF-8/],
  ["#05-34,Mei,mei@example.com\n#5-34,May,MEI@example.com", 2, /already on line 1/],
])("refuses %j, naming the line and cause", (text, line, cause) => {
  expect(owners(text).problems).toEqual([{ line, error: expect.stringMatching(cause) }]);
});

test.each([
  "Ravi,ravi@example.com,Total Tiling",
  "Company Name\tContact Person\tEmail\nTotal Tiling\tRavi\travi@example.com",
])("reads contractors from %j", (text) => {
  expect(parseInviteList(text, "contractor").records).toMatchObject([
    { name: "Ravi", email: "ravi@example.com", companyName: "Total Tiling" },
  ]);
});

test("any layout keeps each name with its own unit and email", () => {
  const names = fc.constantFrom(
    "陈美玲",
    "Tan, Mei Ling",
    'Lee "Bob" Wei',
    "Raj s/o D'Cruz",
    "Renée",
  );
  const rows = fc.array(fc.record({ name: names, unit: fc.constantFrom(...units) }), {
    minLength: 1,
  });
  const layout = fc.record({
    delimiter: fc.constantFrom(",", ";", "\t"),
    newline: fc.constantFrom("\n", "\r\n"),
    header: fc.boolean(),
    quotes: fc.boolean(),
    columns: fc.shuffledSubarray(["unit", "name", "email"], { minLength: 3 }),
  });
  const property = fc.property(rows, layout, (people, how) => {
    const list = people.map(({ name, unit }, n) => ({ name, unit: unit.ref, email: `${n}@a.sg` }));
    const { records } = owners(Papa.unparse(list, how));
    expect(records.map(({ name, unitRef, email }) => ({ name, unit: unitRef, email }))).toEqual(
      list,
    );
  });
  fc.assert(property, { seed: 20270106, numRuns: 300 });
});
