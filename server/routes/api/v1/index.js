// The table of every API route. The server, the OpenAPI document and the tests all walk it.

module.exports = [
  // One router a line.
  require("./healthRouter"),
  require("./authRouter"),
  require("./accountRouter"),
  require("./joinRouter"),
  require("./invitesRouter"),
  require("./membershipsRouter"),
  require("./firmsRouter"),
  require("./developmentsRouter"),
  require("./unitsRouter"),
  require("./catalogueRouter"),
  require("./mediaRouter"),
  require("./defectRouter"),
  require("./transitionRouter"),
  require("./jobRouter"),
  require("./privacyRouter"),
  require("./messageRouter"),
  require("./changesRouter"),
  require("./dashboardRouter"),
  require("./usualContractorRouter"),
  require("./visitsRouter"),
  require("./calendarRouter"),
  require("./bookingsRouter"),
  require("./inspectionsRouter"),
  require("./openApiRouter"),
].flatMap((router) => router.routes);
