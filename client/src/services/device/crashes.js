// Crash reports through Firebase Crashlytics, in builds that have its config files.

import { isRunningInExpoGo } from "expo";
import Constants from "expo-constants";

const STACK_FRAME = /^\s*at .+:\d+:\d+\)?$/;

const reporting = () => Constants.expoConfig.extra.crashReports && !isRunningInExpoGo();

// The library throws on import where its native module is missing.
const library = () => require("@react-native-firebase/crashlytics");

/** A message can quote a name or a note, so a report has only the error's kind and its stack. */
function withoutDetails(error) {
  const kind = error instanceof Error ? error.name : "Error";
  const stack = error instanceof Error ? error.stack.replace(error.message, "") : "";
  const frames = stack.split("\n").filter((line) => STACK_FRAME.test(line));
  return Object.assign(new Error(kind), { stack: [kind, ...frames].join("\n") });
}

export function startCrashReports() {
  if (!reporting()) return;
  // This installs the library's handler of uncaught errors, which ours then stands before.
  library().getCrashlytics();
  const report = global.ErrorUtils.getGlobalHandler();
  global.ErrorUtils.setGlobalHandler((error, fatal) => report(withoutDetails(error), fatal));
}

/** For an error that the app caught and survived. */
export function reportCrash(error) {
  if (!reporting()) return;
  const { getCrashlytics, recordError } = library();
  recordError(getCrashlytics(), withoutDetails(error));
}
