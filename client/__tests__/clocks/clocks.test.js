import { screen } from "@testing-library/react-native";
import { addMonths, formatDay } from "handover-rules/dates";
import { monthStanding, noticeStanding } from "../../src/components/caseParts/clockWords";
import { withServer } from "../support/app";
import { inDays, press, reaches, type } from "../support/steps";

const world = withServer();

const dayButton = (day) => new RegExp(`^${formatDay(day, "dddd D MMMM YYYY")}`);

test.each([
  ["2027-02-20", null, "8 days left of the one month", "neutral"],
  ["2027-02-21", null, "7 days left of the one month", "warning"],
  ["2027-02-28", null, "The one month ends today", "warning"],
  ["2027-03-01", null, "1 day past the one month", "danger"],
  ["2027-06-01", "2027-02-28T15:59:59Z", "Closed within the one month", "neutral"],
  ["2027-06-01", "2027-02-28T16:00:00Z", "Closed 1 day after the one month", "neutral"],
])("on %s, closed at %s, a month that ends on 28 February reads %s", (today, closedAt, ...read) => {
  const defect = { rectifyBy: "2027-02-28", timezone: "Asia/Singapore", closedAt };
  expect(monthStanding(defect, today)).toEqual({ text: read[0], tone: read[1] });
});

test("a repair that was marked done in time is not called late while it waits for its owner", () => {
  const read = (doneOn) => monthStanding({ rectifyBy: "2027-02-28", doneOn }, "2027-03-10").text;
  expect(read("2027-02-28")).toBe("Marked done within the one month");
  expect(read("2027-03-01")).toBe("10 days past the one month");
});

test("an owner's notice counts down across the end of a month", () => {
  const on = (today) => noticeStanding({ noticeOn: "2027-02-15" }, today).text;
  expect(["2027-02-15", "2027-03-01", "2027-03-02"].map(on)).toEqual([
    "Owner’s notice: 14 days left",
    "Owner’s notice ends today",
    "Owner’s notice ended 1 day ago",
  ]);
});

test("staff lodge a defect as received last month, which starts its month then", async () => {
  const site = await world.newSite();
  const receivedOn = `${addMonths(inDays(0), -1).slice(0, 7)}-15`;
  const earlier = await site.lodge();
  await world.openApp(site.staff, `/lodge?sameAs=${earlier.id}`);
  await press("Take photo");
  await screen.findByRole("button", { name: "Remove photo 1" });
  await press("Review");
  await press(/^Received from the owner/);
  await press("Previous month");
  await press(dayButton(receivedOn));
  await press("Submit");

  await screen.findByText("Lodged as case 2");
  const { defects } = await site.staff.get("/defects", { q: "case 2" });
  expect(defects).toMatchObject([{ receivedOn, rectifyBy: addMonths(receivedOn, 1) }]);
});

test("staff take a notice off only with a reason", async () => {
  const site = await world.newSite();
  const defect = await site.lodge();
  await site.move(site.staff, defect, "recordNotice", { noticeOn: inDays(0), noticeCents: 85_000 });
  await world.openApp(site.staff, `/cases/${defect.id}`);
  await press("Correct it or take it off");
  await press("Take it off");
  await press("Take notice off");
  await screen.findByText("Write a few words here first.");
  await type("Reason", "It was for another case");
  await press("Take notice off");

  await reaches(site, defect, { noticeOn: null });
  expect(screen.queryByText("Owner’s notice: 14 days left")).toBeNull();
});

test("a new target at assignment needs a reason, which the owner reads", async () => {
  const site = await world.newSite();
  const { developmentId, contractor } = site;
  const usual = { developmentId, category: "Floor", contractorId: contractor.id };
  await site.staff.put("/usual-contractors", usual);
  const defect = await site.lodge();
  await world.openApp(site.staff, `/cases/${defect.id}`);
  await press("Assign");
  await screen.findByText("Usual contractor for Floor");
  await press(/^New target/);
  await press(dayButton(inDays(0)));
  await press("Assign case 1");
  await screen.findByText("Say why the target moves.");
  await type("Reason for the new target", "The owner moves in tomorrow");
  await press("Assign case 1");

  await reaches(site, defect, { targetDate: inDays(0), firstTargetDate: defect.targetDate });
  const { timeline } = (await site.owner.get(`/defects/${defect.id}`)).defect;
  expect(timeline.at(-1).note).toBe("The owner moves in tomorrow");
});
