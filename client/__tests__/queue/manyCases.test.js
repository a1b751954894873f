import { screen, userEvent } from "@testing-library/react-native";
import { AxiosError } from "axios";
import { goOffline, goOnline, network, restartApp, withServer } from "../support/app";
import { choose, entriesOf, expectListed, press, reread, select } from "../support/queue";
import { type } from "../support/steps";

// Five cases then take three requests, as 2,500 would.
jest.mock("handover-rules/limits", () => ({
  LIMITS: { ...jest.requireActual("handover-rules/limits").LIMITS, bulkDefects: 2 },
}));

const world = withServer();
let site;

beforeEach(async () => {
  site = await world.newSite();
});

async function lodgeSeveral(count, fields) {
  const defects = [];
  while (defects.length < count) defects.push(await site.lodge(fields));
  return defects;
}

async function selectAll(count) {
  await screen.findByText(`${count} open cases`);
  await press("Select all that match", "checkbox");
}

const timesChased = (defects) =>
  Promise.all(defects.map(async (defect) => (await entriesOf(site, defect, "chase")).length));

/** The server takes the second batch, but its reply is lost. Gives every request id sent. */
function loseSecondReply() {
  const requestIds = [];
  network.intercept = async (config, send) => {
    if (config.url !== "/defects/bulk") return send(config);
    requestIds.push(JSON.parse(config.data).requestId);
    const reply = await send(config);
    if (requestIds.length !== 2) return reply;
    throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
  };
  return requestIds;
}

async function chaseUntilStopped() {
  const defects = await lodgeSeveral(5, { status: "assigned" });
  const requestIds = loseSecondReply();
  await world.openApp(site.staff, "/cases");
  await selectAll(5);
  await press("Chase");
  await press("Chase 5 cases");
  await screen.findByText("Stopped at 2 of 5 cases");
  return { defects, requestIds };
}

test("selecting all of a long list leaves out a case that is lodged afterwards", async () => {
  const counted = await lodgeSeveral(3);
  network.intercept = (config, send) =>
    send(
      config.url === "/defects" ? { ...config, params: { ...config.params, limit: 2 } } : config,
    );
  await world.openApp(site.staff, "/cases");
  await selectAll(3);
  await screen.findByText("3 cases selected");
  const late = await site.lodge();
  await screen.findByText("4 open cases");

  await press("Close");
  await type(/^Note/, "Checked on site");
  await press("Close 3 cases");
  await screen.findByText("Closed 3 cases");
  const after = await Promise.all([...counted, late].map((defect) => reread(site, defect)));
  expect(after.map(({ status }) => status)).toEqual(["closed", "closed", "closed", "lodged"]);
});

test("new cases go to each category's usual contractor in one step, and the rest say why not", async () => {
  const floors = await lodgeSeveral(2);
  const other = await site.lodge({ room: "Kitchen" });
  await world.openApp(site.staff, "/setup/usual-contractors");
  await choose("Floor", /^Ace Tiling/);
  await screen.findByText("Floor saved");

  await press("Show 3 cases to assign");
  await screen.findByText("3 cases match");
  await press("Assign all");
  await screen.findByText("Each category's usual contractor");
  await press("Assign 3 cases");

  expect(await screen.findByText("Assigned 2 cases")).toBeOnTheScreen();
  expect(screen.getByText("1 case could not move")).toBeOnTheScreen();
  expect(screen.getByText("Something else has no usual contractor.")).toBeOnTheScreen();
  await press("Done");
  await expectListed([other]);
  for (const defect of floors) {
    expect((await reread(site, defect)).firmName).toBe("Ace Tiling");
  }
});

test("all that match reaches past the loaded rows, and spares one that was unticked", async () => {
  const defects = await lodgeSeveral(5);
  network.intercept = (config, send) => {
    if (config.url !== "/defects") return send(config);
    return config.params.cursor
      ? new Promise(() => {})
      : send({ ...config, params: { ...config.params, limit: 2 } });
  };
  await world.openApp(site.staff, "/cases");
  await expectListed(defects.slice(0, 2));
  await selectAll(5);
  await select(defects[1]);
  await press("Correct");
  await choose("Severity", "High");
  await press("Correct 4 cases");

  await screen.findByText("Corrected 4 cases");
  const now = await Promise.all(defects.map((defect) => reread(site, defect)));
  expect(now.map(({ severity }) => severity)).toEqual(["high", null, "high", "high", "high"]);
});

test("after a lost reply it continues under the same request id, and chases each case once", async () => {
  const { defects, requestIds } = await chaseUntilStopped();
  expect(screen.getByText("Connection needed")).toBeOnTheScreen();
  await press("Dismiss");
  await press("Review");
  await press("Continue");

  await screen.findByText("Chased 5 cases");
  expect(requestIds).toHaveLength(4);
  expect(requestIds[2]).toBe(requestIds[1]);
  expect(await timesChased(defects)).toEqual([1, 1, 1, 1, 1]);
});

test("a run that a restart cut short can be finished, and chases each case once", async () => {
  const { defects } = await chaseUntilStopped();
  await restartApp("/cases");
  await screen.findByText("This was interrupted");
  await press("Continue");

  await screen.findByText("Chased 5 cases");
  expect(await timesChased(defects)).toEqual([1, 1, 1, 1, 1]);
});

test("a run that is given up leaves the rest alone, also after a restart", async () => {
  const { defects } = await chaseUntilStopped();
  await press("Leave the rest");
  await restartApp("/cases");

  await screen.findByText("5 open cases");
  expect(screen.queryByText("This was interrupted")).toBeNull();
  expect(await timesChased(defects)).toEqual([1, 1, 1, 1, 0]);
});

test("offline it needs a connection, and the note is kept until there is one", async () => {
  const defects = await lodgeSeveral(2);
  await world.openApp(site.staff, "/cases");
  await select(...defects);
  await goOffline();
  await press("Close");
  await userEvent.paste(await screen.findByLabelText("Note"), "Lodged twice");
  await press("Close 2 cases");
  expect(await screen.findByText("Connection needed")).toBeOnTheScreen();
  expect((await reread(site, defects[0])).status).toBe("lodged");

  await goOnline();
  await restartApp("/cases");
  await select(...defects);
  await press("Close");
  expect(await screen.findByLabelText("Note")).toHaveDisplayValue("Lodged twice");
  await press("Close 2 cases");

  expect(await screen.findByText("No open cases")).toBeOnTheScreen();
  expect(await entriesOf(site, defects[1], "close")).toMatchObject([{ note: "Lodged twice" }]);
});
