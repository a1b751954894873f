// One log line a request. It names the route's pattern, since a URL can hold a code or a search.

const logger = require("../config/logger");

module.exports = function logRequests(req, res, next) {
  const began = performance.now();
  res.on("finish", () =>
    logger.info({
      method: req.method,
      route: req.route?.path,
      status: res.statusCode,
      ms: Math.round(performance.now() - began),
      userId: req.caller?.id,
    }),
  );
  next();
};
