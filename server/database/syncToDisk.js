// Waits until a file's bytes, or a folder's list of names, are on the disk.

const fs = require("node:fs/promises");

module.exports = async function syncToDisk(fileOrFolder) {
  const handle = await fs.open(fileOrFolder);
  await handle.sync().finally(() => handle.close());
};
