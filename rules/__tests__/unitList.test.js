const fc = require("fast-check");
const Papa = require("papaparse");
const { parseUnitList } = require("../unitList");
const { normaliseUnit, unitProblem } = require("../unitRefs");
const { cases } = require("./fixtures/unit-lists.json");

const SEEDED = { seed: 20270106, numRuns: 300 };
const refsOf = (text) => {
  const { records, problems } = parseUnitList(text);
  return problems.length > 0 ? problems : records.map(({ ref }) => ref);
};

test.each(cases.filter(({ refs }) => refs))("reads $name", ({ text, refs }) => {
  expect(refsOf(text)).toEqual(refs);
});

test.each(cases.filter(({ refs }) => !refs))("refuses $name", ({ text, problemLines }) => {
  expect(parseUnitList(text).problems.map(({ line }) => line)).toEqual(problemLines);
});

test.each([
  "sep=;\r\n12;5;4\r\n",
  "Schedule of units\nPhase 1, as built\n\nblock;level;unit\n12;5;4",
  ",Block,Level,Unit\r,12,5,4\r,Total,,1\r",
  'Block,Level,Unit\n="12",\'05,4.0',
  "Tower No.,Floor (storey),Unit #\nBlk 12,L5,#04",
  "Block,Level,Unit No,Stack,Unit Type,Floor Area\n12,5th,#05-04,4,B2,80",
  "#05-04, Blk 12",
  "Blk. 12, #5 – 4",
  "１２\t５\t４\u200b\u00a0",
  "12 5 4",
  '"12", "5", "004"',
])("reads %j as one unit", (text) => {
  expect(refsOf(text)).toEqual(["Blk 12 #05-04"]);
});

test("spaces typed around a unit's parts do not count", () => {
  const parts = { block: "7 ", level: " 5", unitNo: "4 " };
  expect([unitProblem(parts), normaliseUnit(parts).ref]).toEqual([null, "Blk 7 #05-04"]);
});

test("follows a header that comes again, and keeps units above the first one", () => {
  const text = "1,2,3\nBlock,Level,Unit\n4,5,6\nUnit,Level,Block\n9,8,7";
  expect(refsOf(text)).toEqual(["Blk 1 #02-03", "Blk 4 #05-06", "Blk 7 #08-09"]);
});

test.each([
  ["", 1, /list is empty/],
  ["Block,Level,Unit\n", 1, /list is empty/],
  ["Block,Level\n12,5", 1, /no unit column/],
  ["Block,Level,Unit\n12,,34", 2, /level is missing/],
  ["1,12,5,34", 1, /Add a header row/],
  ["Block,Unit\n12,5/12/2027", 2, /made this unit a date/],
  ["Block,Level,Unit\n12,5,1\n,5,2", 3, /block is missing/],
  ["Block,Level,Unit\n12,6,#05-34", 2, /two different levels/],
  ["Block,Unit\n14,Blk 12 #05-34", 2, /two different blocks/],
  ["Block,Level,Unit,,Block,Level,Unit\n1,1,1,,2,1,1", 1, /hold the same thing/],
  ['Block,Level,Unit,Note\n1,1,1,"two\nlines"\n1,100,1,', 4, /"1, 100, 1": The level/],
  ['Block,Level,Unit,Note\n1,1,1,"open\n1,1,2,', 2, /quotation mark/],
  ["1\0,\x002\0", 1, /not UTF-8/],
  ["Block,Level,Unit,Note\r\n1,1,1,😀\r\n1,1,2,\ud83d", 3, /not UTF-8/],
])("refuses %j, naming the line and cause", (text, line, cause) => {
  expect(parseUnitList(text).problems).toEqual([{ line, error: expect.stringMatching(cause) }]);
});

test("refuses a unit that the development already has", () => {
  expect(parseUnitList("1,1,1\n1,1,2", [{ ref: "Blk 1 #01-02" }]).problems).toEqual([
    { line: 2, error: "Blk 1 #01-02 is already in this development." },
  ]);
});

test("takes 10,000 units and names the line past the limit", () => {
  const lines = Array.from({ length: 10001 }, (_, n) => `${n % 2},1,${n >> 1}`);
  expect(parseUnitList(lines.slice(1).join("\n")).records).toHaveLength(10000);
  expect(parseUnitList(lines.join("\n")).problems).toEqual([
    { line: 10001, error: expect.stringContaining("10,000 units") },
  ]);
});

describe("for any list", () => {
  const units = fc.uniqueArray(
    fc.record({
      block: fc.stringMatching(/^[1-9][0-9]{0,2}[a-dA-D]?$/),
      level: fc.integer({ min: 1, max: 99 }),
      unitNo: fc.integer({ min: 1, max: 9999 }),
    }),
    { minLength: 1, selector: (unit) => normaliseUnit(unit).ref },
  );
  const layout = fc.record({
    delimiter: fc.constantFrom(",", ";", "\t", "|"),
    newline: fc.constantFrom("\n", "\r\n", "\r"),
    quotes: fc.boolean(),
    columns: fc.shuffledSubarray(["block", "level", "unitNo", "remarks"], { minLength: 4 }),
    titles: fc.nat(12),
  });
  const write = (rows, { titles, ...options }) =>
    `Units${options.newline}`.repeat(titles) + Papa.unparse(rows, options);

  test("the layout does not change the units", () => {
    const property = fc.property(units, layout, (rows, how) => {
      expect(refsOf(write(rows, how))).toEqual(rows.map((unit) => normaliseUnit(unit).ref));
    });
    fc.assert(property, SEEDED);
  });

  test("a spoiled row is named by its own line", () => {
    const property = fc.property(units, layout, fc.nat(), (rows, how, pick) => {
      const at = pick % rows.length;
      const { problems } = parseUnitList(write(rows.with(at, { ...rows[at], level: 100 }), how));
      expect(problems.map(({ line }) => line)).toEqual([how.titles + at + 2]);
    });
    fc.assert(property, SEEDED);
  });

  test("noise gives valid units or named lines", () => {
    const piece = fc.constantFrom(...'125,,;\t\n\n"#- a', "Blk ", "unit", "level", "é");
    const property = fc.property(fc.string({ unit: piece, maxLength: 40 }), (text) => {
      const { records, problems } = parseUnitList(text);
      expect(records.length + problems.length).toBeGreaterThan(0);
      for (const { ref } of records) expect(ref).toMatch(/^Blk [A-Z\d]{1,4} #\d\d-\d{2,4}$/);
      for (const { line } of problems) expect(line).toBeLessThanOrEqual(text.split("\n").length);
    });
    fc.assert(property, { ...SEEDED, numRuns: 2000 });
  });
});
