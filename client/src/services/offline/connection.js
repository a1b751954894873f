// Whether our server can be reached, and whether the app is in front. react-query holds both, so
// that reads refresh and the outbox wakes on the same signals.

import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { MS_PER_DAY } from "handover-rules/dates";
import { REPLY_MARK } from "handover-rules/replyMark";
import { AppState } from "react-native";
import { absoluteUrl } from "../api/http";
import onNetworkSwitch from "../device/onNetworkSwitch";

// Android calls a network without internet unreachable whatever NetInfo's settings, and
// NetInfo keeps quiet about a probe that ends as the one before it did.
async function serverIsUp({ status, headers }) {
  const isUp = status === 200 && headers.has(REPLY_MARK);
  if (isUp) noteServerAnswered();
  return isUp;
}

export function watchConnection() {
  // Left alone, NetInfo would ask Google, and a site office may have our server but no internet.
  NetInfo.configure({
    reachabilityUrl: absoluteUrl("/api/v1/health"),
    reachabilityTest: serverIsUp,
    // While all is well, the changes feed is the probe.
    reachabilityLongTimeout: MS_PER_DAY,
    useNativeReachability: false,
    shouldFetchWiFiSSID: false,
  });
  onlineManager.setEventListener((setOnline) => {
    const stops = [
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        setOnline(isConnected !== false && isInternetReachable !== false),
      ),
      onNetworkSwitch(() => NetInfo.refresh()),
    ];
    return () => stops.forEach((stop) => stop());
  });
  focusManager.setEventListener((setFocused) => {
    const listener = AppState.addEventListener("change", (state) => setFocused(state === "active"));
    return () => listener.remove();
  });
}

export const isOnline = () => onlineManager.isOnline();

export const onConnectionChange = (listener) => onlineManager.subscribe(listener);

/** An answer from the server outranks whatever the system says about the network. */
export const noteServerAnswered = () => onlineManager.setOnline(true);

/** After a call that got no reply, the next probe is not waited for. */
export function noteFailure(error) {
  if (error.offline && isOnline()) NetInfo.refresh();
}

/** Calls `listener` when the connection returns or the app comes to the front. */
export function onChanceToSend(listener) {
  const stops = [onlineManager, focusManager].map((manager) =>
    manager.subscribe((isOn) => isOn && listener()),
  );
  return () => stops.forEach((stop) => stop());
}
