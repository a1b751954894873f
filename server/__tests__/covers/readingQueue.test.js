// The order in which photos are read, and what becomes of one when the reader or the server dies.

const logger = require("../../config/logger");
const db = require("../../database");
const ReaderProcess = require("../../services/covers/ReaderProcess");
const ReadingQueue = require("../../services/covers/ReadingQueue");
const ReadingService = require("../../services/covers/ReadingService");
const { defectIn, messagesOf, move, reread, upload } = require("../support/defects");
const { request, useServer } = require("../support/server");
const { makeSite } = require("../support/site");
const { countPixels, photoSaying } = require("../support/writing");

useServer();
jest.setTimeout(120_000);

let site;

beforeAll(async () => (site = await makeSite()));
beforeEach(() => db.rows("DELETE FROM unread_photos"));
afterEach(() => jest.restoreAllMocks());

const copiesOf = async ({ id }) => (await site.contractor.get(`/jobs/${id}`)).body.job.photos;

async function jobWithWriting() {
  const photoKeys = [await upload(site.owner, await photoSaying(["Devi 9123 4567"]))];
  return defectIn(site, "assigned", { photoKeys });
}

async function readAfterAnHour() {
  await ReadingService.run();
  await db.rows("UPDATE unread_photos SET held_until = held_until - interval '1 hour'");
  await ReadingService.run();
}

/** Kills the real reader each time that it is given a photo. */
function killEachReader() {
  const { read } = ReaderProcess.prototype;
  jest.spyOn(logger, "error").mockImplementation(() => {});
  return jest.spyOn(ReaderProcess.prototype, "read").mockImplementation(function (...given) {
    const reading = read.apply(this, given);
    process.kill(this.pid, "SIGKILL");
    return reading;
  });
}

test("a photo that is asked for goes first, then assigned jobs', then the rest", async () => {
  const [waiting, assigned, asked] = [
    await defectIn(site, "lodged"),
    await defectIn(site, "assigned"),
    await defectIn(site, "lodged"),
  ].map(({ photos }) => photos[0].storageKey);
  await ReadingQueue.moveToFront(asked);
  const next = async () => (await ReadingQueue.claim())?.storageKey;

  expect([await next(), await next(), await next()]).toEqual([asked, assigned, undefined]);
  await db.rows("UPDATE unread_photos SET queued_at = queued_at - interval '1 hour'");
  expect(await next()).toBe(waiting);
});

test("a photo whose server died while reading it is a 503, until another reads it", async () => {
  const defect = await defectIn(site, "assigned");
  const [{ storageKey, url }] = await copiesOf(defect);
  const isChecking = async () => (await site.contractor.get(`/media/${storageKey}`)).body.checking;
  await ReadingQueue.claim();
  await db.rows("UPDATE unread_photos SET held_until = held_until + interval '30 minutes'");

  expect((await request().get(url).expect(503)).body.code).toBe("checkingPhoto");
  expect(await isChecking()).toBe(true);
  await readAfterAnHour();
  expect(await isChecking()).toBe(false);
  await request().get(url).expect(200);
});

test("a reader that keeps dying has the photo withheld and staff told, and loses nothing", async () => {
  const defect = await jobWithWriting();
  const [[original], [copy]] = [defect.photos, await copiesOf(defect)];
  const kills = killEachReader();
  for (let hour = 0; hour < 4; hour++) await readAfterAnHour();

  expect(kills).toHaveBeenCalledTimes(4);
  expect(await copiesOf(defect)).toEqual([]);
  await request().get(copy.url).expect(404);
  expect((await reread(site, defect)).photos).toMatchObject([{ withheld: true, unreadable: true }]);
  expect((await messagesOf(site.staff))[0]).toMatch(/could not be checked for writing/);
  expect((await countPixels((await request().get(original.url)).body)).ink).toBeGreaterThan(0);

  kills.mockRestore();
  const release = { storageKey: original.storageKey, withheld: false };
  await move(site.staff, defect, "withholdPhoto", release).expect(200);
  await ReadingService.run();
  const [{ url }] = await copiesOf(defect);
  expect((await countPixels((await request().get(url).expect(200)).body)).ink).toBe(0);
});

test("stopping the server puts the photo back, and does not count against it", async () => {
  await jobWithWriting();
  const { read } = ReaderProcess.prototype;
  jest.spyOn(ReaderProcess.prototype, "read").mockImplementation(function (...given) {
    const reading = read.apply(this, given);
    ReadingService.stop();
    return reading;
  });
  await ReadingService.run();
  expect(await ReadingQueue.claim()).toMatchObject({ failures: 0 });
});
