const { searchRows } = require("../search");
const { stickerMatcher } = require("../stickers");
const { isRepeatOf, twinsOf } = require("../twins");

const rows = ["1", "2", "12", "A-03", "1.2", "12B"].map((sticker) => ({ sticker }));

test.each([
  ["12.jpg", "12"],
  ["012 (2).JPG", "12"],
  ["12-2.jpg", "12"],
  ["12a.heic", "12"],
  ["12b.jpg", "12B"],
  ["12 Bedroom 2.jpg", "12"],
  ["Sticker_12.jpeg", "12"],
  ["kitchen_12.png", "12"],
  ["bedroom 2 #12.jpg", "12"],
  ["a3.jpg", "A-03"],
  ["1.2.jpg", "1.2"],
  ["bedroom 2.jpg", undefined],
  ["IMG_0012.jpg", undefined],
  ["120.jpg", undefined],
  ["WhatsApp Image 2027-01-02 at 12.01.jpeg", undefined],
])("the photo %s is for sticker %s", (name, sticker) => {
  expect(stickerMatcher(rows)(name)[0]?.sticker).toBe(sticker);
});

test("the device finds a sticker", () => {
  const found = (typed) =>
    searchRows(
      rows.map((row) => ({ ...row, caseNumber: 99 })),
      typed,
    );
  expect(
    ["12", "sticker a-03", "#2"].map((typed) => found(typed).map(({ sticker }) => sticker)),
  ).toEqual([["12"], ["A-03"], ["2"]]);
});

test("twins are open, in one room, and not told apart by their stickers", () => {
  const tile = { unitId: "u", room: "Yard", catalogueItemId: "tile", locationNote: "Hollow tile" };
  const others = [
    { ...tile, id: "same item", locationNote: "" },
    { ...tile, id: "same words", catalogueItemId: null, locationNote: "Tile is hollow" },
    { ...tile, id: "again", sticker: "4" },
    { ...tile, id: "other sticker", sticker: "5" },
    { ...tile, id: "closed", status: "closed" },
    { ...tile, id: "other room", room: "Foyer", catalogueItemId: null },
    { ...tile, id: "renamed room", room: "Service yard", locationNote: "" },
  ];
  const row = { ...tile, sticker: "4" };
  const twins = twinsOf(row, others);
  expect(twins.map(({ id }) => id)).toEqual(["same item", "same words", "again", "renamed room"]);
  expect(twins.map((twin) => isRepeatOf(row, twin))).toEqual([false, false, true, false]);
});
