// Limits on guessing, counted in the database so that every process shares them. A whole handover
// office has one address, so an address is allowed far more than an account.

const { ipKeyGenerator } = require("express-rate-limit");
const { countOf } = require("../../../rules/wording");
const db = require("../../database");
const { tooManyTries } = require("../../errors");
const { hashOf } = require("./codes");

const WINDOW = "15 minutes";
const GUESS_REFUSALS = ["wrongCredential", "wrongPassword", "inviteInvalid", "resetInvalid"];

const counter = (kind, limit) => (subject) => ({ key: hashOf(`${kind}:${subject}`), limit });
const byAddress =
  (kind, limit) =>
  (address = "") =>
    counter(kind, limit)(ipKeyGenerator(address));

const COUNTERS = {
  passwordsFor: counter("password", 10),
  signInsFrom: byAddress("signIn", 100),
  deadLinksFrom: byAddress("link", 100),
  resetsFor: counter("reset", 3),
  resetsFrom: byAddress("resetAddress", 100),
  challengesFrom: byAddress("challenge", 1000),
};

const SECONDS_LEFT = "extract(epoch FROM expires_at - now())::float AS seconds_left";

function refusal({ secondsLeft }) {
  const wait = countOf(Math.max(Math.ceil(secondsLeft / 60), 1), "minute");
  return tooManyTries(`Too many tries. Wait ${wait}, then try again.`);
}

async function refuseIfSpent(counters) {
  for (const counted of counters) {
    const spent = await db.row(
      `SELECT ${SECONDS_LEFT} FROM try_counts
       WHERE key_hash = $key AND tries >= $limit AND expires_at > now()`,
      counted,
    );
    if (spent) throw refusal(spent);
  }
}

class TryLimitService {
  /** Counts one try on each counter, and refuses if that is over a limit. */
  static async spend(counters) {
    for (const { key, limit } of counters) {
      const count = await db.row(
        `INSERT INTO try_counts AS old VALUES ($key, 1, now() + interval '${WINDOW}')
         ON CONFLICT (key_hash) DO UPDATE SET
           tries = CASE WHEN old.expires_at > now() THEN old.tries + 1 ELSE 1 END,
           expires_at = CASE WHEN old.expires_at > now() THEN old.expires_at
             ELSE excluded.expires_at END
         RETURNING tries, ${SECONDS_LEFT}`,
        { key },
      );
      if (count.tries > limit) throw refusal(count);
    }
  }

  /**
   * Runs `check`, which tests a secret, and counts only its failures. The limits are read again
   * afterwards, so that guesses sent all at once learn no more than guesses sent in turn.
   */
  static async guard(counters, check) {
    await refuseIfSpent(counters);
    const result = await check().catch(async (error) => {
      if (GUESS_REFUSALS.includes(error.code)) await TryLimitService.spend(counters);
      throw error;
    });
    await refuseIfSpent(counters);
    return result;
  }

  /** Starts a counter again from nothing. */
  static async forgive({ key }) {
    await db.rows("DELETE FROM try_counts WHERE key_hash = $key", { key });
  }
}

module.exports = { TryLimitService, COUNTERS };
