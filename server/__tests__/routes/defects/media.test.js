// Images: what is kept of an upload, what is refused, and who can fetch it.

const fs = require("node:fs");
const sharp = require("sharp");
const db = require("../../../database");
const unattachedPhotos = require("../../../services/cron/unattachedPhotos");
const MediaStore = require("../../../services/media/MediaStore");
const { emptyStore } = require("../../support/buckets");
const {
  common,
  defectIn,
  lodge,
  move,
  picture,
  reread,
  sendPhoto,
  upload,
} = require("../../support/defects");
const { useServer, request } = require("../../support/server");
const { makeSite } = require("../../support/site");

useServer(emptyStore());
let site, owner;
beforeAll(async () => {
  site = await makeSite();
  ({ owner } = site);
});
afterEach(() => jest.restoreAllMocks());

const download = async (url) => (await request().get(url).expect(200)).body;
const linksOf = async (key) => (await owner.get(`/media/${key}`).expect(200)).body;
const copiesOf = ({ url, thumbnailUrl }) => Promise.all([url, thumbnailUrl].map(download));

// How a camera held each way stores a picture: [degrees clockwise, then mirrored].
const STORED_AS = [
  [0, false],
  [0, true],
  [180, false],
  [180, true],
  [90, true],
  [270, false],
  [270, true],
  [90, false],
];

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  "EXIF orientation %i comes out upright",
  async (orientation) => {
    const corner = { create: { width: 40, height: 20, channels: 3, background: "red" } };
    const upright = await picture(80, 40)
      .composite([{ input: corner, top: 0, left: 0 }])
      .png()
      .toBuffer();
    const [degrees, mirrored] = STORED_AS[orientation - 1];
    const turned = await sharp(upright).rotate(degrees).toBuffer();
    const stored = await sharp(turned)
      .flop(mirrored)
      .withMetadata({ orientation })
      .jpeg()
      .toBuffer();

    for (const copy of await copiesOf(await linksOf(await upload(owner, stored)))) {
      const { data, info } = await sharp(copy).raw().toBuffer({ resolveWithObject: true });
      const [red, green] = data.subarray((5 * info.width + 5) * info.channels);
      expect([info.width, info.height, red > 200 && green < 60]).toEqual([80, 40, true]);
    }
  },
);

test("no copy from any route keeps metadata", async () => {
  const tagged = await picture()
    .withExif({
      IFD0: { Artist: "Tan Wei Ming" },
      IFD3: { GPSLatitudeRef: "N", GPSLatitude: "1/1 21/1 0/1" },
    })
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">Tan Wei Ming</x:xmpmeta>')
    .jpeg()
    .toBuffer();
  expect(tagged.includes("Tan Wei Ming")).toBe(true);
  const from = async (person) => ({ photoKeys: [await upload(person, tagged)] });

  const defect = await defectIn(site, "inProgress", await from(owner));
  await move(site.contractor, defect, "markDone", await from(site.contractor)).expect(200);
  await move(owner, defect, "reject", { note: "No", ...(await from(owner)) }).expect(200);
  const feedback = await lodge(site, { ...common(site), ...(await from(site.staff)) });

  const photos = [...(await reread(site, defect)).photos, ...feedback.photos];
  expect(photos).toHaveLength(4);
  for (const copy of (await Promise.all(photos.map(copiesOf))).flat()) {
    const { exif, xmp, iptc, icc } = await sharp(copy).metadata();
    expect([exif ?? xmp ?? iptc ?? icc, copy.includes("Tan Wei Ming")]).toEqual([undefined, false]);
  }
});

test.each(["jpeg", "png", "webp"])(
  "a large %s is kept at 1600 px, with a thumbnail",
  async (format) => {
    const key = await upload(owner, await picture(2000, 3000).toFormat(format).toBuffer());
    const copies = await copiesOf(await linksOf(key));
    const sizes = await Promise.all(copies.map((copy) => sharp(copy).metadata()));
    expect(sizes).toMatchObject([
      { format: "jpeg", height: 1600 },
      { format: "jpeg", height: 320 },
    ]);
  },
);

const colourAt = async (copy, left, top) => [
  ...(await sharp(copy).extract({ left, top, width: 1, height: 1 }).raw().toBuffer()),
];

