// One log line a request. It names the route's pattern, since a URL can hold a code or a search.
// A route that sets `res.locals.routine` is called too often for its successes to be worth a line.

const logger = require("../config/logger");

module.exports = function logRequests(req, res, next) {
  const began = performance.now();
  res.on("finish", () =>
    logger[res.locals.routine && res.statusCode === 200 ? "debug" : "info"]({
      method: req.method,
      route: req.route?.path,
      status: res.statusCode,
      ms: Math.round(performance.now() - began),
      userId: req.caller?.id,
    }),
  );
  next();
};
