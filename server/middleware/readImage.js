// Reads the one image of a multipart upload into `req.file`.

const { LIMITS } = require("../../rules/limits");
const readUpload = require("./readUpload");

module.exports = readUpload("image", LIMITS.imageBytes);
