// Photos for tests, each a cracked tile of a different colour.

const sharp = require("sharp");

let made = 0;

/** The bytes of a JPEG. */
function makePhoto({ width = 640, height = 480 } = {}) {
  made += 1;
  const svg = `<svg width="${width}" height="${height}" viewBox="0 0 64 48" preserveAspectRatio="none">
    <rect width="64" height="48" fill="hsl(${(made * 47) % 360}, 20%, 75%)"/>
    <path d="M0 16H64M0 32H64M21 0V48M43 0V48" stroke="white" stroke-width="0.6"/>
    <path d="M14 6l12 13-3 7 16 8 7 10" fill="none" stroke="black" stroke-width="0.5"/>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

const makePhotos = (count, size) =>
  Promise.all(Array.from({ length: count }, () => makePhoto(size)));

module.exports = { makePhoto, makePhotos };
