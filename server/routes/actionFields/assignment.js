// Requests that give a job to a firm or a worker.

const { z } = require("zod");
const { remark } = require("../defectFields");
const { id, day } = require("../fields");

module.exports = {
  assign: {
    fields: {
      firmId: id.optional(),
      contractorId: id.nullish(),
      usual: z.boolean().optional(),
      targetDate: day.optional(),
      note: remark,
      explainsTarget: z.boolean().optional(),
    },
    bulk: true,
  },
  passOn: { fields: { firmId: id }, bulk: true },
  giveTo: { fields: { contractorId: id.nullable() }, bulk: true },
};
