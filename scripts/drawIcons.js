// Draws the app's icons into client/: a home with a tick in it.

const path = require("node:path");
const sharp = require("sharp");
const { colors } = require("../client/src/services/styles/palette");

const home = (scale) => `
  <g transform="translate(50 50) scale(${scale})" fill="none" stroke="${colors.white}"
     stroke-width="6" stroke-linecap="round" stroke-linejoin="round">
    <path d="M-25 -7L0 -28L25 -7V22a4 4 0 0 1 -4 4H-21a4 4 0 0 1 -4 -4Z"/>
    <path d="M-11 4l8 8L12 -4"/>
  </g>`;

const ground = (corner) =>
  `<rect width="100" height="100" rx="${corner}" fill="${colors.primary[700]}"/>`;

function draw(size, shapes) {
  const svg = `<svg width="${size}" height="${size}" viewBox="0 0 100 100">${shapes}</svg>`;
  return sharp(Buffer.from(svg)).png({ compressionLevel: 9 });
}

const badge = (size) => draw(size, ground(24) + home(1.05));

const ICONS = {
  // The App Store takes no transparency, and rounds the corners itself.
  "assets/icon.png": draw(1024, ground(0) + home(1)).removeAlpha(),
  // Android may crop all but the middle six tenths.
  "assets/mark.png": draw(1024, home(0.7)),
  "assets/badge.png": badge(192),
  "public/icons/192.png": badge(192),
  "public/icons/512.png": badge(512),
  // A home screen cuts this one to its own shape.
  "public/icons/full-bleed.png": draw(512, ground(0) + home(0.9)).removeAlpha(),
};

for (const [name, image] of Object.entries(ICONS)) {
  image.toFile(path.join(__dirname, "../client", name));
}
