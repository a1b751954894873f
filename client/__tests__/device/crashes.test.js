import { getCrashlytics, recordError } from "@react-native-firebase/crashlytics";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { isRunningInExpoGo } from "expo";
import Constants from "expo-constants";
import { Text } from "react-native";
import ErrorBoundary from "../../src/components/shared/feedback/ErrorBoundary";
import { reportCrash, startCrashReports } from "../../src/services/device/crashes";

jest.mock("@react-native-firebase/crashlytics", () => ({
  getCrashlytics: jest.fn(() => "crashlytics"),
  recordError: jest.fn(),
}));
jest.mock("expo", () => ({ isRunningInExpoGo: jest.fn() }));
jest.mock("expo-constants", () => ({ expoConfig: { extra: {} } }));

const personal = () => new TypeError("No unit for Tan Mei Ling\n    at tan@example.com:9123:4567");

function expectOnlyKindAndStack(report) {
  expect(report.message).toBe("TypeError");
  expect(report.stack).toContain("crashes.test.js");
  expect(report.stack).not.toMatch(/Mei Ling|example\.com/);
  expect(report.cause).toBeUndefined();
}

beforeEach(() => {
  jest.clearAllMocks();
  isRunningInExpoGo.mockReturnValue(false);
  Constants.expoConfig.extra.crashReports = true;
});

test.each([
  ["without Firebase's config files", () => (Constants.expoConfig.extra.crashReports = false)],
  ["in Expo Go", () => isRunningInExpoGo.mockReturnValue(true)],
])("%s, Firebase is left alone", (name, arrange) => {
  arrange();
  startCrashReports();
  reportCrash(personal());
  expect(getCrashlytics).not.toHaveBeenCalled();
});

test("an uncaught error reaches Firebase's handler without its message", () => {
  const firebaseHandler = jest.fn();
  let handler;
  global.ErrorUtils = {
    getGlobalHandler: () => handler,
    setGlobalHandler: (next) => (handler = next),
  };
  getCrashlytics.mockImplementationOnce(() => (handler = firebaseHandler));

  startCrashReports();
  handler(personal(), true);
  const [report, fatal] = firebaseHandler.mock.lastCall;
  expectOnlyKindAndStack(report);
  expect(fatal).toBe(true);
});

test("a screen that throws is reported, and can be tried again", () => {
  const quiet = jest.spyOn(console, "error").mockImplementation(() => {});
  let broken = true;
  function Fragile() {
    if (broken) throw personal();
    return <Text>Mended</Text>;
  }
  render(
    <ErrorBoundary>
      <Fragile />
    </ErrorBoundary>,
  );
  expectOnlyKindAndStack(recordError.mock.lastCall[1]);

  broken = false;
  fireEvent.press(screen.getByRole("button", { name: "Try again" }));
  expect(screen.getByText("Mended")).toBeOnTheScreen();
  quiet.mockRestore();
});
