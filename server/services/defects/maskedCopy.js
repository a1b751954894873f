// The copy of a defect's wording that contractors read. Every typed field goes through the masker.

const MASKED_FIELDS = [
  "maskedCommonArea",
  "maskedRoom",
  "maskedCategory",
  "maskedItem",
  "maskedNote",
  "maskedSticker",
];

const maskedCopy = (defect, masker) => ({
  maskedCommonArea: masker.mask(defect.commonArea ?? null),
  maskedRoom: masker.mask(defect.room ?? null),
  maskedCategory: masker.mask(defect.category),
  maskedItem: masker.mask(defect.item),
  maskedNote: masker.mask(defect.contractorNote ?? defect.locationNote),
  maskedSticker: masker.maskSticker(defect.sticker, defect.contractorNote ?? defect.locationNote),
});

module.exports = { MASKED_FIELDS, maskedCopy };
