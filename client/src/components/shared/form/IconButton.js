// A button that shows only an icon. `label` is its spoken name. A double tap counts once, unless
// the button `repeats`, as an arrow that pages does.

import { StyleSheet } from "react-native";
import { IconButton as PaperIconButton } from "react-native-paper";
import { colors, radius, TOUCH } from "../../../services/styles/tokens";
import { shieldTap } from "./TapShield";

export default function IconButton({ icon, label, onPress, onDark, disabled, repeats, style }) {
  function press(event) {
    if (!repeats) shieldTap(event);
    onPress();
  }

  return (
    <PaperIconButton
      icon={icon}
      size={22}
      iconColor={onDark ? colors.white : colors.slate[700]}
      rippleColor={colors.ripple}
      aria-label={label}
      disabled={disabled}
      hitSlop={0}
      onPress={press}
      style={[styles.button, style]}
      contentStyle={styles.round}
    />
  );
}

const styles = StyleSheet.create({
  // Overflow must show, or the keyboard's focus ring is cut away.
  button: { width: TOUCH, height: TOUCH, margin: 0, overflow: "visible" },
  round: { borderRadius: radius.pill },
});
