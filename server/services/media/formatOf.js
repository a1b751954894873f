// Tells an image's format by its first bytes. sharp parses a whole SVG just to say what it is.

const OPENINGS = {
  jpeg: /^\xff\xd8\xff/,
  png: /^\x89PNG\r\n/,
  webp: /^RIFF.{4}WEBP/s,
  heic: /^.{4}ftyp(hei[cx]|hev[cx]|mif1|msf1)/s,
};

/** "jpeg", "png", "webp", "heic", or undefined for anything else. */
module.exports = function formatOf(bytes) {
  const opening = bytes.toString("latin1", 0, 12);
  return Object.keys(OPENINGS).find((format) => OPENINGS[format].test(opening));
};
