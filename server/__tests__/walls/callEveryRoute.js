// Has every route succeed on the marked site, for each role that it is open to. Most are reached by
// `requestsFor`. The steps here are for those that need a file, a credential or an earlier step.

const { randomUUID } = require("node:crypto");
const routes = require("../../routes/api/v1");
const { PASSWORD, codeOf, invite, paste, preview, signIn } = require("../support/access");
const authenticator = require("../support/authenticator");
const { book, dayAhead, openSlot } = require("../support/bookings");
const { follow } = require("../support/changes");
const { common, defectIn, lodge, move, upload } = require("../support/defects");
const { api, request } = require("../support/server");
const { addPerson } = require("../support/site");
const { OWNER } = require("./markedSite");
const requestsFor = require("./requestsFor");

const bodyOf = async (pending) => (await pending).body;

async function useAccounts(site) {
  const { owner, staff, contractor, otherOwner } = site;
  for (const person of [owner, staff, contractor]) {
    await person.post("/me/password", { currentPassword: PASSWORD, password: PASSWORD });
    const { options } = await bodyOf(person.post("/me/passkey-options"));
    const made = { passkey: authenticator().create(options) };
    const { passkey } = await bodyOf(person.post("/me/passkeys", made));
    await person.get("/me/passkeys");
    await person.delete(`/me/passkeys/${passkey.id}`);
  }
  await signIn(contractor.email);
  const { refreshToken } = await bodyOf(signIn(OWNER.email));
  await api().post("/auth/refresh", { refreshToken });

  const { code } = await invite(site);
  await preview(code);
  await api().post("/invites/passkey-options", { code });
  const { reset } = await bodyOf(staff.post(`/memberships/${otherOwner.membershipId}/reset-link`));
  await api().post("/auth/reset-preview", { code: codeOf(reset.link) });
  await api().post("/auth/reset-password", { code: codeOf(reset.link), password: PASSWORD });

  const { developmentId } = site;
  const leaver = await addPerson("staff", { developmentId });
  await invite({ ...site, staff: leaver });
  await leaver.put("/triage/desk", { developmentId, places: [site.unit.id] });
  await staff.get("/triage/desks", { developmentId });
  await staff.delete(`/memberships/${leaver.membershipId}`);
}

async function useCalendar(site) {
  const { staff, otherOwner, otherUnit, developmentId } = site;
  const slot = await openSlot(site, { date: dayAhead(6) });
  const { booking } = await bodyOf(book(staff, slot, otherUnit));
  const path = `/bookings/${booking.id}`;
  await otherOwner.get(`${path}/booking.ics`);
  await staff.post("/holidays", { developmentId, date: slot.date, name: "Site closed" });
  await staff.get("/bookings/flagged", { developmentId });
  await staff.get("/bookings/day", { developmentId, date: slot.date });
  await staff.patch(path, { status: "attended" });
  await staff.post(`${path}/undo`);
  await otherOwner.patch(path, { slotId: site.slot.id });
  await staff.post("/walk-ins", { unitId: otherUnit.id });
  await staff.post("/walk-ins/undo", { unitId: otherUnit.id });
  const templates = [{ ...slot.template, start: "08:00" }];
  await staff.post("/slot-templates/bulk", { developmentId, templates });
}

async function useLists({ staff, owner, developmentId, unit, item }) {
  const { units } = await bodyOf(paste(staff, "/units/import", { developmentId }, "7,2,01"));
  const dates = `block,level,unit,liability ends\n7,2,01,${dayAhead(300)}`;
  await paste(staff, "/units/liability", { developmentId }, dates);
  await staff.delete(`/units/${units[0].id}`);
  await paste(staff, "/lists/read", {}, "7,2,01");
  const invited = "email,name\nnew@example.com,Ravi";
  await paste(staff, "/invites/import", { developmentId, role: "staff" }, invited);

  const list = "Sticker,Room,Description\n1,Kitchen,Hollow tile\nTotal: 1,,";
  for (const person of [owner, staff]) {
    const inUnit = () => ({ unitId: unit.id, requestId: randomUUID() });
    await paste(person, "/defects/import/preview", inUnit(), list);
    await paste(person, "/defects/import", inUnit(), list);
    await person.post("/defects/import/rows", {
      ...inUnit(),
      rows: [{ catalogueItemId: item.id }],
    });
    const { people } = await bodyOf(person.post(`/units/${unit.id}/people`, { entries: ["Ana"] }));
    await person.delete(`/unit-people/${people.at(-1).id}`);
  }
  await staff.post("/catalogue/copy-room", { developmentId, room: "Kitchen", name: "Yard" });
  await staff.post("/catalogue/rename-room", { developmentId, room: "Yard", name: "Pantry" });
}

/** Gives the fields that the marked site leaves empty a value. */
async function useCases(site) {
  const { staff, owner, contractor, job, unassigned, developmentId } = site;
  const feed = await follow(staff);
  const key = await upload(owner);
  const marks = [{ kind: "arrow", x: 0.5, y: 0.5, from: { x: 0, y: 0 } }];
  const twin = await lodge(site, { photoKeys: [key], photoMarks: { [key]: marks }, sticker: "7" });
  await staff.get("/triage", { developmentId });
  await move(staff, twin, "close", { note: "Twice", duplicateOf: unassigned.id });
  await defectIn(site, "closed", common(site));
  await owner.patch(`/defects/${unassigned.id}`, { severity: "low" });
  await feed.news();

  const visitAt = "2098-03-03T02:00:00.000Z";
  await move(contractor, job, "cantDo", { reason: "noAccess" });
  await move(contractor, job, "offerVisit", { times: [visitAt] });
  await move(owner, job, "acceptVisit", { visitAt });
  await move(owner, job, "askOtherTimes", { wanted: ["morning"], callOff: true });
  await move(staff, job, "setVisit", { visitAt });
  await move(staff, job, "recordNotice", { noticeOn: dayAhead(0), noticeCents: 100 });
  const { firmId } = contractor;
  for (const item of [null, site.item.item]) {
    await staff.put("/usual-contractors", { developmentId, category: "Floor", item, firmId });
  }
  await request().get((await bodyOf(contractor.get(`/media/${site.shownKey}`))).url);
}

/** These take away records or access that other calls need. */
const isFinal = ({ method, path }) =>
  method === "delete" || /(merge|transfer|archive-room)$/.test(path);

/** `hasSucceeded(route, role)` says which changes need not be tried again. */
module.exports = async function callEveryRoute(site, hasSucceeded) {
  async function walk(only) {
    for (const route of routes.filter(only)) {
      for (const role of [route.roles].flat()) {
        for (const { method, path, query = {}, body } of requestsFor(route, site)) {
          if (method !== "get" && hasSucceeded(route, role)) break;
          await (site[role] ?? api())[method](path).query(query).send(body);
        }
      }
    }
  }
  for (const step of [useCases, useCalendar, useLists, useAccounts]) await step(site);
  await walk((route) => route.method !== "get" && !isFinal(route));
  await walk((route) => route.method === "get");
  await walk(isFinal);
};
