// Reads the one image of a multipart upload into `req.file`. Its file name goes no further.

const multer = require("multer");
const { LIMITS } = require("../../rules/limits");
const { invalid, tooLarge, uploadCut } = require("../errors");
const spoolToDisk = require("./spoolToDisk");

const FORM_OVERHEAD = 64 * 1024;
const readForm = multer({
  storage: spoolToDisk,
  limits: { fileSize: LIMITS.imageBytes + 1, files: 1, fields: 8, fieldSize: 1024 },
}).single("file");

const overLimit = () =>
  tooLarge(`That image is over the limit of ${LIMITS.imageBytes / 1024 / 1024} MB.`);

module.exports = function readImage(req, res, next) {
  if (req.get("content-length") > LIMITS.imageBytes + FORM_OVERHEAD) throw overLimit();
  readForm(req, res, (error) => {
    if (error?.code === "LIMIT_FILE_SIZE" || req.file?.size > LIMITS.imageBytes) next(overLimit());
    else if (error?.message === "Unexpected end of form") next(uploadCut());
    else if (error?.syscall) next(error);
    else if (error || !req.file) next(invalid('Send one image as the multipart field "file".'));
    else next();
  });
};
