// Photo stores for tests, in the bucket that scripts/withBucket.js provides.

const { randomUUID } = require("node:crypto");

const { TEST_MEDIA_URL, TEST_MEDIA_KEY, TEST_MEDIA_SECRET } = process.env;
const HAS_BUCKET = Boolean(TEST_MEDIA_URL);

/** The settings of an empty store in the bucket. With no bucket there are none: it is a folder. */
function emptyStore() {
  if (!HAS_BUCKET) return {};
  return {
    MEDIA_URL: TEST_MEDIA_URL.replace("?", `/${randomUUID()}?`),
    AWS_ACCESS_KEY_ID: TEST_MEDIA_KEY,
    AWS_SECRET_ACCESS_KEY: TEST_MEDIA_SECRET,
  };
}

module.exports = { HAS_BUCKET, emptyStore };
