// The one access gate: turns the bearer token into a caller and checks the route's roles.

const { forbidden } = require("../errors");
const SessionService = require("../services/SessionService");

/** `roles` is a list of roles, or "public" for a route that needs no session. */
module.exports = function gate(roles) {
  return async (req, res, next) => {
    if (roles !== "public") {
      const token = /^Bearer (.+)$/i.exec(req.get("authorization"))?.[1];
      req.caller = await SessionService.identify(token);
      if (!roles.includes(req.caller.role)) throw forbidden();
    }
    next();
  };
};
