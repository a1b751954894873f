// The marks on a contractor's jobs, and the count of work done without a signal.

import { screen } from "@testing-library/react-native";
import { goOffline, goOnline, withServer } from "../support/app";
import { findButton, press, reaches } from "../support/steps";

const world = withServer();
let site;

beforeEach(async () => {
  site = await world.newSite();
});

async function withVisit(locationNote) {
  const job = await site.lodge({ status: "assigned", locationNote });
  return site.move(site.staff, job, "setVisit", { visitAt: "2098-03-03T10:00:00+08:00" });
}

test("a reported job is marked although a visit is coming, and is not opened again", async () => {
  const [first, second] = [await withVisit("By the door"), await withVisit("By the window")];
  await site.move(site.contractor, first, "cantDo", { reason: "cannotFind" });
  await world.openApp(site.contractor, `/jobs/${second.id}`);
  await screen.findByText("1 more job here");
  await press("Can't do");
  await press("Within tolerance", "radio");
  await press("Tell staff");

  await screen.findByText(/That is all for now/);
  await reaches(site, second, { blockedReason: "withinTolerance" });
  expect(await screen.findAllByText("Can't do reported")).toHaveLength(2);
});

test("a chase with no note marks the job, beside an unanswered Can't do", async () => {
  const job = await site.lodge({ status: "assigned" });
  await site.move(site.contractor, job, "cantDo", { reason: "noAccess" });
  await site.move(site.staff, job, "chase");
  await world.openApp(site.contractor);
  expect(await screen.findByText("Chased")).toBeOnTheScreen();
  await press(/^Rocking tile/);
  expect(await screen.findByText("Held up: no access")).toBeOnTheScreen();
});

test("three jobs done offline are three changes", async () => {
  const jobs = [];
  for (let count = 0; count < 3; count += 1) jobs.push(await site.lodge({ status: "assigned" }));
  await world.openApp(site.contractor, `/jobs/${jobs[0].id}`);
  await screen.findByText("2 more jobs here");
  await goOffline();
  for (const next of ["2 more jobs here", "1 more job here", "That is all for now"]) {
    await press("Take after photo");
    await findButton("Remove photo 1");
    await press("Mark done");
    await screen.findByText(new RegExp(`^Saved, waiting to send. ${next}`));
  }
  expect(await screen.findByText("Offline. 3 changes waiting")).toBeOnTheScreen();

  await goOnline();
  for (const job of jobs) await reaches(site, job, { status: "done" });
});
