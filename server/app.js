// Builds the Express app. It never listens: see serve.js.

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

function apiHeaders(req, res, next) {
  res.set({ "Cache-Control": "no-store", [REPLY_MARK]: "1" });
  inLanguageOf(req, next);
}

function unknownAddress() {
  throw notFound("address");
}

module.exports = function buildApp() {
  return express()
    .set("trust proxy", settings.trustProxy)
    .set("etag", false)
    .use(logRequests, securityHeaders(), compression({ level: 1 }))
    .use("/api/v1", apiHeaders, mountRoutes(routes))
    .use("/api", unknownAddress)
    .use(appLinks, webApp(), unknownAddress, answerErrors);
};
