import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { withServer } from "../support/app";

const SLOW_START_MS = 400;

const world = withServer();

test("the link that opened the app is followed, however late the system gives it", async () => {
  Linking.getInitialURL.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(resolve, SLOW_START_MS, "handover://invite")),
  );
  await world.openApp(null);
  expect(screen.getByLabelText("Invite link or code")).toBeOnTheScreen();
});

test("a swipe across the signature pad cannot go back, as it does on other screens", async () => {
  const { staff, unit } = await world.newSite();
  await world.openApp(staff, `/units/${unit.id}/inspection`);
  const swipes = screen
    .UNSAFE_getAllByType("RNSScreen")
    .map(({ props }) => props.gestureEnabled !== false);
  expect(swipes.slice(-2)).toEqual([true, false]);
});
