// Decodes a HEIC image, off the serving thread.

const askOwnProcess = require("./askOwnProcess");

const LONGEST_MS = 60_000;

/**
 * `{ width, height, data }`, upright, in RGBA and no larger than a photo is kept. Past the limit
 * there is no `data`, and for a file that cannot be decoded, nothing.
 */
module.exports = (bytes) =>
  askOwnProcess(require.resolve("./heicProcess"), bytes, { timeout: LONGEST_MS });
