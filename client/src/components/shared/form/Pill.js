// A grey pill that turns teal when selected. It is a switch, unless it `opens` a dialog.

import { StyleSheet } from "react-native";
import { colors, spacing, TOUCH } from "../../../services/styles/tokens";
import Icon from "../layout/Icon";
import Text from "../layout/Text";
import Touchable from "./Touchable";

export default function Pill({ label, selected = false, onPress, icon, opens, style, ...props }) {
  const color = selected ? colors.white : colors.slate[700];
  return (
    <Touchable
      {...(!opens && { role: "checkbox", "aria-checked": selected })}
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.pill, selected && styles.selected, style]}
      {...props}
    >
      {icon ? <Icon name={icon} size={16} color={color} /> : null}
      <Text variant="label" style={[styles.label, { color }]}>
        {label}
      </Text>
      {opens && <Icon name="chevron-down" size={16} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minWidth: TOUCH,
    maxWidth: "100%",
    minHeight: TOUCH,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    // Round ends on one line, and corners that clear the words on several.
    borderRadius: TOUCH / 2,
    backgroundColor: colors.slate[200],
  },
  selected: { backgroundColor: colors.primary[700] },
  label: { flexShrink: 1, minWidth: 0 },
});
