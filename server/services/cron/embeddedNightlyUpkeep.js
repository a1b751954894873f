// The part of the embedded database's upkeep that holds requests for a second or more.

const { thorough } = require("../../database/embedded/upkeep");

module.exports = { name: "embeddedNightlyUpkeep", schedule: "0 4 * * *", run: thorough };
