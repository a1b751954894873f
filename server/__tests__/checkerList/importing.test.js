const { randomUUID } = require("node:crypto");
const { addDays, todayIn } = require("../../../rules/dates");
const db = require("../../database");
const { lodge, messagesOf, move, newPhoto, reread, upload } = require("../support/defects");
const { useServer } = require("../support/server");
const { makeSite } = require("../support/site");
const { workbookOf } = require("../support/workbooks");
const OwnerNameService = require("../../services/defects/OwnerNameService");

useServer();

let site;
beforeEach(async () => {
  site = await makeSite();
  await OwnerNameService.remember([site.unit.id], "Tan Mei Ling", "9123 4567");
});

const HEADER = ["Sticker", "Room", "Description"];
const ROWS = [HEADER, [1, "Kit", "Hollow tile, ask Mei Ling"], [2, "Study", "Door sticks"]];

const send = (person, bytes, query, path = "/defects/import") =>
  person
    .post(path)
    .query({ unitId: site.unit.id, requestId: randomUUID(), ...query })
    .attach("file", Buffer.from(bytes), "list");

const withPicture = async (bytes) =>
  workbookOf({ rows: ROWS, pictures: [{ line: 2, bytes: bytes ?? (await newPhoto()) }] });
const count = async () => (await site.owner.get("/defects/count")).body.count;
const unused = async ({ id }) =>
  (await db.rows("SELECT FROM media WHERE uploaded_by = $id AND NOT attached", { id })).length;
const assign = (defect) =>
  move(site.staff, defect, "assign", { contractorId: site.contractor.id }).expect(200);
const jobOf = async ({ id }) => (await site.contractor.get(`/jobs/${id}`).expect(200)).body.job;

describe("a checker's list", () => {
  test("is lodged once, in order, and reaches the contractor masked and as copies", async () => {
    const [book, requestId] = [await withPicture(), randomUUID()];
    const { defects } = (await send(site.owner, book, { requestId }).expect(201)).body;
    expect(defects).toMatchObject([
      { caseNumber: 1, sticker: "1", room: "Kitchen", item: "Hollow tile", daysRemaining: 14 },
      { caseNumber: 2, sticker: "2", room: "Study", item: "Something else", photos: [] },
    ]);
    const again = (await send(site.owner, book, { requestId }).expect(201)).body.defects;
    expect(again.map(({ id }) => id)).toEqual(defects.map(({ id }) => id));
    await send(site.owner, "Room,Defect\nKitchen,Other", { requestId }).expect(409);
    expect([await count(), await unused(site.owner)]).toEqual([2, 0]);
    expect(await messagesOf(site.staff)).toHaveLength(1);
    expect((await reread(site, defects[1])).timeline).toMatchObject([{ action: "lodge" }]);

    await assign(defects[0]);
    const job = await jobOf(defects[0]);
    expect(job).toMatchObject({ sticker: "1", locationNote: "Hollow tile, ask [hidden]" });
    expect(job.photos).toHaveLength(1);
    expect(job.photos[0].storageKey).not.toBe(defects[0].photos[0].storageKey);
  });

  test("with a bad row or picture lodges nothing, and keeps no picture", async () => {
    const bad = await send(site.owner, "No,Room,Defect\n1,Kitchen,Crack\n2,Kitchen,").expect(422);
    expect(bad.body.problems).toEqual([{ line: 3, error: "This row does not say what is wrong." }]);
    const pictures = [
      { line: 2, bytes: await newPhoto() },
      { line: 3, bytes: Buffer.from("not a picture") },
    ];
    const { body } = await send(site.owner, await workbookOf({ rows: ROWS, pictures })).expect(422);
    expect(body.problems).toEqual([{ line: 3, error: expect.stringContaining("not a usable") }]);
    expect([await count(), await unused(site.owner)]).toEqual([0, 0]);
  });

  test("is previewed, and then lodged as mended, whole or not at all", async () => {
    const previewed = send(site.owner, await withPicture(), {}, "/defects/import/preview");
    const [first, second] = (await previewed.expect(200)).body.rows;
    expect(await count()).toBe(0);
    const photoKeys = [first.photos[0].storageKey];
    await site.otherOwner.post("/defects/import/discard", { photoKeys }).expect(200);
    const lodging = (catalogueItemId) =>
      site.owner.post("/defects/import/rows", {
        unitId: site.unit.id,
        requestId: randomUUID(),
        rows: [
          { ...first, photoKeys },
          { ...second, catalogueItemId },
        ],
      });
    await lodging(randomUUID()).expect(404);
    expect(await count()).toBe(0);
    const { defects } = (await lodging(site.item.id).expect(201)).body;
    expect(defects.map(({ room, photos }) => `${room} ${photos.length}`)).toEqual([
      "Kitchen 1",
      "Kitchen 0",
    ]);
    await site.owner.post("/defects/import/discard", { photoKeys }).expect(200);
    expect((await reread(site, defects[0])).photos).toHaveLength(1);
  });

  test("is for one's own unit, and only staff date it earlier or assign it", async () => {
    const { staff, developmentId, contractor } = site;
    const list = "Room,Defect\nKitchen,Hollow tile";
    const receivedOn = addDays(todayIn("Asia/Singapore"), -3);
    await send(site.otherOwner, list).expect(404);
    await send(contractor, list).expect(403);
    await send(site.owner, list, { receivedOn }).expect(403);
    await db.models.UsualContractor.create({
      developmentId,
      category: "Floor",
      item: "",
      firmId: contractor.firmId,
    });
    await db.rows(
      "UPDATE developments SET assigns_at_lodgement_by = $id WHERE id = $developmentId",
      { id: staff.id, developmentId },
    );
    const { defects } = (await send(staff, list, { receivedOn }).expect(201)).body;
    expect(defects).toMatchObject([{ receivedOn, status: "assigned" }]);
  });

  test("that cannot be read is refused with the cause", async () => {
    const book = await withPicture();
    const swollen = Buffer.from(book);
    // The unpacked size of the last part, in the zip's index.
    swollen.writeUInt32LE(301 * 1024 * 1024, book.lastIndexOf("PK\x01\x02") + 24);
    const altered = Buffer.from(book);
    // The checksum of the sheet, in the same index.
    altered.writeUInt32LE(1, book.lastIndexOf("xl/worksheets/sheet1.xml") - 30);
    const long = await workbookOf({ rows: [HEADER, ...Array(2500).fill(ROWS[1])] });
    for (const [bytes, status, words] of [
      [swollen, 413, "unpacks to over the limit of 300 MB"],
      [altered, 422, "damaged"],
      [long, 413, "limit of 1,000 rows"],
      [book.subarray(0, book.length / 2), 422, "damaged"],
      [Buffer.from("d0cf11e0a1b11ae1", "hex"), 422, "old XLS workbook, or one with a password"],
      ["%PDF-1.7", 422, "PDF"],
      [await newPhoto(), 422, "picture"],
      [Buffer.from("Room,Defect\nKitchen,Café", "latin1"), 422, "not UTF-8"],
      [await workbookOf({ rows: [["Budget"], ["Sofa", 900]] }), 422, "No defects were found"],
    ]) {
      const { body, status: got } = await send(site.owner, bytes);
      expect([got, body.error]).toEqual([status, expect.stringContaining(words)]);
    }
  });

  test("row with no photo can be corrected, and gets one after it is assigned", async () => {
    const [, bare] = (await send(site.owner, await withPicture()).expect(201)).body.defects;
    await move(site.owner, bare, "correct", { locationNote: "Door rubs" }).expect(200);
    await assign(bare);
    const photoKeys = [await upload(site.owner)];
    await move(site.owner, bare, "addPhotos", { photoKeys }).expect(200);
    const { photos } = await jobOf(bare);
    expect(photos).toMatchObject([{ phase: "before", round: 1 }]);
    expect(photos[0].storageKey).not.toBe(photoKeys[0]);
    const six = await Promise.all([...Array(6)].map(() => upload(site.owner)));
    await move(site.owner, bare, "addPhotos", { photoKeys: six }).expect(422);
  });
});

