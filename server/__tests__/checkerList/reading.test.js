// Lists as checkers write them, against the starter catalogue. The cases are invented and
// model-labelled.

const fc = require("fast-check");
const { STARTER_CATALOGUE } = require("../../config/starterCatalogue");
const { Refusal } = require("../../errors");
const readCheckerList = require("../../services/checkerList/readCheckerList");
const { workbookOf } = require("../support/workbooks");

const CATALOGUE = STARTER_CATALOGUE.map((entry, id) => ({ ...entry, id: `item ${id}` }));

const read = (list) => readCheckerList(list, CATALOGUE);
const gist = async (list) =>
  (await read(list)).rows.map(({ sticker, room, locationNote }) => [sticker, room, locationNote]);
const rowOf = async (room, words) => (await read(`Room\tDescription\n${room}\t${words}`)).rows[0];

test.each(
  [
    ["Master bedroom", "MBR", "M/BR", "Master Bed", "MASTER BEDROOM (MBR)", "Bedroom 1", "主人房"],
    [
      "Master bathroom",
      "MBR toilet",
      "M. Bath",
      "Master Bath",
      "Ensuite",
      "Bath 1",
      "Master bedroom toilet",
    ],
    ["Common bathroom", "C/Toilet", "Common WC", "Bathroom 2", "CB"],
    ["Bedroom 2", "BR2", "Bed 2", "Room 2", "Bedroom two", "2nd bedroom", "Bedrm 02"],
    ["Living and dining", "Living", "Living/Dining", "Living & Dining Room", "Dining area", "Hall"],
    ["Household shelter", "HS", "Bomb shelter"],
    ["AC ledge", "A/C Ledge", "Aircon ledge"],
    ["Yard", "Service yard"],
    ["Foyer", "Entrance", "Main entrance"],
  ].map(([room, ...names]) => [room, names]),
)("%s by its other names", async (room, names) => {
  for (const name of names) expect([name, (await rowOf(name, "Crack")).room]).toEqual([name, room]);
});

test.each(["Toilet", "Bedroom", "Bedroom 4", "Study"])("%s is not guessed at", async (name) => {
  expect(await rowOf(name, "Wall crack")).toMatchObject({ room: name, isSure: false });
});

test.each([
  ["Kitchen", "Hollow floor tile near door", "Floor: Hollow tile"],
  ["Kitchen", "Wall tile hollow", "Wall: Hollow tile"],
  ["Kitchen", "Chipped tile on wall", "Wall: Cracked or chipped tile"],
  ["Kitchen", "Cabinet door not aligned", "Components: Cabinet door misaligned"],
  ["Kitchen", "Countertop stain", "Components: Worktop chipped or stained"],
  ["Kitchen", "Faucet dripping", "M&E fittings: Tap or pipe leaking"],
  ["Kitchen", "Power point not working", "M&E fittings: Dead socket"],
  ["Kitchen", "Floor trap clogged", "M&E fittings: Floor trap choked or smelly"],
  ["Kitchen", "Hob cracked", "Something else: Something else"],
  ["Kitchen", "Fridge scratched", "Something else: Something else"],
  ["MBR", "Ceiling hairline cracks", "Ceiling: Hairline crack"],
  ["MBR", "Scratches on door frame", "Door: Scratch, dent or chip"],
  ["MBR", "Door cannot latch", "Door: Door not latching"],
  ["MBR", "Wardrobe door scratched", "Something else: Something else"],
  ["MBR", "Window glass scratched", "Window: Glass scratched or cracked"],
  ["MBR", "Aircon leaking", "M&E fittings: Aircon dripping"],
  ["MBR", "Gap at skirting", "Floor: Skirting loose or gapped"],
  ["BR2", "Cracked tile", "Something else: Something else"],
  ["BR2", "Total power failure", "Something else: Something else"],
  ["Kitchen", "Cabinet hinge loose", "Components: Cabinet hinge or drawer faulty"],
  ["CB", "No hot water", "M&E fittings: No hot water"],
  ["CB", "Water ponding at shower area", "Floor: Ponding (water does not drain)"],
])("%s: %s", async (room, words, expected) => {
  const { category, item, locationNote } = await rowOf(room, words);
  expect([`${category}: ${item}`, locationNote]).toEqual([expected, words]);
});

test("every catalogue item is found by its own name", async () => {
  const lines = CATALOGUE.map(({ room, category, item }) => [room, category, item].join("\t"));
  const { rows } = await read(["Room\tCategory\tItem", ...lines].join("\n"));
  const missed = CATALOGUE.filter(({ id }, at) => rows[at].catalogueItemId !== id);
  expect(missed).toEqual([]);
});

const THREE = [
  ["1", "Kitchen", "Hollow tile"],
  ["2", "Kitchen", "Tap leaking"],
  ["3", "Master bedroom", "Wall crack"],
];

