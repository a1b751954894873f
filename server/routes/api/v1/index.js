// The table of every API route. The server, the OpenAPI document and the tests all walk it.

module.exports = [
  // One router a line.
  require("./healthRouter"),
  require("./calendarRouter"),
  require("./bookingsRouter"),
].flatMap((router) => router.routes);
