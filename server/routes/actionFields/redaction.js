// Requests that change what the contractor is shown.

const { z } = require("zod");
const { id, note } = require("../fields");

module.exports = {
  reword: { fields: { note } },
  withholdPhoto: { fields: { storageKey: id, withheld: z.boolean() } },
};
