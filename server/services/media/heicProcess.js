// The process that decodeHeic starts for one image.

const decode = require("heic-decode");
const sharp = require("sharp");
const { LIMITS } = require("../../../rules/limits");

async function answer(buffer) {
  const [image] = await decode.all({ buffer });
  const { width, height } = image;
  if (width * height > LIMITS.heicPixels) return process.send({ width, height });
  const { data, info } = await sharp((await image.decode()).data, {
    raw: { width, height, channels: 4 },
  })
    .resize(LIMITS.photoEdge, LIMITS.photoEdge, { fit: "inside", withoutEnlargement: true })
    .toBuffer({ resolveWithObject: true });
  return process.send({ width: info.width, height: info.height, data });
}

// A process that has no listener may end before its answer is out.
process.on("message", answer);
