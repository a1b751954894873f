// Finds the writing in a photo that a contractor must not see. What it reads never leaves here.

const { Image } = require("paddleocr");
const sharp = require("sharp");
const harmless = require("./harmless");
const { DETECTOR_EDGE, proposeRegions, readStrip } = require("./models");
const Region = require("./Region");

/** The detector takes sides that are multiples of this. */
const GRID = 32;
/** Nothing shorter, in pixels, holds three letters that anyone could read. */
const SHORTEST = 20;
/** Rough concrete gives hundreds of regions. After this many hold nothing, fainter ones are left. */
const MOST_MISSES = 10;
/** With this many lines of writing it is a document, and the rest is covered unread. */
const LINES_OF_A_DOCUMENT = 10;
/** In line heights: how much is read in search of harmless lines, once one is found that is not. */
const READ_AFTER_A_FIND = 20;

async function decode(bytes) {
  const { width, height } = await sharp(bytes).metadata();
  const scale = Math.min(1, DETECTOR_EDGE / Math.max(width, height));
  const sides = [width, height].map((side) => GRID * (Math.round((side * scale) / GRID) || 1));
  const pixels = await sharp(bytes)
    .resize(...sides, { fit: "fill" })
    .raw()
    .toBuffer();
  return new Image(...sides, 3, pixels);
}

/** Reads a region both ways up, unless the first way leaves no doubt. */
async function read(region, progress) {
  const weightOf = ({ text, confidence }) => confidence * Math.min(text.trim().length, 2);
  for (const isInverted of [progress.isInverted, !progress.isInverted]) {
    const reading = await readStrip(isInverted ? region.strip.rotate180() : region.strip);
    progress.spent += region.length / region.height;
    if (weightOf(reading) > weightOf(region)) Object.assign(region, reading);
    if (reading.confidence >= 0.9 && reading.text.length >= 4) {
      progress.isInverted = isInverted;
      return;
    }
  }
}

/** Reads as many regions as it takes, and gives those that hold writing. */
async function linesAmong(regions) {
  const progress = { isInverted: false, spent: 0, misses: 0, finds: 0 };
  const byStrokes = regions
    .filter(({ length, ink }) => length >= SHORTEST && ink.strokes >= 2)
    .sort((a, b) => a.ink.strokes - b.ink.strokes);
  const plain = byStrokes.filter((region) => region.isPlainlyWriting);
  const doubtful = byStrokes.filter((region) => !region.isPlainlyWriting).reverse();

  const lines = [];
  for (const region of [...plain, ...doubtful]) {
    if (progress.misses >= MOST_MISSES) break;
    const isSpent = progress.spent + region.length / region.height > READ_AFTER_A_FIND;
    const mustRead =
      progress.finds < (region.isPlainlyWriting && isSpent ? 1 : LINES_OF_A_DOCUMENT);
    if (mustRead) await read(region, progress);
    const isHarmless = harmless([region]).length > 0;
    const isClearNumber = isHarmless && region.ink.twoToned >= 0.8;
    if (!mustRead || isClearNumber || region.isPlainlyWriting || region.readsAsWriting) {
      lines.push(region);
      if (!isHarmless) progress.finds++;
    } else progress.misses++;
  }
  return lines;
}

/** @returns {Promise<number[][][]>} each box's four `[x, y]`, as fractions of the photo's sides */
module.exports = async function findWriting(bytes) {
  const image = await decode(bytes);
  const regions = (await proposeRegions(image)).map((corners) => new Region(image, corners));
  const lines = await linesAmong(regions);
  const kept = harmless(lines);
  const covered = lines.filter((line) => !kept.includes(line));
  // An initial or the end of a number is too short to be known for writing by itself.
  const pieces = regions.filter(
    (region) => !lines.includes(region) && covered.some((line) => line.adjoins(region)),
  );
  const fraction = (position, side) => Number((position / side).toFixed(4));
  return [...covered, ...pieces].map(({ cover }) =>
    cover.map(({ x, y }) => [fraction(x, image.width), fraction(y, image.height)]),
  );
};
