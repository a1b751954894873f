// A draft belongs to one subject, and says so when it comes back.

import { screen } from "@testing-library/react-native";
import { withServer } from "../support/app";
import { select } from "../support/queue";
import { findButton, press, queryButton, type } from "../support/steps";

const world = withServer();
let site;

beforeEach(async () => {
  site = await world.newSite();
});

const RESTORED = /This is what you entered earlier/;

test("a dismissed note for closing some cases is offered for those cases, and no others", async () => {
  const [first, second, third] = [await site.lodge(), await site.lodge(), await site.lodge()];
  await world.openApp(site.staff, "/cases");
  await select(first, second);
  await press("Close");
  await type("Note", "Damaged by the owner's movers");
  await press("Dismiss");

  await select(second, third);
  await press("Close");
  expect(await screen.findByLabelText("Note")).toHaveDisplayValue("");
  expect(screen.queryByText(RESTORED)).toBeNull();
  await press("Dismiss");

  await select(second, third);
  await press("Close");
  await screen.findByDisplayValue("Damaged by the owner's movers");
  expect(screen.getByText(RESTORED)).toBeOnTheScreen();
  await press("Start again");
  expect(screen.getByLabelText("Note")).toHaveDisplayValue("");
  expect(screen.queryByText(RESTORED)).toBeNull();
});

test("a defect left on the first step is shown, and its note and photo go into no other", async () => {
  await world.openApp(site.owner, "/lodge");
  for (const name of ["Kitchen", "Floor", /^Rocking tile/]) await press(name);
  await type("Location note (optional)", "By the fridge");
  await press("Next");
  await press("Take photo");
  await findButton("Remove photo 1");
  await press("Review");
  await press("Change item");
  await screen.findByText("Which room?");

  await world.reopenApp(site.owner, "/lodge");
  await screen.findByText("Finish this defect?");
  expect(screen.getByText("By the fridge")).toBeOnTheScreen();
  expect(queryButton("Foyer")).toBeNull();
  await press("Start again");
  await press("Discard it");

  for (const name of ["Foyer", "Floor", /^Hollow tile/]) await press(name);
  expect(screen.getByLabelText("Location note (optional)")).toHaveDisplayValue("");
  await press("Next");
  expect(screen.getByText("0 of 6 added")).toBeOnTheScreen();
});

test("an abandoned edit of a weekly slot says so, and lapses once the slot has changed", async () => {
  const { developmentId } = site;
  const slot = { kind: "keyCollection", weekday: 1, start: "09:00", end: "10:00", capacity: 2 };
  await site.staff.post("/slot-templates/bulk", { developmentId, templates: [slot] });
  await world.openApp(site.staff, "/setup/slots");
  await press(/2 places/);
  await type("Places in each slot", "9");
  await press("Dismiss");
  await press(/2 places/);
  expect(screen.getByText(RESTORED)).toBeOnTheScreen();

  const { slotTemplates } = await site.staff.get("/slot-templates", { developmentId });
  await site.staff.patch(`/slot-templates/${slotTemplates[0].id}`, { capacity: 3 });
  await world.reopenApp(site.staff, "/setup/slots");
  await press(/3 places/);
  expect(screen.getByLabelText("Places in each slot")).toHaveDisplayValue("3");
  expect(screen.queryByText(RESTORED)).toBeNull();
});

test("a photo taken in one round is no proof in the next", async () => {
  const defect = await site.lodge({ status: "inProgress" });
  await world.openApp(site.contractor, `/jobs/${defect.id}`);
  await press("Take after photo");
  await findButton("Remove photo 1");
  await world.reopenApp(site.contractor, `/jobs/${defect.id}`);
  await screen.findByText(RESTORED);

  const photoKeys = await site.uploadPhotos(site.contractor, 1);
  await site.move(site.contractor, defect, "markDone", { photoKeys });
  await site.move(site.owner, defect, "reject", { note: "Still loose" });
  await world.reopenApp(site.contractor, `/jobs/${defect.id}`);
  await screen.findAllByText(/Still loose/);
  expect(await screen.findByText("0 of 6 added")).toBeOnTheScreen();
});
