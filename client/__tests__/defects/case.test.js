import { screen, waitFor } from "@testing-library/react-native";
import { formatDay } from "handover-rules/dates";
import { goOffline, goOnline, restartApp, withServer } from "../support/app";
import { findButton, inDays, press, queryButton, reaches, reread, type } from "../support/steps";

const REASON = "What is still wrong?";

const world = withServer();
let site;

beforeEach(async () => {
  site = await world.newSite();
});

async function openCase(person, { id }) {
  await world.openApp(person, `/cases/${id}`);
  await screen.findByText("Defect lodged");
}

describe("actions", () => {
  const OFFERS = [/Confirm fixed/, /Reject/, /Correct/, /Withdraw/, /Same again/];
  const offered = () => OFFERS.filter(queryButton).map(({ source }) => source);

  test.each([
    ["owner", "lodged", false, ["Correct", "Withdraw", "Same again"]],
    ["owner", "inProgress", false, ["Same again"]],
    ["owner", "done", false, ["Confirm fixed", "Reject", "Same again"]],
    ["owner", "closed", false, ["Same again"]],
    ["staff", "done", false, ["Correct", "Same again"]],
    ["staff", "done", true, ["Confirm fixed", "Reject", "Correct"]],
  ])("%s, on a case that is %s (common property: %s)", async (role, status, isCommon, actions) => {
    await openCase(site[role], await site.lodge({ status, isCommon }));
    expect(offered()).toEqual(actions);
  });
});

test("staff confirm common property in the owner's place", async () => {
  const defect = await site.lodge({ status: "done", isCommon: true });
  await openCase(site.staff, defect);
  await press("Confirm fixed");
  await reaches(site, defect, { status: "closed", closedHow: "confirmedByStaff" });
  expect(await screen.findByRole("heading", { name: "Confirmed by staff" })).toBeOnTheScreen();
});

test("a rejection written offline keeps its words and photo through a restart", async () => {
  const defect = await site.lodge({ status: "done" });
  await openCase(site.owner, defect);
  await press("Reject");
  await type(REASON, "The corner still rocks");
  await press("Take photo");
  await findButton("Remove photo 1");
  await press("Cancel");

  await restartApp(`/cases/${defect.id}`);
  await screen.findByText("Defect lodged");
  await goOffline();
  await press("Reject");
  expect(await screen.findByLabelText(REASON)).toHaveDisplayValue("The corner still rocks");
  await press("Reject repair");
  await screen.findByText("You · waiting to be sent");
  expect(screen.getByText("Rework")).toBeOnTheScreen();
  expect((await reread(site, defect)).status).toBe("done");

  await goOnline();
  await screen.findByText("Assigned to the contractor again");
  const { photos, timeline } = await reread(site, defect);
  expect(photos.at(-1)).toMatchObject({ phase: "before", round: 2 });
  expect(timeline.at(-2).note).toBe("The corner still rocks");
});

test("a confirmation that a co-owner's rejection beat is refused, and says so", async () => {
  const coOwner = await site.addPerson("owner", { unitId: site.unit.id });
  const defect = await site.lodge({ status: "done" });
  await openCase(site.owner, defect);
  await goOffline();
  await press("Confirm fixed");
  await screen.findByText("Pending upload");
  await site.move(coOwner, defect, "reject", { note: "Not level" });

  await goOnline();
  await screen.findByText("Your change was not accepted");
  expect(await screen.findByText("Waiting for the contractor")).toBeOnTheScreen();
});

test("an owner withdraws a lodged defect", async () => {
  const defect = await site.lodge();
  await openCase(site.owner, defect);
  await press(/Withdraw/);
  await type("Reason (optional)", "It was only dust");
  await press("Withdraw defect");
  await reaches(site, defect, { status: "closed", closedHow: "withdrawn" });
  expect((await reread(site, defect)).timeline.at(-1).note).toBe("It was only dust");
});

