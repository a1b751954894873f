// Structured logs. They carry ids, route patterns and error kinds, never what users sent.

const pino = require("pino");

// A database error's message and fields can quote the row, so only its kind and frames are kept.
const describeError = (error) => ({
  type: error.name,
  code: error.parent?.code ?? error.code,
  constraint: error.parent?.constraint,
  stack: error.stack?.split("\n").filter((line) => /^\s+at /.test(line)),
});

// When the log's own disk is full, lines wait for room instead of ending the process.
const output = pino.destination({ sync: false }).on("error", () => {});

module.exports = pino({ serializers: { err: describeError } }, output);
