// What the user is told of a move, from saving it to the server's answer.

import { focusManager } from "@tanstack/react-query";
import { screen, waitFor } from "@testing-library/react-native";
import { UNDO_MS } from "../../src/services/offline/entries";
import { goOffline, goOnline, restartApp, withServer } from "../support/app";
import { isAction, recordCalls } from "../support/outbox";
import { findButton, press, reaches, reread, type } from "../support/steps";

const WAITING = "Saved, waiting to send";

const world = withServer();
let site;

beforeEach(async () => {
  site = await world.newSite();
});

async function openCase(status) {
  const defect = await site.lodge({ status });
  await world.openApp(site.owner, `/cases/${defect.id}`);
  await screen.findByText("Defect lodged");
  return defect;
}

async function withdraw() {
  await press(/Withdraw/);
  await press("Withdraw defect");
}

async function reject() {
  await press("Reject");
  await type("What is still wrong?", "It still rocks");
  await press("Reject repair");
}

test("success is announced when the server accepts, and not before", async () => {
  await openCase("lodged");
  await goOffline();
  await withdraw();
  await screen.findByText(WAITING);
  expect(screen.queryByText("Defect withdrawn")).toBeNull();

  await goOnline();
  expect(await screen.findByText("Defect withdrawn")).toBeOnTheScreen();
});

test.each([
  ["Defect withdrawn", "lodged", withdraw],
  ["Repair rejected", "done", reject],
])("“%s” is not said of a move that is refused", async (success, status, act) => {
  const defect = await openCase(status);
  await goOffline();
  await site.move(site.staff, defect, "close", { note: "Seen on site" });
  await act();
  await screen.findByText(WAITING);

  await goOnline();
  expect(await screen.findByText(/^Not accepted\. This case is closed/)).toBeOnTheScreen();
  expect(screen.queryByText(success)).toBeNull();
});

describe("Confirm fixed", () => {
  test("can be undone, and then nothing is ever sent", async () => {
    const defect = await openCase("done");
    const calls = recordCalls(isAction);
    await press("Confirm fixed");
    await press("Undo");
    await screen.findByText("Undone");
    await findButton("Confirm fixed");

    await new Promise((resolve) => setTimeout(resolve, UNDO_MS));
    expect(calls).toEqual([]);
    expect((await reread(site, defect)).status).toBe("done");
  });

  test("goes by itself after the pause", async () => {
    const defect = await openCase("done");
    await press("Confirm fixed");
    await screen.findByText("1 repair confirmed");
    expect((await reread(site, defect)).status).toBe("closed");
  });

  test("survives the app being closed during the pause", async () => {
    const defect = await openCase("done");
    await press("Confirm fixed");
    await findButton("Undo");
    await restartApp();
    await reaches(site, defect, { status: "closed", closedHow: "confirmed" });
  });

  test("goes at once when the user leaves the app", async () => {
    await openCase("done");
    const calls = recordCalls(isAction);
    await press("Confirm fixed");
    await findButton("Undo");
    focusManager.setFocused(false);
    await waitFor(() => expect(calls).toHaveLength(1), { timeout: UNDO_MS / 2 }).finally(() =>
      focusManager.setFocused(undefined),
    );
    await screen.findByText("1 repair confirmed");
  });
});
