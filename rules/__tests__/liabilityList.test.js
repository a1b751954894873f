// Pasted lists of the days on which units' liability periods end.

const { parseLiabilityList } = require("../liabilityList");
const { normaliseUnit } = require("../unitRefs");

const UNITS = [
  ["12", 5, "34"],
  ["14", 11, "01"],
].map(([block, level, unitNo], id) => ({ id, ...normaliseUnit({ block, level, unitNo }) }));

const parse = (text, order) => parseLiabilityList(text, UNITS, order);
const daysIn = (text, order) => parse(text, order).records.map((each) => each.liabilityEndsOn);

test.each([
  "2028-01-31",
  "2028/1/31",
  "20280131",
  "31/01/2028",
  "31.1.28",
  "1/31/2028",
  "31-Jan-28",
  "31st January 2028",
  "Mon, 31 JAN 2028",
  "Jan 31, 2028",
  "2028-01-31 00:00:00",
  "1/31/2028 12:00:00 AM",
  "2028年1月31日",
  "46783",
])("%s is 31 January 2028", (cell) => {
  expect(daysIn(`Blk 12 #05-34\t${cell}`)).toEqual(["2028-01-31"]);
});

test.each(["31/02/2028", "2027-02-29", "Jan 2028", "31 Jan", "soon", "31/01/1999", "12"])(
  "%s is refused with its line",
  (cell) => {
    expect(parse(`Unit\tDLP\n#05-34\t${cell}`).problems).toEqual([
      { line: 2, error: expect.stringContaining(`"${cell}" is not a date`) },
    ]);
  },
);

test("the order of day and month is given, or settled by another line, and never guessed", () => {
  const doubtful = "#05-34,01/02/2028";
  expect(parse(doubtful).problems[0].error).toContain("could be 1 Feb 2028 or 2 Jan 2028");
  expect(daysIn(doubtful, "dayFirst")).toEqual(["2028-02-01"]);
  expect(daysIn(doubtful, "monthFirst")).toEqual(["2028-01-02"]);
  expect(daysIn(`${doubtful}\n#11-01,13/02/2028`)).toEqual(["2028-02-01", "2028-02-13"]);
  expect(daysIn(`${doubtful}\n#11-01,02/13/2028`)).toEqual(["2028-01-02", "2028-02-13"]);
  expect(parse("#05-34,02/13/2028", "dayFirst").problems[0].error).toContain("read day first");
});

test("a sheet's other dates are left alone", () => {
  const sheet = (heading) =>
    `Handover\nDate,Block,Level,Unit,${heading}\n3 Jan 2027,12,5,34,3 Jan 2028`;
  expect(daysIn(sheet("DLP expiry"))).toEqual(["2028-01-03"]);
  expect(parse("Unit,Keys collected\n#05-34,3 Jan 2027").problems[0].error).toContain("No column");
});

test("an unknown unit, a unit given twice and a missing date are each named", () => {
  const text = "Unit,Ends\n9 #01-01,1 Jan 2028\n#05-34,1 Jan 2028\n12 #05-34,2 Jan 2028\n#11-01,";
  expect(parse(text).problems.map(({ line, error }) => `${line} ${error}`)).toEqual([
    "2 Blk 9 #01-01 is not in this development. Add the unit first.",
    "4 Blk 12 #05-34 is already on line 3.",
    "5 The date is missing.",
  ]);
});
