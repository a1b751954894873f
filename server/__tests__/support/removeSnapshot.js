// Removes the run's snapshot and scratch folders.

const fs = require("node:fs/promises");

module.exports = () => fs.rm(process.env.TEST_SCRATCH, { recursive: true, force: true });
