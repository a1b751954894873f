// The installed Chromium: the one that the CHROMIUM setting names, or the one on the PATH.

const fs = require("node:fs");
const path = require("node:path");

// The shell opens no browser window for each test's pages, which saves over a second of CPU apiece.
const NAMES = ["chromium-headless-shell", "chromium"];

module.exports = function findChromium() {
  const { CHROMIUM, PATH } = process.env;
  const candidates = CHROMIUM
    ? [CHROMIUM]
    : NAMES.flatMap((name) => PATH.split(path.delimiter).map((folder) => path.join(folder, name)));
  const found = candidates.find((file) => fs.existsSync(file));
  if (found) return found;
  throw new Error(
    "Chromium was not found. Install it (apt install chromium), or set CHROMIUM to the path of Chrome or Chromium.",
  );
};
