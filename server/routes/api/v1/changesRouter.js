// The changes feed.

const { z } = require("zod");
const ChangeFeed = require("../../../services/changes/ChangeFeed");
const { EVERY_ROLE, guardedRouter } = require("../../guardedRouter");

// Under the 30 seconds after which many proxies give up on a quiet request.
const LONGEST_WAIT = 25;

const router = guardedRouter();

router.get(
  "/changes",
  {
    summary: "Wait for a change to anything that you may see",
    roles: EVERY_ROLE,
    callerOf: (sessionId) => ChangeFeed.current.callers.asLogged(sessionId),
    query: z.object({
      cursor: z.string().max(8000).optional(),
      wait: z.coerce.number().int().min(0).max(LONGEST_WAIT).default(LONGEST_WAIT),
      slots: z.stringbool().optional(),
    }),
  },
  ({ caller, query }, res) => {
    res.locals.routine = true;
    return ChangeFeed.current.poll(caller, query, res);
  },
);

module.exports = router;
