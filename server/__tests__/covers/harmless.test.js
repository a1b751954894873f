// Which lines of a photo may stay, and how many covers the rest may take.

const fc = require("fast-check");
const { boxAround, cornersOf, fitShapes } = require("../../../rules/covers");
const { LIMITS } = require("../../../rules/limits");
const harmless = require("../../services/covers/reader/harmless");

const keptOf = (texts, confidence = 0.95) =>
  harmless(texts.map((text) => ({ text, confidence }))).map(({ text }) => text);

test.each([
  [["D12", "No. 7"]],
  [["hollow tile", "HOLLOWTILE", "paint mark", "空鼓"]],
  [["2027-01-05 10:42", "5 Jan 2027", "600x600", "3.5 mm", "#05-34"]],
  [["11", "12", "13", "141516"]],
])("%j stays", (texts) => expect(keptOf(texts)).toEqual(texts));

test.each([
  [["MARK WOOD", "May", "crack - Grace", "陈伟明"]],
  [["91234567", "item 9123 4567", "door 482913"]],
  [["912", "345", "67"]],
  [["9123", "4567"]],
  [["91929394"]],
  [["tile@door"]],
])("%j is covered", (texts) => expect(keptOf(texts)).toEqual([]));

test("a doubtful reading is covered, whatever it says", () => {
  expect(keptOf(["crack"], 0.6)).toEqual([]);
});

test("however many lines are found, all are covered and people can add more", () => {
  const fraction = fc.integer({ min: 0, max: 64 }).map((part) => part / 128);
  const box = fc.record({ x: fraction, y: fraction, width: fraction, height: fraction });
  const holds = ({ x, y, width, height }, [across, down]) =>
    across >= x && across <= x + width && down >= y && down <= y + height;
  const property = fc.property(fc.array(box, { maxLength: 150, size: "max" }), (boxes) => {
    const fitted = fitShapes(boxes.map(cornersOf), 0).map(boxAround);
    const isCovered = (each) =>
      fitted.some((cover) => cornersOf(each).every((corner) => holds(cover, corner)));
    return fitted.length < LIMITS.coversPerPhoto && boxes.every(isCovered);
  });
  fc.assert(property, { seed: 2027, numRuns: 50 });
});
