// Loaded into every test's server. V8 spends two thirds of an embedded database's start on
// optimising code that a test runs only briefly, so here it waits for code to be much busier.

require("node:v8").setFlagsFromString("--wasm-tiering-budget=500000000");

/** The NODE_OPTIONS that load this into another process. */
module.exports = `--require ${JSON.stringify(__filename)}`;
