// The fields that many success bodies share.

const { z } = require("zod");

const text = z.string();
const id = z.uuid();
const list = (item) => z.array(item);

/** A shape that the document holds once, and refers to by name. */
const named = (name, description, fields) => z.object(fields).meta({ id: name, description });

const mapFields = (fields, change) =>
  Object.fromEntries(Object.entries(fields).map(([name, field]) => [name, change(field)]));

/** Fields that are always there, and null when they have no value. */
const orNull = (fields) => mapFields(fields, (field) => z.union([field, z.null()]));

/** Fields that are left out when they do not apply. */
const sometimes = (fields) => mapFields(fields, (field) => field.optional());

/** Fields that these roles always get, and other roles never. */
const onlyFor = (roles, fields) =>
  mapFields(fields, (field) =>
    field.optional().meta({ "x-roles": roles, description: `Only for: ${roles.join(", ")}` }),
  );

module.exports = {
  text,
  id,
  list,
  named,
  orNull,
  sometimes,
  onlyFor,
  object: z.object,
  int: z.int(),
  flag: z.boolean(),
  day: z.iso.date(),
  instant: z.iso.datetime({ offset: true }),
  role: z.enum(["owner", "staff", "contractor"]),
  oneOf: (labels) => z.enum(Array.isArray(labels) ? labels : Object.keys(labels)),
  countsOf: (names) => Object.fromEntries(names.map((name) => [name, z.int()])),
  links: { url: text, thumbnailUrl: text },
  paged: orNull({ nextCursor: text }),
  NOTHING: {},
  CSV: "text/csv",
};
