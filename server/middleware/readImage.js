// Reads the one image of a multipart upload into memory. Its file name goes no further.

const multer = require("multer");
const { LIMITS } = require("../../rules/limits");
const { Refusal, invalid, tooLarge } = require("../errors");

const FORM_OVERHEAD = 64 * 1024;
const readForm = multer({
  limits: { fileSize: LIMITS.imageBytes + 1, files: 1, fields: 8, fieldSize: 1024 },
}).single("file");

const overLimit = () =>
  tooLarge(`That image is over the limit of ${LIMITS.imageBytes / 1024 / 1024} MB.`);

const cutShort = () => new Refusal(408, "uploadCut", "The upload was cut short. Send it again.");

module.exports = function readImage(req, res, next) {
  if (req.get("content-length") > LIMITS.imageBytes + FORM_OVERHEAD) throw overLimit();
  readForm(req, res, (error) => {
    if (error?.code === "LIMIT_FILE_SIZE" || req.file?.size > LIMITS.imageBytes) next(overLimit());
    else if (error?.message === "Unexpected end of form") next(cutShort());
    else if (error || !req.file) next(invalid('Send one image as the multipart field "file".'));
    else next();
  });
};
