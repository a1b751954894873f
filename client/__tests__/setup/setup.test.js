import { screen, userEvent } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { Share } from "react-native";
import { goOffline, goOnline, restartApp, withServer } from "../support/app";
import { press, type } from "../support/steps";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

const world = withServer();
let site;

beforeAll(async () => {
  site = await world.newSite();
});

test("a unit list is read from a file on the phone", async () => {
  const file = new File(Paths.cache, "units.csv");
  file.write("Block;Level;Unit\r\n7;2;1\r\n7;2;2\r\n");
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: file.uri, name: "units.csv" }],
  });

  await world.openApp(site.staff, "/setup/units/add");
  await press("Choose a CSV or XLSX file");
  await press("Add 2 units");
  await screen.findByText("2 units added");
  const { units } = await site.staff.get("/units", { developmentId: site.developmentId });
  expect(units.map(({ ref }) => ref)).toContain("Blk 7 #02-02");
});

test("an invite typed offline survives a restart, and its link goes to the share sheet", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({});
  const path = "/setup/invites/new?role=contractor";
  await world.openApp(site.staff, path);
  await userEvent.paste(await screen.findByLabelText("Email"), "siti@example.com");
  await goOffline();
  await press("Create invite");
  expect(await screen.findByText("Connection needed")).toBeOnTheScreen();

  await restartApp(path);
  expect(await screen.findByLabelText("Email")).toHaveDisplayValue("siti@example.com");
  await goOnline();
  await press("Create invite");
  await press("Share link");
  expect(share).toHaveBeenCalledWith({ message: expect.stringMatching(/\/invite\/\w+$/) });
});

test("a block typed with a space after it is added", async () => {
  await world.openApp(site.staff, "/setup/units/add?way=one");
  await type("Block", "7 ");
  await type("Level", "3");
  await type("Unit number", "9");
  await press("Add unit");
  expect(await screen.findByText("Blk 7 #03-09 added")).toBeOnTheScreen();
});

test("a twin of a catalogue item is refused, whatever its case", async () => {
  await world.openApp(site.staff, "/setup/catalogue");
  await press(/room$/);
  await type("Room", "kitchen");
  await type("Category", "floor ");
  await type("First item", "rocking  tile");
  await press("Save");
  expect(await screen.findByText(/^Kitchen already has “Rocking tile”/)).toBeOnTheScreen();
});
