// Requests that give a job to a contractor.

const { z } = require("zod");
const { remark } = require("../defectFields");
const { id, day } = require("../fields");

module.exports = {
  assign: {
    fields: {
      contractorId: id.optional(),
      usual: z.boolean().optional(),
      targetDate: day.optional(),
      note: remark,
    },
    bulk: true,
  },
};
