// Decodes one file in a process of its own: it takes seconds, and a decoder's memory is given back
// only when that ends.

const { fork } = require("node:child_process");
const { once } = require("node:events");

/** The one answer of the script at `path`, or nothing if it fails or runs out of time. */
module.exports = async function askOwnProcess(path, message, { timeout, execArgv = [] }) {
  const child = fork(path, {
    execArgv,
    serialization: "advanced",
    // Decoders print their complaints, which would break the log's lines of JSON.
    stdio: ["ignore", "ignore", "ignore", "ipc"],
    timeout,
  });
  let answer;
  child.once("message", (given) => {
    answer = given;
    child.kill();
  });
  child.send(message);
  await once(child, "close");
  return answer;
};
