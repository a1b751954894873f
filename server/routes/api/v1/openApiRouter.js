// Serves the description of this API.

const { guardedRouter } = require("../../guardedRouter");

const router = guardedRouter();
let document;

router.get("/openapi.json", { summary: "Get this document", roles: "public" }, () => {
  // Loaded here, so that a server on which nobody asks never holds the replies' shapes. The table of
  // routes holds this one, so it is whole only once every router has loaded.
  document ??= require("../../openApi")(require("."));
  return document;
});

module.exports = router;
