// Small files that unpack to hundreds of megabytes, sent to a server process all at once.

const zlib = require("node:zlib");
const { LIMITS } = require("../../../rules/limits");
const { scratchFolder } = require("../support/databases");
const { picture, sendPhoto, upload } = require("../support/defects");
const { placeEmptyDatabase } = require("../support/emptyDatabase");
const { openSite } = require("../support/openSite");
const { startHandover, killAll } = require("../support/processes");

let server, owner;
beforeAll(async () => {
  server = await startHandover({ DATA_DIR: placeEmptyDatabase(scratchFolder()) });
  ({ owner } = await openSite(server));
});
afterAll(killAll);

const words = (...numbers) => Buffer.from(new Uint32Array(numbers).buffer).swap32();

function chunk(name, data) {
  const named = Buffer.concat([Buffer.from(name), data]);
  // A gzip file ends with its content's CRC and length.
  const zipped = zlib.gzipSync(named);
  return [words(data.length), named, words(zipped.readUInt32LE(zipped.length - 8))];
}

/** A black, interlaced PNG of 16 bits a sample, whose sides divide by 8. */
function deepPng(width, height, channels) {
  // The seven passes have 15 rows for every 8, and each row opens with a byte of its own.
  const pixels = Buffer.alloc(width * height * channels * 2 + (height / 8) * 15);
  const kind = Buffer.from([16, channels === 4 ? 6 : 2, 0, 0, 1]);
  return Buffer.concat([
    Buffer.from("\x89PNG\r\n\x1a\n", "latin1"),
    ...chunk("IHDR", Buffer.concat([words(width, height), kind])),
    ...chunk("IDAT", zlib.deflateSync(pixels, { level: 1 })),
    ...chunk("IEND", Buffer.alloc(0)),
  ]);
}

test("any mix of uploads adds under 500 MB", async () => {
  const png = deepPng(7000, 7000, 3);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9">${"<g/>".repeat(3e6)}</svg>`;
  const photo = await picture().jpeg().toBuffer();
  const mix = [
    ...Array(3).fill([png, 201]),
    ...Array(3).fill([Buffer.from(svg), 415]),
    ...Array(30).fill([Buffer.concat([photo], LIMITS.imageBytes), 201]),
  ];
  await upload(owner);

  const readings = [server.residentMegabytes()];
  const watch = setInterval(() => readings.push(server.residentMegabytes()), 100);
  const replies = await Promise.all(mix.map(([bytes]) => sendPhoto(owner, bytes))).finally(() =>
    clearInterval(watch),
  );
  expect(replies.map(({ status }) => status)).toEqual(mix.map(([, status]) => status));
  expect(Math.max(...readings) - readings[0]).toBeLessThan(500);
});

test("an image that alone would take more is refused, with the limit", async () => {
  const deep = await sendPhoto(owner, deepPng(6400, 6400, 4)).expect(413);
  expect(deep.body.error).toMatch("300 MB");
  const wide = await sendPhoto(owner, deepPng(20_008, 8, 3)).expect(413);
  expect(wide.body.error).toMatch("20,000 pixels");
});
