// Makes a request take effect once, however often a phone with poor signal sends it.

const { t } = require("../../rules/language");
const db = require(".");
const { conflict } = require("../errors");

/**
 * Runs `work` in a transaction with the request's receipt, unless the receipt is there already.
 * A repeat that arrives while the first is under way waits for it.
 *
 * @param fingerprint what the request is about, to catch an id used for two different requests
 * @returns what `work` returned the first time
 */
module.exports = function once(caller, requestId, fingerprint, work) {
  return db.transaction(async () => {
    if (!requestId) return work();
    const bind = { actorId: caller.id, requestId, fingerprint };
    const receipt = "actor_id = $actorId AND request_id = $requestId";
    const isFirst = await db.row(
      `INSERT INTO receipts VALUES ($actorId, $requestId, $fingerprint)
       ON CONFLICT DO NOTHING RETURNING true`,
      bind,
    );
    if (!isFirst) {
      const earlier = await db.row(
        `SELECT fingerprint, outcome, outcome_dropped FROM receipts WHERE ${receipt}`,
        bind,
      );
      if (earlier.fingerprint !== fingerprint) {
        throw conflict("requestIdReused", "That id was used for another request. Send a new one.");
      }
      if (earlier.outcomeDropped)
        throw conflict("alreadyDone", t("This was done some months ago."));
      return earlier.outcome;
    }
    const outcome = await work();
    if (outcome) {
      await db.rows(`UPDATE receipts SET outcome = $outcome WHERE ${receipt}`, {
        ...bind,
        outcome: JSON.stringify(outcome),
      });
    }
    return outcome;
  });
};
