// The handover command on the embedded default, with the server running and stopped.

const { once } = require("node:events");
const fs = require("node:fs");
const http = require("node:http");
const path = require("node:path");
const { json } = require("node:stream/consumers");
const supertest = require("supertest");
const { scratchFolder } = require("../support/databases");
const { lodge, reread } = require("../support/defects");
const { OWNER, accept, codeIn, openSite, signIn } = require("../support/openSite");
const { eventually, runHandover, startHandover, killAll } = require("../support/processes");
const { api } = require("../support/server");

// Longer than the path of a socket may be.
const env = { DATA_DIR: path.join(scratchFolder(), "long".repeat(30)) };
const backupFile = path.join(scratchFolder(), "backup.tar");
let server, site, defect;

beforeAll(async () => {
  server = await startHandover(env);
  site = await openSite(server);
  defect = await lodge(site);
});
afterAll(killAll);

test.each([
  [["help"], {}, 0, "Usage: handover"],
  [["launch"], {}, 1, 'There is no command "launch"'],
  [["backup"], {}, 1, "This command takes FILE"],
  [["invite-staff", "nobody"], {}, 1, "Enter an email address"],
  [["demo", "--units", "0"], {}, 1, "--units must be a number from 1 to 100000"],
  [["start"], { PORT: "eighty" }, 1, "PORT: must be a number"],
])("handover %j with %j exits %i", async (args, settings, exitCode, words) => {
  expect(await runHandover(args, { ...env, ...settings })).toEqual({
    exitCode,
    output: expect.stringContaining(words),
  });
});

describe("while the server runs", () => {
  test("a second start is refused, and the first serves on", async () => {
    expect(await runHandover(["start"], env)).toEqual({
      exitCode: 1,
      output: `Another handover process is using ${env.DATA_DIR}.`,
    });
    await site.staff.get("/me").expect(200);
  });

  test("only the server's user can open its socket", () => {
    for (const name of ["control", "control/socket"]) {
      expect(fs.statSync(path.join(env.DATA_DIR, name)).mode & 0o077).toBe(0);
    }
  });

  test("invite-staff prints a link into the development named", async () => {
    const args = ["invite-staff", "Second@example.com", "--development", "Tembusu Rise"];
    const { output } = await runHandover(args, env);
    expect(output).toMatch(/^http:\S+\/invite\/\w+$/);
    const colleague = await accept(server.origin, codeIn(output), { displayName: "Faizal" });
    await colleague.get(`/defects/${defect.id}`).expect(200);
  });

  test("reset-password prints a link that works once", async () => {
    const { output } = await runHandover(["reset-password", "contractor@example.com"], env);
    const reset = { code: codeIn(output), password: "a brand new password" };
    await api(null, server.origin).post("/auth/reset-password", reset).expect(200);
    await api(null, server.origin).post("/auth/reset-password", reset).expect(410);
  });

  test("demo and restore refuse a database that holds records", async () => {
    expect((await runHandover(["backup", backupFile], env)).exitCode).toBe(0);
    for (const args of [["demo"], ["restore", backupFile]]) {
      expect(await runHandover(args, env)).toEqual({
        exitCode: 1,
        output: expect.stringContaining("already holds records"),
      });
    }
    expect((await reread(site, defect)).status).toBe("lodged");
  });

  test("a backup restores into a new server, which serves it without a restart", async () => {
    const elsewhere = { DATA_DIR: scratchFolder() };
    const other = await startHandover(elsewhere);
    expect((await runHandover(["restore", backupFile], elsewhere)).exitCode).toBe(0);
    const restored = await reread({ staff: await signIn(other.origin, OWNER.email) }, defect);
    await supertest(other.origin).get(restored.photos[0].url).expect(200);
    expect(await other.stop()).toBe(0);
  });
});

test("SIGTERM takes no new connections, and finishes the request under way", async () => {
  const request = http.request(`${server.origin}/api/v1/developments`, {
    method: "POST",
    headers: {
      authorization: `Bearer ${site.staff.accessToken}`,
      "content-type": "application/json",
      expect: "100-continue",
    },
  });
  await once(request, "continue");
  const exitCode = server.stop("SIGTERM");
  await eventually(() =>
    site.staff.get("/health").then(
      () => false,
      () => true,
    ),
  );

  const [response] = await once(request.end(JSON.stringify({ name: "Last In" })), "response");
  expect(await json(response)).toMatchObject({ development: { name: "Last In" } });
  expect(await exitCode).toBe(0);
});

test("commands work with the server stopped, and sessions survive its restart", async () => {
  const { output } = await runHandover(["invite-staff", "third@example.com"], env);
  server = await startHandover({ ...env, PORT: new URL(server.origin).port });
  expect(server.output).not.toContain("/invite/");
  await accept(server.origin, codeIn(output), { displayName: "Third" });
  expect((await site.staff.get("/developments").expect(200)).body.developments).toHaveLength(2);
});

test.each([
  ["in a folder", {}],
  ["in memory", { DATABASE_URL: "memory://" }],
])("demo %s fills, prints its sign-ins and serves", async (_, settings) => {
  const args = ["demo", "--units", "1", "--defects", "3"];
  const demo = await startHandover({ DATA_DIR: scratchFolder(), ...settings }, { args });
  const [, password] = /Password: (.+)/.exec(demo.output);
  const owner = await signIn(demo.origin, /owner@\S+/.exec(demo.output)[0], password);
  expect((await owner.get("/defects")).body.defects).toHaveLength(3);
  expect(await demo.stop()).toBe(0);
});

test("demo fills an empty server that is already running", async () => {
  const empty = { DATA_DIR: scratchFolder(), DEMO_PASSWORD: "a chosen password" };
  const { origin } = await startHandover(empty);
  expect((await runHandover(["demo", "--units", "2", "--defects", "0"], empty)).exitCode).toBe(0);
  const staff = await signIn(origin, "staff@demo.example", empty.DEMO_PASSWORD);
  expect((await staff.get("/developments")).body.developments).toHaveLength(1);
});
