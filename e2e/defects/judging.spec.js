const { test, expect, button, expectAccessible, shown, signIn } = require("../support/fixtures");
const { expectTimeline, markDone, reject } = require("../support/repairs");

const TILE = /^Rocking tile/;
const TO_DONE = ["Defect lodged", "Assigned to a contractor", "Work started", "Work marked done"];

const reread = async (site, { id }) => (await site.staff.get(`/defects/${id}`)).defect;
const reaches = (site, defect, stage) =>
  expect.poll(() => reread(site, defect)).toMatchObject(stage);

test("acceptance check 8: owner reject", async ({ page, site }) => {
  const defect = await site.lodge({ status: "done" });
  await signIn(page, site.owner, `/cases/${defect.id}`);

  await button(page, "Reject").click();
  await button(page, "Reject repair").click();
  await expect(shown(page, "Write a few words here first.")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Cancel").click();
  await reject(page, "It still rocks");

  await reaches(site, defect, { status: "assigned", round: 2 });
  const byOwner = { action: "reject", actorId: site.owner.id };
  expect((await reread(site, defect)).timeline.slice(defect.timeline.length)).toMatchObject([
    { ...byOwner, fromStatus: "done", toStatus: "rejected", note: "It still rocks" },
    { ...byOwner, fromStatus: "rejected", toStatus: "assigned" },
  ]);
  await expectTimeline(page, [
    ...TO_DONE,
    /Repair rejected.*Owner.*It still rocks/,
    "Assigned to the contractor again",
  ]);
  await expect(button(page, "Confirm fixed")).toHaveCount(0);
});

test("a repair takes three rounds, with the contractor offline for the second", async ({
  page: owner,
  pageOf,
  site,
}) => {
  const defect = await site.lodge({ status: "assigned" });
  const contractor = await pageOf(site.contractor);
  await markDone(contractor, TILE);
  await reaches(site, defect, { status: "done", round: 1 });

  await signIn(owner, site.owner);
  await expect(owner.getByRole("tab", { name: "Defects, 1 new" })).toBeVisible();
  await button(owner, /^1 repair to confirm/).click();
  await reject(owner, "The corner still rocks", 1);
  await expect(shown(owner, "Sent back")).toBeVisible();
  await reaches(site, defect, { status: "assigned", round: 2 });

  await contractor.reload();
  await expect(button(contractor, /^Rocking tile.*Rework/)).toBeVisible();
  await contractor.context().setOffline(true);
  await markDone(contractor, TILE);
  expect(await reread(site, defect)).toMatchObject({ status: "assigned", round: 2 });
  await contractor.context().setOffline(false);
  await reaches(site, defect, { status: "done", round: 2 });

  await owner.goto(`/cases/${defect.id}`);
  await reject(owner, "The grout does not match");
  await reaches(site, defect, { status: "assigned", round: 3 });

  await contractor.reload();
  await button(contractor, TILE).click();
  await expect(shown(contractor, "The grout does not match").first()).toBeVisible();
  await button(contractor, "Back").click();
  await markDone(contractor, TILE);
  await reaches(site, defect, { status: "done", round: 3 });

  await owner.reload();
  await button(owner, "Confirm fixed").click();
  await reaches(site, defect, {
    status: "closed",
    closedHow: "confirmed",
    targetDate: defect.targetDate,
  });
  await expect(owner.getByRole("heading", { name: /^Round/ })).toHaveText([
    "Round 3",
    "Round 2",
    "Round 1",
  ]);
  await expect(button(owner, "Open after photo 1")).toHaveCount(3);
  const again = ["Assigned to the contractor again", "Work started", "Work marked done"];
  await expectTimeline(owner, [
    ...TO_DONE,
    "The corner still rocks",
    ...again,
    "The grout does not match",
    ...again,
    "Confirmed by the owner",
  ]);
});

test("a double tap on Confirm fixed leaves the next repair alone", async ({ page, site }) => {
  const first = await site.lodge({ status: "done" });
  const second = await site.lodge({ status: "done" });
  await signIn(page, site.owner, "/to-confirm");
  const next = button(page, "Confirm fixed: Case 2");
  const place = await next.boundingBox();

  await button(page, "Confirm fixed: Case 1").dblclick({ delay: 80 });
  await reaches(site, first, { status: "closed" });
  await expect(shown(page, "1 repair to confirm")).toBeVisible();
  await expect.poll(() => next.boundingBox()).toEqual(place);
  expect((await reread(site, second)).status).toBe("done");
});

test("Confirm fixed can be undone for a few seconds", async ({ page, site }) => {
  const defect = await site.lodge({ status: "done" });
  await signIn(page, site.owner, `/cases/${defect.id}`);
  await button(page, "Confirm fixed").click();
  await button(page, "Undo").click();
  await expect(shown(page, "Undone")).toBeVisible();
  expect((await reread(site, defect)).status).toBe("done");

  await button(page, "Confirm fixed").click();
  await expect(shown(page, "1 repair confirmed")).toBeVisible();
  expect((await reread(site, defect)).status).toBe("closed");
});
