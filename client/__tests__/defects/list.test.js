import { screen, waitFor } from "@testing-library/react-native";
import { formatDay, instantAt, SINGAPORE } from "handover-rules/dates";
import { goOffline, goOnline, network, withServer } from "../support/app";
import { findButton, inDays, press, queryButton, reaches, type } from "../support/steps";

const world = withServer();
let site;

beforeEach(async () => {
  site = await world.newSite();
});

const listedCases = () =>
  screen.queryAllByText(/^Case \d+( ·|$)/).map(({ props }) => Number(props.children.match(/\d+/)));

const expectListed = (numbers) => waitFor(() => expect(listedCases().sort()).toEqual(numbers));

test("an owner with no defects is offered the wizard", async () => {
  await world.openApp(site.owner, "/defects");
  await screen.findByText("No defects lodged yet");
  await press("Lodge a defect");
  expect(await findButton("Kitchen")).toBeOnTheScreen();
});

test("the list is grouped by room, and is filtered and searched offline", async () => {
  await site.lodge({ status: "closed" });
  await site.lodge({ status: "assigned", targetDate: inDays(-2), locationNote: "By the hob" });
  await site.move(site.owner, await site.lodge({ status: "done" }), "reject", { note: "No" });
  await site.lodge({ room: "Balcony", locationNote: "Rust on the railing" });
  await world.openApp(site.owner, "/defects");
  await screen.findByText("3 defects · 2 open · 1 overdue");
  expect(listedCases()).toEqual([4, 2, 3, 1]);
  expect(await findButton(/Case 3/)).toHaveTextContent(/Rework/);

  await goOffline();
  for (const [view, numbers] of [
    ["Overdue (1)", [2]],
    ["Rework (1)", [3]],
    ["Closed (1)", [1]],
    ["Open (3)", [2, 3, 4]],
  ]) {
    await press(view, "radio");
    await expectListed(numbers);
  }
  await type("Search defects", "HOB kitchen");
  await expectListed([2]);
  await type("Search defects", "case 1");
  await screen.findByText("No defects match");
  await press("Clear filters");
  await press("Room: All rooms");
  await press(/Balcony/, "radio");
  await expectListed([4]);
});

test("every page of a long list is read", async () => {
  for (let count = 0; count < 5; count += 1) await site.lodge();
  network.intercept = (config, send) =>
    send(
      config.url === "/defects" ? { ...config, params: { ...config.params, limit: 2 } } : config,
    );
  await world.openApp(site.owner, "/defects");
  await expectListed([1, 2, 3, 4, 5]);
});

test("a defect lodged offline is listed as pending, and can be withdrawn before it is sent", async () => {
  const first = await site.lodge();
  await world.openApp(site.owner, "/defects");
  await press(/Case 1/);
  await screen.findByText("Defect lodged");
  await goOffline();
  await press(/Same again/);
  await press("Take photo");
  await findButton("Remove photo 1");
  await press("Review");
  await press("Submit");
  await screen.findByText("Saved on this device");
  await press("Back");
  await press("Back");

  expect(await findButton(/New defect/)).toHaveTextContent(/Pending upload/);
  await press(/New defect/);
  await press(/Withdraw/);
  await press("Withdraw defect");
  await screen.findByRole("radio", { name: "All (1)" });
  await goOnline();
  const { defects } = await site.owner.get("/defects");
  expect(defects.map(({ id }) => id)).toEqual([first.id]);
});

test("home shows what needs the owner, the next visit and the liability period", async () => {
  const endsOn = inDays(10);
  await site.staff.patch(`/developments/${site.developmentId}`, { liabilityEndsOn: endsOn });
  await site.lodge({ status: "done" });
  await site.lodge({ status: "closed" });
  const late = await site.lodge({ status: "assigned", targetDate: inDays(-1) });
  const { holidays } = await site.staff.get("/holidays", { developmentId: site.developmentId });
  const day = [2, 3, 4, 5, 6]
    .map(inDays)
    .find((each) => !holidays.some(({ date }) => date === each));
  await site.move(site.staff, late, "setVisit", { visitAt: instantAt(day, "09:30", SINGAPORE) });

  await world.openApp(site.owner, "/home");
  await findButton("Open defects: 2");
  expect(screen.getByRole("heading", { name: site.unit.ref })).toBeOnTheScreen();
  expect(screen.getByText("1 of 3 defects closed")).toBeOnTheScreen();
  expect(screen.getByText("1 repair to confirm")).toBeOnTheScreen();
  expect(screen.getByText(`${formatDay(day, "dddd D MMMM")}, 9:30 am`)).toBeOnTheScreen();
  expect(screen.getByText(`Liability period ends ${formatDay(endsOn)}`)).toBeOnTheScreen();

  await press(/1 defect overdue/);
  await expectListed([3]);
});

test("an owner of two units has both on the device, and switches offline", async () => {
  const { email, password } = site.owner;
  const { code } = await site.invite("owner", { unitId: site.otherUnit.id, email });
  await site.owner.post("/invites/accept", { code, credential: { password } });
  const theirs = await site.lodge({ status: "done", unitId: site.otherUnit.id });

  await world.openApp(site.owner, "/home");
  await findButton(/1 open · 1 to confirm/);
  expect(queryButton(/repair to confirm/)).toBeNull();
  await goOffline();
  await press(/1 open · 1 to confirm/);
  await press(/1 repair to confirm/);
  await press("Confirm fixed: Case 1");
  await screen.findByText("Pending upload");
  await goOnline();
  await reaches(site, theirs, { status: "closed" });
});

test("a repair to confirm is fetched ahead, so its whole case opens offline", async () => {
  const defect = await site.lodge({ status: "done", photos: 2 });
  const fetched = [];
  network.intercept = (config, send) => send(config).finally(() => fetched.push(config.url));
  await world.openApp(site.owner, "/defects");
  await waitFor(() => expect(fetched).toContain(`/defects/${defect.id}`));

  await goOffline();
  await press(/Case 1/);
  expect(await screen.findByText("Work marked done")).toBeOnTheScreen();
  expect(queryButton("Open before photo 2")).toBeOnTheScreen();
});
