// Firebase's native code fails to start without its config files, so it is linked only with them.

const crashReports = require("./crashReports.config");

const UNLINKED = { platforms: { ios: null, android: null } };

module.exports = {
  dependencies: crashReports.enabled
    ? {}
    : Object.fromEntries(crashReports.packages.map((name) => [name, UNLINKED])),
};
