// Serves the app's browser build, and its page for any path that the app routes by itself.

const express = require("express");
const staticCompressed = require("express-static-gzip");
const { settings } = require("../config/settings");

const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}[.@]/;

function setHeaders(res, file) {
  const forGood = NAMED_BY_CONTENT.test(file);
  res.set("Cache-Control", forGood ? "public, max-age=31536000, immutable" : "no-cache");
}

module.exports = function webApp() {
  return express
    .Router()
    .use(
      staticCompressed(settings.webDir, {
        enableBrotli: true,
        orderPreference: ["br"],
        serveStatic: { setHeaders },
      }),
    )
    .get(/^[^.]*$|index\.html$/, (req, res) => {
      res.set("Cache-Control", "no-cache").sendFile("index.html", { root: settings.webDir });
    });
};
