// The photo store, as a folder or as a bucket: what it keeps, and what users meet when it fails.

const { randomUUID } = require("node:crypto");
const fs = require("node:fs");
const logger = require("../../config/logger");
const { settings, loadSettings } = require("../../config/settings");
const MediaStore = require("../../services/media/MediaStore");
const { HAS_BUCKET, emptyStore } = require("../support/buckets");
const { picture, sendPhoto, upload } = require("../support/defects");
const { useServer, api } = require("../support/server");
const { makeSite } = require("../support/site");

useServer(emptyStore());
let owner, photo;
beforeAll(async () => {
  ({ owner } = await makeSite());
  photo = await picture().jpeg().toBuffer();
  logger.level = "silent";
});
afterEach(() => jest.restoreAllMocks());

const failure = (code) => Object.assign(new Error(code), { code, syscall: "write" });

async function expectUnavailable() {
  expect((await sendPhoto(owner, photo).expect(503)).body.code).toBe("unavailable");
  const { body } = await api().get("/health", { deep: true }).expect(503);
  expect(body.error).toBe("The server cannot use the photo store.");
  await api().get("/health").expect(200);
}

test("it puts, opens and removes", async () => {
  const key = randomUUID();
  await MediaStore.put(key, { full: photo });
  expect(photo.equals(await MediaStore.read(key, "full"))).toBe(true);
  expect(await MediaStore.open(key, "thumbnail")).toBeNull();
  expect(fs.existsSync(settings.mediaDir)).toBe(!HAS_BUCKET);
  await MediaStore.remove(key);
  expect(await MediaStore.open(key, "full")).toBeNull();
  await api().get("/health", { deep: true }).expect(200, { status: "ok" });
});

(HAS_BUCKET ? test.skip : test).each(["EROFS", "EACCES"])(
  "a folder that cannot be written (%s) is a 503, until it can",
  async (code) => {
    const spy = jest.spyOn(fs.promises, "writeFile").mockRejectedValue(failure(code));
    await expectUnavailable();
    spy.mockRestore();
    await upload(owner);
  },
);

(HAS_BUCKET ? test : test.skip)("a bucket that refuses the keys is a 503", async () => {
  const right = settings.mediaBucket;
  settings.mediaBucket = { ...right, credentials: { ...right.credentials, secretAccessKey: "x" } };
  await expectUnavailable();
  settings.mediaBucket = right;
  await upload(owner);
});

test("an upload that finds the temporary folder full is to be sent again", async () => {
  const handle = await fs.promises.open(__filename);
  jest.spyOn(Object.getPrototypeOf(handle), "writeFile").mockImplementation(async (chunks) => {
    for await (const chunk of chunks) if (chunk) throw failure("ENOSPC");
  });
  await handle.close();
  await sendPhoto(owner, Buffer.alloc(500_000)).expect(503);
});

test("MEDIA_URL needs an endpoint and keys, so that none is looked for elsewhere", () => {
  expect(() => loadSettings({ MEDIA_URL: "s3://photos" })).toThrow("endpoint");
  expect(() => loadSettings({ MEDIA_URL: "s3://photos?endpoint=http://127.0.0.1:1" })).toThrow(
    "AWS_ACCESS_KEY_ID",
  );
});
