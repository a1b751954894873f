// Runs the real app against a real server on an in-memory database.

import AsyncStorage from "@react-native-async-storage/async-storage";
import { timeoutManager } from "@tanstack/react-query";
import { act, configure, render, screen } from "@testing-library/react-native";
import { AxiosError, getAdapter } from "axios";
import { Blob } from "node:buffer";
import { Linking } from "react-native";
import { apiOf } from "../../../e2e/support/api";
import { startServer } from "../../../e2e/support/server";
import { makeSite } from "../../../e2e/support/site";
import App from "../../App";
import http from "../../src/services/api/http";
import { partAtHand } from "../../src/services/device/parts";
import { adoptSession, endSession } from "../../src/services/session/sessionStore";
import { isOnline, setOnline } from "./device";
import { camera } from "./fakeCamera";
import { downloads, phoneFormData, wipeFileSystem } from "./fakeFileSystem";

configure({ asyncUtilTimeout: 20_000 });

// Jest can take longer to compile a screen than a test waits for it, so all are loaded beforehand.
for (const part of ["owner", "contractor", "staff", "details", "gestures"]) {
  Object.values(partAtHand(part)).forEach((load) => load());
}

global.FormData = phoneFormData(global.NodeFormData, Blob);

const LONGEST_TIMER_MS = 2 ** 31 - 1;

// react-query sets timers of minutes, or of years once a test has moved the clock. None may keep
// Jest waiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, Math.min(delay, LONGEST_TIMER_MS)).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay),
  clearInterval: (timer) => clearInterval(timer),
});

const send = getAdapter("http");

/** `intercept(config, send)` may be set to watch, drop or delay calls. It is unset after each test. */
export const network = { intercept: null };

async function overNetwork(config) {
  if (!isOnline()) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
  return network.intercept ? network.intercept(config, send) : send(config);
}

/** Call once at the top of a test file. Gives `{ server, newSite }`. */
export function withServer(settingsOf = () => ({})) {
  const world = { newSite: (options) => makeSite(world.server, options) };

  beforeAll(async () => {
    world.server = await startServer(settingsOf());
    Object.assign(http.defaults, {
      baseURL: `${world.server.url}/api/v1`,
      adapter: overNetwork,
      proxy: false,
    });
    downloads.fetch = async (url) => {
      const { pathname, search } = new URL(url);
      const options = { baseURL: world.server.url, anonymous: true, responseType: "arraybuffer" };
      return (await http.get(`${pathname}${search}`, options)).data;
    };
  });

  beforeEach(async () => {
    // Real replies arrive when they will, which no act() can enclose: tests wait with findBy.
    global.IS_REACT_ACT_ENVIRONMENT = false;
    network.intercept = null;
    setOnline(true);
    wipeFileSystem();
    camera.reset();
    await endSession();
    await AsyncStorage.clear();
  });

  afterAll(() => world.server.stop());

  world.signIn = async ({ email, password }) =>
    adoptSession(await apiOf(world.server).post("/auth/sign-in", { email, password }));

  /** Opens the app as `person` (or signed out, for null), at `path` if one is given. */
  world.openApp = async (person, path) => {
    if (person) await world.signIn(person);
    await launch(path);
  };

  /** Closes the app and opens it again, signing in afresh. */
  world.reopenApp = (person, path) => {
    screen.unmount();
    return world.openApp(person, path);
  };

  return world;
}

async function launch(path) {
  Linking.getInitialURL.mockResolvedValue(path ? `handover:/${path}` : null);
  render(<App />);
  await screen.findAllByRole("heading");
}

/** Closes the app and opens it again, on what the device has stored. */
export async function restartApp(path) {
  // Reads are saved at most once a second.
  await act(() => new Promise((resolve) => setTimeout(resolve, 1500)));
  screen.unmount();
  await launch(path);
}

export const goOffline = () => act(async () => setOnline(false));

export const goOnline = () => act(async () => setOnline(true));
