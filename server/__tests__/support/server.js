// The real app on a real database of its own: in memory, or on TEST_DATABASE_URL's PostgreSQL.

const { once } = require("node:events");
const fs = require("node:fs");
const path = require("node:path");
const supertest = require("supertest");
const buildApp = require("../../app");
const logger = require("../../config/logger");
const { settings, loadSettings } = require("../../config/settings");
const db = require("../../database");
const { POSTGRES_URL, scratchFolder, createPostgresDatabase } = require("./databases");

let server;

/** Call once at the top of a test file. `env` adds settings. */
function useServer(env = {}) {
  let postgres;

  beforeAll(async () => {
    postgres = POSTGRES_URL && (await createPostgresDatabase());
    loadSettings({ DATA_DIR: scratchFolder(), DATABASE_URL: postgres?.url ?? "memory://", ...env });
    logger.level = process.env.LOG_LEVEL ?? "error";
    const file = path.join(process.env.TEST_SCRATCH, "snapshot.tar");
    await db.open({ snapshot: postgres ? undefined : new Blob([fs.readFileSync(file)]) });
    server = buildApp().listen(0, "127.0.0.1");
    await once(server, "listening");
    settings.port = server.address().port;
  });

  afterAll(async () => {
    server.closeAllConnections();
    server.close();
    await db.close();
    await postgres?.drop();
  });
}

/** A request to any path, such as a photo's URL. */
const request = () => supertest(server);

/** `api(token).get(path, query)`, `.post(path, body)` and so on, under /api/v1 of any `origin`. */
function api(token, origin) {
  const call = (method) => (route, data) => {
    const pending = supertest(origin ?? server)[method](`/api/v1${route}`);
    if (token) pending.auth(token, { type: "bearer" });
    if (data === undefined) return pending;
    return method === "get" ? pending.query(data) : pending.send(data);
  };
  const methods = ["get", "post", "put", "patch", "delete"];
  return Object.fromEntries(methods.map((method) => [method, call(method)]));
}

module.exports = { useServer, request, api };
