const { figuresOf } = require("../reportFigures");
const { isDay, sundayBefore, verdictOf, weekLabel } = require("../weeks");

test("a week is named by its days, across a month's end too", () => {
  expect(["2027-01-10", "2027-01-03"].map(weekLabel)).toEqual(["4–10 Jan", "28 Dec – 3 Jan"]);
});

test("only a real day in an address is taken", () => {
  const texts = ["2028-02-29", "2027-02-29", "2027-13-01", "1999-01-01", "today", undefined];
  expect(texts.filter(isDay)).toEqual(["2028-02-29"]);
});

test("a Sunday is not over until Monday", () => {
  expect(["2027-01-10", "2027-01-11"].map(sundayBefore)).toEqual(["2027-01-03", "2027-01-10"]);
});

test("the verdict's figures add up, with those reopened", () => {
  const weeks = [{ open: 2400 }, { open: 1200 }];
  expect(verdictOf({ lodged: 97, closed: 1300, open: 1200, weeks })).toEqual({
    change: -1200,
    headline: "Open defects fell by 1,200",
    detail: "97 lodged, 1,300 closed, 3 reopened, leaving 1,200 defects open.",
  });
});

test("firms go by their share on time, which rounds neither to all nor to none", () => {
  const firms = [
    ["New", 0, 0],
    ["Slow", 1, 1000],
    ["Quick", 999, 1000],
  ].map(([name, doneByTarget, repaired]) => ({ name, doneByTarget, repaired }));
  const rest = { weeks: [], overdueWith: {}, ages: {}, clocks: {}, blocks: [], items: [] };
  const rows = figuresOf({ ...rest, firms }).firms;
  expect(rows.map(({ name, cells: { onTime } }) => [name, onTime.text, onTime.detail])).toEqual([
    ["Quick", "99%", "999 of 1,000"],
    ["Slow", "1%", "1 of 1,000"],
    ["New", "None yet", undefined],
  ]);
});
