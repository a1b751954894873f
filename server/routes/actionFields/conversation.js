// Requests that write on a case, or dispute its closure.

const { z } = require("zod");
const { READY_COMMENTS } = require("../../../rules/readyComments");
const { explanation, oneOf, optionalPhotos, remark } = require("../defectFields");

module.exports = {
  comment: {
    fields: {
      to: z.enum(["staff", "owner", "contractor"]),
      note: remark,
      ready: oneOf(READY_COMMENTS).optional(),
      question: z.boolean().optional(),
      photoKeys: optionalPhotos,
    },
  },
  dispute: { fields: { note: explanation, photoKeys: optionalPhotos } },
  uphold: { fields: { note: explanation }, bulk: true },
};
