// Makes requests that carry a password wait their turn before they touch the database, so that a
// crowd signing in holds up nobody who is already in.

const pLimit = require("p-limit");
const { t } = require("../../rules/language");
const { Refusal } = require("../errors");
const { inLanguageOf } = require("../language");

const AT_ONCE = 6;
/** Well inside the time that the app waits for a reply. */
const LONGEST_WAIT_MS = 5000;
const RETRY_AFTER_SECONDS = 1;

const busy = () =>
  new Refusal(503, "busy", t("Many people are signing in just now. Try again in a moment."));

const inTurn = pLimit(AT_ONCE);

/** Wraps a route's handler. Whoever waits too long is told so, and nothing is done or counted. */
const inPasswordLine = (handler) => (input, res) => {
  if (!(input.body.credential ?? input.body).password) return handler(input, res);
  return new Promise((resolve, reject) => {
    let wasTold = false;
    const giveUp = setTimeout(() => {
      wasTold = true;
      res.set("Retry-After", RETRY_AFTER_SECONDS);
      reject(busy());
    }, LONGEST_WAIT_MS);
    inTurn(() => {
      clearTimeout(giveUp);
      // A turn begins as the one before it ends, and would take that request's language.
      return wasTold || inLanguageOf(input.req, () => handler(input, res)).then(resolve, reject);
    });
  });
};

module.exports = inPasswordLine;
