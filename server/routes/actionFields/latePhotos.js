// The request that adds photos to a lodged defect.

const { photos } = require("../defectFields");

module.exports = { addPhotos: { fields: { photoKeys: photos("before").prefault([]) } } };
