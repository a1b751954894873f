// Correcting what was lodged.

const { isAsLodged, mergedPhotos, photosIn } = require("../photos");
const { STATUSES, only } = require("./terms");

const ITEM = ["catalogueItemId", "room", "category", "item"];
const IN_A_UNIT = ["locationNote", "sticker", "severity", "pin", "plan", ...ITEM];
const ON_COMMON_PROPERTY = ["locationNote", "sticker", "block", "commonArea", "level"];

/** The names of the fields that a correction changes. */
const correctedFields = (defect, facts) =>
  (defect.isCommon ? ON_COMMON_PROPERTY : IN_A_UNIT).filter(
    (field) => facts[field] !== undefined && facts[field] !== defect[field],
  );

/** `photos` with `wanted`, some kept and some new, in place of those that it was lodged with. */
function withLodged(photos, wanted, seenKeys) {
  const lodged = mergedPhotos(photos.filter(isAsLodged), wanted, seenKeys);
  function kept({ storageKey, marks }) {
    const photo = storageKey && photos.find((each) => each.storageKey === storageKey);
    return photo && marks ? { ...photo, marks } : photo;
  }
  return [
    ...photosIn("before", 1, lodged).map((photo) => kept(photo) || photo),
    ...photos.filter((photo) => !isAsLodged(photo)),
  ];
}

module.exports = {
  correct: {
    by: only("owner", "staff"),
    from: STATUSES,
    fromFor: { owner: ["lodged"] },
    change(defect, facts) {
      const fields = correctedFields(defect, facts);
      const corrected = Object.fromEntries(fields.map((field) => [field, facts[field]]));
      // Staff's rewording was of the old note.
      const isOutdated = defect.contractorNote && fields.includes("locationNote");
      return isOutdated ? { ...corrected, contractorNote: null } : corrected;
    },
    related: (defect, { photos, seenPhotoKeys }) => ({
      photos: photos && withLodged(defect.photos, photos, seenPhotoKeys),
    }),
  },
};
