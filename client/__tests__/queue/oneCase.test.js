import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { addDays, formatDay, instantAt, SINGAPORE } from "handover-rules/dates";
import { goOffline, goOnline, restartApp, withServer } from "../support/app";
import { choose, entriesOf, inDays, press, pressUnderMore, reread, select } from "../support/queue";

const world = withServer();
let site;

beforeEach(async () => {
  site = await world.newSite();
});

const dayButton = (day) => new RegExp(`^${formatDay(day, "dddd D MMMM YYYY")}`);

/** Two days in a row next month, neither of them a public holiday. */
async function freeDays() {
  const { holidays } = await site.staff.get("/holidays", { developmentId: site.developmentId });
  const isFree = (day) => !holidays.some(({ date }) => date === day);
  let day = `${addDays(`${inDays(0).slice(0, 7)}-28`, 7).slice(0, 7)}-10`;
  while (!isFree(day) || !isFree(addDays(day, 1))) day = addDays(day, 1);
  return [day, addDays(day, 1)];
}

test("a new case is offered to its category's usual contractor, and is assigned offline", async () => {
  const { developmentId, contractor } = site;
  await site.staff.put("/usual-contractors", {
    developmentId,
    category: "Floor",
    contractorId: contractor.id,
  });
  const defect = await site.lodge();
  await world.openApp(site.staff, `/cases/${defect.id}`);
  await press("Assign");
  await screen.findByText("Usual contractor for Floor");

  await goOffline();
  await press("Assign case 1");
  expect(await screen.findByText("Pending upload")).toBeOnTheScreen();
  expect((await reread(site, defect)).status).toBe("lodged");

  await goOnline();
  await waitFor(async () =>
    expect(await reread(site, defect)).toMatchObject({
      status: "assigned",
      contractorId: contractor.id,
    }),
  );
});

test("only the actions that fit the status are offered", async () => {
  const [lodged, closed] = [await site.lodge(), await site.lodge({ status: "closed" })];
  const offered = () =>
    ["Assign", "Set target", "Set visit", "Chase", "Correct", "Close", "Reopen"].filter((name) =>
      screen.queryByRole("button", { name }),
    );
  await world.openApp(site.staff, "/cases?status=all");

  await select(closed);
  expect(offered()).toEqual(["Correct", "Reopen"]);
  await select(closed, lodged);
  expect(offered()).toEqual(["Assign", "Set target", "Correct", "Close", "Reopen"]);
});

test("closing needs a note, says who reads it, and keeps it through a restart", async () => {
  const defect = await site.lodge();
  await world.openApp(site.staff, `/cases/${defect.id}`);
  await pressUnderMore("Close");
  await screen.findByText("The owner reads this note. The contractor does not see it.");
  await press("Close case 1");
  expect(await screen.findByText("Write a few words here first.")).toBeOnTheScreen();
  await press("Duplicate", "radio");
  await userEvent.paste(screen.getByLabelText("Note"), "Same as the one by the hob");

  await restartApp(`/cases/${defect.id}`);
  await pressUnderMore("Close");
  expect(await screen.findByLabelText("Note")).toHaveDisplayValue("Same as the one by the hob");
  await press("Close case 1");

  await screen.findByText("Closed case 1");
  const seen = (await site.owner.get(`/defects/${defect.id}`)).defect;
  expect(seen.closedHow).toBe("duplicate");
  expect(seen.timeline.at(-1).note).toBe("Same as the one by the hob");
});

test("a chase reaches the contractor masked, as its dialog says", async () => {
  const defect = await site.lodge({ status: "assigned" });
  await world.openApp(site.staff, `/cases/${defect.id}`);
  await pressUnderMore("Chase");
  await screen.findByText(/^The contractor reads this note, with names/);
  await userEvent.paste(screen.getByLabelText("Note (optional)"), "Ring 9123 4567 today");
  await press("Chase case 1");

  await screen.findByText("Chased case 1");
  const { notes } = await site.contractor.get(`/jobs/${defect.id}`);
  expect(notes.map(({ text }) => text)).toEqual(["Ring [hidden] today"]);
});

test("a target is moved with its reason, and a closed case is reopened into a new round", async () => {
  const defect = await site.lodge({ status: "closed" });
  await world.openApp(site.staff, `/cases/${defect.id}`);
  await pressUnderMore("Reopen");
  await userEvent.paste(await screen.findByLabelText("What is still wrong"), "It rocks again");
  await press("Reopen case 1");
  await screen.findByText("Reopened case 1");

  await pressUnderMore("Set target");
  await press("In 30 days", "radio");
  await press("Set target for case 1");
  await screen.findByText("Say why the target moves.");
  await userEvent.paste(screen.getByLabelText("Reason"), "Tiles on order");
  await press("Set target for case 1");

  await screen.findByText("30 days left");
  await screen.findByText("Set a new target for case 1");
  expect(await reread(site, defect)).toMatchObject({
    status: "assigned",
    round: 2,
    targetDate: inDays(30),
  });
  expect(await entriesOf(site, defect, "setTarget")).toMatchObject([{ note: "Tiles on order" }]);
});

test("one visit covers all of a contractor's jobs in the unit, and never a holiday", async () => {
  const [holiday, day] = await freeDays();
  await site.staff.post("/holidays", {
    developmentId: site.developmentId,
    date: holiday,
    name: "Site shutdown",
  });
  const defects = [
    await site.lodge({ status: "assigned" }),
    await site.lodge({ status: "inProgress" }),
    await site.lodge({ status: "assigned", by: site.staff, unitId: site.otherUnit.id }),
    await site.lodge({ status: "done" }),
  ];
  await world.openApp(site.staff, `/cases/${defects[0].id}`);
  await pressUnderMore("Set visit");
  expect(
    await screen.findByRole("checkbox", { name: /^For all 2 jobs that Ace Tiling/ }),
  ).toBeChecked();
  await press(/^Day: /);
  await press("Next month");
  expect(await screen.findByRole("button", { name: dayButton(holiday) })).toBeDisabled();
  await press(dayButton(day));
  await choose("Time", "9:30 am");
  await press("Set visit for case 1");

  await screen.findByText("Updated the visit for 2 cases");
  const at = instantAt(day, "09:30", SINGAPORE).toISOString();
  const now = await Promise.all(defects.map((defect) => reread(site, defect)));
  expect(now.map(({ visitAt }) => visitAt)).toEqual([at, at, null, null]);
});

test("a visit can be cancelled", async () => {
  const defect = await site.lodge({ status: "assigned" });
  const [day] = await freeDays();
  await site.move(site.staff, defect, "setVisit", { visitAt: instantAt(day, "10:00", SINGAPORE) });
  await world.openApp(site.staff, `/cases/${defect.id}`);
  await pressUnderMore("Set visit");
  await press("Cancel the visit instead", "checkbox");
  await press("Cancel visit");

  await screen.findByText("Updated the visit for case 1");
  expect((await reread(site, defect)).visitAt).toBeNull();
});

test("a refusal shows in the dialog, over what was typed", async () => {
  const defect = await site.lodge();
  await world.openApp(site.staff, "/cases");
  await select(defect);
  await press("Close");
  await userEvent.paste(await screen.findByLabelText("Note"), "Not a defect");
  await site.move(site.owner, defect, "withdraw");
  await press("Close case 1");

  expect(await screen.findByText(/^This case is closed/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Note")).toHaveDisplayValue("Not a defect");
});
