// The block, level and unit convention: "Blk 12 #05-34".

const twoDigits = (number) => String(Number(number)).padStart(2, "0");

/** Why these parts do not name a unit, or null when they do. */
function unitProblem({ block, level, unitNo }) {
  if (!/^[a-z0-9]{1,4}$/i.test(block)) return "The block must be 1 to 4 letters or digits.";
  if (!/^\d+$/.test(level) || Number(level) < 1 || Number(level) > 99) {
    return "The level must be a number from 1 to 99.";
  }
  if (!/^\d{1,4}$/.test(unitNo)) return "The unit number must be 1 to 4 digits.";
  return null;
}

/** The stored form of valid parts. Spreadsheets drop zeros, so `5,1` and `05,001` are one unit. */
function normaliseUnit(parts) {
  const block = parts.block.toUpperCase();
  const level = Number(parts.level);
  const unitNo = twoDigits(parts.unitNo);
  return { block, level, unitNo, ref: `Blk ${block} #${twoDigits(level)}-${unitNo}` };
}

const blockOfRef = (ref) => ref.split(" ")[1];

/** Basements are negative levels. */
const levelLabel = (level) => (level < 0 ? `B${-level}` : `Level ${level}`);

/** Where a defect or job is: its unit, or its common area and level. */
const placeOf = ({ unitRef, commonArea, level }) =>
  unitRef ?? `${commonArea}, ${levelLabel(level)}`;

module.exports = { unitProblem, normaliseUnit, blockOfRef, levelLabel, placeOf };
