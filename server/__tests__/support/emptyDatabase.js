// Making an embedded database takes seconds, so tests copy an empty one that is kept between runs.

const { execFileSync } = require("node:child_process");
const fs = require("node:fs");
const path = require("node:path");
const { dependencies } = require("../../../package.json");

const KEPT = path.join(
  __dirname,
  "../../../node_modules/.cache/handover",
  `empty-database-${dependencies["@electric-sql/pglite"]}`,
);

async function keepOne() {
  const { openEmbedded } = require("../../database/embedded");
  const dataDir = `${KEPT}-${process.pid}`;
  await (await openEmbedded({ dataDir })).close();
  await fs.promises.rename(path.join(dataDir, "database"), KEPT).catch((error) => {
    // Another run was quicker.
    if (error.code !== "ENOTEMPTY") throw error;
  });
  fs.rmSync(dataDir, { recursive: true });
}

/** Gives `dataDir` a database with no tables. */
function placeEmptyDatabase(dataDir) {
  // In a process of its own, since the app's tests cannot load the server's code.
  if (!fs.existsSync(KEPT)) execFileSync(process.execPath, [__filename]);
  fs.cpSync(KEPT, path.join(dataDir, "database"), { recursive: true });
  return dataDir;
}

if (require.main === module) keepOne();

module.exports = { placeEmptyDatabase };