test.each([
  [
    "a title",
    "Defect list\nLocation:,Blk 12\n\nS/N,Area,Findings\n1,Kitchen,Hollow tile\n2,Kitchen,Tap leaking\n3,MBR,Wall crack\nTotal: 3",
  ],
  [
    "other columns first",
    "Remarks;Date;Room;Tag #\nHollow tile;3/1;Kitchen;#1\nTap leaking;3/1;Kitchen;#2\nWall crack;3/1;MBR;#3",
  ],
  [
    "heading rows",
    "No.,Description\nKITCHEN (2 items),\n1,Hollow tile\n2,Tap leaking\nB,Master Bedroom\n3,Wall crack",
  ],
  [
    "a room written once",
    "Item,Room,Defect\n1,Kitchen,Hollow tile\n2,,Tap leaking\n3,MBR,Wall crack\n4,,\n5,Yard,Nil",
  ],
  [
    "a header on each page",
    "No,Room,Issue\n1,Kitchen,Hollow tile\nPage 1 of 2\nNo,Room,Issue\n2,do,Tap leaking\n3,MBR,Wall crack",
  ],
  ["no header", "1\tKitchen\tHollow tile\n2\tKitchen\tTap leaking\n3\tMBR\tWall crack"],
  [
    "a typed message",
    "Defects for our flat\nKitchen:\n1. Hollow tile\n2. Tap leaking\nMBR\n3) Wall crack",
  ],
])("a list with %s", async (name, text) => {
  expect(await gist(text)).toEqual(THREE);
});

test("a workbook with a cover, a sheet for each room, merged cells and a hidden sheet", async () => {
  const header = ["Sticker", "Element", "Description"];
  const book = await workbookOf(
    { name: "Cover", rows: [["Ace Checkers"], ["Inspected by", "Someone"]] },
    {
      name: "Kitchen",
      rows: [
        header,
        [7, "Wall", "Hollow tile"],
        [8, null, "Chipped tile"],
        [null, null, "by the hob"],
      ],
      merges: ["B2:B4", "A3:A4"],
      formats: { A2: "000" },
    },
    {
      name: "MBR",
      rows: [header, ["a-1", "Ceiling", { richText: [{ text: "Cr" }, { text: "ack" }] }]],
    },
    { name: "Old", state: "hidden", rows: [header, [9, "Wall", "Kitchen crack"]] },
  );
  const { rows, leftOut } = await read(book);
  expect(rows.map((row) => [row.sticker, row.room, row.category, row.locationNote])).toEqual([
    ["007", "Kitchen", "Wall", "Hollow tile"],
    ["8", "Kitchen", "Wall", "Chipped tile · by the hob"],
    ["A-1", "Master bedroom", "Ceiling", "Crack"],
  ]);
  expect(leftOut).toEqual(['The sheet "Cover"']);
});

test("a picture goes to its row, also from just above it or an empty row below", async () => {
  const bytes = (text) => Buffer.from(text);
  const book = await workbookOf({
    rows: [["Report"], ["No", "Room", "Defect"], ...THREE.slice(0, 2), [], THREE[2]],
    pictures: [
      { line: 1, bytes: bytes("logo") },
      { line: 3, bytes: bytes("first") },
      { line: 3, down: 0.95, bytes: bytes("second") },
      { line: 5, bytes: bytes("second again") },
    ],
  });
  const found = [];
  for (const { images } of (await read(book)).rows) {
    found.push(await Promise.all(images.map(async (image) => String(await image.read()))));
  }
  expect(found).toEqual([["first"], ["second", "second again"], []]);
});

test("what is not used is named, and a row that lacks something says what", async () => {
  const { rows, leftOut } = await read(
    "Sticker,Room,Defect,Priority,Status\n1,,Hollow tile,Major,Open\nABC1234,Yard,Crack,,\n3,Yard,,,\nChecked by Ace",
  );
  expect(rows.map(({ error }) => error)).toEqual([
    "This row does not say which room.",
    expect.stringContaining("up to 6 letters and digits"),
    "This row does not say what is wrong.",
  ]);
  expect(rows[0].severity).toBe("high");
  expect(leftOut).toEqual(['The column "Status"', 'Line 5: "Checked by Ace"']);
});

test.each([
  ["", "No defects were found"],
  ["Unit,Name,Email\n#05-34,Mei,mei@example.com", "No defects were found"],
  ["Date,Description,Amount\n3 Jan,Coffee beans,4.50", "No defects were found"],
  ["Unit,Room,Defect\n#05-34,Yard,Crack\n#05-35,Yard,Crack", "more than one unit: line 3"],
  ['Room,Defect\nYard,"Crack\nYard,Stain', "quotation mark"],
  [`Room,Defect\n${"Yard,Crack\n".repeat(1001)}`, "limit of 1,000 rows"],
])("refusal %#", async (text, words) => {
  await expect(read(text)).rejects.toThrow(words);
});

test("any cells give rows or a refusal", async () => {
  const cell = fc.oneof(
    fc.constantFrom("Room", "Defect", "No", "Item", "MBR", "1", "", "-", "constructor", "Crack"),
    fc.string({ maxLength: 8 }),
  );
  const table = fc.array(fc.array(cell, { maxLength: 4 }), { maxLength: 6 });
  const check = (rows) =>
    read(rows.map((cells) => cells.join("\t")).join("\n")).then(
      (list) => list.rows.length > 0,
      (error) => error instanceof Refusal || Promise.reject(error),
    );
  await fc.assert(fc.asyncProperty(table, check), { seed: 18, numRuns: 200 });
});
