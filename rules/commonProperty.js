// Which places exist on a development's common property, going by where its units are.

const { levelLabel } = require("./unitRefs");

/** `[{ block, topLevel }]` in the order of their names, from anything with a block and a level. */
function blocksOf(units) {
  const tops = new Map();
  for (const { block, level } of units) tops.set(block, Math.max(tops.get(block) ?? 1, level));
  return [...tops]
    .map(([block, topLevel]) => ({ block, topLevel }))
    .sort((a, b) => a.block.localeCompare(b.block, "en", { numeric: true }));
}

/**
 * For the block and the level, why the site has no such place, or null. The level above the highest
 * unit counts, as the roof. A site with no units yet may have any level.
 */
function commonPlaceProblems({ block, level }, blocks) {
  const within = block ? blocks.filter((each) => each.block === block) : blocks;
  if (within.length === 0) {
    return { block: block ? `This development has no Blk ${block}.` : null, level: null };
  }
  const top = Math.max(...within.map(({ topLevel }) => topLevel));
  const subject = block ? `Blk ${block}` : "This development";
  const tooHigh = `${subject} has no ${levelLabel(level)}. Its top floor is ${top}, and ${top + 1} is the roof.`;
  return { block: null, level: level > top + 1 ? tooHigh : null };
}

module.exports = { blocksOf, commonPlaceProblems };
