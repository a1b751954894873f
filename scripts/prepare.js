// Makes a checkout ready to run: installs the packages and builds the web app, each only when it is
// out of date. It runs before anything is installed, so it uses Node's own modules alone.
// `--no-build` stops after the packages.

const { spawnSync } = require("node:child_process");
const { createHash } = require("node:crypto");
const fs = require("node:fs");
const path = require("node:path");
const zlib = require("node:zlib");

const ROOT = path.join(__dirname, "..");
const WEB_BUILD = path.join(ROOT, "client", "dist");
const BUILT_FROM = path.join(WEB_BUILD, ".built-from");
const NOT_SOURCE = new Set(["node_modules", "dist", "__tests__", ".expo", "android", "ios"]);
const COMPRESSIBLE = /\.(js|css|html|json|svg|ttf|ico)$/;

/** Output goes to stderr, because `npm pack` answers on stdout. */
function npm(args, { cwd = ROOT, env } = {}) {
  const { status } = spawnSync(process.execPath, [process.env.npm_execpath, ...args], {
    cwd,
    env: { ...process.env, ...env },
    stdio: ["ignore", 2, 2],
  });
  if (status !== 0) process.exit(status ?? 1);
}

function packagesIn(lockfile) {
  const file = path.join(ROOT, lockfile);
  return fs.existsSync(file) ? JSON.parse(fs.readFileSync(file, "utf8")).packages : {};
}

/** npm lists what it last installed in node_modules/.package-lock.json. */
function packagesAreCurrent() {
  const installed = packagesIn("node_modules/.package-lock.json");
  return Object.entries(packagesIn("package-lock.json")).every(
    ([place, wanted]) =>
      !place.includes("node_modules/") ||
      wanted.optional ||
      (place in installed && installed[place].version === wanted.version),
  );
}

function installPackages() {
  console.error("Installing packages. This takes a minute or two the first time.");
  // An install from git hands its own options down, among them --global and --dry-run.
  npm(["ci", "--include=dev", "--global=false", "--dry-run=false", "--no-audit", "--no-fund"]);
}

function filesUnder(folder, leftOut = new Set()) {
  return fs
    .readdirSync(folder, { withFileTypes: true })
    .filter((entry) => !leftOut.has(entry.name))
    .flatMap((entry) => {
      const file = path.join(folder, entry.name);
      return entry.isDirectory() ? filesUnder(file, leftOut) : [file];
    });
}

function hashOfWebSources() {
  const hash = createHash("sha256");
  const sources = ["client", "rules"].flatMap((name) =>
    filesUnder(path.join(ROOT, name), NOT_SOURCE),
  );
  for (const file of [path.join(ROOT, "package-lock.json"), ...sources.sort()]) {
    hash.update(`${path.relative(ROOT, file)}\0`).update(fs.readFileSync(file));
  }
  return hash.digest("hex");
}

function buildWebApp() {
  console.error("Building the web app.");
  npm(["exec", "--global=false", "--no", "--", "expo", "export", "--platform", "web"], {
    cwd: path.join(ROOT, "client"),
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
  for (const file of filesUnder(WEB_BUILD).filter((name) => COMPRESSIBLE.test(name))) {
    const bytes = fs.readFileSync(file);
    fs.writeFileSync(`${file}.gz`, zlib.gzipSync(bytes, { level: 9 }));
    fs.writeFileSync(`${file}.br`, zlib.brotliCompressSync(bytes));
  }
}

/** npm also runs `prepare` at the end of an install in the checkout, where no build is wanted. */
function isCheckoutsOwnInstall() {
  const { npm_lifecycle_event: event, npm_command: command } = process.env;
  return (
    event === "prepare" &&
    ["install", "ci"].includes(command) &&
    fs.realpathSync(process.env.npm_config_local_prefix) === ROOT
  );
}

function prepare() {
  if (isCheckoutsOwnInstall()) return;
  if (!packagesAreCurrent()) installPackages();
  if (process.argv.includes("--no-build")) return;

  const sources = hashOfWebSources();
  if (fs.existsSync(BUILT_FROM) && fs.readFileSync(BUILT_FROM, "utf8") === sources) return;
  buildWebApp();
  fs.writeFileSync(BUILT_FROM, sources);
}

prepare();
