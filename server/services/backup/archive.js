// The backup file: a tar whose last entry is a checksum of all the others.
//
//   manifest.json            the format, the migration level and the sequences' positions
//   rows/TABLE/N.jsonl.gz    rows, one JSON object a line
//   media/…                  photos, laid out as in the media folder
//   sha256

const { createHash } = require("node:crypto");
const fs = require("node:fs");
const path = require("node:path");
const { pipeline } = require("node:stream/promises");
const tar = require("tar-stream");
const syncToDisk = require("../../database/syncToDisk");

const FORMAT = 1;
const CHECKSUM = "sha256";
const BUFFER_BYTES = 1024 * 1024;
const LARGEST_ENTRY = 256 * 1024 * 1024;

const addTo = (hash, { name, linkname, bytes }) =>
  hash.update(`${name}\0${linkname ?? ""}\0${bytes?.length ?? 0}\0`).update(bytes ?? "");

/**
 * Calls `fill(add)`, where `add` takes `{ name, bytes }`, or `{ name, linkname }` for another name
 * of an earlier entry. `file` appears only once it is whole and on disk.
 */
async function writeArchive(file, fill) {
  const partial = `${file}.${process.pid}-${Date.now()}.partial`;
  const handle = await fs.promises.open(partial, "wx", 0o600);
  const pack = tar.pack();
  const hash = createHash("sha256");

  async function add({ name, linkname, bytes }) {
    addTo(hash, { name, linkname, bytes });
    const header = { name, linkname, type: linkname ? "link" : "file", mode: 0o600 };
    await new Promise((resolve, reject) => {
      pack.entry(header, bytes, (error) => (error ? reject(error) : resolve())).on("error", reject);
    });
  }

  async function fillAndSeal() {
    const filled = await fill(add);
    await add({ name: CHECKSUM, bytes: Buffer.from(hash.copy().digest("hex")) });
    pack.finalize();
    return filled;
  }

  const [written, filled] = await Promise.allSettled([
    pipeline(pack, handle.createWriteStream({ flush: true, highWaterMark: BUFFER_BYTES })),
    fillAndSeal().catch((error) => void pack.destroy(error)),
  ]);
  if (written.status === "rejected") {
    await fs.promises.rm(partial);
    throw written.reason;
  }
  await fs.promises.rename(partial, file);
  await syncToDisk(path.dirname(file));
  return filled.value;
}

/** Yields the entries that `add` was given, and throws at the end unless the checksum agrees. */
async function* readArchive(file) {
  const source = (await fs.promises.open(file)).createReadStream({ highWaterMark: BUFFER_BYTES });
  const extract = tar.extract();
  source.on("error", (error) => extract.destroy(error)).pipe(extract);
  const hash = createHash("sha256");
  const damaged = (cause) => new Error(`${file} is damaged, or is not a backup.`, { cause });

  try {
    for await (const stream of extract) {
      const { name, linkname, size } = stream.header;
      if (size > LARGEST_ENTRY) break;
      const chunks = [];
      for await (const chunk of stream) chunks.push(chunk);
      const bytes = Buffer.concat(chunks);
      if (name === CHECKSUM) {
        if (bytes.toString() === hash.digest("hex")) return;
        break;
      }
      addTo(hash, { name, linkname, bytes });
      yield { name, linkname, bytes };
    }
  } catch (error) {
    throw damaged(error);
  } finally {
    source.destroy();
  }
  throw damaged();
}

module.exports = { FORMAT, writeArchive, readArchive };
