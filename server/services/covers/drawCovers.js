// Paints covers onto a photo.

const sharp = require("sharp");
const { COVER_COLOUR } = require("../../../rules/covers");

/** @returns {Promise<Buffer>} a JPEG in which nothing is left of the pixels under the covers */
module.exports = async function drawCovers(bytes, covers) {
  const { width, height } = await sharp(bytes).metadata();
  const shapes = covers.map(
    ({ corners }) => `<polygon points="${corners.map(([x, y]) => `${x * width} ${y * height}`)}"/>`,
  );
  // The outline keeps a cover's soft edge outside of what it hides.
  const overlay = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
    fill="${COVER_COLOUR}" stroke="${COVER_COLOUR}" stroke-width="2">${shapes.join("")}</svg>`;
  return sharp(bytes)
    .composite([{ input: Buffer.from(overlay) }])
    .jpeg({ quality: 85 })
    .toBuffer();
};
