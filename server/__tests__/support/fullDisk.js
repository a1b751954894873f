// Preloaded into a server: while the file named by FULL_DISK exists, every write to a file fails
// as it does on a full disk.

const fs = require("node:fs");

function failWhenFull(owner, name) {
  const write = owner[name];
  owner[name] = (file, ...rest) => {
    const isOutput = file === 1 || file === 2;
    if (isOutput || !fs.existsSync(process.env.FULL_DISK)) return write(file, ...rest);
    throw Object.assign(new Error("ENOSPC: no space left on device"), { code: "ENOSPC" });
  };
}

failWhenFull(fs, "writeSync");
failWhenFull(fs.promises, "writeFile");
