// The fields that say exactly where: a pin on a plan, and marks on photos.

const { z } = require("zod");
const { LIMITS } = require("../../rules/limits");
const { id } = require("./fields");

const fraction = z.number().min(0).max(1);
const point = { x: fraction, y: fraction };

const mark = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("ring"), ...point }),
  z.object({ kind: z.literal("arrow"), ...point, from: z.object(point) }),
]);

module.exports = {
  pinFields: { pin: z.object(point).nullish(), planKey: id.nullish() },
  /** By the key of a photo in the same request's `photoKeys`. */
  photoMarks: z.record(id, z.array(mark).max(LIMITS.marksPerPhoto)).optional(),
};
