// The app's native and web configuration. Its settings are SERVER_URL and APP_ID: see docs/operators.md.

const crashReports = require("./crashReports.config");
const { version } = require("./package.json");
const { colors } = require("./src/services/styles/palette");

const SERVER_URL = process.env.SERVER_URL || "http://localhost:3000";
const APP_ID = process.env.APP_ID || "com.example.handover";

if (!/^https?:\/\/[^/]+\/?$/.test(SERVER_URL)) {
  throw new Error("SERVER_URL must be an address such as https://handover.example.com");
}
const server = new URL(SERVER_URL);

// Phones trust a server with the app's links and passkeys only over HTTPS.
const associated = server.protocol === "https:";

// Where the links in mail lead.
const LINK_PATHS = [
  "/invite/",
  "/reset/",
  "/messages",
  "/cases/",
  "/appointments",
  "/day",
  "/home",
  "/account",
];

const linksFilter = {
  action: "VIEW",
  autoVerify: true,
  category: ["BROWSABLE", "DEFAULT"],
  data: LINK_PATHS.map((pathPrefix) => ({
    scheme: "https",
    host: server.hostname,
    pathPrefix,
  })),
};

const buildProperties = {
  ios: {
    // iOS 27 does not launch an app without the scene lifecycle.
    enableSceneSupport: true,
    // Firebase comes through Swift Package Manager, which needs dynamic frameworks.
    ...(crashReports.enabled && { useFrameworks: "dynamic" }),
  },
};

module.exports = {
  name: "Handover",
  slug: "handover",
  version,
  scheme: "handover",
  icon: "./assets/icon.png",
  userInterfaceStyle: "light",
  backgroundColor: colors.page,
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // The share sheet's "Save Image" needs this.
    infoPlist: {
      NSPhotoLibraryAddUsageDescription: "Handover can save an unsent photo to your library.",
    },
    ...(associated && {
      associatedDomains: [`applinks:${server.hostname}`, `webcredentials:${server.hostname}`],
    }),
    ...(crashReports.enabled && { googleServicesFile: crashReports.files.ios }),
  },
  android: {
    package: APP_ID,
    // A restored copy of the outbox would have neither its session nor all of its photos.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/mark.png",
      monochromeImage: "./assets/mark.png",
      backgroundColor: colors.primary[700],
    },
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
    ...(associated && { intentFilters: [linksFilter] }),
    ...(crashReports.enabled && { googleServicesFile: crashReports.files.android }),
  },
  web: {
    output: "single",
    lang: "en-SG",
    favicon: "./assets/badge.png",
    themeColor: colors.header,
  },
  plugins: [
    [
      "expo-image-picker",
      {
        cameraPermission: "Handover uses the camera to photograph defects and finished repairs.",
        photosPermission: "Handover lets you choose photos of defects and finished repairs.",
        microphonePermission: false,
      },
    ],
    ["expo-localization", { supportedLocales: ["en", "zh-Hans", "ms", "ta", "bn"] }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      { image: "./assets/mark.png", imageWidth: 200, backgroundColor: colors.header },
    ],
    // Plugins change files last to first, and Firebase's looks for a line that this one removes.
    ["expo-build-properties", buildProperties],
    ...(crashReports.enabled ? crashReports.packages : []),
    "./releaseSigning.config.js",
  ],
  extra: { serverUrl: server.origin, crashReports: crashReports.enabled },
};
