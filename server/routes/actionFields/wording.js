// Requests that choose the words that the contractor reads.

const { z } = require("zod");
const { LONGEST_CHOICE, MOST_CHOICES } = require("../../services/defects/WordingService");
const { id, note } = require("../fields");

const words = z.array(z.string().trim().min(1).max(LONGEST_CHOICE)).min(1).max(MOST_CHOICES);

module.exports = {
  hideWords: { fields: { words } },
  uncoverWords: { fields: { words } },
  rewordText: { fields: { textId: id, note } },
};
