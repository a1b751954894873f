// Requests that change what a contractor is shown of a photo.

const { z } = require("zod");
const { LIMITS } = require("../../../rules/limits");
const { id } = require("../fields");

const [position, side] = [z.number().min(0).lt(1), z.number().positive().max(1)];
const box = z.object({ x: position, y: position, width: side, height: side });
const some = (schema) => z.array(schema).min(1).max(LIMITS.coversPerPhoto);

module.exports = {
  coverPhoto: { fields: { storageKey: id, boxes: some(box) } },
  uncoverPhoto: { fields: { storageKey: id, coverIds: some(z.string().regex(/^[\w.-]{1,40}$/)) } },
  withholdPhoto: { fields: { storageKey: id, withheld: z.boolean() } },
};
