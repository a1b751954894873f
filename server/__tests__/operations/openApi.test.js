// The OpenAPI document, and the headers that every reply carries.

const routes = require("../../routes/api/v1");
const { useServer, api, request } = require("../support/server");

useServer({ PUBLIC_URL: "https://handover.example.com" });

test("the document describes every route, with its access and its path's parameters", async () => {
  const { paths } = (await api().get("/openapi.json").expect(200)).body;
  for (const { method, path, roles, summary } of routes) {
    const operation = paths[path.replace(/:(\w+)/g, "{$1}")][method];
    expect(operation.summary).toBe(summary);
    expect(operation.security).toHaveLength(roles === "public" ? 0 : 1);
    const inPath = (operation.parameters ?? []).filter((parameter) => parameter.in === "path");
    expect(inPath.map(({ name }) => `:${name}`)).toEqual(path.match(/:\w+/g) ?? []);
  }
});

test("its bodies and limits are the routes' own", async () => {
  const { paths } = (await api().get("/openapi.json")).body;
  const limit = paths["/defects"].get.parameters.find(({ name }) => name === "limit");
  expect(limit.schema).toMatchObject({ maximum: 200, default: 50 });
  const [inUnit] = paths["/defects"].post.requestBody.content["application/json"].schema.oneOf;
  expect(inUnit.required).toEqual(expect.arrayContaining(["id", "unitId"]));
  expect(paths["/media"].post.requestBody.content).toHaveProperty(["multipart/form-data"]);
  expect(paths["/units/import"].post.requestBody.content).toHaveProperty(["text/csv"]);
});

test.each(["/", "/api/v1/health", "/api/v1/defects", "/nothing.js"])(
  "%s carries the security headers",
  async (address) => {
    const { headers } = await request().get(address).set("Origin", "https://other.example");
    expect(headers).toMatchObject({
      "content-security-policy": expect.stringContaining("script-src 'self';"),
      "strict-transport-security": expect.stringContaining("max-age="),
      "x-content-type-options": "nosniff",
      "x-frame-options": "SAMEORIGIN",
      "referrer-policy": "no-referrer",
    });
    expect(headers).not.toHaveProperty("x-powered-by");
    expect(headers).not.toHaveProperty("access-control-allow-origin");
  },
);
