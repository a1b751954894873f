// A row in a menu or a plain list.

import { StyleSheet, View } from "react-native";
import { colors, radius, spacing } from "../../../services/styles/tokens";
import Icon from "../layout/Icon";
import Text from "../layout/Text";
import Touchable from "../form/Touchable";

export default function ListRow({
  title,
  detail,
  icon,
  left,
  right,
  onPress,
  label,
  chevron = Boolean(onPress),
  style,
  ...props
}) {
  const Frame = onPress ? Touchable : View;
  return (
    <Frame
      {...(onPress && { onPress, "aria-label": label })}
      style={[styles.row, style]}
      {...props}
    >
      {icon ? (
        <View style={styles.icon}>
          <Icon name={icon} size={18} color={colors.primary[700]} />
        </View>
      ) : null}
      {left}
      <View style={styles.words}>
        <Text>{title}</Text>
        {detail ? (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {right}
      {chevron && <Icon name="chevron-right" color={colors.slate[500]} />}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.card,
  },
  icon: { padding: 9, borderRadius: radius.md, backgroundColor: colors.primary[50] },
  words: { flex: 1 },
});
