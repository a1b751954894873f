// A correction: the catalogue's wording, a record of what stood before, and a new masked copy.

const { photosProblem } = require("../../../../rules/inputs");
const { t } = require("../../../../rules/language");
const { mergedPhotos } = require("../../../../rules/photos");
const { invalid } = require("../../../errors");
const PlanService = require("../../plans/PlanService");
const { requirePlace } = require("../commonPlaces");
const DefectPhotos = require("../DefectPhotos");
const { requireDescription } = require("../describeDefect");
const { maskedCopy } = require("../maskedCopy");

const asPhotos = (keys) => keys.map((storageKey) => ({ storageKey }));

async function keysAfter(defectId, earlierKeys, { photoKeys, seenPhotoKeys }) {
  // A buyer knows the seller's photos only by their copies.
  const own = await DefectPhotos.ownKeys(defectId);
  const [wanted, seen] = [photoKeys.map(own), seenPhotoKeys?.map(own)];
  const photos = mergedPhotos(asPhotos(earlierKeys), asPhotos(wanted), seen);
  const problem = photosProblem(photos.length, "before");
  if (problem)
    throw invalid(t("Someone else has changed this case's photos. {problem}", { problem }));
  return photos.map(({ storageKey }) => storageKey);
}

module.exports = {
  correct: {
    async lookUp(defect, facts, { lookups }) {
      if (defect.isCommon && facts.inBulk) {
        throw invalid("Common property has no item or severity to change.", {
          code: "commonProperty",
        });
      }
      // The same item keeps the wording that it was lodged with, whatever the catalogue says now.
      const isSameItem = facts.catalogueItemId
        ? facts.catalogueItemId === defect.catalogueItemId
        : !facts.room;
      const { catalogueItemId, room, category, item } =
        isSameItem || defect.isCommon
          ? defect
          : await lookups.description(defect.developmentId, facts);
      const plan = facts.pin === undefined ? undefined : await PlanService.underPin(defect, facts);
      return { catalogueItemId, room, category, item, plan };
    },

    async follow({ before, after, facts }, { caller, lookups }) {
      requireDescription(after);
      if (after.block !== before.block || after.level !== before.level) await requirePlace(after);
      const replaced = Object.entries(before).filter(([field, value]) => value !== after[field]);
      const earlierKeys = facts.photoKeys && (await DefectPhotos.lodgedKeys(after.id));
      const photoKeys = facts.photoKeys && (await keysAfter(after.id, earlierKeys, facts));
      return {
        copies: maskedCopy(after, await lookups.masker(after)),
        detail: { before: { ...Object.fromEntries(replaced), photoKeys: earlierKeys } },
        write:
          photoKeys && (() => DefectPhotos.replaceLodged(caller, after.id, earlierKeys, photoKeys)),
      };
    },
  },
};
