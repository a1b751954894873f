// Requests that record an owner's notice, or take it off.

const { z } = require("zod");
const { MOST_NOTICE_CENTS } = require("../../../rules/clocks");
const { remark } = require("../defectFields");
const { day, requiredNote } = require("../fields");

module.exports = {
  recordNotice: {
    fields: { noticeOn: day, noticeCents: z.int().min(1).max(MOST_NOTICE_CENTS), note: remark },
  },
  removeNotice: { fields: { note: requiredNote } },
};
