// The part of a route's declaration that takes a list: pasted as a text/csv body, or a CSV or XLSX
// file as the multipart field `file`.

const express = require("express");
const { LIMITS } = require("../../rules/limits");
const readUpload = require("../middleware/readUpload");
const requireAccess = require("../middleware/requireAccess");
const { textOfList } = require("../services/lists/openList");

const XLSX = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";
const READERS = {
  multipart: readUpload("file", LIMITS.workbookBytes),
  [XLSX]: express.raw({ type: XLSX, limit: LIMITS.bodyBytes }),
};
const readText = express.text({ type: () => true, limit: LIMITS.bodyBytes });

const readList = (req, ...rest) =>
  (READERS[req.is(Object.keys(READERS))] ?? readText)(req, ...rest);

const pastedList = {
  consumes: ["text/csv", "multipart/form-data"],
  before: [requireAccess, readList],
};

/** The list as `openList` takes it. */
const sentList = (req) => req.file ?? req.body ?? "";

/** The list as text. */
const listIn = (req) => textOfList(sentList(req));

module.exports = { pastedList, sentList, listIn };
