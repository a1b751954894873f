import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { addDays, SINGAPORE, todayIn } from "handover-rules/dates";
import { goOffline, goOnline, network, restartApp, withServer } from "../support/app";
import { files } from "../support/fakeFileSystem";

const world = withServer();
let site;

beforeEach(async () => {
  site = await world.newSite();
});

const press = async (name, role = "button") =>
  userEvent.press(await screen.findByRole(role, { name }));
const reread = async ({ id }) => (await site.staff.get(`/defects/${id}`)).defect;
const onDevice = (text) =>
  [...files].some(([name, { bytes }]) => name.includes(text) || String(bytes).includes(text));
const assigned = (locationNote, fields) =>
  site.lodge({ status: "assigned", locationNote, ...fields });

async function takeAfterPhoto() {
  await press("Take after photo");
  await screen.findByRole("button", { name: "Remove photo 1" });
}

test("every page of open jobs is kept, to filter and search after a restart with no signal", async () => {
  await assigned("By the door", { targetDate: addDays(todayIn(SINGAPORE), -2) });
  await assigned("By the window");
  await assigned("By the hob", { by: site.staff, unitId: site.otherUnit.id });
  network.intercept = (config, send) =>
    send(config.url === "/jobs" ? { ...config, params: { ...config.params, limit: 2 } } : config);
  await world.openApp(site.contractor);
  await screen.findByRole("radio", { name: "3 To do" });
  await waitFor(() => expect(onDevice("By the hob")).toBe(true));

  await goOffline();
  await restartApp();
  await press("Overdue", "checkbox");
  expect(await screen.findByText("2 days overdue")).toBeOnTheScreen();
  expect(screen.queryByText("By the window")).toBeNull();

  await userEvent.paste(screen.getByLabelText("Search unit, room or case"), "11-01");
  await press("Clear filters");
  await userEvent.paste(screen.getByLabelText("Search unit, room or case"), "11-01");
  expect(await screen.findByText("By the hob")).toBeOnTheScreen();
  expect(screen.queryByText("By the door")).toBeNull();
});

test("a long list shows its first page at once, and no count until it is all in", async () => {
  await assigned("By the door", { targetDate: addDays(todayIn(SINGAPORE), -2) });
  await assigned("By the window");
  let letThrough;
  const held = new Promise((resolve) => (letThrough = resolve));
  network.intercept = async (config, send) => {
    if (config.url !== "/jobs") return send(config);
    if (config.params.cursor) await held;
    return send({ ...config, params: { ...config.params, limit: 1 } });
  };
  await world.openApp(site.contractor);
  expect(await screen.findByText("By the door")).toBeOnTheScreen();
  expect(screen.getByText(/The rest are loading/)).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "To do" })).toBeOnTheScreen();
  expect(screen.queryByText("1 job")).not.toBeOnTheScreen();

  letThrough();
  expect(await screen.findByText("2 jobs")).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "2 To do" })).toBeOnTheScreen();
  expect(screen.queryByText(/The rest are loading/)).not.toBeOnTheScreen();
});

test("a returned job shows why, the owner's new photos and the earlier attempt", async () => {
  const job = await site.lodge({ status: "done" });
  const photoKeys = await site.uploadPhotos(site.owner, 2);
  await site.move(site.owner, job, "reject", { note: "Still rocks. Call Mei Ling", photoKeys });
  await world.openApp(site.contractor);
  await press("1 Rework", "radio");
  await press(/^Rocking tile/);

  expect((await screen.findAllByText("Still rocks. Call [hidden]"))[0]).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Open before photo 2" })).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "Earlier attempt" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Open after photo 1" })).toBeOnTheScreen();

  await press("Mark done");
  expect(await screen.findByText(/Add at least one after photo/)).toBeOnTheScreen();
});

test("Start records the move, and photos and the note survive a restart", async () => {
  const job = await assigned("By the door");
  await world.openApp(site.contractor, `/jobs/${job.id}`);
  await press("Start");
  await waitFor(async () => expect((await reread(job)).status).toBe("inProgress"));
  await takeAfterPhoto();
  await userEvent.paste(screen.getByLabelText("Note on the repair (optional)"), "Relaid it");

  await restartApp(`/jobs/${job.id}`);
  await screen.findByRole("button", { name: "Remove photo 1" });
  await press("Mark done");

  await waitFor(async () => expect((await reread(job)).status).toBe("done"));
  expect((await reread(job)).timeline.at(-1).note).toBe("Relaid it");
  expect(await screen.findByRole("radio", { name: "1 Waiting for owner" })).toBeOnTheScreen();
});