describe("a sticker number", () => {
  const found = async (person, path, q) =>
    Object.values((await person.get(path, { q }).expect(200)).body)[0].map(
      ({ sticker }) => sticker,
    );

  test("is tidied, searched by everyone, and corrected", async () => {
    const defects = [await lodge(site, { sticker: " #k-7" }), await lodge(site, { sticker: "47" })];
    for (const defect of defects) await assign(defect);
    for (const [person, path] of [
      [site.staff, "/defects"],
      [site.contractor, "/jobs"],
    ]) {
      expect(await found(person, path, "sticker K7")).toEqual(["K-7"]);
      expect(await found(person, path, "47")).toEqual(["47"]);
      expect(await found(person, path, "sticker 4")).toEqual([]);
    }
    await move(site.staff, defects[0], "correct", { sticker: "1234567" }).expect(422);
    await move(site.staff, defects[0], "correct", { severity: "low" }).expect(200);
    expect((await jobOf(defects[0])).sticker).toBe("K-7");
    await move(site.staff, defects[0], "correct", { sticker: null }).expect(200);
    expect((await jobOf(defects[0])).sticker).toBeNull();
  });

  test.each([
    ["TAN", ""],
    ["MEI1", ""],
    ["912345", ""],
    ["4567", ""],
    ["4821", "Lock code"],
    ["5544", "8877"],
  ])("%s beside %j is no way round the masker", async (sticker, locationNote) => {
    const defect = await lodge(site, { sticker, locationNote });
    await assign(defect);
    expect((await jobOf(defect)).sticker).toBe("[hidden]");
    expect(await found(site.contractor, "/jobs", `sticker ${sticker}`)).toEqual([]);
  });

  test("is masked again when the unit's people change", async () => {
    const defect = await lodge(site, { sticker: "8765" });
    await assign(defect);
    expect((await jobOf(defect)).sticker).toBe("8765");
    await OwnerNameService.remember([site.unit.id], "8765 0000");
    expect((await jobOf(defect)).sticker).toBe("[hidden]");
  });
});

test("unit and invite lists are read from workbooks, by their rows' numbers", async () => {
  const { staff, developmentId } = site;
  const rows = [["Units"], [], ["Block", "Level", "Unit"], ["7A", 3, 1]];
  const units = await send(
    staff,
    await workbookOf({ rows, formats: { C4: "00" } }, { rows: [["Notes"], ["As at 3 January"]] }),
    { developmentId },
    "/units/import",
  ).expect(201);
  expect(units.body.units.map(({ ref }) => ref)).toEqual(["Blk 7A #03-01"]);

  const email = { text: "li@example.com", hyperlink: "mailto:li@example.com" };
  const people = [["Unit", "Name", "Email"], [], ["Blk 7A #03-01", "Li, Na", email]];
  const invite = async (more) =>
    send(
      staff,
      await workbookOf({ rows: [...people, ...more] }),
      { developmentId },
      "/invites/import",
    );
  const refused = await invite([[new Date("2027-03-01"), "Raj", "raj@example.com"]]);
  expect(refused.body.problems).toMatchObject([{ line: 4 }]);
  expect((await invite([])).body.invites).toMatchObject([{ email: email.text, name: "Li, Na" }]);
});
