// Runs a command with TEST_DATABASE_URL naming a real PostgreSQL: the one already named there, or
// else a throwaway cluster that is removed afterwards.
//
//   node scripts/withPostgres.js COMMAND [ARGUMENTS]

const { execFileSync, spawnSync } = require("node:child_process");
const { randomUUID } = require("node:crypto");
const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");

const { freePort } = require("../server/__tests__/support/freePort");

const DEBIAN_PROGRAMS = "/usr/lib/postgresql/15/bin";
const NOBODY = 65534;

function findPrograms() {
  const folders = [DEBIAN_PROGRAMS, ...process.env.PATH.split(path.delimiter)];
  const found = folders.find((folder) => fs.existsSync(path.join(folder, "initdb")));
  if (found) return found;
  console.error(
    "This needs PostgreSQL 15 or later. Install it so that initdb is on the PATH (on Debian: " +
      "apt-get install postgresql-15), or set TEST_DATABASE_URL to a server on which you may " +
      "create databases.",
  );
  process.exit(1);
}

async function startThrowaway() {
  const programs = findPrograms();
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), "handover-postgres-"));
  // PostgreSQL refuses to run as root.
  const account = process.getuid() === 0 ? { uid: NOBODY, gid: NOBODY } : {};
  if (account.uid) fs.chownSync(folder, account.uid, account.gid);
  const run = (program, ...args) =>
    execFileSync(path.join(programs, program), ["-D", "cluster", ...args], {
      ...account,
      cwd: folder,
    });

  const [port, password] = [await freePort(), randomUUID()];
  fs.writeFileSync(path.join(folder, "password"), password);
  run("initdb", "-U", "handover", "-A", "scram-sha-256", "--pwfile=password", "-E", "UTF8");
  const options = `-h 127.0.0.1 -p ${port} -k ${folder}`;
  run("pg_ctl", "--wait", "-l", "log", "-o", options, "start");
  return {
    url: `postgres://handover:${password}@127.0.0.1:${port}/postgres`,
    stop() {
      run("pg_ctl", "-m", "immediate", "stop");
      fs.rmSync(folder, { recursive: true });
    },
  };
}

async function main([command, ...args]) {
  const throwaway = process.env.TEST_DATABASE_URL ? null : await startThrowaway();
  // Ctrl-C ends the command; this process stays to remove the cluster.
  process.on("SIGINT", () => {});
  const { status } = spawnSync(command, args, {
    stdio: "inherit",
    env: { ...process.env, TEST_DATABASE_URL: throwaway?.url ?? process.env.TEST_DATABASE_URL },
  });
  throwaway?.stop();
  process.exitCode = status ?? 1;
}

main(process.argv.slice(2));
