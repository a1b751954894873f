// Records what the server answers, and holds a reply against the OpenAPI document.

const channels = require("node:diagnostics_channel");
const express = require("express");
const { z } = require("zod");

/** From now until `stop`, `replies` gains `{ method, path, role, status, type, body }` for each success. */
function recordReplies() {
  const replies = [];
  const bodies = new WeakMap();
  const { json } = express.response;
  const spy = jest.spyOn(express.response, "json").mockImplementation(function (body) {
    bodies.set(this, JSON.parse(JSON.stringify(body)));
    return json.call(this, body);
  });
  function record({ request, response }) {
    if (response.statusCode >= 300) return;
    replies.push({
      method: request.method.toLowerCase(),
      path: request.route.path,
      role: request.caller?.role ?? "public",
      status: response.statusCode,
      type: response.getHeader("content-type").split(";")[0],
      body: bodies.get(response),
    });
  }
  channels.subscribe("http.server.response.finish", record);
  function stop() {
    channels.unsubscribe("http.server.response.finish", record);
    spy.mockRestore();
  }
  return { replies, stop };
}

/**
 * A published schema as one role gets it. The document leaves room for fields to be added; this
 * allows only those that it names, and requires those that it promises to the role.
 */
function exactly({ $ref, ...own }, reader, components) {
  const schema = { ...($ref && components[$ref.split("/").at(-1)]), ...own };
  const role = schema["x-read-as"] ?? reader;
  const isForRole = (part) => part["x-roles"]?.includes(role) ?? true;
  const within = (part) => exactly(part, role, components);
  if (schema.items) schema.items = within(schema.items);
  for (const key of ["anyOf", "oneOf", "allOf"].filter((each) => schema[each])) {
    schema[key] = schema[key].filter(isForRole).map(within);
  }
  if (!schema.properties) return schema;

  const fields = Object.entries(schema.properties).filter(([, field]) => isForRole(field));
  const promised = fields.filter(([, field]) => field["x-roles"]).map(([name]) => name);
  return {
    additionalProperties: false,
    ...schema,
    properties: Object.fromEntries(fields.map(([name, field]) => [name, within(field)])),
    required: [...(schema.required ?? []), ...promised],
  };
}

/** Every way in which a reply differs from what the document says of it. */
function departuresFrom({ paths, components }, { method, path, role, status, type, body }) {
  const where = `${method} ${path} for ${role}`;
  const operation = paths[path.replace(/:(\w+)/g, "{$1}")][method];
  const described = operation.responses[status]?.content?.[type];
  if (!described) return [`${where}: ${status} ${type} is not described`];
  if (type !== "application/json") return [];

  const schema = exactly(described.schema, body.user?.role ?? role, components.schemas);
  const { error } = z.fromJSONSchema(schema).safeParse(body);
  const firstChoice = (issue) =>
    issue.errors?.[0]
      ?.map((inner) => ({ ...inner, path: [...issue.path, ...inner.path] }))
      .flatMap(firstChoice) ?? [issue];
  const fieldOf = (issue) => issue.path.filter((step) => typeof step === "string").join(".");
  return (error?.issues ?? [])
    .flatMap(firstChoice)
    .map((issue) => `${where}: ${fieldOf(issue)}: ${issue.message}`);
}

module.exports = { recordReplies, departuresFrom };
