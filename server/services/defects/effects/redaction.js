// Stores what people have decided that the contractor is shown.

const { maskedCopy } = require("../maskedCopy");

module.exports = {
  reword: {
    follow: async ({ after }, { lookups }) => ({
      copies: maskedCopy(after, await lookups.masker(after)),
    }),
  },
};
