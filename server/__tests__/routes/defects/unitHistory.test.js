// A unit's history, and its liability date from a pasted list.

const db = require("../../../database");
const { defectIn, lodge, move, reread } = require("../../support/defects");
const { request, useServer } = require("../../support/server");
const { addPerson, makeSite } = require("../../support/site");

useServer();

const historyOf = (person, { unit }, query) => person.get(`/units/${unit.id}/history`, query);

test("staff and the owner get every case in order, with only what the owner may read", async () => {
  const site = await makeSite({ liabilityEndsOn: "2031-05-01" });
  const { staff, owner, contractor } = site;
  const closed = await defectIn(site, "closed");
  await lodge(site, { by: site.otherOwner, unitId: site.otherUnit.id });
  const open = await defectIn(site, "assigned");
  await move(staff, open, "chase", { note: "SECRET chase" }).expect(200);
  for (const [person, to, note] of [
    [staff, "staff", "SECRET among staff"],
    [staff, "contractor", "SECRET to the firm"],
    [contractor, "staff", "SECRET from the firm"],
    [staff, "owner", "Tiles come on Monday"],
    [owner, "staff", "Thank you"],
  ]) {
    await move(person, open, "comment", { to, note }).expect(200);
  }

  for (const person of [staff, owner]) {
    const first = (await historyOf(person, site, { limit: 1 }).expect(200)).body;
    const { body, text } = await historyOf(person, site, { cursor: first.nextCursor }).expect(200);
    expect(first.unit).toMatchObject({ liabilityEndsOn: "2031-05-01", hasEarlierOwner: false });
    expect([...first.defects, ...body.defects].map(({ id }) => id)).toEqual([closed.id, open.id]);
    expect(body.nextCursor).toBeNull();
    expect(first.defects[0].timeline).toHaveLength(5);
    expect(body.defects[0].comments.map((each) => each.text)).toEqual([
      "Tiles come on Monday",
      "Thank you",
    ]);
    expect(text).not.toMatch(/SECRET|Test staff/);
    for (const photo of first.defects[0].photos)
      await request().get(photo.thumbnailUrl).expect(200);
  }
  await historyOf(site.otherOwner, site).expect(404);
  await historyOf(contractor, site).expect(403);
});

test("a buyer's history has the contractor's copies, and staff's the originals", async () => {
  const site = await makeSite();
  const { staff, developmentId, unit } = site;
  const defect = await lodge(site, { locationNote: "Call 9123 4567 first" });
  await move(site.owner, defect, "comment", { to: "staff", note: "Or 9765 4321" }).expect(200);
  await staff
    .post(`/units/${unit.id}/transfer`, { owners: [{ email: "buyer@example.com" }] })
    .expect(200);
  const buyer = await addPerson("owner", { developmentId, unitId: unit.id });

  const bought = await historyOf(buyer, site).expect(200);
  expect(bought.body.unit.hasEarlierOwner).toBe(true);
  expect(bought.text).not.toMatch(/9123 4567|9765 4321/);
  expect(bought.text).not.toContain(defect.photos[0].storageKey);
  const whole = await historyOf(staff, site).expect(200);
  expect(whole.text).toMatch(/9123 4567.*9765 4321/);
  expect(whole.text).toContain(defect.photos[0].storageKey);
});

test("a pasted list sets every unit's liability date or none, and flags late defects", async () => {
  const site = await makeSite();
  const { staff, developmentId } = site;
  const defect = await lodge(site);
  const paste = (text, query = "") =>
    staff.post(`/units/liability?developmentId=${developmentId}${query}`, text).type("text/csv");
  const dates = async () =>
    (await db.models.Unit.findAll({ where: { developmentId }, order: ["ref"] })).map(
      ({ liabilityEndsOn }) => liabilityEndsOn,
    );

  const refused = await paste("#05-34,31 Jan 2020\n#11-01,soon").expect(422);
  expect(refused.body).toMatchObject({
    error: expect.stringContaining("Nothing was changed"),
    problems: [{ line: 2 }],
  });
  expect(await dates()).toEqual([null, null]);

  await paste("#05-34,01/02/2020\n#11-01,03/04/2040", "&order=dayFirst").expect(200);
  expect(await dates()).toEqual(["2020-02-01", "2040-04-03"]);
  expect((await reread(site, defect)).afterLiability).toBe(true);
});
