const fc = require("fast-check");
const { searchRows } = require("../search");
const { normaliseUnit } = require("../unitRefs");
const { defects, cases } = require("./fixtures/search.json");

const rows = Object.entries(defects).map(([id, { unit, note }], index) => ({
  id,
  caseNumber: index + 1,
  unitRef: unit,
  locationNote: note,
}));
const found = (among, typed) => searchRows(among, typed).map(({ id }) => id);

test.each(cases)("$q finds $finds", ({ q, finds }) => expect(found(rows, q)).toEqual(finds));

test.each([
  ["B2", ["carPark"]],
  ["level 12", ["d", "lobby"]],
  ["Blk 12 lobby", ["lobby"]],
  ["12A", ["c"]],
  ["Blk 12, unit 05-01", ["b"]],
  ["blk 12 #05", ["b"]],
  ["blocked", ["carPark"]],
  ["block drain", ["carPark"]],
  ["chipped tiles", ["lobby"]],
  ["2", ["b"]],
  ["#2", ["b"]],
  ["case 4 rusty", ["d"]],
  ["600", ["lobby", "carPark"]],
  ["Blk 1", ["a"]],
  [" ", ["a", "b", "c", "d", "lobby", "carPark"]],
])("%s finds %j among units and common property", (typed, expected) => {
  const lobby = { commonArea: "Lobby", block: "12", level: 12, locationNote: "Chip in 600 tile" };
  const carPark = { commonArea: "Car park", level: -2, locationNote: "Drain blocked near Blk 1" };
  const common = [
    { id: "lobby", caseNumber: 5, ...lobby },
    { id: "carPark", caseNumber: 600, ...carPark },
  ];
  expect(found([...rows, ...common], typed)).toEqual(expected);
});

test("a unit, however it is written, finds itself and no other", () => {
  const unit = fc
    .record({
      block: fc.constantFrom("1", "12", "12A", "112", "2"),
      level: fc.constantFrom(1, 2, 11, 12),
      unitNo: fc.constantFrom("1", "11", "12", "112", "1121"),
    })
    .map(normaliseUnit);
  const spelling = fc.constantFrom(
    ({ ref }) => ref,
    ({ ref }) => ref.replace("Blk ", "BLOCK ").replace("-", "–"),
    ({ block, level, unitNo }) => `blk${block}#${level}-${Number(unitNo)}`,
    ({ block, level, unitNo }) => `${block}-${level}-${unitNo}`,
    ({ block, level, unitNo }) => `#${level}-${unitNo} block ${block}`,
  );
  const units = fc.uniqueArray(unit, { minLength: 10, selector: ({ ref }) => ref });
  fc.assert(
    fc.property(units, spelling, (site, write) => {
      const among = site.map(({ ref }) => ({ id: ref, caseNumber: 0, unitRef: ref }));
      expect(found(among, write(site[0]))).toEqual([site[0].ref]);
    }),
    { seed: 16 },
  );
});
