const { randomUUID } = require("node:crypto");
const { cases } = require("../../../rules/__tests__/fixtures/unit-lists.json");
const { STARTER_CATALOGUE } = require("../../config/starterCatalogue");
const { invite, paste, statusesOf } = require("../support/access");
const { useServer } = require("../support/server");
const { makeSite } = require("../support/site");

useServer();

let site;
let staff;
let here;
beforeAll(async () => {
  site = await makeSite();
  staff = site.staff;
});
beforeEach(async () => {
  const { body } = await staff.post("/developments", { name: "Angsana Court" }).expect(201);
  here = { developmentId: body.development.id };
});

describe("developments", () => {
  test("start with the defaults, and a repeated request makes one", async () => {
    const fields = { id: randomUUID(), name: "Saga Green" };
    const { body } = await staff.post("/developments", fields).expect(201);
    expect(body.development).toEqual({
      ...fields,
      timezone: "Asia/Singapore",
      rescheduleCutoffHours: 24,
      defaultRepairDays: 14,
      liabilityEndsOn: null,
    });
    await staff.post("/developments", fields).expect(201, body);
    await (await makeSite()).staff.post("/developments", fields).expect(409);
  });

  test("settings reach owners, and a unit's own liability date wins", async () => {
    const path = `/developments/${site.developmentId}`;
    await staff.patch(path, { defaultRepairDays: 366 }).expect(422);
    await staff
      .patch(path, { rescheduleCutoffHours: 48, liabilityEndsOn: "2030-01-31" })
      .expect(200);
    await staff.patch(`/units/${site.unit.id}`, { liabilityEndsOn: "2030-06-30" }).expect(200);
    const seenBy = async (owner) => (await owner.get("/me")).body.user.memberships[0];
    expect(await seenBy(site.owner)).toMatchObject({
      rescheduleCutoffHours: 48,
      liabilityEndsOn: "2030-06-30",
    });
    expect(await seenBy(site.otherOwner)).toMatchObject({ liabilityEndsOn: "2030-01-31" });
  });
});

describe("units", () => {
  const importList = (text) => paste(staff, "/units/import", here, text);
  const refs = async () => (await staff.get("/units", here)).body.units.map(({ ref }) => ref);

  test.each(cases)("import: $name", async ({ text, refs: expected = [], problemLines }) => {
    const { status, body } = await importList(text);
    expect(status).toBe(problemLines ? 422 : 201);
    expect(body.problems?.map(({ line }) => line)).toEqual(problemLines);
    expect(await refs()).toEqual(expected);
  });

  test("two imports at once add a list once, and it reads in natural order", async () => {
    const list = "A,1,1\n10,1,1\n2,10,1\n2,9,100\n2,9,20";
    expect(await statusesOf([importList(list), importList(list)])).toEqual([201, 422]);
    expect(await refs()).toEqual([
      "Blk 2 #09-20",
      "Blk 2 #09-100",
      "Blk 2 #10-01",
      "Blk 10 #01-01",
      "Blk A #01-01",
    ]);
  });

  test("an empty, oversized or UTF-16 body is refused with its cause", async () => {
    expect((await importList("").expect(422)).body.problems[0].error).toMatch(/empty/);
    await importList("1,1,1\n".repeat(200_000)).expect(413);
    const { body } = await importList(Buffer.from("\ufeff1,1,1", "utf16le")).expect(422);
    expect(body.problems[0].error).toMatch(/CSV UTF-8/);
  });

  test("one can be added by hand, and removed until it is used", async () => {
    const add = (fields) =>
      staff.post("/units", { ...here, block: "12a", level: 5, unitNo: "1", ...fields });
    const { unit } = (await add().expect(201)).body;
    expect(unit.ref).toBe("Blk 12A #05-01");
    await add({ unitNo: "001" }).expect(409);
    await add({ level: 100 }).expect(422);

    const { id } = await invite({ staff, unit, ...here }, { name: "Mei" });
    await staff.delete(`/units/${unit.id}`).expect(409);
    await staff.post(`/invites/${id}/revoke`);
    await staff.delete(`/units/${unit.id}`).expect(200);
    expect(await refs()).toEqual([]);
  });
});

