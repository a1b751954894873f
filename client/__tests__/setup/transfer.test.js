import { screen } from "@testing-library/react-native";
import { withServer } from "../support/app";
import { press, type } from "../support/steps";

const world = withServer();

test("staff transfer a unit to two buyers, and get a link for each", async () => {
  const site = await world.newSite();
  await world.openApp(site.staff, "/setup/units");
  await press(new RegExp(site.unit.ref));
  await press("Transfer unit");
  await type("New owner’s email", "siti@example.com");
  await press("Add a joint owner");
  await type("Joint owner’s email", "aziz@example.com");
  await press("Transfer");

  await screen.findByText("Invite for siti@example.com");
  await press("Done");
  await screen.findByText("Invite for aziz@example.com");
  expect((await site.owner.get("/me")).user.memberships).toEqual([]);
});
