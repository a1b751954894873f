// Decodes a HEIC image in a process of its own: it takes seconds, and the decoder's memory is given
// back only when that ends.

const { fork } = require("node:child_process");
const { once } = require("node:events");

const LONGEST_MS = 60_000;

/**
 * `{ width, height, data }`, upright, in RGBA and no larger than a photo is kept. Past the limit
 * there is no `data`, and for a file that cannot be decoded, nothing.
 */
module.exports = async function decodeHeic(bytes) {
  const child = fork(require.resolve("./heicProcess"), {
    execArgv: [],
    serialization: "advanced",
    // The decoder prints its complaints, which would break the log's lines of JSON.
    stdio: ["ignore", "ignore", "ignore", "ipc"],
    timeout: LONGEST_MS,
  });
  let image;
  child.once("message", (decoded) => {
    image = decoded;
    child.kill();
  });
  child.send(bytes);
  await once(child, "close");
  return image;
};
