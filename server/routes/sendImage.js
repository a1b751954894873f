// Answers a request with an image from the photo store.

const { pipeline } = require("node:stream/promises");
const logger = require("../config/logger");
const { notFound } = require("../errors");
const MediaStore = require("../services/media/MediaStore");

const READER_LEFT = ["ERR_STREAM_PREMATURE_CLOSE", "ERR_STREAM_UNABLE_TO_PIPE"];

module.exports = async function sendImage(res, key, size) {
  const image = await MediaStore.open(key, size);
  if (!image) {
    logger.error({ file: MediaStore.nameOf(key, size) }, "a photo is missing from the store");
    throw notFound("photo");
  }
  res.type("jpeg").set("Content-Length", image.length);
  await pipeline(image.stream, res).catch((error) => {
    image.stream.destroy();
    if (!READER_LEFT.includes(error.code)) throw error;
  });
};
