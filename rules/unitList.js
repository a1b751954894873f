// A development's units, from a pasted list.

const { LIMITS } = require("./limits");
const { readTable } = require("./pastedTable");
const { UNIT_HEADINGS, nameUnitCells, readUnit } = require("./unitCells");
const { TYPE_HEADINGS, readType } = require("./unitTypeCells");

const NEEDS_HEADER = "This has more than three columns. Add a header row: Block, Level, Unit.";

/**
 * @param {string} text
 * @param {{ ref: string }[]} [existing] The units that the development has already.
 *   One that is listed with a type gives a record that `exists`.
 * @returns {{ records: { line, block, level, unitNo, ref, type?, mirrored? }[], problems: { line, error }[] }}
 */
function parseUnitList(text, existing = []) {
  const taken = new Set(existing.map(({ ref }) => ref));
  function read(cells) {
    const result = readUnit(cells);
    if (result.error) return result;
    const typed = readType(cells);
    if (typed.error) return typed;
    const value = { ...result.value, ...typed.value };
    if (!taken.has(value.ref)) return { value };
    if (value.type) return { value: { ...value, exists: true } };
    return { error: `${result.value.ref} is already in this development.` };
  }
  return readTable(text, {
    noun: "unit",
    limit: LIMITS.unitsPerImport,
    headings: { ...UNIT_HEADINGS, ...TYPE_HEADINGS },
    keyField: "unit",
    read,
    readBare: (cells) => (cells.length > 3 ? { error: NEEDS_HEADER } : read(nameUnitCells(cells))),
    describe: ({ ref }) => ref,
  });
}

module.exports = { parseUnitList };
