// Each route's success body, by "method /path": its fields, a whole zod schema, or a file's media
// type. Only the OpenAPI document reads these, so they cost a request nothing.

const { z } = require("zod");

module.exports = {
  "get /health": { status: z.literal("ok") },
  "get /openapi.json": z.looseObject({ openapi: z.string() }),
  ...require("./bookings"),
  ...require("./cases"),
  ...require("./figures"),
  ...require("./people"),
  ...require("./setup"),
};
