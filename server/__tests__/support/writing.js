// Photos with red writing beside a black crack, so that a test can count what is left of each.

const sharp = require("sharp");
const { addWriting } = require("../../seeders/addWriting");
const { request } = require("./server");

const WALL = `<svg width="640" height="480"><rect width="640" height="480" fill="#ddd"/>
  <path d="M20 20l50 130-30 70 60 90-20 150" fill="none" stroke="black" stroke-width="5"/></svg>`;

const crackedWall = () => sharp(Buffer.from(WALL)).jpeg().toBuffer();

const photoSaying = async (lines, look) =>
  addWriting(await crackedWall(), lines, { size: 32, ink: "#d00000", ...look });

/** How many of a JPEG's pixels are of the writing, and how many of the crack. */
async function countPixels(bytes) {
  const shades = await sharp(bytes).raw().toBuffer();
  const counts = { ink: 0, crack: 0 };
  for (let at = 0; at < shades.length; at += 3) {
    if (shades[at] - shades[at + 1] > 40) counts.ink++;
    if (shades[at + 2] < 20 && shades[at] < 20) counts.crack++;
  }
  return counts;
}

/** An image's bytes, asked for again while it is being checked, as the app does. */
async function download(url, from = request) {
  let reply;
  do reply = await from().get(url);
  while (reply.body.code === "checkingPhoto");
  if (reply.status !== 200) throw new Error(`${url} gave ${reply.status}`);
  return reply.body;
}

module.exports = { crackedWall, photoSaying, countPixels, download };
