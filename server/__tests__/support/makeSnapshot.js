// Migrates one embedded database for the whole run: each test file starts from a copy of it.

const fs = require("node:fs/promises");
const os = require("node:os");
const path = require("node:path");
const { loadSettings } = require("../../config/settings");
const db = require("../../database");
const { placeEmptyDatabase } = require("./emptyDatabase");
require("./quickStart");

module.exports = async function makeSnapshot() {
  process.env.TEST_SCRATCH = await fs.mkdtemp(path.join(os.tmpdir(), "handover-test-"));
  if (process.env.TEST_DATABASE_URL) return;
  loadSettings({ DATA_DIR: placeEmptyDatabase(path.join(process.env.TEST_SCRATCH, "migrated")) });
  await db.open();
  const snapshot = await db.embedded.dump();
  await db.close();
  await fs.writeFile(path.join(process.env.TEST_SCRATCH, "snapshot.tar"), snapshot.stream());
};
