// The fields that several requests about defects share.

const { z } = require("zod");
const { SEVERITY_LABELS } = require("../../rules/defectTerms");
const { photosProblem } = require("../../rules/inputs");
const { msg } = require("../../rules/language");
const { LIMITS } = require("../../rules/limits");
const { stickerProblem, tidySticker } = require("../../rules/stickers");
const { obeying, id, note, requiredNote } = require("./fields");

const oneOf = (labels) => z.enum(Object.keys(labels));

const keys = z
  .array(id)
  .refine((list) => new Set(list).size === list.length, msg("Each photo can be added only once."));

module.exports = {
  oneOf,
  photos: (phase) => keys.check(obeying(({ length }) => photosProblem(length, phase))),
  optionalPhotos: keys.max(LIMITS.photosPerPhase).optional(),
  sticker: z
    .union([z.string().max(LIMITS.labelLength), z.int().min(0)], "must be text")
    .transform((typed) => tidySticker(String(typed)))
    .check(obeying(stickerProblem))
    .nullish(),
  severity: oneOf(SEVERITY_LABELS).nullish(),
  level: z
    .int()
    .min(LIMITS.lowestLevel)
    .max(LIMITS.highestLevel)
    .refine((value) => value !== 0, "There is no level 0: the first basement is -1."),
  remark: note.optional(),
  explanation: requiredNote.prefault(""),
};
