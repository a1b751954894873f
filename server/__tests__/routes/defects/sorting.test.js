// The queue's orders, and its filters for severity and for what is new today.

const db = require("../../../database");
const { common, lodge, move } = require("../../support/defects");
const { useServer } = require("../../support/server");
const { addUnit, makeSite } = require("../../support/site");

useServer();

let site, cases;

const ask = (path, query) => site.staff.get(path, { developmentId: site.developmentId, ...query });
const nameOf = ({ id }) => Object.keys(cases).find((name) => cases[name].id === id);

async function names(query) {
  const found = [];
  let cursor;
  do {
    const { body } = await ask("/defects", { ...query, ...(cursor && { cursor }) }).expect(200);
    found.push(...body.defects.map(nameOf));
    cursor = body.nextCursor;
  } while (cursor);
  return found.join(" ");
}

beforeAll(async () => {
  site = await makeSite();
  const at = async (block, level, unitNo, severity) => {
    const { id: unitId } = await addUnit(site.developmentId, block, level, unitNo);
    return lodge(site, { by: site.staff, unitId, severity });
  };
  cases = {
    shut: await at("12", 1, "01", "low"),
    lobby: await lodge(site, common(site)),
    annex: await at("12A", 2, "01", "medium"),
    far: await at("12", 10, "100", "high"),
    near: await at("12", 10, "99", "low"),
    small: await at("2", 30, "01", "high"),
    gone: await at("2", 3, "01", "high"),
  };
  for (const defect of [cases.shut, cases.gone]) {
    await move(site.staff, defect, "close", { note: "Seen on site" }).expect(200);
  }
  await db.rows("UPDATE defects SET lodged_on = lodged_on - 1 WHERE id = ANY($ids::uuid[])", {
    ids: [cases.shut.id, cases.lobby.id],
  });
});

test.each([
  ["newest", "small near far annex lobby", "gone shut"],
  ["oldest", "lobby annex far near small", "shut gone"],
  ["unit", "small near far annex lobby", "gone shut"],
  ["severity", "far small annex near lobby", "gone shut"],
])("sort=%s gives open cases and then closed, at any page size", async (sort, open, closed) => {
  for (const limit of [1, 2, 5, 50]) {
    expect(await names({ sort, limit })).toBe(`${open} ${closed}`);
    expect(await names({ sort, limit, status: "open" })).toBe(open);
    expect(await names({ sort, limit, status: "closed" })).toBe(closed);
  }
});

test("severity and new today narrow the list, and its count", async () => {
  expect(await names({ severity: "high", sort: "oldest" })).toBe("far small gone");
  expect(await names({ newToday: true, sort: "oldest" })).toBe("annex far near small gone");
  expect(await names({ newToday: false, sort: "oldest" })).toBe("lobby shut");
  expect((await ask("/defects/count", { severity: "low", newToday: true })).body.count).toBe(1);
});

test("a cursor from another order, and an unknown order, are refused", async () => {
  const { nextCursor: cursor } = (await ask("/defects", { sort: "unit", limit: 1 })).body;
  for (const sort of ["newest", "severity", "urgent"]) {
    await ask("/defects", { sort, cursor }).expect(422);
  }
  await ask("/defects", { sort: "colour" }).expect(422);
});
