// Builds the Express app. It never listens: see serve.js.

const { BROTLI_PARAM_QUALITY } = require("node:zlib").constants;
const compression = require("compression");
const express = require("express");
const { REPLY_MARK } = require("../rules/replyMark");
const { settings } = require("./config/settings");
const { notFound } = require("./errors");
const { inLanguageOf } = require("./language");
const answerErrors = require("./middleware/answerErrors");
const logRequests = require("./middleware/logRequests");
const securityHeaders = require("./middleware/securityHeaders");
const routes = require("./routes/api/v1");
const appLinks = require("./routes/appLinks");
const { mountRoutes } = require("./routes/guardedRouter");
const webApp = require("./routes/webApp");

// The quickest levels. A reply under the threshold fits a connection's first packets as it is.
const COMPRESSION = {
  threshold: "8kb",
  level: 1,
  brotli: { params: { [BROTLI_PARAM_QUALITY]: 1 } },
};

function apiHeaders(req, res, next) {
  res.set({ "Cache-Control": "no-store", [REPLY_MARK]: "1" });
  inLanguageOf(req, next);
}

/** Every open app polls all day for a few bytes of JSON, which no browser shows as a page. */
const exceptForPolls = (middleware) => (req, res, next) =>
  req.path === "/api/v1/changes" ? next() : middleware(req, res, next);

function unknownAddress() {
  throw notFound("address");
}

module.exports = function buildApp() {
  return express()
    .set("trust proxy", settings.trustProxy)
    .set("etag", false)
    .use(logRequests, [securityHeaders(), compression(COMPRESSION)].map(exceptForPolls))
    .use("/api/v1", apiHeaders, mountRoutes(routes))
    .use("/api", unknownAddress)
    .use(appLinks, webApp(), unknownAddress, answerErrors);
};