test("the timeline has words for each step, with names and chases for staff alone", async () => {
  await site.staff.patch(`/developments/${site.developmentId}`, { liabilityEndsOn: inDays(-1) });
  const defect = await site.lodge({ status: "assigned" });
  const { staff, contractor } = site;
  await site.move(contractor, defect, "cantDo", { reason: "noAccess" });
  await site.move(staff, defect, "chase", { note: "Try again on Monday" });
  await site.move(staff, defect, "setTarget", { targetDate: inDays(30), note: "Tiles on order" });
  await site.move(staff, defect, "correct", { severity: "high", locationNote: "By the hob" });
  await site.move(staff, defect, "close", { note: "Same as case 9", reason: "duplicate" });
  await site.move(staff, defect, "reopen", { note: "It is another tile" });
  const forBoth = [
    "Could not be done: no access",
    `Target moved to ${formatDay(inDays(30))}`,
    "Tiles on order",
    "Closed by staff: duplicate",
    "Reopened because",
    "Lodged after the liability period",
  ];
  const forStaff = [
    "Chased",
    "Assigned to Ace Tiling",
    "Corrected: note, severity",
    "The note was: Under the sink",
    /^Ravi Kumar \(contractor\)/,
  ];
  const showing = (texts) => texts.filter((text) => screen.queryAllByText(text).length > 0);

  await openCase(staff, defect);
  expect(showing([...forBoth, ...forStaff])).toEqual([...forBoth, ...forStaff]);
  screen.unmount();
  await openCase(site.owner, defect);
  expect(showing([...forBoth, ...forStaff])).toEqual(forBoth);
});

test("another unit's case is not found", async () => {
  const neighbour = await site.addPerson("owner", { unitId: site.otherUnit.id });
  await world.openApp(neighbour, `/cases/${(await site.lodge()).id}`);
  expect(await screen.findByText("Not found")).toBeOnTheScreen();
});

test("several repairs are confirmed at once, offline, and the rest are left", async () => {
  const defects = [];
  for (let count = 0; count < 3; count += 1) defects.push(await site.lodge({ status: "done" }));
  await world.openApp(site.owner, "/to-confirm");
  await screen.findByText("3 repairs to confirm");
  await goOffline();
  await press("Select all", "checkbox");
  await press("Select Case 2", "checkbox");
  await press("Confirm 2 selected");
  await press("Yes, confirm");
  await screen.findByText("1 repair to confirm");

  await goOnline();
  await reaches(site, defects[0], { status: "closed" });
  await reaches(site, defects[2], { status: "closed" });
  expect((await reread(site, defects[1])).status).toBe("done");
});

describe("what the contractor sees", () => {
  const locationNote = "By the hob, call 9123 4567";
  const jobOf = async ({ id }) => (await site.contractor.get(`/jobs/${id}`)).job;

  test("an owner reads the masked note, and cannot reword or uncover it", async () => {
    await openCase(site.owner, await site.lodge({ locationNote }));
    await press(/What the contractor sees/);
    expect(await screen.findByText("By the hob, call [hidden]")).toBeOnTheScreen();
    expect(queryButton(/Reword|Uncover/)).toBeNull();
  });

  test("staff reword the note and withhold a photo, and undo both", async () => {
    const defect = await site.lodge({ status: "assigned", locationNote, photos: 2 });
    await world.openApp(site.staff, `/cases/${defect.id}/contractor-view`);
    await screen.findByText("By the hob, call [hidden]");
    const [, second] = (await jobOf(defect)).photos;
    await press("Reword note");
    await type("Note for the contractor", "Left of the hob");
    await press("Save note");
    await press("Withhold before photo 1");
    await waitFor(() => expect(queryButton("Open before photo 2")).not.toBeOnTheScreen());
    expect(await jobOf(defect)).toMatchObject({
      locationNote: "Left of the hob",
      photos: [{ storageKey: second.storageKey }],
    });

    await press("Undo rewording of note");
    await press("Release before photo 1");
    await screen.findByText("By the hob, call [hidden]");
    await findButton("Open before photo 2");
    expect((await jobOf(defect)).photos).toHaveLength(2);
  });
});
