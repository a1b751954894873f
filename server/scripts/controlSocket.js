// Only one process can open the embedded database, so while a server runs, the other commands ask
// it to do their work. They ask over a socket that only the server's own user can open.

const { once } = require("node:events");
const fs = require("node:fs");
const http = require("node:http");
const path = require("node:path");
const { json } = require("node:stream/consumers");
const { settings } = require("../config/settings");

const FOLDER = "control";

/** A socket's path holds only about 100 bytes, so both ends name it from inside DATA_DIR. */
function enterDataDir() {
  process.chdir(settings.dataDir);
  return path.join(FOLDER, "socket");
}

/**
 * Answers each `{ name, input }` with what `perform(name, input)` gives. Call it only while
 * holding the database's lock.
 * @returns a function that stops listening, once the commands under way are done.
 */
async function listenForCommands(perform) {
  const address = enterDataDir();
  fs.rmSync(FOLDER, { recursive: true, force: true });
  fs.mkdirSync(FOLDER, { mode: 0o700 });

  const server = http.createServer(async (req, res) => {
    const reply = await json(req)
      .then(async ({ name, input }) => ({ output: await perform(name, input) }))
      .catch((error) => ({ error: error.message }));
    res.end(JSON.stringify(reply));
  });
  await once(server.listen(address), "listening");
  fs.chmodSync(address, 0o600);
  return () => once(server.close(), "close");
}

/** The running server's output for a command, or null if no server is listening. */
async function askServer(name, input) {
  const request = http.request({ socketPath: enterDataDir(), method: "POST", agent: false });
  try {
    const [response] = await once(request.end(JSON.stringify({ name, input })), "response");
    const { output, error } = await json(response);
    if (error) throw new Error(error);
    return output;
  } catch (error) {
    if (["ENOENT", "ECONNREFUSED"].includes(error.code)) return null;
    throw error;
  }
}

module.exports = { listenForCommands, askServer };
