// Android closes the app, or only its screen, behind the camera.

import { screen } from "@testing-library/react-native";
import { reloadAppAsync } from "expo";
import { restartApp, withServer } from "../support/app";
import { camera } from "../support/fakeCamera";
import { press, type } from "../support/steps";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), reloadAppAsync: jest.fn() }));

const world = withServer();

afterEach(() => jest.restoreAllMocks());

test("a photo that never came back is asked for again, and a stuck picker can be freed", async () => {
  const site = await world.newSite();
  await world.openApp(site.staff, "/common-feedback");
  await type("Description", "Light out by lot 42");
  camera.next.push(new Promise(() => {}));
  await press("Take photo");

  await restartApp();
  await screen.findByText("Your phone closed the app before the photo came back. Take it again.");
  expect(screen.getByDisplayValue("Light out by lot 42")).toBeTruthy();

  const { now } = Date;
  jest.spyOn(Date, "now").mockImplementation(() => now() + 10_000);
  await press("Take photo");
  await press("Restart the app");
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
