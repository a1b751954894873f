// `npm run phone`: serves to the local network, and starts Expo pointed at that server.
// Further arguments go to `expo start`.

const { spawn } = require("node:child_process");
const os = require("node:os");
const path = require("node:path");
const dotenv = require("dotenv");

const ROOT = path.join(__dirname, "..");

function addressOnLocalNetwork() {
  const addresses = Object.values(os.networkInterfaces()).flat();
  return addresses.find(({ family, internal }) => family === "IPv4" && !internal)?.address;
}

dotenv.config({ quiet: true });
const { PHONE_HOST: host = addressOnLocalNetwork(), PORT: port = "3000" } = process.env;
if (!host) {
  console.error("This computer is on no network. Join the phone's Wi-Fi, or set PHONE_HOST.");
  process.exit(1);
}
const url = `http://${host}:${port}`;

const children = [];

/** The server and Expo live and die together. */
function run(script, args, { cwd, env, stdio }) {
  const child = spawn(process.execPath, [script, ...args], {
    cwd,
    stdio,
    env: { ...process.env, ...env },
  });
  children.push(child);
  return child.on("exit", (code) => {
    process.exitCode ??= code ?? 0;
    stopAll();
  });
}

function stopAll() {
  children.forEach((child) => child.kill());
}

const server = run(require.resolve("../server/scripts/handover"), ["start"], {
  cwd: ROOT,
  env: { HOST: host, PORT: port, PUBLIC_URL: url, LOG_LEVEL: process.env.LOG_LEVEL ?? "warn" },
  stdio: ["ignore", "pipe", "inherit"],
});
server.stdout.pipe(process.stdout);

// Expo waits for the server, so that the first staff link is printed above its QR code.
server.stdout.on("data", function startExpoOnceReady(output) {
  if (!output.includes("Handover is ready")) return;
  server.stdout.off("data", startExpoOnceReady);
  run(require.resolve("expo/bin/cli"), ["start", "--go", ...process.argv.slice(2)], {
    cwd: path.join(ROOT, "client"),
    env: { SERVER_URL: url, REACT_NATIVE_PACKAGER_HOSTNAME: host, EXPO_NO_TELEMETRY: "1" },
    stdio: "inherit",
  });
});

process.on("SIGINT", stopAll).on("SIGTERM", stopAll);
