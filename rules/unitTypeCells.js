// The ways that a unit list gives a unit its type, and says that it is the mirror image.

const { LIMITS } = require("./limits");
const { quoted } = require("./pastedTable");

const TYPE_HEADINGS = {
  type: [/^(unit|flat|apartment|layout|plan)type$/, /^type(name|code)?$/, /^(layout|floorplan)$/],
  mirrored: [/^(is)?mirror(ed)?(image|unit|layout)?$/],
};

const MIRROR_ENDING = /(?:[ ,-]*\((?:m|mirror(?:ed| image)?)\)|[ ,-]+mirror(?:ed| image)?)$/i;
const YES = /^(y|yes|true|1|x|m|mirror(ed| image)?|[✓✔])$/i;
const NO = /^(n|no|false|0|-|n\/?a|normal|standard)?$/i;

/** Reads `{ type, mirrored }` cells as `{ value }` or `{ error }`. With no type, `value` is empty. */
function readType({ type = "", mirrored = "" }) {
  const name = type.replace(MIRROR_ENDING, "");
  if (!/[\p{L}\p{N}]/u.test(name)) return { value: {} };
  if (name.length > LIMITS.labelLength) return { error: `${quoted(name)} is too long for a type.` };
  if (!YES.test(mirrored) && !NO.test(mirrored)) {
    return { error: `${quoted(mirrored)}: Write yes or no under Mirrored.` };
  }
  return { value: { type: name, mirrored: name !== type || YES.test(mirrored) } };
}

module.exports = { TYPE_HEADINGS, readType };
