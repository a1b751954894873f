// Requests as other people's scripts write them.

const { PASSWORD, accept, invite } = require("../support/access");
const { defectIn, lodge, move } = require("../support/defects");
const { api, useServer } = require("../support/server");
const { makeSite } = require("../support/site");

useServer();
let site, staff;
beforeEach(async () => {
  site = await makeSite();
  ({ staff } = site);
});

describe("an optional field sent as null", () => {
  test("is left out when joining and signing in", async () => {
    const { code, email } = await invite(site);
    const credential = { password: PASSWORD, passkey: null };
    await accept(code, { credential, phone: null }).expect(201);
    await api()
      .post("/auth/sign-in", { email, ...credential })
      .expect(200);
  });

  test("is left out when lodging and moving", async () => {
    const defect = await lodge(site, { isCommon: null, locationNote: null, commonArea: null });
    const unused = { round: null, contractorId: null, note: null, photoKeys: null };
    await move(staff, defect, "assign", { ...unused, contractorId: site.contractor.id }).expect(
      200,
    );
    await move(site.contractor, defect, "start", unused).expect(200);
    await staff.post(`/defects/${defect.id}/chase`, { note: null }).expect(200);
  });

  test("still clears a field that can be empty, and leaves one that cannot", async () => {
    const { id, targetDate } = await lodge(site, { severity: "high" });
    const { body } = await staff.patch(`/defects/${id}`, { severity: null, targetDate: null });
    expect(body.defect).toMatchObject({ severity: null, targetDate });
  });
});

test("a required field sent as null is missing", async () => {
  const { body } = await staff.post("/developments", { name: null }).expect(422);
  expect(body).toMatchObject({ error: '"name" is missing.', field: "name" });
});

test("an instant may leave out its seconds", async () => {
  const defect = await defectIn(site, "assigned");
  const { body } = await move(staff, defect, "setVisit", { visitAt: "2098-03-03T09:30+08:00" });
  expect(body.defect.visitAt).toBe("2098-03-03T01:30:00.000Z");
});

test("an emoji counts as one character of a note", async () => {
  const locationNote = "💧".repeat(1000);
  expect(await lodge(site, { locationNote })).toMatchObject({ locationNote });
});

test("a unit names its development", async () => {
  const { developmentId } = site;
  const { body } = await staff.get("/units", { developmentId }).expect(200);
  expect(body.units[0]).toMatchObject({ developmentId });
});
