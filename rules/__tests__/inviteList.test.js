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

test.each([
  ["Blk 12 #09-09,Mei,mei@example.com", 1, /Blk 12 #09-09 is not in this development/],
  ["#01-01,Mei,mei@example.com", 1, /block is missing/],
  ["Unit,Name,Email\n#05-34,Mei,", 2, /email is missing/],
  ["Unit,Name,Email\n#05-34,Mei,mei@example", 2, /"mei@example": Enter an email/],
  ["Unit,Name,Email\n#05-34,Mei,a@example.com / b@example.com", 2, /line of their own/],
  ["Unit,Email 1,Email 2\n#05-34,a@example.com,b@example.com", 1, /one invite on each line/],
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
