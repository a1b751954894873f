// A checkbox with its label. `checked` may be "mixed".

import { StyleSheet, View } from "react-native";
import { colors, spacing, TOUCH } from "../../../services/styles/tokens";
import Icon from "../layout/Icon";
import Text from "../layout/Text";
import Touchable from "./Touchable";

export default function Checkbox({ label, checked = false, onChange, hideLabel, disabled }) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(checked !== true)}
      style={[styles.row, hideLabel && styles.alone, disabled && styles.disabled]}
    >
      <View style={[styles.box, checked && styles.checked]}>
        {checked && (
          <Icon name={checked === "mixed" ? "minus" : "check"} size={16} color={colors.white} />
        )}
      </View>
      {!hideLabel && <Text style={styles.label}>{label}</Text>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    maxWidth: "100%",
    minHeight: TOUCH,
  },
  alone: { width: TOUCH, justifyContent: "center" },
  disabled: { opacity: 0.5 },
  box: {
    width: 22,
    height: 22,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderColor: colors.slate[500],
    borderRadius: 6,
    backgroundColor: colors.card,
  },
  checked: { borderColor: colors.primary[700], backgroundColor: colors.primary[700] },
  label: { flexShrink: 1, minWidth: 0 },
});
