// The contractor's copy of a photo, with the real reader and through the real routes.

const { randomUUID } = require("node:crypto");
const { LIMITS } = require("../../../rules/limits");
const { defectIn, move, reread, upload } = require("../support/defects");
const everyRow = require("../support/everyRow");
const { request, useServer } = require("../support/server");
const { makeSite } = require("../support/site");
const { countPixels, crackedWall, download, photoSaying } = require("../support/writing");

useServer();
jest.setTimeout(120_000);

const LEFT = { x: 0, y: 0, width: 0.25, height: 1 };
let site, staff, owner, contractor;

beforeAll(async () => ({ staff, owner, contractor } = site = await makeSite()));

const jobWith = async (bytes, status = "assigned") =>
  defectIn(site, status, { photoKeys: [await upload(owner, bytes)] });
const copiesOf = async ({ id }) => (await contractor.get(`/jobs/${id}`)).body.job.photos;

const isFlagged = async ({ id }) =>
  (await staff.get("/defects", { hidden: true })).body.defects.some((each) => each.id === id);

test("writing is covered in the copy and its thumbnail, and the original is out of reach", async () => {
  const lines = ["Rosalind Pillai", "9123 4567", "ros@example.com"];
  const defect = await jobWith(await photoSaying(lines, { angle: 200 }));
  const [[original], [copy]] = [defect.photos, await copiesOf(defect)];
  const asTaken = await countPixels(await download(original.url));
  const asCopied = await countPixels(await download(copy.url));

  expect(asTaken.ink).toBeGreaterThan(1000);
  expect(asCopied.ink).toBe(0);
  expect(asCopied.crack / asTaken.crack).toBeCloseTo(1, 1);
  expect((await countPixels(await download(original.thumbnailUrl))).ink).toBeGreaterThan(200);
  expect((await countPixels(await download(copy.thumbnailUrl))).ink).toBe(0);

  expect(await isFlagged(defect)).toBe(true);
  await contractor.get(`/media/${original.storageKey}`).expect(404);
  await request().get(copy.url.replace(copy.storageKey, original.storageKey)).expect(404);
  const preview = (await owner.get(`/defects/${defect.id}/contractor-view`)).body.job.photos[0];
  expect(await download(preview.url)).toEqual(await download(copy.url));
  expect(JSON.stringify(await everyRow())).not.toMatch(/rosalind|pillai|9123 ?4567/i);
});

test("a defect sticker is left as it is", async () => {
  const defect = await jobWith(await photoSaying(["D12", "crack"], { size: 56 }));
  const [copy] = await copiesOf(defect);
  expect(await download(copy.url)).toEqual(await download(defect.photos[0].url));
  expect((await reread(site, defect)).photos[0].covers).toEqual([]);
});

test("an owner covers part of a closed case's photo, and only staff uncover it", async () => {
  const defect = await jobWith(await crackedWall(), "closed");
  const [{ storageKey }] = defect.photos;
  const crackShown = async () =>
    (await countPixels(await download((await copiesOf(defect))[0].url))).crack;
  const [earlier] = await copiesOf(defect);
  expect(await crackShown()).toBeGreaterThan(1000);

  const cover = { storageKey, boxes: [LEFT], requestId: randomUUID() };
  await move(contractor, defect, "coverPhoto", cover).expect(403);
  await move(site.otherOwner, defect, "coverPhoto", cover).expect(404);
  await move(owner, defect, "coverPhoto", cover).expect(200);
  const { covers } = (await move(owner, defect, "coverPhoto", cover)).body.defect.photos[0];
  expect(covers).toMatchObject([{ by: "owner" }]);
  expect(await crackShown()).toBe(0);
  expect(await isFlagged(defect)).toBe(true);
  await request().get(earlier.url).expect(404);
  await request().get(earlier.thumbnailUrl).expect(404);

  const uncover = { storageKey, coverIds: [covers[0].id] };
  await move(owner, defect, "uncoverPhoto", uncover).expect(403);
  await move(staff, defect, "uncoverPhoto", uncover).expect(200);
  expect(await isFlagged(defect)).toBe(false);
  expect(await crackShown()).toBeGreaterThan(1000);
  expect((await reread(site, defect)).timeline.slice(-2)).toMatchObject([
    { action: "coverPhoto", actorId: owner.id, detail: { storageKey, covers } },
    { action: "uncoverPhoto", actorId: staff.id, detail: { storageKey, covers } },
  ]);
});

test("an owner can withhold a photo, but not release it", async () => {
  const defect = await defectIn(site, "assigned");
  const [{ storageKey }] = defect.photos;
  await move(owner, defect, "withholdPhoto", { storageKey, withheld: true }).expect(200);
  await move(owner, defect, "withholdPhoto", { storageKey, withheld: false }).expect(403);
  expect(await copiesOf(defect)).toEqual([]);
});

test("a contractor's own photo keeps its key until someone covers a part", async () => {
  const defect = await defectIn(site, "done");
  const [{ storageKey }, own] = [defect.photos[1], (await copiesOf(defect))[1]];
  expect(own.storageKey).toBe(storageKey);
  await move(owner, defect, "coverPhoto", { storageKey, boxes: [LEFT] }).expect(200);
  await request().get(own.url).expect(404);
  await download((await copiesOf(defect))[1].url);
});

test("covers past the limit, off the photo or on another case's photo are refused", async () => {
  const [defect, other] = [await defectIn(site, "lodged"), await defectIn(site, "lodged")];
  const cover = (boxes, { storageKey } = defect.photos[0]) =>
    move(owner, defect, "coverPhoto", { storageKey, boxes });

  await cover([LEFT], other.photos[0]).expect(404);
  await cover([{ ...LEFT, x: 1 }]).expect(422);
  await cover(Array(LIMITS.coversPerPhoto).fill(LEFT)).expect(200);
  expect((await cover([LEFT]).expect(422)).body.code).toBe("tooManyCovers");
  expect((await reread(site, defect)).photos[0].covers).toHaveLength(LIMITS.coversPerPhoto);
});
