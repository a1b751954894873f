// The embedded database's upkeep by day.

const { light } = require("../../database/embedded/upkeep");

module.exports = { name: "embeddedUpkeep", schedule: "*/5 * * * *", run: light };
