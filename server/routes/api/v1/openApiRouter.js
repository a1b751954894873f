// Serves the description of this API.

const { guardedRouter } = require("../../guardedRouter");
const openApiDocument = require("../../openApi");

const router = guardedRouter();
let document;

router.get("/openapi.json", { summary: "Get this document", roles: "public" }, () => {
  // The table of routes holds this one, so it is whole only once every router has loaded.
  document ??= openApiDocument(require("."));
  return document;
});

module.exports = router;