describe("the catalogue", () => {
  const items = async (query) =>
    (await staff.get("/catalogue", { ...here, ...query })).body.catalogueItems;
  const itemsOf = async (name) =>
    (await items()).filter(({ room }) => room === name).map(({ item }) => item);

  test("starts as the starter catalogue, in its order", async () => {
    expect(await items()).toMatchObject(STARTER_CATALOGUE);
  });

  test("a new item joins its category once, and can be edited, archived and restored", async () => {
    const fields = { ...here, room: "Foyer", category: "Floor", item: "Marble stained" };
    const { body } = await staff.post("/catalogue", fields).expect(201);
    await staff.post("/catalogue", fields).expect(201, body);
    const { id } = body.catalogueItem;
    const firstWall = STARTER_CATALOGUE.findIndex(({ category }) => category === "Wall");
    expect((await items())[firstWall].id).toBe(id);

    await staff.patch(`/catalogue/${id}`, { repairDays: 30, archived: true }).expect(200);
    expect(await items({ archived: true })).toMatchObject([{ id, repairDays: 30 }]);
    expect(await itemsOf("Foyer")).not.toContain("Marble stained");
    await staff.patch(`/catalogue/${id}`, { archived: false }).expect(200);
    expect(await itemsOf("Foyer")).toContain("Marble stained");
  });

  test("no twin gets in by another case or spacing, an edit or a restore", async () => {
    const add = async (fields) =>
      (await staff.post("/catalogue", { ...here, ...fields }).expect(201)).body.catalogueItem;
    const first = await add({
      room: "kitchen",
      category: "FLOOR",
      item: "Oil stain",
      repairDays: 3,
    });
    expect(first).toMatchObject({ room: "Kitchen", category: "Floor" });
    const twin = { room: "KITCHEN", category: "floor", item: "oil  Stain" };
    expect(await add(twin)).toEqual(first);
    expect(await add({ ...twin, repairDays: 9 })).toEqual({ ...first, repairDays: 9 });

    const second = await add({ ...twin, item: "Rust stain" });
    const edit = ({ id }, changes) => staff.patch(`/catalogue/${id}`, changes);
    await edit(second, { item: "OIL STAIN" }).expect(409, {
      code: "itemExists",
      error: "Kitchen already has “Oil stain” under Floor.",
    });
    await edit(first, { archived: true }).expect(200);
    await edit(second, { item: "Oil stain" }).expect(200);
    await edit(first, { archived: false }).expect(409);
  });

  test("a room can be copied, renamed and archived", async () => {
    const change = (action, room, name) =>
      staff.post(`/catalogue/${action}-room`, { ...here, room, name });
    await change("copy", "Bedroom 3", "Kitchen").expect(409);
    await change("copy", "Bedroom 3", "kitchen").expect(409);
    await change("copy", "Bedroom 3", "Bedroom 4").expect(201);
    await change("rename", "Bedroom 4", "bedroom3").expect(409);
    await change("rename", "Bedroom 4", "study").expect(200);
    await change("rename", "study", "Study").expect(200);
    expect(await itemsOf("Study")).toEqual(await itemsOf("Bedroom 3"));
    await change("archive", "Study").expect(200);
    expect(await itemsOf("Study")).toEqual([]);
    await change("archive", "Study").expect(404);
  });
});

describe("walls", () => {
  async function staffCalls() {
    const { developmentId, unit, item } = site;
    const { id: inviteId } = await invite(site);
    const [member] = (await staff.get("/memberships", { developmentId })).body.memberships;
    const query = `?developmentId=${developmentId}`;
    const room = { developmentId, room: "Kitchen", name: "Galley" };
    return [
      ["patch", `/developments/${developmentId}`, { name: "Taken" }],
      ["post", `/units/import${query}`],
      ["post", "/units", { developmentId, block: "1", level: 1, unitNo: "1" }],
      ["patch", `/units/${unit.id}`, { liabilityEndsOn: null }],
      ["delete", `/units/${unit.id}`],
      ["post", "/catalogue", { ...room, category: "Wall", item: "Crack" }],
      ["patch", `/catalogue/${item.id}`, { archived: true }],
      ...["copy", "rename", "archive"].map((action) => ["post", `/catalogue/${action}-room`, room]),
      ["post", "/invites", { developmentId, role: "staff", email: "in@example.com" }],
      ["post", `/invites/import${query}`],
      ["get", `/exports/invites.csv${query}`],
      ...["share", "reissue", "revoke"].map((action) => ["post", `/invites/${inviteId}/${action}`]),
      ...["invites", "memberships", "contractors"].map((list) => ["get", `/${list}${query}`]),
      ["delete", `/memberships/${member.id}`],
    ];
  }

  test("set-up is a 403 for owners and contractors, and a 404 for another site's staff", async () => {
    const people = [site.owner, site.contractor, (await makeSite()).staff];
    for (const [method, path, body] of await staffCalls()) {
      const statuses = await Promise.all(
        people.map(async (who) => (await who[method](path, body)).status),
      );
      expect([path, ...statuses]).toEqual([path, 403, 403, 404]);
    }
  });

  test("an owner lists only their own unit", async () => {
    const { body } = await site.owner.get("/units", { developmentId: site.developmentId });
    expect(body.units.map(({ id }) => id)).toEqual([site.unit.id]);
  });

  test("a contractor learns the site's name and nothing about its units", async () => {
    const { contractor, developmentId } = site;
    const timezone = "Asia/Singapore";
    await contractor.get("/units", { developmentId }).expect(403);
    await contractor.get("/catalogue", { developmentId }).expect(403);
    await contractor
      .get("/developments")
      .expect(200, { developments: [{ id: developmentId, name: "Tembusu Rise", timezone }] });
    expect((await contractor.get("/me")).body.user.memberships).toEqual([
      {
        id: expect.any(String),
        developmentId,
        developmentName: "Tembusu Rise",
        timezone,
        firmId: contractor.firmId,
        firmName: "Ace Tiling",
      },
    ]);
  });
});
