// The ways that people and spreadsheets write one unit: in three cells, in two, or in one.

const { quoted } = require("./pastedTable");
const { normaliseUnit, unitProblem } = require("./unitRefs");

const UNIT_HEADINGS = {
  block: [/^(block|blk|tower|building)(no|num|number|name)?$/],
  level: [/^(level|lvl|storey|story)(no|num|number)?$/, /^(floor|flr)(no|num|number|level)?$/],
  unit: [
    /^unit(no|num|number)$/,
    /^units?$/,
    /^(unitref|unitreference|(apartment|apt|flat)(no|num|number)?)$/,
    /^stack(no|num|number)?$/,
    /^ref$/,
  ],
};

const LONGEST_UNIT = 60;
const MONTH = "(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*";
const DATE = new RegExp(`^(\\d+[- ]${MONTH}|${MONTH}[- ]\\d+|\\d+/\\d+|\\d+[-.]\\d+[-.]\\d+)`, "i");
const BLOCK_FIRST = /^(?:([^#]+?)[ ,#]+|#)?(\d+) ?- ?(\w+)$/;
const BLOCK_LAST = /^#?(\d+) ?- ?(\w+)[ ,]+(.+)$/;
const SPACED = /^(.+) (\d+) (\d+)$/;

const plain = (cell = "") =>
  cell
    .normalize("NFKC")
    .replace(/[\u2010-\u2015\u2212]/g, "-")
    .replace(/# /, "#")
    .replace(/^(\d+)[.,]0{1,2}$/, "$1");

const blockIn = (cell) => cell.replace(/^(block|blk|tower)\.? ?(?=.)/i, "");
const levelIn = (cell) =>
  cell.replace(/^(?:#|(?:level|lvl|floor|storey|l) ?)?(\d+)(?:st|nd|rd|th|\/?f)?$/i, "$1");

/** The parts that a unit cell holds: the number alone, or the level and perhaps the block too. */
function partsIn(cell) {
  const blockFirst = cell.match(BLOCK_FIRST) ?? cell.match(SPACED);
  if (blockFirst) return { block: blockFirst[1], level: blockFirst[2], unitNo: blockFirst[3] };
  const blockLast = cell.match(BLOCK_LAST);
  if (blockLast) return { block: blockLast[3], level: blockLast[1], unitNo: blockLast[2] };
  return { unitNo: cell.replace(/^#/, "") };
}

/**
 * Reads `{ block, level, unit }` cells, any of them absent, as `{ value }` or `{ error }`.
 * `blockOf(level, unitNo)` may supply a block that the cells leave out.
 */
function readUnit(cells, blockOf = () => "") {
  const written = [cells.block, cells.level, cells.unit].filter(Boolean).join(", ");
  const refuse = (reason) => ({ error: written ? `${quoted(written)}: ${reason}` : reason });
  if (!cells.unit) return refuse("The unit is missing.");
  if (written.length > LONGEST_UNIT) return refuse("Write a unit like Blk 12 #05-34.");

  const unit = plain(cells.unit).replace(/^unit /i, "");
  if (DATE.test(unit)) {
    return refuse("The sheet has made this unit a date. Type it again with a #, as in #05-12.");
  }
  const inner = partsIn(unit);
  const blocks = [plain(cells.block), inner.block].filter(Boolean).map(blockIn);
  const levels = [plain(cells.level), inner.level].filter(Boolean).map(levelIn);
  if (levels.length === 0 && cells.level === "") return refuse("The level is missing.");
  if (levels.length === 0) return refuse("Give the block, level and unit, like Blk 12 #05-34.");

  const block = blocks[0] ?? blockOf(levels[0], inner.unitNo);
  if (!block) return refuse("The block is missing. Give it on every line.");
  const parts = { block, level: levels[0], unitNo: inner.unitNo };
  const problem = unitProblem(parts);
  if (problem) return refuse(problem);
  if (blocks.at(-1) && blocks.at(-1).toUpperCase() !== block.toUpperCase()) {
    return refuse("This names two different blocks.");
  }
  if (Number(levels.at(-1)) !== Number(parts.level)) {
    return refuse("This names two different levels.");
  }
  return { value: normaliseUnit(parts) };
}

/** A reader of cells that must name one of `units`. It gives `{ unit }` or `{ error }`. */
function knownUnitReader(units) {
  const byRef = new Map(units.map((unit) => [unit.ref, unit]));
  // "#05-34" is enough where only one block has such a unit.
  const onlyBlocks = new Map();
  const doorOf = (level, unitNo) => `${Number(level)}-${Number(unitNo)}`;
  for (const { block, level, unitNo } of units) {
    const door = doorOf(level, unitNo);
    onlyBlocks.set(door, onlyBlocks.has(door) ? "" : block);
  }
  const blockOf = (level, unitNo) => onlyBlocks.get(doorOf(level, unitNo));

  return (cells) => {
    const { value: parts, error } = readUnit(cells, blockOf);
    if (error) return { error };
    const unit = byRef.get(parts.ref);
    return unit
      ? { unit }
      : { error: `${parts.ref} is not in this development. Add the unit first.` };
  };
}

/** Names the one to three cells of a unit in a list with no header. */
function nameUnitCells(cells) {
  if (cells.length === 3) return { block: cells[0], level: cells[1], unit: cells[2] };
  if (cells.length < 2) return { unit: cells[0] };
  const [block, unit] = cells[0].startsWith("#") ? [cells[1], cells[0]] : cells;
  return { block, unit };
}

module.exports = { UNIT_HEADINGS, readUnit, knownUnitReader, nameUnitCells };
