// Installs outside the checkout, from a tarball and from a git URL (so, the last commit), and checks
// that each install serves the app and takes a defect.

const assert = require("node:assert/strict");
const { execFileSync } = require("node:child_process");
const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");
const { pathToFileURL } = require("node:url");
const supertest = require("supertest");

const { lodge, upload } = require("../server/__tests__/support/defects");
const { openSite } = require("../server/__tests__/support/openSite");
const { startHandover, killAll } = require("../server/__tests__/support/processes");
const { countPixels, download, photoSaying } = require("../server/__tests__/support/writing");

const ROOT = path.join(__dirname, "..");
// Version managers install under a folder such as .nvm, whose dot static file servers dislike.
const scratch = fs.mkdtempSync(path.join(os.tmpdir(), ".handover-install-"));

function npm(cwd, ...args) {
  const stdio = ["ignore", "pipe", "inherit"];
  return execFileSync("npm", args, { cwd, stdio, encoding: "utf8" });
}

function pack() {
  const [{ filename, files }] = JSON.parse(
    npm(ROOT, "pack", "--json", "--pack-destination", scratch),
  );
  const unwanted = files.filter((file) => /(^|\/)(\.env|__tests__)/.test(file.path));
  assert.deepEqual(unwanted, []);
  return path.join(scratch, filename);
}

async function checkInstall(name, ...source) {
  const prefix = path.join(scratch, name);
  npm(scratch, "install", "--global", "--no-audit", "--prefix", prefix, ...source);
  const server = await startHandover(
    { DATA_DIR: path.join(prefix, "data") },
    { command: path.join(prefix, "bin", "handover") },
  );

  const web = supertest(server.origin);
  const page = await web.get("/invite/any").expect(200);
  const [, script] = /<script src="([^"]+)"/.exec(page.text);
  await web.get(script).set("Accept-Encoding", "br").expect(200).expect("Content-Encoding", "br");
  const site = await openSite(server);
  const photoKeys = [await upload(site.owner, await photoSaying(["Devi 9123 4567"]))];
  const defect = await lodge(site, { photoKeys });
  const { job } = (await site.owner.get(`/defects/${defect.id}/contractor-view`)).body;
  assert.equal((await countPixels(await download(job.photos[0].url, () => web))).ink, 0);
  await web.get(defect.photos[0].url).expect(200).expect("Content-Type", "image/jpeg");
  assert.equal(await server.stop(), 0);
  console.log(`Installed from a ${name}, it serves the app, takes a defect and reads its photo.`);
}

async function main() {
  try {
    await checkInstall("tarball", pack());
    await checkInstall(
      "git-url",
      "--install-links",
      "--allow-git=all",
      `git+${pathToFileURL(ROOT)}`,
    );
  } finally {
    await killAll();
    fs.rmSync(scratch, { recursive: true });
  }
}

main().catch((error) => {
  console.error(error);
  process.exit(1);
});
