// Each release leaves a small backup here (scripts/makeBackupFixture.js), and it must open for good.

const fs = require("node:fs");
const path = require("node:path");
const db = require("../../database");
const RestoreService = require("../../services/backup/RestoreService");
const { lodge, move, reread } = require("../support/defects");
const { OWNER, signIn } = require("../support/openSite");
const { useServer, request } = require("../support/server");
const { download } = require("../support/writing");

const FOLDER = path.join(__dirname, "../fixtures/backups");

describe.each(fs.readdirSync(FOLDER))("the backup %s", (name) => {
  useServer();

  test("restores with its passwords, histories and photos, and work carries on", async () => {
    await RestoreService.fillFrom(path.join(FOLDER, name));
    const staff = await signIn(undefined, "staff@example.com");
    const owner = await signIn(undefined, OWNER.email);
    const { defects } = (await staff.get("/defects").expect(200)).body;
    expect(defects).toHaveLength(7);

    const closed = await reread(
      { staff },
      defects.find(({ status }) => status === "closed"),
    );
    expect(closed.timeline.map(({ action }) => action).join(" ")).toBe(
      "lodge assign start markDone confirm",
    );
    expect(closed.photos).toHaveLength(2);
    for (const { url } of closed.photos) await request().get(url).expect(200);
    const { unitId, catalogueItemId } = closed;
    expect((await owner.get("/inspections", { unitId })).body.inspections).toHaveLength(1);

    const copies = (await staff.get(`/defects/${closed.id}/contractor-view`)).body.job.photos;
    const { storageKey } = closed.photos[0];
    expect(copies[0].storageKey).not.toBe(storageKey);
    await download(copies[0].url);
    expect(
      await db.row("SELECT reading FROM media WHERE storage_key = $storageKey", { storageKey }),
    ).toEqual({ reading: "done" });

    await move(staff, closed, "reopen", { note: "It has come back" }).expect(200);
    const next = await lodge({ owner, unit: { id: unitId }, item: { id: catalogueItemId } });
    expect(next.caseNumber).toBe(8);
  });
});
