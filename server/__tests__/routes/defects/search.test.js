// Searches find on the server what they find on the device.

const fc = require("fast-check");
const { defects, cases } = require("../../../../rules/__tests__/fixtures/search.json");
const { searchedText } = require("../../../../rules/search");
const db = require("../../../database");
const { defectIn } = require("../../support/defects");
const { useServer } = require("../../support/server");
const { addUnit, makeSite } = require("../../support/site");

useServer();

let site;
const names = new Map();

beforeAll(async () => {
  site = await makeSite();
  for (const [name, { unit, note }] of Object.entries(defects)) {
    const [, block, level, unitNo] = /^Blk (\w+) #(\d+)-(\d+)$/.exec(unit);
    const { id: unitId } = await addUnit(site.developmentId, block, level, unitNo);
    const { id } = await defectIn(site, "assigned", { by: site.staff, unitId, locationNote: note });
    names.set(id, name);
  }
});

test.each(cases)("$q finds $finds for staff and for the contractor", async ({ q, finds }) => {
  const named = (rows) => rows.map(({ id }) => names.get(id)).sort();
  expect(named((await site.staff.get("/defects", { q })).body.defects)).toEqual(finds);
  expect(named((await site.contractor.get("/jobs", { q })).body.jobs)).toEqual(finds);
});

test("the database writes a row's searched text as the device does", () => {
  const unit = fc.constantFrom(..."aZ 9#%-–'’`éÇñÅｱＡ１－漏水கொকোﬁ");
  const place = fc.oneof(
    fc.constant({ unitRef: "Blk 12A #05-01", block: "12A", level: null }),
    fc.record({
      unitRef: fc.constant(null),
      block: fc.constantFrom(null, "7B"),
      level: fc.integer({ min: -5, max: 99 }),
    }),
  );
  const words = fc.array(fc.option(fc.string({ unit })), { minLength: 1, maxLength: 5 });
  return fc.assert(
    fc.asyncProperty(place, words, async (row, typed) => {
      const { text } = await db.row(
        "SELECT searched_text($unitRef, $block, $level, VARIADIC $typed::text[]) AS text",
        { ...row, typed },
      );
      expect(text).toBe(searchedText(row, typed));
    }),
    { seed: 16 },
  );
});