test("Can't do needs a reason, and no access covers the unit's other jobs", async () => {
  const jobs = [await assigned("By the door"), await assigned("By the window")];
  const elsewhere = await assigned("By the hob", { by: site.staff, unitId: site.otherUnit.id });
  await world.openApp(site.contractor, `/jobs/${jobs[0].id}`);
  await screen.findByText("1 more job here");
  await press("Can't do");
  await press("Tell staff");
  expect(await screen.findByText("Choose a reason.")).toBeOnTheScreen();
  await press("No access", "radio");
  await press("Tell staff");

  for (const job of jobs) {
    const blocked = { status: "assigned", blockedReason: "noAccess" };
    await waitFor(async () => expect(await reread(job)).toMatchObject(blocked));
  }
  expect((await reread(elsewhere)).blockedReason).toBeNull();
  expect(await screen.findAllByText("Can't do reported")).toHaveLength(2);
});

test("a job reassigned while it was open says so, and keeps the photos taken for it", async () => {
  const job = await assigned("Behind the fridge");
  await world.openApp(site.contractor, `/jobs/${job.id}`);
  await takeAfterPhoto();
  const copyKey = await site.copyKeyOf(job);
  await waitFor(() => expect(onDevice(copyKey)).toBe(true));
  await goOffline();
  const other = await site.addPerson("contractor", { companyName: "Bright Paint" });
  await site.move(site.staff, job, "assign", { contractorId: other.id });
  await goOnline();
  await restartApp(`/jobs/${job.id}`);

  expect(await screen.findByText("This job is not yours now")).toBeOnTheScreen();
  expect(await screen.findByRole("button", { name: "Open photo 1" })).toBeOnTheScreen();
  await waitFor(() => expect(onDevice(copyKey)).toBe(false));
  await waitFor(() => expect(onDevice("Behind the fridge")).toBe(false));
});

test("closed jobs are listed and can be read, with nothing left to do on them", async () => {
  await site.lodge({ status: "closed", locationNote: "By the door" });
  await world.openApp(site.contractor);
  await screen.findByText("No jobs to do");
  await press("Closed", "radio");
  await press(/^Rocking tile/);

  expect(await screen.findByText("This job is closed")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Mark done" })).toBeNull();
});

test("a new job arrives with its message", async () => {
  await assigned("By the door");
  await world.openApp(site.contractor);
  await screen.findByRole("radio", { name: "1 To do" });

  await assigned("By the window");
  expect(await screen.findByText("By the window")).toBeOnTheScreen();
});

test("a contractor on two sites filters by site, and then by that site's blocks", async () => {
  await assigned("By the door");
  const second = await world.newSite({ name: "Angsana Park" });
  const { id: contractorId } = await second.addPerson("contractor", {
    email: site.contractor.email,
  });
  for (const [unit, locationNote] of [
    [second.unit, "By the window"],
    [second.otherUnit, "By the hob"],
  ]) {
    const defect = await second.lodge({ by: second.staff, unitId: unit.id, locationNote });
    await second.move(second.staff, defect, "assign", { contractorId });
  }
  await world.openApp(site.contractor);
  await screen.findByRole("radio", { name: "3 To do" });

  await press(/^Site/);
  await userEvent.press(await screen.findByText("Angsana Park"));
  await screen.findByRole("radio", { name: "2 To do" });
  await press(/^Block/);
  await userEvent.press(await screen.findByText("Blk 14"));

  await screen.findByRole("radio", { name: "1 To do" });
  expect(screen.getByText("By the hob")).toBeOnTheScreen();
});

test("a finished job shows the note on its repair", async () => {
  const job = await site.lodge({ status: "inProgress" });
  const photoKeys = await site.uploadPhotos(site.contractor, 1);
  await site.move(site.contractor, job, "markDone", { photoKeys, note: "Leave it to dry" });
  await world.openApp(site.contractor, `/jobs/${job.id}`);
  expect(await screen.findByText("Leave it to dry")).toBeOnTheScreen();
});
