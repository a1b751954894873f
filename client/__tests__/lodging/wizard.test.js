import { act, fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { goOffline, goOnline, restartApp, withServer } from "../support/app";
import { camera, picture } from "../support/fakeCamera";
import { emptySystemCache } from "../support/fakeFileSystem";

const world = withServer();
let site;

beforeEach(async () => {
  site = await world.newSite();
});

const press = async (name, role = "button") =>
  userEvent.press(await screen.findByRole(role, { name }));
const fill = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const onServer = async () =>
  (await site.staff.get("/defects", { developmentId: site.developmentId })).defects.sort(
    (a, b) => a.caseNumber - b.caseNumber,
  );

async function chooseTile() {
  await press("Kitchen");
  await press("Floor");
  await press(/^Rocking tile/);
}

async function takePhoto(number = 1) {
  await press("Take photo");
  await screen.findByRole("button", { name: `Remove photo ${number}` });
}

async function finishWithPhoto() {
  await takePhoto();
  await press("Review");
  await press("Submit");
}

test("an owner lodges a defect, the same again in four taps, and then another in the room", async () => {
  await world.openApp(site.owner, "/lodge");
  await chooseTile();
  await fill("Location note (optional)", " By the fridge ");
  await press("High severity", "checkbox");
  expect(screen.getByText(/Contractors see the note and photos/)).toBeOnTheScreen();
  await press("Next");
  await press("Review");
  expect(screen.getByText("Add at least one photo of the defect.")).toBeOnTheScreen();
  await finishWithPhoto();
  await screen.findByText("Lodged as case 1");

  await press("Same again");
  await finishWithPhoto();
  await screen.findByText("Lodged as case 2");

  await press("Lodge another in this room");
  await press(/^Something else/);
  await press("Next");
  expect(screen.getByText("Write a few words here first.")).toBeOnTheScreen();
  await fill("What is wrong, and where", "Hood rattles");
  await press("Next");
  await finishWithPhoto();
  await screen.findByText("Lodged as case 3");

  expect(await onServer()).toMatchObject([
    { room: "Kitchen", item: "Rocking tile", locationNote: "By the fridge", severity: "high" },
    { room: "Kitchen", item: "Rocking tile", locationNote: "", severity: "high" },
    { room: "Kitchen", item: "Something else", locationNote: "Hood rattles", severity: null },
  ]);
});

test("a search goes straight to the item, and says that it is already open there", async () => {
  await site.lodge({ locationNote: "Under the sink" });
  await site.lodge({ locationNote: "Mended", status: "closed" });
  await world.openApp(site.owner, "/lodge");
  await fill("Search all items", "kitchen ROCK");
  await screen.findByText("1 open");
  await press(/^Rocking tile/);

  expect(screen.getByText(/^Case 1: Under the sink\s+Carry on/)).toBeOnTheScreen();
});

test("two taps on Submit in one instant lodge one defect", async () => {
  await world.openApp(site.owner, "/lodge");
  await chooseTile();
  await press("Next");
  await takePhoto();
  await press("Review");
  const submit = screen.getByRole("button", { name: "Submit" });
  await act(async () => [1, 2].forEach(() => fireEvent.press(submit)));

  await screen.findByText("Lodged as case 1");
  expect(await onServer()).toHaveLength(1);
});

test("when Android closes the app behind the camera, it reopens at that step with the new photo", async () => {
  await world.openApp(site.owner, "/lodge");
  await chooseTile();
  await fill("Location note (optional)", "By the fridge");
  await press("Next");
  await takePhoto();
  camera.next.push(new Promise(() => {}));
  await press("Take photo");

  emptySystemCache();
  camera.leftOver = [picture()];
  await restartApp();
  await screen.findByRole("button", { name: "Remove photo 2" });
  await press("Review");
  await press("Submit");

  await screen.findByText("Lodged as case 1");
  const [{ id, locationNote }] = await onServer();
  expect(locationNote).toBe("By the fridge");
  expect((await site.owner.get(`/defects/${id}`)).defect.photos).toHaveLength(2);
});

test("an unfinished defect is not lost to a shortcut, nor discarded without a question", async () => {
  await world.openApp(site.owner, "/lodge");
  await chooseTile();
  await fill("Location note (optional)", "By the fridge");

  await restartApp("/lodge?room=Yard");
  expect(await screen.findByDisplayValue("By the fridge")).toBeOnTheScreen();
  await press("Start again");
  await press("Discard it");
  expect(await screen.findByText("Blk 12 #05-34 › Yard")).toBeOnTheScreen();
});

test("a denied camera offers the library and the settings, and a bad picture is explained", async () => {
  camera.allowed = false;
  await world.openApp(site.owner, "/lodge");
  await chooseTile();
  await press("Next");
  await press("Take photo");
  await press("Open settings");
  expect(Linking.openSettings).toHaveBeenCalled();

  camera.next.push([picture({ undecodable: true }), picture()]);
  await press("Choose photos");
  await screen.findByRole("button", { name: "Remove photo 1" });
  expect(screen.getByText(/not a photo that can be used/)).toBeOnTheScreen();
});

test("staff lodge for a unit that they find by its number", async () => {
  await world.openApp(site.staff, "/lodge");
  await fill("Search units", "14 1101");
  await press("Blk 14 #11-01");
  await chooseTile();
  await press("Next");
  await finishWithPhoto();

  await screen.findByText("Lodged as case 1");
  expect(await onServer()).toMatchObject([{ unitId: site.otherUnit.id }]);
});

test("common property feedback names what is missing, and queues offline", async () => {
  await world.openApp(site.staff, "/common-feedback");
  await goOffline();
  await fill("Level", "0");
  await press("Submit");
  expect(screen.getByText("Choose an area, or type its name.")).toBeOnTheScreen();
  expect(screen.getByText("Enter a number from 1 to 99.")).toBeOnTheScreen();

  await press("Car park", "radio");
  await fill("Level", "2");
  await press("Basement", "radio");
  await fill("Description", "Light out");
  await takePhoto();
  await press("Submit");
  expect(await screen.findByText("Car park, B2")).toBeOnTheScreen();
  expect(screen.getByText("Pending upload")).toBeOnTheScreen();

  await goOnline();
  await screen.findByText("Lodged as case 1");
  expect(await onServer()).toMatchObject([{ commonArea: "Car park", level: -2, severity: null }]);
});

describe("correcting", () => {
  const reread = async ({ id }) => (await site.staff.get(`/defects/${id}`)).defect;

  test("an owner changes the room, the item and one photo of a lodged defect", async () => {
    const defect = await site.lodge({ photos: 2 });
    await world.openApp(site.owner, `/cases/${defect.id}/correct`);
    await press("Remove photo 1");
    await takePhoto(2);
    await press(/^Room/);
    await press("Foyer", "radio");
    await press("Save correction");
    expect(screen.getByText("Choose an item.")).toBeOnTheScreen();
    await press(/^Item/);
    await press("Floor: Hollow tile", "radio");
    await press("Save correction");

    await screen.findByText(/^Correction saved/);
    await waitFor(async () => expect((await reread(defect)).room).toBe("Foyer"));
    const { item, locationNote, photos } = await reread(defect);
    expect([item, locationNote, photos.length]).toEqual(["Hollow tile", "Under the sink", 2]);
    expect(photos[0].storageKey).toBe(defect.photos[1].storageKey);
  });

  test("an owner cannot once it is assigned, and staff still can", async () => {
    const defect = await site.lodge({ status: "assigned" });
    await world.openApp(site.owner, `/cases/${defect.id}/correct`);
    expect(await screen.findByText(/can no longer be corrected/)).toBeOnTheScreen();

    screen.unmount();
    await world.openApp(site.staff, `/cases/${defect.id}/correct`);
    await fill("Location note (optional)", "Behind the door");
    await press("Save correction");
    await waitFor(async () => expect((await reread(defect)).locationNote).toBe("Behind the door"));
  });
});
