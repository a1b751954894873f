// The zip that a workbook is. Its limits are checked against its index, before anything is unpacked,
// and a part that outgrows its stated size is an error.

const path = require("node:path").posix;
const { crc32 } = require("node:zlib");
const { SaxesParser } = require("saxes");
const yauzl = require("yauzl");
const { t } = require("../../../../rules/language");
const { LIMITS } = require("../../../../rules/limits");
const { formatCount } = require("../../../../rules/wording");
const { tooLarge } = require("../../../errors");

const MOST_PARTS = 20_000;
/** The cells of the longest list allowed take a small share of this. */
const MOST_XML_BYTES = 64 * 1024 * 1024;
const DEFLATED = 8;

const localName = (name) => name.slice(name.indexOf(":") + 1);

const localNames = (attributes) =>
  Object.fromEntries(Object.entries(attributes).map(([name, value]) => [localName(name), value]));

class Package {
  #zip;
  #entries = new Map();

  /** @param {{ fd?: number, bytes?: Buffer }} source */
  static async open({ fd, bytes }) {
    const opened = new Package();
    opened.#zip = await (bytes ? yauzl.fromBufferPromise(bytes) : yauzl.fromFdPromise(fd));
    if (opened.#zip.entryCount > MOST_PARTS) {
      throw tooLarge(
        t("That workbook is over the limit of {count} parts.", { count: formatCount(MOST_PARTS) }),
      );
    }
    let unpacked = 0;
    for await (const entry of opened.#zip.eachEntry()) {
      opened.#entries.set(entry.fileName.toLowerCase(), entry);
      unpacked += entry.uncompressedSize;
    }
    if (unpacked > LIMITS.unpackedWorkbookBytes) {
      const most = LIMITS.unpackedWorkbookBytes / 1024 / 1024;
      throw tooLarge(
        t("That workbook unpacks to over the limit of {most} MB. Split it in two.", { most }),
      );
    }
    return opened;
  }

  has(name) {
    return this.#entries.has(name?.toLowerCase());
  }

  /**
   * Streams an XML part, if there is one, past handlers that are named after its elements.
   * `open.tag(attributes)` is called as one opens, and `close.tag(text)` as it closes.
   */
  async walk(name, { open = {}, close = {} }) {
    if (!this.has(name)) return;
    const entry = this.#entries.get(name.toLowerCase());
    if (entry.uncompressedSize > MOST_XML_BYTES) {
      throw tooLarge(t("That workbook has too many cells to read. Copy the list into a new one."));
    }
    const [opening, closing] = [open, close].map((each) => new Map(Object.entries(each)));
    const parser = new SaxesParser({ position: false });
    let text = "";
    parser.on("opentag", (tag) => {
      text = "";
      opening.get(localName(tag.name))?.(localNames(tag.attributes));
    });
    for (const kind of ["text", "cdata"]) parser.on(kind, (more) => (text += more));
    parser.on("closetag", (tag) => closing.get(localName(tag.name))?.(text));
    const stream = await this.#zip.openReadStreamPromise(entry);
    const decoder = new TextDecoder();
    let checksum = 0;
    for await (const chunk of stream) {
      checksum = crc32(chunk, checksum);
      parser.write(decoder.decode(chunk, { stream: true }));
    }
    if (checksum !== entry.crc32) throw new Error(`${name} fails its checksum.`);
    parser.close();
  }

  /** The attributes of each element of one name in a part. */
  async all(name, tag) {
    const found = [];
    await this.walk(name, { open: { [tag]: (attributes) => found.push(attributes) } });
    return found;
  }

  /** A map from the id of each of a part's links to the part that it names. */
  async linksOf(name) {
    const folder = path.dirname(name);
    const links = await this.all(`${folder}/_rels/${path.basename(name)}.rels`, "Relationship");
    return new Map(links.map(({ Id, Target }) => [Id, path.resolve("/", folder, Target).slice(1)]));
  }

  /** Where a part's bytes are in the file, or null for one that is not in it. */
  async locate(name) {
    if (!this.has(name)) return null;
    const entry = this.#entries.get(name.toLowerCase());
    const { fileDataStart } = await this.#zip.readLocalFileHeaderPromise(entry, { minimal: true });
    return {
      start: fileDataStart,
      packedSize: entry.compressedSize,
      size: entry.uncompressedSize,
      isDeflated: entry.compressionMethod === DEFLATED,
    };
  }
}

module.exports = Package;
