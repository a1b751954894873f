// Carries out a command: opens the database, does the work, and serves if that is asked for.

const { once } = require("node:events");
const { setTimeout: sleep } = require("node:timers/promises");
const logger = require("../config/logger");
const { settings, loadSettings, publicOrigin } = require("../config/settings");
const db = require("../database");
const queryDeadline = require("../database/queryDeadline");
const serve = require("../serve");
const OperatorInviteService = require("../services/access/OperatorInviteService");
const { listenForCommands, askServer } = require("./controlSocket");
const fillApart = require("./fillApart");
const tasks = require("./tasks");

const BUSY_WAIT_MS = 30_000;

async function serveUntilStopped() {
  const stopped = Promise.race(["SIGTERM", "SIGINT"].map((signal) => once(process, signal)));
  queryDeadline.enforceOn(db);
  const stops = [await serve()];
  if (db.embedded && !settings.inMemory) {
    stops.push(
      await listenForCommands((name, input) => queryDeadline.patiently(() => tasks[name](input))),
    );
  }
  const firstStaffLink = await OperatorInviteService.firstStaffLink();
  if (firstStaffLink) console.log(`Create the first staff account at ${firstStaffLink}`);
  console.log(`Handover is ready at ${publicOrigin()}`);

  await stopped;
  // A terminal and npm each send a Ctrl-C, and the second must not cut the first short.
  process.on("SIGINT", () => {}).on("SIGTERM", () => {});
  await Promise.all(stops.map((stop) => stop()));
}

/** Does a task here if the database can be opened, or else in the server that has it open. */
async function perform(name, input) {
  const deadline = Date.now() + BUSY_WAIT_MS;
  for (;;) {
    try {
      // A backup must need no room on the data's disk, which may be full.
      await db.connect(name === "backup" ? { copyTo: `${input.file}.working-copy` } : {});
      return await tasks[name](input);
    } catch (error) {
      if (error.code !== "DATA_DIR_IN_USE" || Date.now() > deadline) throw error;
    }
    const output = await askServer(name, input);
    if (output !== null) return output;
    // The holder is another command, or a server that is still starting.
    await sleep(250);
  }
}

async function start() {
  await db.open();
  await serveUntilStopped();
}

async function demo({ fillOnly, ...size }) {
  if (fillOnly || settings.inMemory) {
    console.log(await perform("demo", { ...size, password: settings.demoPassword }));
    if (!fillOnly) await serveUntilStopped();
  } else if (await fillApart(size)) {
    await start().catch((error) => {
      if (error.code !== "DATA_DIR_IN_USE") throw error;
      console.log("The server that is already running serves it.");
    });
  } else {
    process.exitCode = 1;
  }
}

module.exports = async function runCommand({ name, input }) {
  logger.level = loadSettings().logLevel;
  try {
    if (name === "start") await start();
    else if (name === "demo") await demo(input);
    else if (settings.inMemory) throw new Error("A database in memory has nothing to work on.");
    else console.log(await perform(name, input));
  } finally {
    await db.close();
  }
};
