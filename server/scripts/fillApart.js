// Fills the demo in a process of its own. Filling takes a few hundred megabytes that a process never
// gives back, and the one that goes on to serve should not carry them.

const { fork } = require("node:child_process");
const { once } = require("node:events");

const COMMAND = require.resolve("./handover");

/** Resolves to whether the filling succeeded. It prints its own output. */
module.exports = async function fillApart(size) {
  const options = Object.entries(size).flatMap(([name, count]) =>
    count === undefined ? [] : [`--${name}=${count}`],
  );
  const child = fork(COMMAND, ["demo", "--fill-only", ...options]);
  const passOn = (signal) => child.kill(signal);
  process.on("SIGTERM", passOn);
  const [exitCode] = await once(child, "exit");
  process.off("SIGTERM", passOn);
  return exitCode === 0;
};
