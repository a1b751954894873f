import { screen, waitFor } from "@testing-library/react-native";
import { goOffline, goOnline, withServer } from "../support/app";
import { press, queryButton, type } from "../support/steps";

const world = withServer();
let site;

beforeEach(async () => {
  site = await world.newSite();
});

const readOf = ({ id }) => site.contractor.get(`/jobs/${id}`);
const openView = (person, { id }) => world.openApp(person, `/cases/${id}/contractor-view`);

test("an owner taps a word hidden with no signal, and it is hidden once sent", async () => {
  const defect = await site.lodge({
    status: "assigned",
    locationNote: "Tap drips, tiger has the key",
  });
  await openView(site.owner, defect);
  await press("Hide drips", "checkbox");
  await press("Hide tiger", "checkbox");
  await press("Hide drips", "checkbox");
  await goOffline();
  await press("Hide 1 word");
  await screen.findAllByText("Pending upload");

  await goOnline();
  await screen.findByText("Tap drips, [hidden] has the key");
  expect((await readOf(defect)).job.locationNote).toBe("Tap drips, [hidden] has the key");
  expect(screen.queryByRole("checkbox", { name: /Uncover/ })).toBeNull();
});

test("staff uncover a serial number and reword a chase", async () => {
  const defect = await site.lodge({ status: "assigned", locationNote: "Serial 4500123456" });
  await site.move(site.staff, defect, "chase", { note: "Owner is upset" });
  await openView(site.staff, defect);
  await press("Uncover 4500123456", "checkbox");
  await press("Uncover 1 part");
  await screen.findByText("Serial 4500123456");

  await press("Reword chase");
  await type("Note for the contractor", "Please come this week");
  await press("Save note");
  await screen.findByText("Chase, reworded by staff");
  expect((await readOf(defect)).notes).toMatchObject([{ text: "Please come this week" }]);
});

test("an owner lists people at the unit, and takes one off", async () => {
  const defect = await site.lodge({ status: "assigned", locationNote: "tiger has the key" });
  await openView(site.owner, defect);
  await press(/People at my unit/);
  await screen.findByText("Nobody listed");
  await press("Add");
  await screen.findByText("Enter a name or a number.");
  await type("Names or phone numbers", "Tiger, 9123 4567");
  await press("Add");
  await screen.findByText("9123 4567");
  expect((await readOf(defect)).job.locationNote).toBe("[hidden] has the key");

  await press("Remove Tiger");
  await press("Remove");
  await waitFor(() => expect(queryButton("Remove Tiger")).toBeNull());
  expect((await readOf(defect)).job.locationNote).toBe("tiger has the key");
});
