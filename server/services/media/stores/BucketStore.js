// Keeps named files in a bucket of an S3-compatible store.

const { Readable } = require("node:stream");
const { S3 } = require("@aws-sdk/client-s3");

const ANSWER_MS = 10_000;
const inTime = () => ({ abortSignal: AbortSignal.timeout(ANSWER_MS) });

class BucketStore {
  #s3;
  #bucket;
  #prefix;

  constructor({ bucket, prefix, endpoint, region, credentials }) {
    this.#bucket = bucket;
    this.#prefix = prefix;
    this.#s3 = new S3({
      // The SDK asks the network for any of these four that it is not given.
      endpoint,
      region,
      credentials: { ...credentials },
      defaultsMode: "standard",
      // Many stores other than Amazon's know neither bucket host names nor its newer checksums.
      forcePathStyle: true,
      requestChecksumCalculation: "WHEN_REQUIRED",
      responseChecksumValidation: "WHEN_REQUIRED",
    });
  }

  #object(name) {
    return { Bucket: this.#bucket, Key: this.#prefix + name };
  }

  async put(name, bytes) {
    const object = { ...this.#object(name), Body: bytes, ContentType: "image/jpeg" };
    await this.#s3.putObject(object, inTime());
  }

  async open(name) {
    const found = await this.#s3
      .getObject(this.#object(name), inTime())
      .catch((error) => (error.name === "NoSuchKey" ? null : Promise.reject(error)));
    if (!found) return null;
    // Read whole, so that a phone with poor signal does not keep one of the store's connections.
    const bytes = Buffer.from(await found.Body.transformToByteArray());
    return { stream: Readable.from(bytes), length: bytes.length };
  }

  async remove(name) {
    await this.#s3.deleteObject(this.#object(name), inTime());
  }

  async copy(existingName, name) {
    const CopySource = `${this.#bucket}/${this.#prefix}${existingName}`;
    await this.#s3.copyObject({ ...this.#object(name), CopySource }, inTime());
  }

  /** The store has each copy safe before it answers. */
  finishCopies() {}
}

module.exports = BucketStore;
