// The handover command as a process of its own, reached over loopback as a user would reach it.

const { execFileSync, spawn } = require("node:child_process");
const { once } = require("node:events");
const os = require("node:os");
const path = require("node:path");
const { setTimeout: sleep } = require("node:timers/promises");
const QUICK_START = require("./quickStart");

const CHECKOUT_COMMAND = path.join(__dirname, "../../scripts/handover.js");
const running = new Set();

/** Waits, for two minutes at most, until `check` gives something truthy. */
async function eventually(check) {
  const deadline = Date.now() + 120_000;
  for (;;) {
    const result = await check();
    if (result) return result;
    if (Date.now() > deadline) throw new Error(`Gave up waiting for ${check}`);
    await sleep(50);
  }
}

/** The process gets `env` alone, and runs where no developer's .env file is. */
function launch(args, env, command = CHECKOUT_COMMAND) {
  const child = spawn(command, args, {
    cwd: os.tmpdir(),
    env: { PATH: process.env.PATH, PORT: "0", NODE_OPTIONS: QUICK_START, ...env },
  });
  const launched = {
    pid: child.pid,
    output: "",
    hasEnded: false,
    exitCode: once(child, "close").then(([code]) => {
      running.delete(launched);
      launched.hasEnded = true;
      return code;
    }),
    stop(signal = "SIGTERM") {
      child.kill(signal);
      return launched.exitCode;
    },
    residentMegabytes: () => Math.round(execFileSync("ps", ["-o", "rss=", "-p", child.pid]) / 1024),
    logLines: () => launched.output.match(/^\{.*\}$/gm)?.map((line) => JSON.parse(line)) ?? [],
  };
  for (const stream of [child.stdout, child.stderr]) {
    stream.on("data", (text) => (launched.output += text));
  }
  running.add(launched);
  return launched;
}

/** Runs a command to its end. */
async function runHandover(args, env) {
  const launched = launch(args, env);
  return { exitCode: await launched.exitCode, output: launched.output.trim() };
}

/** Resolves once the server is ready, with its `origin`. */
async function startHandover(env, { args = ["start"], command } = {}) {
  const server = launch(args, env, command);
  const [, port] = await eventually(() => {
    if (server.hasEnded) throw new Error(`The server did not start:\n${server.output}`);
    return /ready at http:\/\/localhost:(\d+)\n/.exec(server.output);
  });
  return Object.assign(server, { origin: `http://127.0.0.1:${port}` });
}

const killAll = () => Promise.all([...running].map((launched) => launched.stop("SIGKILL")));

module.exports = { eventually, launch, runHandover, startHandover, killAll };
