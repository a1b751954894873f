// A real server in a process of its own, for the browser tests and the app's Jest tests.

const { execFile, spawn } = require("node:child_process");
const { once } = require("node:events");
const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");
const { promisify } = require("node:util");
const { placeEmptyDatabase } = require("../../server/__tests__/support/emptyDatabase");
const QUICK_START = require("../../server/__tests__/support/quickStart");

const HANDOVER = path.join(__dirname, "../../server/scripts/handover.js");
const READY = /Handover is ready at (\S+)\n/;

// A developer's own database, photo store or mail server must never be reached from a test.
const ISOLATED = {
  DATABASE_URL: "",
  MEDIA_URL: "",
  SMTP_URL: "",
  PUBLIC_URL: "",
  HOST: "127.0.0.1",
};

function outputWhenReady(child) {
  return new Promise((resolve, reject) => {
    let output = "";
    function read(chunk) {
      output += chunk;
      if (READY.test(output)) resolve(output);
    }
    child.stdout.on("data", read);
    child.stderr.on("data", read);
    child.on("close", () =>
      reject(new Error(`The server stopped before it was ready:\n${output}`)),
    );
  });
}

/**
 * Starts a server on a free port with an empty data folder. `settings` are its environment, and
 * `command` is what `handover` is run with.
 */
async function startServer(settings = {}, command = ["start"]) {
  const dataDir = placeEmptyDatabase(fs.mkdtempSync(path.join(os.tmpdir(), "handover-")));
  const env = {
    ...process.env,
    ...ISOLATED,
    NODE_OPTIONS: QUICK_START,
    PORT: "0",
    LOG_LEVEL: "error",
    DATA_DIR: dataDir,
    ...settings,
  };
  let child;

  const server = {
    dataDir,

    /** After `halt`, comes back on the same port and data. */
    async resume() {
      child = spawn(process.execPath, [HANDOVER, ...command], { env });
      child.stderr.pipe(process.stderr);
      const output = await outputWhenReady(child);
      server.url = output.match(READY)[1];
      server.firstStaffCode = output.match(/\/invite\/(\S+)/)?.[1];
      env.PORT = new URL(server.url).port;
    },

    async halt(signal = "SIGTERM") {
      if (child.kill(signal)) await once(child, "exit");
    },

    async restart() {
      await server.halt();
      await server.resume();
    },

    /** Runs `handover ...args` on this server's data, and gives what it printed. */
    async command(...args) {
      return (await promisify(execFile)(process.execPath, [HANDOVER, ...args], { env })).stdout;
    },

    async stop() {
      await server.halt("SIGKILL");
      fs.rmSync(dataDir, { recursive: true, force: true });
    },
  };

  await server.resume();
  return server;
}

module.exports = { startServer };
