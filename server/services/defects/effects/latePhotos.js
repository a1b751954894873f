// Photos that are added later join those that the defect was lodged with.

const { photosProblem } = require("../../../../rules/inputs");
const { t } = require("../../../../rules/language");
const { invalid } = require("../../../errors");
const DefectPhotos = require("../DefectPhotos");

module.exports = {
  addPhotos: {
    async follow({ after: { id }, facts }, { caller }) {
      const earlierKeys = await DefectPhotos.lodgedKeys(id);
      if (facts.photoKeys.some((key) => earlierKeys.includes(key))) {
        throw invalid(t("This case has that photo already."));
      }
      const problem = photosProblem(earlierKeys.length + facts.photoKeys.length, "before");
      if (problem) throw invalid(t("This case has photos already. {problem}", { problem }));
      const keys = [...earlierKeys, ...facts.photoKeys];
      return { write: () => DefectPhotos.replaceLodged(caller, id, earlierKeys, keys) };
    },
  },
};
