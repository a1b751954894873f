// Preloaded into a server, in each of its threads. While the file named by FULL_DISK exists, every
// write inside DATA_DIR fails as it does on a full disk. While FAILING_SYNC's does, the embedded
// database's syncs fail.

const fs = require("node:fs");

const { DATA_DIR, FULL_DISK, FAILING_SYNC } = process.env;
const openFiles = new Map();

const { openSync } = fs;
fs.openSync = (file, ...rest) => {
  const descriptor = openSync(file, ...rest);
  openFiles.set(descriptor, file);
  return descriptor;
};

function failWhile(flag, code, owner, name) {
  const real = owner[name];
  owner[name] = (file, ...rest) => {
    const isData = String(openFiles.get(file) ?? file).startsWith(DATA_DIR);
    if (isData && fs.existsSync(flag)) throw Object.assign(new Error(code), { code });
    return real(file, ...rest);
  };
}

failWhile(FULL_DISK, "ENOSPC", fs, "writeSync");
failWhile(FULL_DISK, "ENOSPC", fs.promises, "writeFile");
failWhile(FAILING_SYNC, "EIO", fs, "fsyncSync");
