// `npm run check:phone`: all that can be checked of the phone builds without the native tools.
// It generates both native projects in a scratch copy, with and without Firebase's config files,
// and bundles the app for iOS and Android.

const assert = require("node:assert/strict");
const { execFileSync } = require("node:child_process");
const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");
const { files: FIREBASE_FILES } = require("../client/crashReports.config");

const ROOT = path.join(__dirname, "..");
const CLIENT = path.join(ROOT, "client");
const PLATFORMS = ["ios", "android"];
const HOST = "handover.example.com";
const APP_ID = "sg.example.handover";
const SCENES = "ExpoReactNativeFactoryProvider";
const COPIED = /^(assets|src|package\.json|index\.js|App\.js|.*\.config\.js)$/;

const scratch = fs.mkdtempSync(path.join(os.tmpdir(), "handover-phone-"));
const env = {
  ...process.env,
  SERVER_URL: `https://${HOST}`,
  APP_ID,
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  CI: "1",
};

const run = (bin, args, cwd) =>
  execFileSync(process.execPath, [require.resolve(bin), ...args], {
    cwd,
    env,
    encoding: "utf8",
    stdio: "pipe",
  });

function prebuild(name, extraFiles = {}) {
  const folder = path.join(scratch, name);
  for (const entry of fs.readdirSync(CLIENT).filter((each) => COPIED.test(each))) {
    fs.cpSync(path.join(CLIENT, entry), path.join(folder, entry), { recursive: true });
  }
  fs.symlinkSync(path.join(ROOT, "node_modules"), path.join(folder, "node_modules"));
  for (const [file, text] of Object.entries(extraFiles))
    fs.writeFileSync(path.join(folder, file), text);
  run("expo/bin/cli", ["prebuild", "--no-install"], folder);

  return {
    /** Asserts that a generated file holds every text of `has` and none of `lacks`. */
    expect(file, { has = [], lacks = [] }) {
      const text = fs.readFileSync(path.join(folder, file), "utf8");
      for (const part of has) assert(text.includes(part), `${name}: ${file} lacks ${part}`);
      for (const part of lacks) assert(!text.includes(part), `${name}: ${file} has ${part}`);
    },
    expectFirebaseLinked(expected) {
      for (const platform of PLATFORMS) {
        const args = ["react-native-config", "--json", "--platform", platform];
        const { dependencies } = JSON.parse(run("expo/bin/autolinking", args, folder));
        assert("react-native-screens" in dependencies, `${name}: nothing is linked on ${platform}`);
        for (const part of ["app", "crashlytics"]) {
          const linked = `@react-native-firebase/${part}` in dependencies;
          assert.equal(
            linked,
            expected,
            `${name}: Firebase ${part} linked on ${platform}: ${linked}`,
          );
        }
      }
    },
  };
}

function checkPlainProjects() {
  const project = prebuild("plain");
  project.expect("ios/Handover/Info.plist", {
    has: [
      "photograph defects",
      "choose photos of defects",
      "save an unsent photo",
      "<string>handover</string>",
      "UIApplicationSceneManifest",
    ],
    lacks: ["NSMicrophoneUsageDescription", "NSFaceIDUsageDescription"],
  });
  project.expect("ios/Handover/Handover.entitlements", {
    has: [`applinks:${HOST}`, `webcredentials:${HOST}`],
  });
  project.expect("ios/Handover/Images.xcassets/AppIcon.appiconset/Contents.json", {
    has: [".png"],
  });
  project.expect("ios/Handover/AppDelegate.swift", { has: [SCENES], lacks: ["Firebase"] });
  project.expect("android/app/src/main/AndroidManifest.xml", {
    has: [
      'android:scheme="handover"',
      'android:autoVerify="true"',
      `android:host="${HOST}" android:pathPrefix="/invite/"`,
      `android:host="${HOST}" android:pathPrefix="/reset/"`,
      'android.permission.RECORD_AUDIO" tools:node="remove"',
    ],
  });
  project.expect("android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml", {
    has: ["monochrome"],
  });
  project.expect("android/app/build.gradle", {
    has: [APP_ID, "? signingConfigs.publisher : null"],
    lacks: ["google-services"],
  });
  project.expectFirebaseLinked(false);
}

function checkProjectsWithCrashReports() {
  const project = prebuild("crash-reports", {
    [FIREBASE_FILES.ios]: '<?xml version="1.0"?><plist version="1.0"><dict/></plist>',
    [FIREBASE_FILES.android]: "{}",
  });
  project.expect("ios/Handover/AppDelegate.swift", { has: [SCENES, "FirebaseApp.configure()"] });
  project.expect("ios/Podfile.properties.json", { has: ['"ios.useFrameworks": "dynamic"'] });
  project.expect("android/app/build.gradle", { has: ["google-services", "firebase.crashlytics"] });
  project.expectFirebaseLinked(true);
}

function checkBundles() {
  const folder = path.join(scratch, "bundles");
  const platforms = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  // The Hermes compiler is not published for Linux on Arm.
  const bytecode = process.platform === "linux" && process.arch !== "x64" ? ["--no-bytecode"] : [];
  run("expo/bin/cli", ["export", ...platforms, ...bytecode, "--output-dir", folder], CLIENT);
  const { fileMetadata } = JSON.parse(fs.readFileSync(path.join(folder, "metadata.json")));
  for (const platform of PLATFORMS) {
    const { size } = fs.statSync(path.join(folder, fileMetadata[platform].bundle));
    console.log(`The ${platform} bundle is ${(size / 1e6).toFixed(1)} MB.`);
  }
}

try {
  checkPlainProjects();
  checkProjectsWithCrashReports();
  console.log("The iOS and Android projects generate, with and without crash reports.");
  checkBundles();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
} finally {
  fs.rmSync(scratch, { recursive: true, force: true });
}
