// Limits on guessing, counted in the database so that every process shares them. A whole estate can
// be behind one address, so what honest people do there is allowed for each person that we know of.

const { ipKeyGenerator } = require("express-rate-limit");
const { plural } = require("../../../rules/language");
const db = require("../../database");
const { tooManyTries } = require("../../errors");
const { hashOf } = require("./codes");
const { WAITING } = require("./inviteRows");

const WINDOW = "15 minutes";
const GUESS_REFUSALS = ["wrongCredential", "wrongPassword"];

const counter = (kind, allowance) => (subject) => ({
  key: hashOf(`${kind}:${subject}`),
  ...allowance,
});
const byAddress =
  (kind, allowance) =>
  (address = "") =>
    counter(kind, allowance)(ipKeyGenerator(address));

const COUNTERS = {
  passwordsFor: counter("password", { limit: 10 }),
  signInsFrom: byAddress("signIn", { limit: 100, perPerson: 3 }),
  unknownLinksFrom: byAddress("link", { limit: 100 }),
  resetsFor: counter("reset", { limit: 3 }),
  resetsFrom: byAddress("resetAddress", { limit: 100, perPerson: 1 }),
  challengesFrom: byAddress("challenge", { limit: 1000, perPerson: 3 }),
};

const SECONDS_LEFT = "extract(epoch FROM expires_at - now())::float AS seconds_left";

async function refuseIfOver({ limit, perPerson }, { tries, secondsLeft }) {
  if (tries <= limit) return;
  if (perPerson) {
    const { people } = await db.row(
      `SELECT ((SELECT count(*) FROM users)
         + (SELECT count(*) FROM invites i WHERE ${WAITING}))::int AS people`,
    );
    if (tries <= limit + perPerson * people) return;
  }
  const minutes = Math.max(Math.ceil(secondsLeft / 60), 1);
  throw tooManyTries(
    plural(
      minutes,
      "Too many tries. Wait {count} minute, then try again.",
      "Too many tries. Wait {count} minutes, then try again.",
    ),
  );
}

async function refuseIfSpent(counters) {
  for (const counted of counters) {
    const next = await db.row(
      `SELECT tries + 1 AS tries, ${SECONDS_LEFT} FROM try_counts
       WHERE key_hash = $key AND expires_at > now()`,
      { key: counted.key },
    );
    if (next) await refuseIfOver(counted, next);
  }
}

class TryLimitService {
  /** Counts one try on each counter, and refuses if that is over a limit. */
  static async spend(counters) {
    for (const counted of counters) {
      const count = await db.row(
        `INSERT INTO try_counts AS old VALUES ($key, 1, now() + interval '${WINDOW}')
         ON CONFLICT (key_hash) DO UPDATE SET
           tries = CASE WHEN old.expires_at > now() THEN old.tries + 1 ELSE 1 END,
           expires_at = CASE WHEN old.expires_at > now() THEN old.expires_at
             ELSE excluded.expires_at END
         RETURNING tries, ${SECONDS_LEFT}`,
        { key: counted.key },
      );
      await refuseIfOver(counted, count);
    }
  }

  /** Runs `check` and counts its failures. For a secret beyond guessing, so the right one passes. */
  static countFailures(counters, check) {
    return check().catch(async (error) => {
      if (GUESS_REFUSALS.includes(error.code)) await TryLimitService.spend(counters);
      throw error;
    });
  }

  /**
   * The same for a password, where past a limit the right one is refused too. The limits are read
   * again afterwards, so that guesses sent all at once learn no more than guesses sent in turn.
   */
  static async guard(counters, check) {
    await refuseIfSpent(counters);
    const result = await TryLimitService.countFailures(counters, check);
    await refuseIfSpent(counters);
    return result;
  }

  /** Starts a counter again from nothing. */
  static async forgive({ key }) {
    await db.rows("DELETE FROM try_counts WHERE key_hash = $key", { key });
  }
}

module.exports = { TryLimitService, COUNTERS };
