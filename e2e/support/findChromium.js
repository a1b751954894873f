// The installed Chromium: the one that the CHROMIUM setting names, or the one on the PATH.

const fs = require("node:fs");
const path = require("node:path");

module.exports = function findChromium() {
  const { CHROMIUM, PATH } = process.env;
  const candidates = CHROMIUM
    ? [CHROMIUM]
    : PATH.split(path.delimiter).map((folder) => path.join(folder, "chromium"));
  const found = candidates.find((file) => fs.existsSync(file));
  if (found) return found;
  throw new Error(
    "Chromium was not found. Install it (apt install chromium), or set CHROMIUM to the path of Chrome or Chromium.",
  );
};
