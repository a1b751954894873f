// The OpenAPI document, built from the same declarations that guard and validate the routes, and
// from replies/. A field that only some roles get has `x-roles`.

const { OpenApiGeneratorV31 } = require("@asteasolutions/zod-to-openapi");
const { z } = require("zod");
const { version, description } = require("../../package.json");
const REPLIES = require("./replies");

const OTHER_BODIES = {
  "text/csv": { type: "string" },
  "multipart/form-data": {
    type: "object",
    properties: { file: { type: "string", contentMediaType: "application/octet-stream" } },
    required: ["file"],
  },
};

const failure = z
  .looseObject({
    error: z.string().describe("A sentence for the user"),
    code: z.string().describe("A name for the failure that programs can rely on"),
  })
  .meta({ id: "Failure" });

function requestBodyOf({ body, consumes }) {
  if (consumes) {
    const types = [consumes].flat().map((type) => [type, { schema: OTHER_BODIES[type] }]);
    return { content: Object.fromEntries(types) };
  }
  return body && { content: { "application/json": { schema: body } } };
}

function successContentOf({ method, path }) {
  const reply = REPLIES[`${method} ${path}`];
  if (!reply) throw new Error(`Describe the reply of ${method} ${path} in server/routes/replies`);
  if (typeof reply === "string") return { [reply]: {} };
  return { "application/json": { schema: reply instanceof z.ZodType ? reply : z.object(reply) } };
}

function describe(route) {
  const { method, path, summary, roles, params, query, status = 200 } = route;
  const isPublic = roles === "public";
  return {
    method,
    path: path.replace(/:(\w+)/g, "{$1}"),
    summary,
    description: isPublic ? "Needs no session." : `For: ${roles.join(", ")}.`,
    tags: [path.split("/")[1]],
    security: isPublic ? [] : [{ accessToken: [] }],
    request: { params, query, body: requestBodyOf(route) },
    responses: {
      [status]: { description: "Success", content: successContentOf(route) },
      default: { description: "Failure", content: { "application/json": { schema: failure } } },
    },
  };
}

module.exports = function openApiDocument(routes) {
  const definitions = [
    {
      type: "component",
      componentType: "securitySchemes",
      name: "accessToken",
      component: { type: "http", scheme: "bearer" },
    },
    ...routes.map((route) => ({ type: "route", route: describe(route) })),
  ];
  return new OpenApiGeneratorV31(definitions).generateDocument({
    openapi: "3.1.0",
    info: { title: "Handover", version, description },
    servers: [{ url: "/api/v1" }],
  });
};
