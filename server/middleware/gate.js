// The one access gate: turns the bearer token into a caller and checks the route's roles.

const { forbidden } = require("../errors");
const SessionService = require("../services/access/SessionService");
const ChangeFeed = require("../services/changes/ChangeFeed");

const callerNow = (sessionId) => ChangeFeed.current.callers.ofSession(sessionId);

/**
 * `roles` is a list of roles, or "public" for a route that needs no session. `callerOf` gives a
 * session's caller, or refuses one that has ended.
 */
module.exports = function gate(roles, callerOf = callerNow) {
  return async (req, res, next) => {
    if (roles !== "public") {
      const token = /^Bearer (.+)$/i.exec(req.get("authorization"))?.[1];
      req.caller = await callerOf(SessionService.idIn(token));
      if (!roles.includes(req.caller.role)) throw forbidden();
    }
    next();
  };
};
