// Puts writing on a drawn photo: a label, a strip of tape, a note or a camera's stamp.

const sharp = require("sharp");

const HANDWRITING = {
  family: "Patrick Hand",
  file: require.resolve("@expo-google-fonts/patrick-hand/400Regular/PatrickHand_400Regular.ttf"),
};
const CLEAR = "#00000000";

async function drawLine(line, { font, size, ink }) {
  const text = `<span foreground="${ink}">${line}</span>`;
  const { data, info } = await sharp({
    text: { text, font: `${font.family} ${size}`, fontfile: font.file, rgba: true },
  })
    .png()
    .toBuffer({ resolveWithObject: true });
  return { input: data, width: info.width };
}

/**
 * @param {string[]} lines plain words, which hold no markup
 * @param {[number, number]} [look.at] where the paper lies in the room left round it, from 0 to 1
 * @returns {Promise<Buffer>} a JPEG
 */
async function addWriting(photo, lines, look = {}) {
  const { font = HANDWRITING, size = 40, ink = "#1c1f26", paper = "#f6f3ea" } = look;
  const { angle = 0, slant = 0, at = [0.9, 0.5] } = look;
  const [margin, pitch] = [Math.round(size * 0.6), Math.round(size * 1.35)];
  const drawn = await Promise.all(lines.map((line) => drawLine(line, { font, size, ink })));
  const flat = await sharp({
    create: {
      width: Math.max(...drawn.map(({ width }) => width)) + 2 * margin,
      height: pitch * lines.length + 2 * margin,
      channels: 4,
      background: paper ?? CLEAR,
    },
  })
    .composite(
      drawn
        .map(({ input }, index) => ({ input, left: margin, top: margin + index * pitch }))
        .filter((_, index) => (look.onlyLine ?? index) === index),
    )
    .png({ compressionLevel: 1 })
    .toBuffer();

  const [cos, sin] = [Math.cos, Math.sin].map((of) => of((angle * Math.PI) / 180));
  const { width, height } = await sharp(photo).metadata();
  const turned = await sharp(flat)
    .affine([cos, cos * slant - sin, sin, sin * slant + cos], { background: CLEAR })
    .toBuffer();
  const { data, info } = await sharp(turned)
    .resize(width, height, { fit: "inside", withoutEnlargement: true })
    .toBuffer({ resolveWithObject: true });
  const left = Math.round((width - info.width) * at[0]);
  const top = Math.round((height - info.height) * at[1]);
  return sharp(photo)
    .composite([{ input: data, left, top }])
    .jpeg({ quality: 85 })
    .toBuffer();
}

module.exports = { HANDWRITING, addWriting };
