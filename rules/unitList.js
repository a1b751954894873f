// A development's units, from a pasted list.

const { LIMITS } = require("./limits");
const { readTable } = require("./pastedTable");
const { UNIT_HEADINGS, nameUnitCells, readUnit } = require("./unitCells");

const NEEDS_HEADER = "This has more than three columns. Add a header row: Block, Level, Unit.";

/**
 * @param {string} text
 * @param {{ ref: string }[]} [existing] The units that the development has already.
 * @returns {{ records: { line, block, level, unitNo, ref }[], problems: { line, error }[] }}
 */
function parseUnitList(text, existing = []) {
  const taken = new Set(existing.map(({ ref }) => ref));
  function read(cells) {
    const result = readUnit(cells);
    if (!taken.has(result.value?.ref)) return result;
    return { error: `${result.value.ref} is already in this development.` };
  }
  return readTable(text, {
    noun: "unit",
    limit: LIMITS.unitsPerImport,
    headings: UNIT_HEADINGS,
    keyField: "unit",
    read,
    readBare: (cells) => (cells.length > 3 ? { error: NEEDS_HEADER } : read(nameUnitCells(cells))),
    describe: ({ ref }) => ref,
  });
}

module.exports = { parseUnitList };
