// Whether this build reports crashes: only when Firebase's config files for both phones are here.

const fs = require("node:fs");
const path = require("node:path");

const files = { ios: "./GoogleService-Info.plist", android: "./google-services.json" };

module.exports = {
  files,
  packages: ["@react-native-firebase/app", "@react-native-firebase/crashlytics"],
  enabled: Object.values(files).every((file) => fs.existsSync(path.join(__dirname, file))),
};
