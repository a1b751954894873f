import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { randomUUID } from "expo-crypto";
import { unsentPhotos } from "../../src/services/offline/storedPhotos";
import { goOffline, goOnline, network, restartApp, withServer } from "../support/app";
import { press } from "../support/steps";
import { injectedScripts } from "../support/fakeWebView";

const PNG =
  "data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==";
const STROKES = JSON.stringify([
  {
    points: [
      { x: 20, y: 90 },
      { x: 200, y: 60 },
    ],
  },
]);

const world = withServer();

let site, path, defect;
beforeEach(async () => {
  site = await world.newSite();
  path = `/units/${site.unit.id}/inspection`;
  await site.staff.post("/walk-ins", { unitId: site.unit.id });
  defect = await site.lodge({ status: "done" });
});

const padPosts = (data) =>
  fireEvent(screen.getByTestId("web view"), "message", { nativeEvent: { data } });
const frozenViews = () =>
  screen.UNSAFE_queryAllByProps({ scrollEnabled: false, keyboardShouldPersistTaps: "handled" });
const records = async () =>
  (await site.staff.get("/inspections", { unitId: site.unit.id })).inspections;

async function reachSignature() {
  await world.openApp(site.staff, path);
  await press("Accepted", "radio");
  await press("Continue to signature");
  await userEvent.paste(await screen.findByLabelText("Owner's name"), "Tan Mei Ling");
}

test("a stroke holds the screen still, and the sign-off outlasts a restart with no signal", async () => {
  await reachSignature();
  expect(screen.getByTestId("web view")).toHaveProp("nestedScrollEnabled", true);
  padPosts("BEGIN");
  expect(frozenViews()).not.toHaveLength(0);
  padPosts("END");
  expect(frozenViews()).toHaveLength(0);
  expect(injectedScripts).toEqual(["getData();true;", "readSignature();true;"]);
  [STROKES, PNG].forEach(padPosts);

  await goOffline();
  await press("Submit sign-off");
  await screen.findByText("Saved, waiting to send");
  await restartApp(path);
  await screen.findByText("Saved, waiting to send");

  const reconnectedAt = Date.now();
  await goOnline();
  await screen.findByText("Inspected with");
  const [record] = await records();
  expect(record).toMatchObject({ signerName: "Tan Mei Ling", outcome: "allAccepted" });
  expect(Date.parse(record.signedAt)).toBeLessThan(reconnectedAt);
  expect(Date.parse(record.receivedAt)).toBeGreaterThan(reconnectedAt);
  await waitFor(async () => expect(await unsentPhotos.names()).toEqual([]));
});

test("one that is signed with no signal is in Unsent work, and a late arrival says what it left", async () => {
  await reachSignature();
  [STROKES, PNG].forEach(padPosts);
  await goOffline();
  await press("Submit sign-off");
  await screen.findByText("Saved, waiting to send");
  await restartApp("/unsent");
  await screen.findByText("Signed joint inspection");

  await site.move(site.owner, defect, "reject", { note: "Still rocks" });
  await restartApp(path);
  await screen.findByText("Saved, waiting to send");
  await goOnline();
  await screen.findByText("The defects had moved on when this arrived");
  expect(await records()).toMatchObject([
    { outcome: "allAccepted", unapplied: [{ why: "changed" }] },
  ]);
  const { unit } = await site.staff.get("/bookings", { unitId: site.unit.id });
  expect(unit.handoverStatus).toBe("inspected");
});

test("a dot is not a signature", async () => {
  await reachSignature();
  [JSON.stringify([{ points: [{ x: 20, y: 90 }] }]), PNG].forEach(padPosts);
  await press("Submit sign-off");

  await screen.findByText(/too little to be a signature/);
  expect(await records()).toEqual([]);
});

test("an abandoned signature is not filled in on the next inspection", async () => {
  await reachSignature();
  [STROKES, PNG].forEach(padPosts);
  await restartApp(path);
  await press("Continue to signature");
  await press("Submit sign-off");

  await screen.findByText("Ask the owner to sign in the box.");
  expect(await records()).toEqual([]);
});

test("a phone whose clock is a day fast still gets its sign-off accepted", async () => {
  await reachSignature();
  [STROKES, PNG].forEach(padPosts);
  network.intercept = (config, send) => {
    if (config.method !== "post" || config.url !== "/inspections") return send(config);
    network.intercept = null;
    const signedAt = new Date(Date.now() + 86_400_000).toISOString();
    return send({ ...config, data: JSON.stringify({ ...JSON.parse(config.data), signedAt }) });
  };
  await press("Submit sign-off");

  await screen.findByText("Inspected with");
  expect(Date.parse((await records())[0].signedAt)).toBeLessThan(Date.now());
});

test("an inspection that the first release held signed can be found and submitted", async () => {
  const shown = { defectId: defect.id, status: "done", round: 1 };
  const value = {
    id: randomUUID(),
    marks: { [defect.id]: { ...shown, accepted: false, note: "Still hollow" } },
    settled: [shown],
    signerName: "Tan Mei Ling",
    signature: PNG,
  };
  const key = `draft:${site.staff.id}:inspection:${site.unit.id}`;
  await AsyncStorage.setItem(key, JSON.stringify({ v: 1, value }));
  const since = await site.lodge();
  await world.openApp(site.staff, path);

  await screen.findByText("Still to do: Still hollow");
  await press("Submit as signed");
  await screen.findByText("Inspected with");
  expect(await records()).toMatchObject([
    { id: value.id, outcome: "outstanding", unapplied: [{ defectId: since.id }] },
  ]);
  expect(await AsyncStorage.getItem(key)).toBeNull();
});
