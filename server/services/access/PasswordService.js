// Password hashes. bcrypt is slow on purpose, so never call these inside a transaction.

const { availableParallelism } = require("node:os");
const bcrypt = require("bcrypt");
const pLimit = require("p-limit");
const { LIMITS } = require("../../../rules/limits");

const COST = 11;
// Compared against when there is no account, so that the reply takes just as long.
const NOBODYS_HASH = `${bcrypt.genSaltSync(COST)}${"0".repeat(31)}`;

// Files, photos and compression share Node's four threads with hashing, and requests need a core.
const inTurn = pLimit(availableParallelism() > 2 ? 2 : 1);

class PasswordService {
  static hash(password) {
    return inTurn(() => bcrypt.hash(password, COST));
  }

  /** `hash` may be missing. bcrypt reads only 72 bytes, so a longer password never matches. */
  static async matches(password, hash) {
    const same = await inTurn(() => bcrypt.compare(password, hash ?? NOBODYS_HASH));
    return same && Buffer.byteLength(password) <= LIMITS.passwordMaxBytes;
  }
}

module.exports = PasswordService;
