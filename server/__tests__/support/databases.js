// Scratch folders and empty databases for tests.

const { randomUUID } = require("node:crypto");
const fs = require("node:fs");
const path = require("node:path");
const { Client } = require("pg");

const POSTGRES_URL = process.env.TEST_DATABASE_URL;

/** A folder that is removed when the run ends. */
const scratchFolder = () => fs.mkdtempSync(path.join(process.env.TEST_SCRATCH, "d-"));

async function administer(sql) {
  const client = new Client(POSTGRES_URL);
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

/** An empty database on the PostgreSQL at TEST_DATABASE_URL. */
async function createPostgresDatabase() {
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await administer(`CREATE DATABASE ${name}`);
  const url = new URL(POSTGRES_URL);
  url.pathname = name;
  return { url: url.href, drop: () => administer(`DROP DATABASE ${name} WITH (FORCE)`) };
}

module.exports = { POSTGRES_URL, scratchFolder, createPostgresDatabase };
