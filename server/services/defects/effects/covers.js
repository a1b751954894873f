// Stores what people have decided that a contractor is shown of a photo.

const { randomUUID } = require("node:crypto");
const { coversAfter } = require("../../../../rules/covers");
const { t } = require("../../../../rules/language");
const { forbidden } = require("../../../errors");
const CoverService = require("../../covers/CoverService");
const flagHidden = require("../../covers/flagHidden");

const lookUp = async (defect, { storageKey, requestId = randomUUID() }) => ({
  requestId,
  photo: await CoverService.lockPhotoOf(defect.id, storageKey),
});

const thenFlag = (defect, write) => () => write().then(() => flagHidden(defect.id));

function follow({ after, facts }) {
  const { storageKey, covers: before } = facts.photo;
  const covers = coversAfter(facts.photo, facts);
  const without = (these, those) => these.filter((cover) => !those.includes(cover));
  return {
    detail: { storageKey, covers: [...without(covers, before), ...without(before, covers)] },
    write: thenFlag(after, () => CoverService.setCovers(storageKey, covers)),
  };
}

module.exports = {
  coverPhoto: { lookUp, follow },
  uncoverPhoto: { lookUp, follow },

  withholdPhoto: {
    lookUp(defect, facts) {
      if (facts.withheld || facts.role === "staff") return lookUp(defect, facts);
      throw forbidden(t("Only staff can release a photo to the contractor."));
    },
    follow: ({ after, facts: { photo, withheld } }) => ({
      detail: { storageKey: photo.storageKey, withheld },
      write: thenFlag(after, () => CoverService.setWithheld(photo.storageKey, withheld)),
    }),
  },
};
