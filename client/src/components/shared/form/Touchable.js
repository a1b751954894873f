// Anything that can be tapped. It ripples under the finger, and a double tap on it counts once.

import { Platform, StyleSheet } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { colors } from "../../../services/styles/tokens";
import { shieldTap } from "./TapShield";

const IN_BROWSER = Platform.OS === "web";
const KEYED_ROLES = ["checkbox", "radio", "tab"];
/** Those that may put something else in their place. */
const SHIELDED_ROLES = ["button", "radio"];

export default function Touchable({ role = "button", onPress, style, children, ...props }) {
  function press(event) {
    if (SHIELDED_ROLES.includes(role)) shieldTap(event);
    onPress(event);
  }

  // In a browser the space bar presses only buttons, but users expect it of every control.
  function pressOnSpace(event) {
    if (event.key !== " " || props.disabled) return;
    event.preventDefault();
    onPress();
  }

  return (
    <TouchableRipple
      role={role}
      rippleColor={colors.ripple}
      // On a phone this is what keeps the ripple inside round corners.
      borderless={!IN_BROWSER}
      onPress={press}
      onKeyDown={KEYED_ROLES.includes(role) ? pressOnSpace : undefined}
      style={IN_BROWSER ? ({ hovered }) => [styles.clear, style, hovered && styles.hovered] : style}
      {...props}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  // Paper's own tint under the pointer would take teal text below a contrast of 4.5.
  clear: { backgroundColor: "transparent" },
  hovered: { filter: "brightness(0.96)" },
});
