import { fireEvent, screen, userEvent } from "@testing-library/react-native";
import { goOffline, goOnline, restartApp, withServer } from "../support/app";
import { namesIn, Paths } from "../support/fakeFileSystem";
import { injectedScripts } from "../support/fakeWebView";

const PNG =
  "data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==";

const world = withServer();

const press = async (name, role = "button") =>
  userEvent.press(await screen.findByRole(role, { name }));
const padPosts = (data) =>
  fireEvent(screen.getByTestId("web view"), "message", { nativeEvent: { data } });
const frozenViews = () =>
  screen.UNSAFE_queryAllByProps({ scrollEnabled: false, keyboardShouldPersistTaps: "handled" });

test("a stroke holds the screen still, and the signature outlasts a restart with no signal", async () => {
  const { staff, unit, lodge } = await world.newSite();
  const path = `/units/${unit.id}/inspection`;
  await staff.post("/walk-ins", { unitId: unit.id });
  await lodge({ status: "done" });
  await world.openApp(staff, path);
  await press("Accepted", "radio");
  await press("Continue to signature");
  await userEvent.paste(await screen.findByLabelText("Owner's name"), "Tan Mei Ling");

  expect(screen.getByTestId("web view")).toHaveProp("nestedScrollEnabled", true);
  padPosts("BEGIN");
  expect(frozenViews()).not.toHaveLength(0);
  padPosts("END");
  expect(frozenViews()).toHaveLength(0);
  expect(injectedScripts).toEqual(["readSignature();true;"]);
  padPosts(PNG);

  await goOffline();
  await restartApp(path);
  expect(await screen.findByLabelText("The owner's signature")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Submit sign-off" })).toBeDisabled();

  await goOnline();
  await press("Submit sign-off");
  expect(await screen.findByText("All accepted")).toBeOnTheScreen();
  const { inspections } = await staff.get("/inspections", { unitId: unit.id });
  expect(inspections).toMatchObject([{ signerName: "Tan Mei Ling" }]);
  expect(namesIn(`${Paths.document.uri}/unsent-photos`)).toEqual([]);
});