describe("a HEIC photo", () => {
  const heic = fs.readFileSync(require.resolve("../../fixtures/redCorner.heic"));

  test("is kept as a JPEG", async () => {
    for (const copy of await copiesOf(await linksOf(await upload(owner, heic)))) {
      expect(await sharp(copy).metadata()).toMatchObject({ format: "jpeg", width: 128 });
      const [[red, green], [grey]] = [await colourAt(copy, 9, 9), await colourAt(copy, 99, 49)];
      expect([red > 200, green < 60, grey < 170]).toEqual([true, true, true]);
    }
  });

  test("is refused if it is cut short, or past its limit", async () => {
    await sendPhoto(owner, heic.subarray(0, 200)).expect(415);
    await sendPhoto(owner, heic.subarray(0, -40)).expect(415);
    const vast = Buffer.from(heic);
    for (const offset of [8, 12]) vast.writeUInt32BE(6000, vast.indexOf("ispe") + offset);
    expect((await sendPhoto(owner, vast).expect(413)).body.error).toMatch("25 megapixels");
  });
});

test.each([
  ["a PNG", (image) => image.png()],
  ["a PNG with a palette", (image) => image.png({ palette: true })],
  ["a 16-bit PNG", (image) => image.toColourspace("rgb16").png()],
  ["a WebP", (image) => image.webp()],
])("what is transparent in %s turns white", async (_, save) => {
  const clear = sharp({ create: { width: 32, height: 32, channels: 4, background: "#0000" } });
  const key = await upload(owner, await save(clear).toBuffer());
  for (const copy of await copiesOf(await linksOf(key))) {
    expect(await colourAt(copy, 9, 9)).toEqual([255, 255, 255]);
  }
});

test("what is not a usable image is refused, with the reason", async () => {
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  const gif = await picture().gif().toBuffer();
  for (const bytes of [svg, gif, Buffer.from("not an image"), Buffer.alloc(0)]) {
    await sendPhoto(owner, bytes).expect(415);
  }
  const vast = await sendPhoto(owner, await picture(8000, 6400).jpeg().toBuffer()).expect(413);
  expect(vast.body.error).toMatch("50 megapixels");
  const heavy = await sendPhoto(owner, Buffer.alloc(15 * 1024 * 1024 + 1)).expect(413);
  expect(heavy.body.error).toMatch("15 MB");
  await owner.post("/media", {}).expect(422);
});

test("a URL works for its own user and image alone, and only for a while", async () => {
  const [{ photos }, other] = [await lodge(site), await lodge(site)];
  const [{ url, storageKey }] = photos;
  await request().get(url).expect(200).expect("Cache-Control", "no-store");
  await request().get(url.replace(owner.id, site.staff.id)).expect(404);
  await request().get(url.replace(storageKey, other.photos[0].storageKey)).expect(404);
  await site.otherOwner.get(`/media/${storageKey}`).expect(404);
  await site.staff.get(`/media/${await upload(owner)}`).expect(404);

  jest.spyOn(Date, "now").mockReturnValue(Date.now() + 16 * 60_000);
  await request().get(url).expect(404);
});

test("uploads that nothing used are swept after 30 days", async () => {
  const [old, recent] = [await upload(owner), await upload(owner)];
  const [{ storageKey: used }] = (await lodge(site)).photos;
  await db.rows(
    "UPDATE media SET uploaded_at = now() - interval '31 days' WHERE storage_key IN ($old, $used)",
    { old, used },
  );
  await unattachedPhotos.run();
  const isKept = async (key) => (await MediaStore.read(key, "full")) !== null;
  expect(await Promise.all([old, recent, used].map(isKept))).toEqual([false, true, true]);
  await owner.get(`/media/${old}`).expect(404);
});

test("a user can hold at most 2,000 unused uploads", async () => {
  const { id } = site.otherOwner;
  await db.rows("INSERT INTO media SELECT gen_random_uuid(), $id FROM generate_series(1, 2000)", {
    id,
  });
  const { body } = await sendPhoto(site.otherOwner, await picture().jpeg().toBuffer()).expect(422);
  expect(body.error).toMatch("2,000 photos");
});
