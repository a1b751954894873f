// The day on which each unit's liability period ends, from a pasted list.

const { formatDay } = require("./dates");
const { DAY_ORDERS, dayIn } = require("./dayCells");
const { LIMITS } = require("./limits");
const { quoted, readTable } = require("./pastedTable");
const { UNIT_HEADINGS, knownUnitReader, nameUnitCells } = require("./unitCells");

const ENDS = "(end|ends|endson|ending|expiry|expires|expiration|until)(date)?";
const PERIOD = "((defects?)?liability(period)?|dlp|warranty)";
const DATE_HEADINGS = [`(${PERIOD}${ENDS}|endof${PERIOD})`, `${PERIOD}(date)?`, ENDS, "date"].map(
  (pattern) => new RegExp(`^${pattern}$`),
);

const NEEDS_HEADER =
  "It is not clear which column is which. Add a header row: Unit, Liability ends.";
const NO_COLUMN = "No column has the dates. Head it Liability ends.";
const ORDER_WORDS = { dayFirst: "day first", monthFirst: "month first" };

function readDay(cell, order) {
  if (cell === undefined) return { error: NO_COLUMN };
  if (!cell) return { error: "The date is missing." };
  const day = dayIn(cell, order);
  if (day) return { day };
  const fitsOtherOrder = DAY_ORDERS.some((each) => dayIn(cell, each));
  const how = fitsOtherOrder ? ` when read ${ORDER_WORDS[order]}` : "";
  return { error: `${quoted(cell)} is not a date${how}. Write it like 31 Jan 2028.` };
}

function parseIn(order, text, units) {
  const readUnit = knownUnitReader(units);
  // Most units share a few dates, and each is tried against many patterns.
  const days = new Map();
  function read({ date, ...cells }) {
    const { unit, error } = readUnit(cells);
    if (error) return { error };
    if (!days.has(date)) days.set(date, readDay(date, order));
    const { day, ...problem } = days.get(date);
    return day ? { value: { unitId: unit.id, ref: unit.ref, liabilityEndsOn: day } } : problem;
  }
  function readBare(cells) {
    if (cells.length > 4) return { error: NEEDS_HEADER };
    if (cells.length === 1) return { error: "Put the unit and its date in separate columns." };
    return read({ ...nameUnitCells(cells.slice(0, -1)), date: cells.at(-1) });
  }
  return readTable(text, {
    noun: "unit",
    limit: LIMITS.unitsPerImport,
    headings: { ...UNIT_HEADINGS, date: DATE_HEADINGS },
    keyField: "unit",
    read,
    readBare,
    describe: ({ ref }) => ref,
  });
}

/**
 * @param {string} text
 * @param {object[]} units The development's units, which the lines must name.
 * @param {"dayFirst" | "monthFirst"} [order] Without it, the list's own dates must settle it.
 * @returns {{ records: { line, unitId, ref, liabilityEndsOn }[], problems: { line, error }[] }}
 */
function parseLiabilityList(text, units, order) {
  if (order) return parseIn(order, text, units);
  const [byDay, byMonth] = DAY_ORDERS.map((each) => parseIn(each, text, units));
  if (byDay.problems.length + byMonth.problems.length > 0) {
    return byMonth.problems.length < byDay.problems.length ? byMonth : byDay;
  }
  const problems = byDay.records.flatMap(({ line, liabilityEndsOn }, index) => {
    const [one, other] = [liabilityEndsOn, byMonth.records[index].liabilityEndsOn];
    if (one === other) return [];
    const error = `This could be ${formatDay(one)} or ${formatDay(other)}. Write the month as a word, or give the order of day and month.`;
    return [{ line, error }];
  });
  return { records: problems.length > 0 ? [] : byDay.records, problems };
}

module.exports = { parseLiabilityList };
