// NetInfo's own JavaScript runs here, over a stand-in for its native module.

import { waitFor } from "@testing-library/react-native";
import { DeviceEventEmitter, NativeModules } from "react-native";

const WIFI_WITHOUT_INTERNET = { type: "wifi", isConnected: true, isInternetReachable: false };

jest.unmock("@react-native-community/netinfo");

Object.assign(NativeModules.RNCNetInfo, {
  configure() {},
  addListener() {},
  removeListeners() {},
  getCurrentState: async () => WIFI_WITHOUT_INTERNET,
});

test("a network that has our server but no internet counts as connected, after each change", async () => {
  jest.useFakeTimers();
  global.fetch = jest.fn(async () => ({ status: 200, headers: new Map([["handover-api", "1"]]) }));
  const { isOnline, watchConnection } = require("../../src/services/offline/connection");
  watchConnection();
  await waitFor(() => expect(global.fetch).toHaveBeenCalled());
  await waitFor(() => expect(isOnline()).toBe(true));

  DeviceEventEmitter.emit("netInfo.networkStatusDidChange", WIFI_WITHOUT_INTERNET);
  expect(isOnline()).toBe(false);
  await waitFor(() => expect(isOnline()).toBe(true));
});
