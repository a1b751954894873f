// The fixture holds drafts as release 1.0.0 stored them, with capitals standing for this run's ids.

import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { unsentPhotos } from "../../src/services/offline/storedPhotos";
import { withServer } from "../support/app";
import { picture } from "../support/fakeCamera";
import { press, reaches, reread } from "../support/steps";
import STORED from "./fixtures/drafts-v1.json";

const world = withServer();
let site, lodged, assigned, done;

beforeEach(async () => {
  site = await world.newSite();
  lodged = await site.lodge({ photos: 2 });
  assigned = await site.lodge({ status: "assigned" });
  done = await site.lodge({ status: "done" });
  const ids = {
    OWNER: site.owner.id,
    CONTRACTOR: site.contractor.id,
    STAFF: site.staff.id,
    SITE: site.developmentId,
    UNIT: site.unit.id,
    ITEM: site.item.id,
    LODGED: lodged.id,
    ASSIGNED: assigned.id,
    DONE: done.id,
    PHOTO_KEY: lodged.photos[0].storageKey,
  };
  const text = JSON.stringify(STORED).replace(/\b[A-Z_]{4,}\b/g, (word) => ids[word]);
  for (const [key, record] of Object.entries(JSON.parse(text))) {
    await AsyncStorage.setItem(key, JSON.stringify(record));
  }
  for (const name of text.match(/\w+\.jpg/g)) await unsentPhotos.copyIn(name, picture().uri);
});

test("an owner's drafts are listed, open whole and can be sent", async () => {
  await AsyncStorage.setItem(`draft:${site.owner.id}:lodge:torn`, '{"v":1,"val');
  await world.openApp(site.owner, "/unsent");
  expect(await screen.findAllByText("Unfinished")).toHaveLength(3);
  await press("Open: New defect");
  await press("Submit");
  await screen.findByText("Lodged as case 4");
  expect(await reread(site, STORED["draft:OWNER:lodge:UNIT"].value)).toMatchObject({
    item: "Rocking tile",
    locationNote: "By the fridge",
    severity: "high",
    photos: [{ phase: "before" }],
  });

  await world.reopenApp(site.owner, `/cases/${lodged.id}/correct`);
  await screen.findByRole("button", { name: "Remove photo 3" });
  await press("Save correction");
  await reaches(site, lodged, { locationNote: "Behind the door", photos: [{}, {}, {}] });

  await world.reopenApp(site.owner, `/cases/${done.id}`);
  await press(/^Reject/);
  await screen.findByDisplayValue("Still rocks");
  expect(screen.getByRole("button", { name: "Remove photo 1" })).toBeOnTheScreen();
});

test("a contractor's proof still marks the job done", async () => {
  await world.openApp(site.contractor, `/jobs/${assigned.id}`);
  await screen.findByDisplayValue("Tile relaid");
  await press("Mark done");
  await reaches(site, assigned, { status: "done", photos: [{}, { phase: "after" }] });
});

test("staff find each form as they left it", async () => {
  await site.staff.post("/walk-ins", { unitId: site.unit.id });
  await world.openApp(site.staff, `/cases/${lodged.id}`);
  await press("More");
  await press("Close");
  await screen.findByDisplayValue("Within tolerance");

  for (const [path, typed] of [
    ["/setup/settings", "21"],
    ["/setup/holidays", "Polling Day"],
    ["/common-feedback", "Light out"],
  ]) {
    await world.reopenApp(site.staff, path);
    await screen.findByDisplayValue(typed);
    expect(screen.getByRole("button", { name: "Start again" })).toBeOnTheScreen();
  }

  await world.reopenApp(site.staff, `/units/${site.unit.id}/inspection`);
  await screen.findByDisplayValue("Grout missing");
});
