// Requests with one field wrong, made from a route's own schema.

const fc = require("fast-check");
const { z } = require("zod");

const cursorOf = (value) => Buffer.from(JSON.stringify(value)).toString("base64url");
const NO_SUCH_ID = "00000000-0000-4000-8000-000000000000";

const BAD_VALUES = [
  ...[undefined, null, true, 0, -1, 1.5, 2 ** 31, -(2 ** 31) - 1, 2 ** 53 - 1, 1e308],
  ...[[], [null], [[]], [NO_SUCH_ID], ["\0"], {}, { toString: 1 }, JSON.parse('{"__proto__":1}')],
  ...[
    "",
    " ",
    "\0",
    "a\0b",
    "\ud800",
    "😀",
    "İß",
    "%_\\",
    "'; --",
    "$id $1",
    "(?[*",
    "x".repeat(5000),
  ],
  ...["constructor", "__proto__", "NaN", "9".repeat(30), "2147483648", "#99999999999", "1e9"],
  ...[NO_SUCH_ID, NO_SUCH_ID.slice(1), "2027-02-30", "0000-01-01", "2099-12-31", "24:00"],
  ...["2027-01-01T00:00:00+23:59", "9999-12-31T23:59:59Z"],
  ...[
    null,
    [],
    ["\0"],
    [1e99, 1e99],
    ["x", NO_SUCH_ID],
    ["2027-02-30", 1],
    ["0000-01-01", 2 ** 40],
  ].map(cursorOf),
  ...fc.sample(fc.jsonValue({ maxDepth: 2 }), { seed: 2027, numRuns: 8 }),
];

const BY_FORMAT = {
  date: "2098-03-03",
  "date-time": "2098-03-03T10:00:00+08:00",
  uuid: NO_SUCH_ID,
};

/** A value that fits a JSON schema. `known(name)` gives those that must match real rows. */
function sampleOf(schema, known, name) {
  const value = known(name);
  if (value !== undefined) return value;
  const [first] = schema.anyOf ?? schema.oneOf ?? [];
  if (first) return sampleOf(first, known, name);
  if ("const" in schema) return schema.const;
  if (schema.enum) return schema.enum[0];
  switch ([schema.type].flat()[0]) {
    case "object":
      return Object.fromEntries(
        Object.entries(schema.properties ?? {})
          .filter(([field]) => schema.required?.includes(field) || known(field) !== undefined)
          .map(([field, inner]) => [field, sampleOf(inner, known, field)]),
      );
    case "array":
      return [sampleOf(schema.items, known)];
    case "boolean":
      return true;
    case "integer":
    case "number":
      return 1;
    default:
      return BY_FORMAT[schema.format] ?? "Sample words";
  }
}

/** The path of every field of a JSON schema, nested ones too. */
function fieldsOf(schema) {
  const inner = schema.items ? { 0: schema.items } : (schema.properties ?? {});
  return Object.entries(inner).flatMap(([field, each]) => [
    [field],
    ...fieldsOf(each).map((rest) => [field, ...rest]),
  ]);
}

/** A zod schema's JSON schema, or one for each of its alternatives. */
function shapesOf(schema) {
  const json = z.toJSONSchema(schema, { io: "input", unrepresentable: "any" });
  return json.oneOf ?? json.anyOf ?? [json];
}

/** A copy of `whole` with `value` at the path. */
function withValue(whole, [field, ...rest], value) {
  if (field === undefined) return value;
  const copy = Array.isArray(whole) ? [...whole] : { ...whole };
  return Object.assign(copy, { [field]: withValue(whole?.[field], rest, value) });
}

module.exports = { BAD_VALUES, sampleOf, fieldsOf, shapesOf, withValue };
