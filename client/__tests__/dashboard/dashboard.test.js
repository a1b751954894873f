import { screen, waitFor } from "@testing-library/react-native";
import { goOffline, withServer } from "../support/app";
import { expectListed, inDays, press } from "../support/queue";

const world = withServer();
let site;

beforeEach(async () => {
  site = await world.newSite();
});

const level = (name) => screen.findByRole("checkbox", { name });

async function inspectedLevels() {
  const { developmentId } = site;
  const { blocks } = await site.staff.get("/common-property", { developmentId });
  return blocks.flatMap(({ block, levels }) =>
    levels.filter(({ inspectedAt }) => inspectedAt).map((each) => [block, each.level]),
  );
}

test("a figure replaces the filters that the queue had", async () => {
  const late = await site.lodge({ status: "assigned", targetDate: inDays(-1) });
  const fresh = await site.lodge();
  await world.openApp(site.staff);
  await press("Overdue: 1");
  await expectListed([late]);

  await press("Dashboard", "tab");
  await press("Waiting for staff: 1");
  await expectListed([fresh]);
  expect(screen.queryByRole("button", { name: "Remove filter: Overdue" })).toBeNull();
});

test("a holiday is marked on its bar and named", async () => {
  const { developmentId } = site;
  await site.staff.post("/holidays", {
    developmentId,
    date: await firstWorkingDay(),
    name: "Site shutdown",
  });
  await world.openApp(site.staff);

  expect(
    await screen.findByRole("button", { name: /0 bookings, Site shutdown$/ }),
  ).toBeOnTheScreen();
  expect(screen.getByText(/: Site shutdown$/)).toBeOnTheScreen();
  expect(screen.getAllByRole("button", { name: /: 0 bookings/ })).toHaveLength(14);

  async function firstWorkingDay() {
    const { holidays } = await site.staff.get("/holidays", { developmentId });
    return [1, 2, 3, 4, 5].map(inDays).find((day) => !holidays.some(({ date }) => date === day));
  }
});

test("levels and basements are marked block by block, and unmarking asks first", async () => {
  await world.openApp(site.staff, "/dashboard?tab=common");
  await press("Blk 14, Level 5", "checkbox");
  await screen.findByText("1 of 11");
  expect(await level("Blk 12, Level 5")).not.toBeChecked();
  await press("Blk 14: show basement B1");
  await press("Blk 14, B1", "checkbox");
  await screen.findByText("2 of 12");
  expect(await inspectedLevels()).toEqual([
    ["14", -1],
    ["14", 5],
  ]);

  await waitFor(async () => expect(await level("Blk 14, Level 5")).toBeChecked());
  await press("Blk 14, Level 5", "checkbox");
  await press("Mark not inspected");
  await screen.findByText("1 of 12");
  expect(await inspectedLevels()).toEqual([["14", -1]]);
});

test("offline, the figures stay and a level cannot be marked", async () => {
  await site.lodge({ isCommon: true });
  await world.openApp(site.staff, "/dashboard?tab=common");
  await screen.findByRole("button", { name: /^Outstanding: 1/ });
  await goOffline();
  await press("Blk 12, Level 2", "checkbox");

  expect(
    await screen.findByText("Blk 12, Level 2 was not changed. Connection needed."),
  ).toBeOnTheScreen();
  expect(await level("Blk 12, Level 2")).not.toBeChecked();
  expect(screen.getByRole("button", { name: /^Outstanding: 1/ })).toBeOnTheScreen();
});
