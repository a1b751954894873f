import { screen, userEvent } from "@testing-library/react-native";
import { shareAsync } from "expo-sharing";
import { goOnline, network, withServer } from "../support/app";
import { setOnline } from "../support/device";
import {
  closePhone,
  filesIn,
  isAction,
  openPhone,
  queueLodge,
  replyOf,
  takePhotos,
} from "../support/outbox";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const world = withServer();
let site;

beforeEach(async () => {
  site = await world.newSite();
});

const press = async (name) => userEvent.press(await screen.findByRole("button", { name }));

/** Leaves work in `person`'s outbox, with the phone offline. */
async function leaveUnsent(person, queue) {
  await world.signIn(person);
  setOnline(false);
  await queue(await openPhone(person));
  await closePhone();
}

test("a contractor whose job has gone is told once, and keeps the photos until dismissing them", async () => {
  const job = await site.lodge({ status: "assigned" });
  const photos = await takePhotos(2);
  await leaveUnsent(site.contractor, ({ outbox }) => outbox.move(job, "markDone", { photos }));
  const other = await site.addPerson("contractor", { companyName: "Bright Paint" });
  await site.move(site.staff, job, "assign", { contractorId: other.id });

  await world.openApp(null);
  await goOnline();
  await press(/1 change not accepted/);
  expect(await screen.findByText("This job is no longer assigned to you.")).toBeOnTheScreen();
  await press("Save photos");
  expect(shareAsync.mock.calls.map(([uri]) => uri.split("/").pop())).toEqual(
    filesIn("unsent-photos"),
  );
  expect(shareAsync).toHaveBeenCalledTimes(2);

  await press("Dismiss");
  await press("Dismiss for good");
  expect(await screen.findByText("Everything has been sent")).toBeOnTheScreen();
  expect(filesIn("unsent-photos")).toEqual([]);
});

test("the strip goes from waiting to failed, and hides once a retry has sent everything", async () => {
  await leaveUnsent(site.owner, (phone) => queueLodge(phone, site));
  await world.openApp(null, "/unsent");
  expect(await screen.findByText("Offline. 1 change waiting")).toBeOnTheScreen();

  network.intercept = (config, send) =>
    isAction(config)
      ? Promise.reject(replyOf(config, 503, { error: "The disk is full." }))
      : send(config);
  await goOnline();
  expect(await screen.findByText(/^The disk is full\. Your work is saved/)).toBeOnTheScreen();
  const retry = await screen.findByRole("button", { name: "Retry sending" });

  network.intercept = null;
  await userEvent.press(retry);
  expect(await screen.findByText("Everything has been sent")).toBeOnTheScreen();
  expect(screen.queryByText(/change/)).toBeNull();
});

test("signing out warns of unsent work, and keeps it but no photo of a draft", async () => {
  await leaveUnsent(site.owner, (phone) => queueLodge(phone, site));
  const queued = filesIn("unsent-photos");
  await takePhotos(1);
  await world.openApp(null, "/account");
  await press("Sign out");
  expect(await screen.findByText(/1 change has not been sent/)).toBeOnTheScreen();

  await userEvent.press(screen.getAllByRole("button", { name: /^Sign out/ }).at(-1));
  await screen.findByLabelText("Email");
  expect(filesIn("unsent-photos")).toEqual(queued);
});
