import { screen } from "@testing-library/react-native";
import { leadingSteps, sharedStep } from "../../src/components/queue/leadingSteps";
import { goOffline, goOnline, restartApp, withServer } from "../support/app";
import { findButton, press, reaches, reread } from "../support/steps";

const world = withServer();

test("triage carries on with no signal and through a restart, and sends it all afterwards", async () => {
  const site = await world.newSite();
  const { developmentId, contractor, staff } = site;
  await staff.put("/usual-contractors", {
    developmentId,
    category: "Floor",
    contractorId: contractor.id,
  });
  const [first, second, third] = [await site.lodge(), await site.lodge(), await site.lodge()];
  await world.openApp(staff, "/cases/triage");
  await findButton("Assign to Ace Tiling");

  await goOffline();
  await press("Assign to Ace Tiling");
  await screen.findByText("Case 2: Rocking tile");
  await press("Duplicate");
  await press(/^Case 1: Rocking tile/);
  await screen.findByText("Case 2: Duplicate of case 1. Saved, waiting to send.");

  await restartApp("/cases/triage");
  await screen.findByText("Case 3: Rocking tile");
  await press("Close");
  await press(/^This is natural variation/);
  await screen.findByText("1 case triaged");
  expect((await reread(site, first)).status).toBe("lodged");

  await goOnline();
  await reaches(site, first, { firmName: "Ace Tiling" });
  await reaches(site, second, { duplicateOf: first.id });
  await reaches(site, third, { closedHow: "notADefect" });
});

describe("what a case leads with", () => {
  const late = { status: "assigned", overdue: true };
  const asked = (from, to) => ({ ...late, questions: [{ from, to }] });

  test.each([
    ["new", { status: "lodged" }, ["assign"]],
    ["on time", { status: "inProgress" }, []],
    ["late", late, ["chase"]],
    ["late and locked out", { ...late, blockedReason: "noAccess" }, ["setVisit", "reply"]],
    ["late with a visit offered", { ...late, offeredTimes: ["2027-01-12T01:00:00Z"] }, []],
    ["late with the owner asked", asked("contractor", "owner"), []],
    ["late with staff asked", asked("contractor", "staff"), []],
    ["not found", { ...late, blockedReason: "cannotFind" }, ["reply"]],
    ["disputed", { status: "closed", disputedAt: "2027-01-10" }, ["reopen", "uphold"]],
  ])("%s", (name, defect, steps) => expect(leadingSteps(defect)).toEqual(steps));

  test("several cases lead with Chase only if none is held up", () => {
    expect(sharedStep([late, late])).toBe("chase");
    expect(sharedStep([late, { ...late, blockedReason: "noAccess" }])).toBeUndefined();
  });
});
