// Unfinished work can be seen and reached, and is never deleted without a word.

import { screen, waitFor } from "@testing-library/react-native";
import { unsentPhotos } from "../../src/services/offline/storedPhotos";
import { withServer } from "../support/app";
import { camera, picture } from "../support/fakeCamera";
import { findButton, press, type } from "../support/steps";

const world = withServer();
let site;

beforeEach(async () => {
  site = await world.newSite();
});

async function reachPhotoStep() {
  await world.openApp(site.owner, "/lodge");
  for (const name of ["Kitchen", "Floor", /^Rocking tile/]) await press(name);
  await type("Location note (optional)", "By the fridge");
  await press("Next");
}

test("Home and Unsent work show an unfinished defect, and sign-out asks before deleting it", async () => {
  await reachPhotoStep();
  await press("Take photo");
  await findButton("Remove photo 1");
  await press("Back");
  await screen.findByText("Unfinished defect");

  await press("Account", "tab");
  await press(/Unsent work/);
  await screen.findByText("By the fridge");
  expect(screen.queryByText("Everything has been sent")).toBeNull();
  await press("Back");

  await press("Sign out");
  await screen.findByText(/Signing out deletes 1 unfinished draft, photos included: New defect/);
  expect(await unsentPhotos.names()).toHaveLength(1);
  await press("Sign out anyway");
  await findButton("Sign in");
  await waitFor(async () => expect(await unsentPhotos.names()).toEqual([]));
  await world.reopenApp(site.owner, "/unsent");
  await screen.findByText("Everything has been sent");
});

test("six photos that are being prepared all reach a wizard that is closed and opened again", async () => {
  await reachPhotoStep();
  let letThrough;
  const held = new Promise((resolve) => (letThrough = resolve));
  const { copyIn } = unsentPhotos;
  const storing = jest.spyOn(unsentPhotos, "copyIn").mockImplementation(async (...file) => {
    if (storing.mock.calls.length > 2) await held;
    return copyIn(...file);
  });
  camera.next.push(Array.from({ length: 6 }, () => picture()));
  await press("Choose photos");
  await screen.findByText("2 of 6 added");

  await press("Back");
  await press(/Unfinished defect/);
  expect(await findButton("Review")).toBeDisabled();
  expect(screen.getByLabelText("Preparing photo")).toBeOnTheScreen();
  letThrough();
  await screen.findByText("6 of 6 added");
  storing.mockRestore();
});

test("a correction typed while staff assign the case stays in view, with its photo", async () => {
  const defect = await site.lodge();
  await world.openApp(site.owner, `/cases/${defect.id}/correct`);
  await type("Location note (optional)", "Behind the door");
  await press("Take photo");
  await findButton("Remove photo 2");

  await site.move(site.staff, defect, "assign", { contractorId: site.contractor.id });
  await screen.findByText(/can no longer be corrected/);
  expect(screen.getByText("Behind the door")).toBeOnTheScreen();
  expect(await findButton("Save photos")).toBeOnTheScreen();
});

test("photos taken for a job that is then reassigned can be reached from Jobs", async () => {
  const defect = await site.lodge({ status: "assigned" });
  const other = await site.addPerson("contractor", { companyName: "Best Floors" });
  await world.openApp(site.contractor, `/jobs/${defect.id}`);
  await press("Take after photo");
  await findButton("Remove photo 1");

  await site.move(site.staff, defect, "assign", { contractorId: other.id });
  await world.reopenApp(site.contractor);
  await screen.findByText(/You took 1 photo for 1 job/);
  await press("See photos");
  await findButton("Save photos");
  await press(/^Discard: Proof of a repair/);
  await press("Discard it");
  await screen.findByText("Everything has been sent");
  await waitFor(async () => expect(await unsentPhotos.names()).toEqual([]));
});
