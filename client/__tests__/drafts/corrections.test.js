// A correction sends only what the user changed, however late it arrives.

import { screen } from "@testing-library/react-native";
import { goOffline, goOnline, withServer } from "../support/app";
import { findButton, press, reaches, type } from "../support/steps";

const world = withServer();
let site, defect, coOwner;

beforeEach(async () => {
  site = await world.newSite();
  coOwner = await site.addPerson("owner", { unitId: site.unit.id });
  defect = await site.lodge({ photos: 2 });
  await world.openApp(site.owner, `/cases/${defect.id}/correct`);
});

async function coOwnerAddsPhoto() {
  const [added] = await site.uploadPhotos(coOwner, 1);
  const photoKeys = [...defect.photos.map(({ storageKey }) => storageKey), added];
  await site.move(coOwner, defect, "correct", { photoKeys, locationNote: "Under the sink" });
  return { storageKey: added };
}

const secondPhoto = () => ({ storageKey: defect.photos[1].storageKey });

test("an abandoned correction says so, and keeps the photo that a co-owner has added", async () => {
  await press("Remove photo 1");
  await type("Location note (optional)", "Behind the door");
  const added = await coOwnerAddsPhoto();

  await world.reopenApp(site.owner, `/cases/${defect.id}/correct`);
  await screen.findByText(/This is what you entered earlier/);
  await findButton("Remove photo 2");
  await press("Save correction");
  await reaches(site, defect, { locationNote: "Behind the door", photos: [secondPhoto(), added] });
});

test("a correction that waits offline keeps what a co-owner changed meanwhile", async () => {
  await press("Remove photo 1");
  await goOffline();
  await press("Save correction");
  await screen.findByText(/saved on this device|waiting to send/i);
  const added = await coOwnerAddsPhoto();

  await goOnline();
  await reaches(site, defect, { locationNote: "Under the sink", photos: [secondPhoto(), added] });
});
