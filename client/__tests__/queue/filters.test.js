import { screen, userEvent } from "@testing-library/react-native";
import { goOffline, network, withServer } from "../support/app";
import { choose, expectListed, inDays, press, select } from "../support/queue";

const world = withServer();
let site, late, soon, stuck, rework, elsewhere, lobby, closed;

beforeAll(async () => {
  site = await world.newSite();
  const due = (days, fields) => site.lodge({ targetDate: inDays(days), ...fields });
  lobby = await due(12, { isCommon: true });
  elsewhere = await due(10, { by: site.staff, unitId: site.otherUnit.id, room: "Balcony" });
  rework = await due(8, { status: "done" });
  stuck = await due(6, { status: "assigned" });
  soon = await due(2, { status: "done" });
  late = await due(-3, { status: "assigned", locationNote: "Behind the fridge" });
  closed = await site.lodge({ status: "closed" });
  await site.move(site.owner, rework, "reject", { note: "Still rocks" });
  await site.move(site.contractor, stuck, "cantDo", { reason: "noAccess" });
  await site.staff.patch(`/units/${site.otherUnit.id}`, { liabilityEndsOn: inDays(-1) });
});

const allOpen = () => [late, soon, stuck, rework, elsewhere, lobby];
const search = (text) => userEvent.paste(screen.getByLabelText(/^Search by case number/), text);

/** Rows are recycled, so after a change of filters their order in the tree says nothing. */
const expectOnly = (defects) => expectListed(defects, { anyOrder: true });

test("open cases come most urgent first, each saying who it waits for", async () => {
  await world.openApp(site.staff, "/cases");

  await expectListed(allOpen());
  expect(await screen.findByText("6 open cases")).toBeOnTheScreen();
  expect(screen.getByText("3 days overdue")).toBeOnTheScreen();
  expect(screen.getAllByText("Waiting for Ace Tiling since today")).toHaveLength(2);
  expect(screen.getAllByText("Waiting for the owner since today")).toHaveLength(1);
  expect(screen.getAllByText("Waiting for staff since today")).toHaveLength(3);
});

test("each switch narrows the list, and can be removed", async () => {
  await world.openApp(site.staff, "/cases");
  const expected = {
    Overdue: late,
    "Due soon": soon,
    "Can't do": stuck,
    Rework: rework,
    "After liability": elsewhere,
    "Common property": lobby,
  };
  for (const [label, defect] of Object.entries(expected)) {
    await press(label, "checkbox");
    await expectOnly([defect]);
    expect(await screen.findByText("1 case matches")).toBeOnTheScreen();
    await press(`Remove filter: ${label}`);
    await expectOnly(allOpen());
  }
});

test("each list of choices narrows the list", async () => {
  await world.openApp(site.staff, "/cases");
  const expected = [
    ["Status", "Closed", [closed]],
    ["Waiting for", "Waiting for the owner", [soon]],
    ["Contractor", /^Ace Tiling/, [late, soon, stuck, rework]],
    ["Block", "Blk 14", [elsewhere]],
    ["Unit", site.otherUnit.ref, [elsewhere]],
    ["Room", "Balcony", [elsewhere]],
    ["Category", "Floor", [late, soon, stuck, rework]],
  ];
  await press("Filters");
  for (const [label, option, defects] of expected) {
    await choose(label, option);
    await screen.findByRole("button", { name: new RegExp(`^Show ${defects.length} case`) });
    await expectOnly(defects);
    await press("Clear filters");
  }
});

test("search finds a note, a unit, and a closed case by its number", async () => {
  await world.openApp(site.staff, "/cases");
  await expectListed(allOpen());

  await search("fridge");
  await expectOnly([late]);
  await search("#11-01");
  await expectOnly([elsewhere]);
  await search(`case ${closed.caseNumber}`);
  await expectOnly([closed]);

  await search("no such words");
  await press("Show all open cases");
  await expectOnly(allOpen());
  expect(screen.getByLabelText(/^Search by case number/)).toHaveDisplayValue("");
});

test("a link's filters can be removed, and ones that mean nothing are ignored", async () => {
  await world.openApp(site.staff, "/cases?status=all&fixedFirstTime=true&age=old&overdue=maybe");
  await expectListed([closed]);

  await press("Remove filter: Fixed first time");
  await expectOnly([...allOpen(), closed]);
});

test("later pages follow the first", async () => {
  network.intercept = (config, send) =>
    send(
      config.url === "/defects" ? { ...config, params: { ...config.params, limit: 4 } } : config,
    );
  await world.openApp(site.staff, "/cases");

  await expectListed(allOpen());
});

test("a change of filters empties the selection", async () => {
  await world.openApp(site.staff, "/cases");
  await select(late, soon);
  expect(screen.getByText("2 cases selected")).toBeOnTheScreen();

  await press("Overdue", "checkbox");
  await expectOnly([late]);
  expect(screen.queryByText(/selected$/)).toBeNull();
});

test("offline, a list never seen says so and does not show another's rows", async () => {
  await world.openApp(site.staff, "/cases");
  await expectListed(allOpen());
  await goOffline();

  await press("Rework", "checkbox");
  expect(await screen.findByText("Connection needed")).toBeOnTheScreen();
  await expectListed([]);

  await press("Remove filter: Rework");
  await expectOnly(allOpen());
});
