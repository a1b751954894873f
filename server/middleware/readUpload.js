// Reads the one file of a multipart upload into `req.file`. Its file name goes no further.

const multer = require("multer");
const { t } = require("../../rules/language");
const { invalid, tooLarge, uploadCut } = require("../errors");
const spoolToDisk = require("./spoolToDisk");

const FORM_OVERHEAD = 64 * 1024;

/** The middleware for one `thing`, such as "image", of up to `mostBytes`. */
module.exports = function readUpload(thing, mostBytes) {
  const readForm = multer({
    storage: spoolToDisk,
    limits: { fileSize: mostBytes + 1, files: 1, fields: 8, fieldSize: 1024 },
  }).single("file");
  const overLimit = () =>
    tooLarge(
      t(
        thing === "image"
          ? "That image is over the limit of {most} MB."
          : "That file is over the limit of {most} MB.",
        { most: mostBytes / 1024 / 1024 },
      ),
    );

  return (req, res, next) => {
    if (req.get("content-length") > mostBytes + FORM_OVERHEAD) throw overLimit();
    readForm(req, res, (error) => {
      if (error?.code === "LIMIT_FILE_SIZE" || req.file?.size > mostBytes) next(overLimit());
      else if (error?.message === "Unexpected end of form") next(uploadCut());
      else if (error?.syscall) next(error);
      else if (error || !req.file)
        next(invalid(`Send one ${thing} as the multipart field "file".`));
      else next();
    });
  };
};
