// Runs a command with TEST_MEDIA_URL naming a bucket of a throwaway SeaweedFS on loopback.
//
//   node scripts/withBucket.js COMMAND [ARGUMENTS]

const { spawn, spawnSync } = require("node:child_process");
const { randomUUID } = require("node:crypto");
const { once } = require("node:events");
const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");
const { S3 } = require("@aws-sdk/client-s3");
const { freePort } = require("../server/__tests__/support/freePort");
const { eventually } = require("../server/__tests__/support/processes");

const BUCKET = "photos";
const PARTS = ["master", "volume", "filer", "s3"];

async function startWeed(folder, { accessKeyId, secretAccessKey }) {
  const ports = new Set();
  while (ports.size < PARTS.length * 2) ports.add(await freePort());
  const names = PARTS.flatMap((part) => [`${part}.port`, `${part}.port.grpc`]);
  const options = {
    ...Object.fromEntries([...ports].map((port, index) => [names[index], port])),
    dir: folder,
    ip: "127.0.0.1",
    "ip.bind": "127.0.0.1",
    "master.telemetry": false,
    "master.volumeSizeLimitMB": 64,
    "master.peers": "none",
    "volume.max": 32,
    s3: true,
    "s3.port.iceberg": 0,
    "s3.localSocket": path.join(folder, "s3.sock"),
    "filer.localSocket": path.join(folder, "filer.sock"),
  };
  const flags = Object.entries(options).map(([name, value]) => `-${name}=${value}`);
  const log = fs.openSync(path.join(folder, "log"), "w");
  const weed = spawn("weed", ["server", ...flags], {
    cwd: folder,
    stdio: ["ignore", log, log],
    env: {
      PATH: process.env.PATH,
      AWS_ACCESS_KEY_ID: accessKeyId,
      AWS_SECRET_ACCESS_KEY: secretAccessKey,
    },
  });
  await once(weed, "spawn").catch(() => {
    throw new Error("This needs SeaweedFS's `weed` on the PATH. conda-forge has it as seaweedfs.");
  });
  return { weed, endpoint: `http://127.0.0.1:${options["s3.port"]}` };
}

async function takesObjects(s3) {
  await s3.createBucket({ Bucket: BUCKET }).catch(() => {});
  return s3.putObject({ Bucket: BUCKET, Key: "ready", Body: "ready" }).catch(() => false);
}

async function main([command, ...args]) {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), "handover-bucket-"));
  process.on("exit", () => fs.rmSync(folder, { recursive: true, maxRetries: 5 }));
  const credentials = { accessKeyId: "handover", secretAccessKey: randomUUID() };
  const { weed, endpoint } = await startWeed(folder, credentials);
  try {
    const place = { endpoint, region: "us-east-1", forcePathStyle: true };
    const s3 = new S3({ ...place, credentials, defaultsMode: "standard", maxAttempts: 1 });
    await eventually(() => {
      if (weed.exitCode !== null) throw new Error(fs.readFileSync(path.join(folder, "log")));
      return takesObjects(s3);
    });
    // Ctrl-C ends the command; this process stays to remove the store.
    process.on("SIGINT", () => {});
    const env = {
      ...process.env,
      TEST_MEDIA_URL: `s3://${BUCKET}?endpoint=${endpoint}`,
      TEST_MEDIA_KEY: credentials.accessKeyId,
      TEST_MEDIA_SECRET: credentials.secretAccessKey,
    };
    process.exitCode = spawnSync(command, args, { stdio: "inherit", env }).status ?? 1;
  } finally {
    weed.kill("SIGKILL");
  }
}

main(process.argv.slice(2)).catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
