// Catches the second half of a double tap. By then the first may have put another button under the
// finger, so for a moment a patch that cannot be seen covers that spot, and only that spot.
// Mount one over the screens and one in each modal, which a phone draws above them.

import { useSyncExternalStore } from "react";
import { StyleSheet, View } from "react-native";
import { TOUCH } from "../../../services/styles/tokens";

const DOUBLE_TAP_MS = 400;

const listeners = new Set();
let spot = null;
let timer;

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function cover(next) {
  spot = next;
  listeners.forEach((listener) => listener());
}

/** A press from a keyboard has no position, and covers nothing. */
export function shieldTap(event) {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  if (!pageX && !pageY) return;
  cover({ left: pageX - TOUCH / 2, top: pageY - TOUCH / 2 });
  clearTimeout(timer);
  timer = setTimeout(() => cover(null), DOUBLE_TAP_MS);
}

export default function TapShield() {
  const place = useSyncExternalStore(subscribe, () => spot);
  return place && <View aria-hidden collapsable={false} style={[styles.patch, place]} />;
}

const styles = StyleSheet.create({
  patch: {
    position: "absolute",
    zIndex: 10,
    width: TOUCH,
    height: TOUCH,
    cursor: "pointer",
    userSelect: "none",
  },
});
