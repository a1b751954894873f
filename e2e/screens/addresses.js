// The addresses at which each screen is opened on the demo's data.

const { randomUUID } = require("node:crypto");
const { DEMO_EMAILS } = require("../../server/seeders/people");
const { apiOf } = require("../support/api");
const { PASSWORD } = require("../support/site");
const { screensOf } = require("./screenTable");

const accountOf = (role) => ({ email: DEMO_EMAILS[role], password: PASSWORD });

async function apiAs(server, role) {
  const { accessToken, user } = await apiOf(server).post("/auth/sign-in", accountOf(role));
  return { ...apiOf(server, accessToken), ...user };
}

/** The demo's owner has yet to sign an inspection, so they are given a second unit that has one. */
async function signedUnitOf(server, owner, staff) {
  const [{ developmentId }, second] = owner.memberships;
  if (second) return second.unitId;
  const { units } = await staff.get("/units", { developmentId });
  const unitId = units.find(({ handoverStatus }) => handoverStatus === "inspected").id;
  const { invite } = await staff.post("/invites", {
    developmentId,
    role: "owner",
    unitId,
    email: owner.email,
  });
  await apiOf(server).post("/invites/accept", {
    code: invite.code,
    credential: { password: PASSWORD },
  });
  return unitId;
}

/** By screen name, the params of each state worth opening. Any other screen opens once, bare. */
async function statesOf(server, viewer) {
  const [owner, staff, contractor] = await Promise.all(
    ["owner", "staff", "contractor"].map((role) => apiAs(server, role)),
  );
  const [{ developmentId, unitId }] = owner.memberships;
  const signedUnit = await signedUnitOf(server, owner, staff);
  const { defects } = await owner.get("/defects", { unitId });
  const { jobs } = await contractor.get("/jobs");
  const { inspections } = await owner.get("/inspections", { unitId: signedUnit });
  const email = `${randomUUID()}@example.com`;
  const { invite } = await staff.post("/invites", { developmentId, role: "owner", unitId, email });
  const { messages } = await (viewer === "owner" ? owner : contractor).get("/messages");
  const { memberships } = await staff.get("/memberships", { developmentId });
  const { id: membershipId } = memberships.find(({ userId }) => userId === owner.id);
  const { reset } = await staff.post(`/memberships/${membershipId}/reset-link`);
  const first = (rows, status) => ({ id: rows.find((row) => row.status === status).id });

  return {
    Invite: [{}, { code: invite.code }, { code: "used" }],
    ResetPassword: [{ code: reset.link.split("/").at(-1) }, { code: "used" }],
    Case: ["lodged", "done", "closed"].map((status) => first(defects, status)),
    Correct: [first(defects, "lodged")],
    ContractorView: [first(defects, "assigned")],
    Job: ["assigned", "inProgress", "done"].map((status) => first(jobs, status)),
    MessageCases: [{ id: messages.find(({ hasCases }) => hasCases)?.id ?? randomUUID() }],
    UnitPeople: [{ unitId }],
    UnitPlan: [{ unitId }],
    JobPlan: [{ id: jobs.find(({ pin }) => pin).id }],
    UnitType: [{ id: (await staff.get("/unit-types", { developmentId })).unitTypes[0].id }],
    Lodge: [{ unitId }],
    CheckerList: [{ unitId }],
    BookSlot: [{ unitId: signedUnit, kind: "jointInspection" }],
    Bookings: [{}, { flagged: true }],
    UnitHandover: [{ unitId }],
    UnitHistory: [{ unitId }],
    InspectionRun: [{ unitId }],
    SignOff: [{ id: inspections[0].id }],
    Report: [{ unitId }],
    Dashboard: [{}, { tab: "common" }],
    CatalogueRoom: [{ room: "Kitchen" }],
  };
}

function addressOf({ name, path }, params) {
  const query = new URLSearchParams(params);
  const filled = path.replace(/\/:(\w+)(\??)/g, (part, key, optional) => {
    if (!params[key] && !optional) throw new Error(`Give ${name} its ${key} in ${__filename}.`);
    query.delete(key);
    return params[key] ? `/${params[key]}` : "";
  });
  return `/${filled}${query.size > 0 ? `?${query}` : ""}`;
}

/** Each `{ name, address }` to open as `role`. */
async function visitsOf(server, role) {
  const states = await statesOf(server, role);
  return screensOf(role).flatMap((screen) =>
    (states[screen.name] ?? [{}]).map((params) => ({
      name: screen.name,
      address: addressOf(screen, params),
    })),
  );
}

module.exports = { accountOf, visitsOf };
