#!/usr/bin/env node
// The handover command.

const logger = require("../config/logger");
const { loadSettings } = require("../config/settings");
const db = require("../database");
const serve = require("../serve");

async function start() {
  logger.level = loadSettings().logLevel;
  await db.open();
  await serve();
}

start().catch((error) => {
  console.error(error.message);
  process.exit(1);
});
