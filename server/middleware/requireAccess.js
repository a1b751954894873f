// For a route that names no development: refuses an account whose memberships have all ended.

const { accessEnded } = require("../errors");

module.exports = function requireAccess(req, res, next) {
  if (req.caller.memberships.length === 0) throw accessEnded();
  next();
};
