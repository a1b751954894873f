// The block, level and unit convention: "Blk 12 #05-34".

const twoDigits = (number) => String(Number(number)).padStart(2, "0");

/** For each part of a unit, why it is not valid, or null when it is. */
function unitPartProblems({ block, level, unitNo }) {
  const isLevel = /^\s*\d+\s*$/.test(level) && Number(level) >= 1 && Number(level) <= 99;
  return {
    block: /^\s*[a-z0-9]{1,4}\s*$/i.test(block)
      ? null
      : "The block must be 1 to 4 letters or digits.",
    level: isLevel ? null : "The level must be a number from 1 to 99.",
    unitNo: /^\s*\d{1,4}\s*$/.test(unitNo) ? null : "The unit number must be 1 to 4 digits.",
  };
}

/** Why these parts do not name a unit, or null when they do. */
const unitProblem = (parts) => Object.values(unitPartProblems(parts)).find(Boolean) ?? null;

/** The stored form of valid parts. Spreadsheets drop zeros, so `5,1` and `05,001` are one unit. */
function normaliseUnit(parts) {
  const block = parts.block.trim().toUpperCase();
  const level = Number(parts.level);
  const unitNo = twoDigits(parts.unitNo);
  return { block, level, unitNo, ref: `Blk ${block} #${twoDigits(level)}-${unitNo}` };
}

const blockOfRef = (ref) => ref.split(" ")[1];

/** Basements are negative levels. */
const levelLabel = (level) => (level < 0 ? `B${-level}` : `Level ${level}`);

/** Where a defect or job is: its unit, or its block if it has one, common area and level. */
const placeOf = ({ unitRef, block, commonArea, level }) =>
  unitRef ?? `${block ? `Blk ${block}, ` : ""}${commonArea}, ${levelLabel(level)}`;

module.exports = { unitPartProblems, unitProblem, normaliseUnit, blockOfRef, levelLabel, placeOf };
