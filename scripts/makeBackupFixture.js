// Makes this release's small backup, which the tests of every later release must restore.

const assert = require("node:assert/strict");
const { randomUUID } = require("node:crypto");
const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");

const { version } = require("../package.json");
const { common, defectIn, move, upload } = require("../server/__tests__/support/defects");
const { openSite, openSlot } = require("../server/__tests__/support/openSite");
const { startHandover, runHandover, killAll } = require("../server/__tests__/support/processes");

const FILE = path.join(__dirname, `../server/__tests__/fixtures/backups/${version}.tar`);

async function fill(site) {
  const { staff, owner, unit } = site;
  for (const status of ["lodged", "assigned", "inProgress", "done", "closed"]) {
    await defectIn(site, status);
  }
  await defectIn(site, "lodged", common(site));
  await move(owner, await defectIn(site, "done"), "reject", { note: "Still hollow" }).expect(200);

  const slot = await openSlot(site, 2);
  await staff.post("/bookings", { slotId: slot.id, unitId: site.units[1].id }).expect(201);
  await staff.post("/walk-ins", { unitId: unit.id }).expect(201);
  const { defects } = (await owner.get("/defects").expect(200)).body;
  const marks = defects.map(({ id, status, round }) => {
    return { defectId: id, status, round, accepted: status === "closed" };
  });
  const signing = { signerName: "Tan Wei Ming", signatureKey: await upload(staff), marks };
  await staff.post("/inspections", { id: randomUUID(), unitId: unit.id, ...signing }).expect(201);
}

async function main() {
  const env = { DATA_DIR: fs.mkdtempSync(path.join(os.tmpdir(), "handover-fixture-")) };
  try {
    await fill(await openSite(await startHandover(env)));
    const { exitCode, output } = await runHandover(["backup", FILE], env);
    assert.equal(exitCode, 0, output);
    console.log(output);
  } finally {
    await killAll();
    fs.rmSync(env.DATA_DIR, { recursive: true });
  }
}

main();
