// A button that shows only an icon. `label` is its spoken name.

import { StyleSheet } from "react-native";
import { colors, radius, TOUCH } from "../../../services/styles/tokens";
import Icon from "../layout/Icon";
import Touchable from "./Touchable";

export default function IconButton({ icon, label, onPress, onDark, disabled, style }) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, disabled && styles.disabled, style]}
    >
      <Icon name={icon} size={22} color={onDark ? colors.white : colors.slate[700]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH,
    height: TOUCH,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
  disabled: { opacity: 0.35 },
});
