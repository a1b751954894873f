// The two files by which iOS and Android trust the phone app with this server's links and passkeys.

const express = require("express");
const { settings } = require("../config/settings");

const LINK_PATHS = [
  "/invite/*",
  "/reset/*",
  "/messages",
  "/cases/*",
  "/appointments",
  "/day",
  "/home",
  "/account",
];

function apple(req, res, next) {
  if (!settings.appleAppId) return next();
  const apps = [settings.appleAppId];
  res.json({
    applinks: {
      details: [{ appIDs: apps, components: LINK_PATHS.map((path) => ({ "/": path })) }],
    },
    webcredentials: { apps },
  });
}

function android(req, res, next) {
  if (!settings.androidPackage || settings.androidFingerprints.length === 0) return next();
  res.json([
    {
      relation: [
        "delegate_permission/common.handle_all_urls",
        "delegate_permission/common.get_login_creds",
      ],
      target: {
        namespace: "android_app",
        package_name: settings.androidPackage,
        sha256_cert_fingerprints: settings.androidFingerprints,
      },
    },
  ]);
}

module.exports = express
  .Router()
  .get("/.well-known/apple-app-site-association", apple)
  .get("/.well-known/assetlinks.json", android);
