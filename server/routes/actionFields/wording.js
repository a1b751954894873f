// Requests that choose the words that the contractor reads.

const { z } = require("zod");
const { id, note } = require("../fields");

const words = z.array(z.string().trim().min(1).max(200)).min(1).max(500);

module.exports = {
  hideWords: { fields: { words } },
  uncoverWords: { fields: { words } },
  rewordText: { fields: { textId: id, note } },
};
