#!/usr/bin/env node
// The handover command.

const dotenv = require("dotenv");
const { USAGE, readCommand } = require("./readCommand");

async function main() {
  const command = readCommand(process.argv.slice(2));
  if (command.name === "help") return console.log(USAGE);
  dotenv.config({ quiet: true });
  await require("./commands")(command);
}

main().catch((error) => {
  console.error(error.message);
  process.exit(1);
});
