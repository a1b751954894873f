import { screen, userEvent } from "@testing-library/react-native";
import { AxiosError } from "axios";
import { formatDay } from "handover-rules/dates";
import { book, openSlots } from "../../../e2e/support/slots";
import { network, withServer } from "../support/app";
import { findButton, press, type } from "../support/steps";

const world = withServer();

let site, unitId, first, second;
beforeEach(async () => {
  site = await world.newSite();
  unitId = site.unit.id;
  [first, second] = await openSlots(site);
});

const handover = () => site.staff.get("/bookings", { unitId });
const told = async () => (await site.owner.get("/messages")).messages.map(({ text }) => text);

async function chooseDay({ date }) {
  await findButton("Next month");
  while (!screen.queryByText(formatDay(date, "MMMM YYYY"))) await press("Next month");
  await press(new RegExp(`^${formatDay(date, "dddd D MMMM YYYY")}`));
}

async function chooseSlot(slot) {
  await chooseDay(slot);
  await press(/^9:00 am to 10:00 am/, "radio");
}

test("Attended warns that it is days early, and its undoing is in the history", async () => {
  await book(site.owner, first, site.unit);
  await world.openApp(site.staff, `/units/${unitId}`);
  await press("Attended");
  await screen.findByText(/^This booking is not until .* days from now/);
  await press("Mark attended");
  await press("Undo keys collected");
  await press("Yes, undo it");

  await findButton("No-show");
  expect(await screen.findAllByText(/^Undoes a mistake · Priya Nair/)).toHaveLength(2);
  expect(await handover()).toMatchObject({
    unit: { handoverStatus: "pending" },
    bookings: [{ status: "booked" }],
  });
});

test("a walk-in warns of the booking to come, and undoing it gives that booking back", async () => {
  await book(site.owner, first, site.unit);
  await world.openApp(site.staff, `/units/${unitId}`);
  await press("Record a walk-in");
  await screen.findByText(/^This booking is not until/);
  await press("Keys collected");
  await press("Undo keys collected");
  await press("Yes, undo it");

  await findButton("No-show");
  expect((await handover()).bookings).toMatchObject([{ status: "booked" }]);
});

test("a no-show is undone from the day's list", async () => {
  const booking = await book(site.owner, first, site.unit);
  await site.staff.patch(`/bookings/${booking.id}`, { status: "noShow" });
  await world.openApp(site.staff, `/bookings?date=${first.date}`);
  await press(/No-show/);
  await press("Undo No-show");
  await press("Yes, undo it");

  await screen.findByText("Undone");
  expect((await handover()).bookings).toMatchObject([{ status: "booked" }]);
});

test("the owner reads what staff moved, from when and why", async () => {
  await book(site.owner, first, site.unit);
  await world.openApp(site.staff, `/units/${unitId}`);
  await press("Move");
  await chooseSlot(second);
  await press("The unit is not ready", "radio");
  await press("Confirm new time");

  await screen.findByText("Booking confirmed");
  expect(await told()).toEqual([
    expect.stringMatching(/staff moved it from .+ to .+, because the unit is not ready\.$/),
  ]);
});

describe("a reschedule whose reply is lost", () => {
  async function rescheduleLosing(isLost) {
    await book(site.owner, first, site.unit);
    await world.openApp(site.owner, "/appointments");
    await press("Reschedule");
    await chooseSlot(second);
    network.intercept = async (config, send) => {
      const reply = await send(config);
      if (isLost(config)) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
      return reply;
    };
    await press("Confirm new time");
  }

  async function expectMovedOnce() {
    await screen.findByText("Booking confirmed");
    expect((await handover()).bookings).toMatchObject([
      { status: "rescheduled" },
      { status: "booked", slotId: second.id },
    ]);
  }

  test("is confirmed as soon as the unit's bookings show it", async () => {
    await rescheduleLosing(({ method }) => method === "patch");
    await expectMovedOnce();
  });

  test("does not claim that the old time stands, and is safe to confirm again", async () => {
    await rescheduleLosing(({ url }) => url.startsWith("/bookings"));
    await screen.findByText("No answer came");
    expect(screen.queryByText(/That stands until/)).toBeNull();

    const losing = network.intercept;
    network.intercept = (config, send) =>
      config.method === "patch" ? send(config) : losing(config, send);
    await press("Confirm new time");
    await expectMovedOnce();
  });
});

test("an owner is warned that a booking inside the cutoff is final", async () => {
  await site.staff.patch(`/developments/${site.developmentId}`, { rescheduleCutoffHours: 720 });
  await world.openApp(site.owner, "/appointments");
  await press("Book key collection");
  await chooseSlot(first);
  expect(await screen.findByText(/only your managing agent can change it/)).toBeOnTheScreen();
});

test("a second tap on Add holiday leaves no error, and the owner hears once", async () => {
  await book(site.owner, first, site.unit);
  await world.openApp(site.staff, "/setup/holidays");
  await press(/^Date/);
  await chooseDay(first);
  await type("Name", "Polling Day");
  const add = await findButton("Add holiday");
  await userEvent.press(add);
  await userEvent.press(add);
  await findButton("Remove Polling Day");
  await userEvent.press(add);

  expect(screen.queryByText(/Choose the date|already a holiday/)).toBeNull();
  expect(await told()).toEqual([expect.stringContaining("now falls on a holiday, Polling Day")]);
});
