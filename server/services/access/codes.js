// The random codes in links and refresh tokens. Only their hashes are stored.

const { createHash, randomBytes } = require("node:crypto");

/** 160 random bits, as hex so that no mail or chat app takes a link's end for punctuation. */
const newCode = () => randomBytes(20).toString("hex");

const hashOf = (code) => createHash("sha256").update(code).digest("hex");

module.exports = { newCode, hashOf };
