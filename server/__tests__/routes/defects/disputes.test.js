// Disputing a closure, and closing a case as the duplicate of another.

const { defectIn, lodge, messagesOf, move, reread, upload } = require("../../support/defects");
const { useServer } = require("../../support/server");
const { makeSite } = require("../../support/site");

useServer();
let site, owner, staff;
beforeAll(async () => {
  site = await makeSite();
  ({ owner, staff } = site);
});

const close = (defect, fields) => move(staff, defect, "close", { note: "Seen on site", ...fields });

async function disputed() {
  const defect = await defectIn(site, "assigned");
  await close(defect, { reason: "notADefect" }).expect(200);
  const photoKeys = [await upload(owner)];
  await move(owner, defect, "dispute", { note: "It is 6 mm out", photoKeys }).expect(200);
  return defect;
}

const idsOf = async (filters) =>
  (await staff.get("/defects", filters).expect(200)).body.defects.map(({ id }) => id);

const asOwner = async ({ id }) => (await owner.get(`/defects/${id}`).expect(200)).body.defect;

test("a disputed case stays closed and waits on staff, who uphold it with a reason", async () => {
  const defect = await disputed();
  expect(await reread(site, defect)).toMatchObject({ status: "closed", waitingOn: "staff" });
  expect(await idsOf({ disputed: true })).toEqual([defect.id]);
  expect(await idsOf({ waitingOn: "staff" })).toEqual([defect.id]);
  expect((await messagesOf(staff))[0]).toMatch(/^The owner disputes the closure of/);
  expect((await site.contractor.get(`/jobs/${defect.id}`).expect(200)).body.notes).toEqual([]);

  await move(staff, defect, "uphold").expect(422);
  await move(staff, defect, "uphold", { note: "We measured 2 mm" }).expect(200);
  expect(await asOwner(defect)).toMatchObject({
    status: "closed",
    waitingOn: null,
    comments: [
      { kind: "dispute", text: "It is 6 mm out", photos: [{ phase: "comment" }] },
      { kind: "uphold", text: "We measured 2 mm" },
    ],
  });
  expect((await reread(site, defect)).timeline.slice(-2)).toMatchObject([
    { action: "dispute", note: null, actorId: owner.id },
    { action: "uphold", note: null, actorId: staff.id },
  ]);
  expect(await idsOf({ disputed: true })).toEqual([]);
  expect((await messagesOf(owner))[0]).toMatch(/stays closed/);
  expect((await messagesOf(staff))[0]).toMatch(/has been decided/);
  await move(staff, defect, "uphold", { note: "Again" }).expect(409);
});

test("a message names an unlisted defect by its number, not as “Something else”", async () => {
  const other = await makeSite();
  const defect = await lodge(other, { catalogueItemId: undefined, room: "Study" });
  await move(other.staff, defect, "close", { note: "Seen", reason: "notADefect" }).expect(200);
  expect((await messagesOf(other.owner))[0]).toBe(
    `Case ${defect.caseNumber} at ${other.unit.ref} was closed by staff.`,
  );
});

test("reopening ends a dispute, and a question in between only holds it", async () => {
  const defect = await disputed();
  const say = (person, to, question) =>
    move(person, defect, "comment", { to, question, note: "Which edge" }).expect(200);
  expect((await say(staff, "owner", true)).body.defect.waitingOn).toBe("owner");
  expect((await say(owner, "staff")).body.defect.waitingOn).toBe("staff");

  const { body } = await move(staff, defect, "reopen", { note: "Level it" }).expect(200);
  expect(body.defect).toMatchObject({ disputedAt: null, waitingOn: "contractor" });
});

test("only an owner disputes: a confirmed repair, but not an open or withdrawn case", async () => {
  const dispute = (person, defect) => move(person, defect, "dispute", { note: "It is back" });
  const [confirmed, other] = [await defectIn(site, "closed"), await defectIn(site, "lodged")];
  await dispute(staff, confirmed).expect(403);
  await dispute(site.contractor, confirmed).expect(403);
  await dispute(owner, confirmed).expect(200);
  await move(owner, confirmed, "uphold", { note: "Never mind" }).expect(403);
  await dispute(owner, other).expect(409);
  await move(owner, other, "withdraw").expect(200);
  await dispute(owner, other).expect(409);
});

test("a duplicate links to its original until it is reopened", async () => {
  const [original, copy] = [await lodge(site), await lodge(site)];
  await close(copy, { duplicateOf: copy.id }).expect(422);
  await close(copy, { duplicateOf: original.id, reason: "fixed" }).expect(422);
  await close(copy, { duplicateOf: (await lodge(await makeSite())).id }).expect(422);
  await close(copy, { duplicateOf: original.id }).expect(200);
  expect(await asOwner(copy)).toMatchObject({
    closedHow: "duplicate",
    duplicateOf: original.id,
    duplicateOfNumber: original.caseNumber,
  });
  await close(original, { duplicateOf: copy.id }).expect(422);

  await move(staff, copy, "reopen", { note: "Another tile" }).expect(200);
  expect(await asOwner(copy)).toMatchObject({ duplicateOf: null, duplicateOfNumber: null });
});

test("an owner is never shown another unit's case as the original", async () => {
  const original = await lodge(site, { by: site.otherOwner, unitId: site.otherUnit.id });
  const copy = await lodge(site);
  await close(copy, { duplicateOf: original.id }).expect(200);
  expect((await reread(site, copy)).duplicateOf).toBe(original.id);
  expect(await asOwner(copy)).toMatchObject({ duplicateOf: null, duplicateOfNumber: null });
  for (const path of ["/defects", `/defects/${copy.id}`]) {
    expect((await owner.get(path).expect(200)).text).not.toContain(original.id);
  }
});
