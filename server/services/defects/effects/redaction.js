// Stores what people have decided that the contractor is shown.

const DefectPhotos = require("../DefectPhotos");
const { maskedCopy } = require("../maskedCopy");

module.exports = {
  reword: {
    follow: async ({ after }, { lookups }) => ({
      copies: maskedCopy(after, await lookups.masker(after)),
    }),
  },

  withholdPhoto: {
    follow: ({ after, facts: { storageKey, withheld } }) => ({
      detail: { storageKey, withheld },
      write: () => DefectPhotos.setWithheld(after.id, storageKey, withheld),
    }),
  },
};
